import { StyleSheet } from "react-native";

import { ActionButton } from "@/components/button/ActionButton";
import { IconAction } from "@/components/button/IconAction";
import { PersonLine } from "@/components/friends/PersonLine";
import { t } from "@/constants/i18n";
import { RADIUS } from "@/constants/sizes";
import { useColors } from "@/contexts/ColorsContext";
import { useAnswerRequest, useEndFriendship } from "@/hooks/queries/friends/useFriendMutations";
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

export const SentRequestRow = ({ person }) => {
  const { mutateAsync, isPending } = useEndFriendship(person.id);
  return (
    <PersonLine testID="sent-row" person={person} detail={t("friends.waiting")}>
      <ActionButton
        testID="request-withdraw"
        kind="plain"
        label={t("friends.withdraw")}
        aria-label={t("friends.withdrawFrom", { name: person.displayName })}
        isBusy={isPending}
        onPress={() => mutateAsync().catch((error) => showError(error, "friends"))}
        style={styles.withdraw}
      />
    </PersonLine>
  );
};

const styles = StyleSheet.create({
  answer: { borderRadius: RADIUS.panel },
  withdraw: { maxWidth: "50%", paddingHorizontal: 0 },
});
