import { StyleSheet } from "react-native";

import { IconAction } from "@/components/button/IconAction";
import { PersonLine } from "@/components/friends/PersonLine";
import { t } from "@/constants/i18n";
import { RADIUS } from "@/constants/sizes";
import { useColors } from "@/contexts/ColorsContext";
import { useAnswerRequest } from "@/hooks/queries/friends/useFriendMutations";
import { showError } from "@/hooks/store/useNoticeStore";

const ANSWERS = [
  { answer: "accept", icon: "check", ground: "accent", ink: "onAccent" },
  { answer: "decline", icon: "close", ground: "fill", ink: "text" },
];

export const RequestRow = ({ person }) => {
  const colors = useColors();
  const { mutateAsync, isPending } = useAnswerRequest(person.id);
  return (
    <PersonLine testID="request-row" person={person} detail={t("friends.wantsToShare")}>
      {ANSWERS.map(({ answer, icon, ground, ink }) => (
        <IconAction
          key={answer}
          testID={`request-${answer}`}
          icon={icon}
          tone={ink}
          label={t(`friends.${answer}`, { name: person.displayName })}
          disabled={isPending}
          onPress={() => mutateAsync(answer).catch((error) => showError(error, "friends"))}
          style={[styles.answer, { backgroundColor: colors[ground] }]}
        />
      ))}
    </PersonLine>
  );
};

const styles = StyleSheet.create({
  answer: { borderRadius: RADIUS.panel },
});
