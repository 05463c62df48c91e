import { useState } from "react";
import { StyleSheet } from "react-native";

import { BlankSlate } from "@/components/common/BlankSlate";
import { Page } from "@/components/common/Page";
import { SharedBowls } from "@/components/friends/SharedBowls";
import { ConfirmDialog } from "@/components/modals/ConfirmDialog";
import { AppText } from "@/components/themed/AppText";
import { Tappable } from "@/components/themed/Tappable";
import { t } from "@/constants/i18n";
import { SPACE } from "@/constants/sizes";
import { useEndFriendship } from "@/hooks/queries/friends/useFriendMutations";
import { useFriendList } from "@/hooks/queries/friends/useFriendQueries";
import { errorText } from "@/utils/errorText";

export default function FriendScreen({ navigation, route }) {
  const { id, bowlId } = route.params;
  const friend = useFriendList().data?.friends.find((person) => person.id === id);
  const ending = useEndFriendship(id);
  const [isAsking, setIsAsking] = useState(false);

  if (!friend) {
    return (
      <Page title={t("tabs.friends")}>
        <BlankSlate
          icon="account-off-outline"
          title={t("friends.endedTitle")}
          hint={t("friends.endedHint")}
        />
      </Page>
    );
  }

  const handleAsk = () => {
    ending.reset();
    setIsAsking(true);
  };

  const removeButton = (
    <Tappable testID="remove-friend" onPress={handleAsk} style={styles.remove}>
      <AppText tone="error">{t("friends.remove")}</AppText>
    </Tappable>
  );

  return (
    <Page title={friend.displayName}>
      <SharedBowls friend={friend} firstBowlId={bowlId} footer={removeButton} />
      {isAsking && (
        <ConfirmDialog
          icon="account-remove-outline"
          title={t("friends.removeTitle", { name: friend.displayName })}
          message={t("friends.removeMessage")}
          error={ending.error && errorText(ending.error, "friends")}
          confirmLabel={t("friends.remove")}
          isBusy={ending.isPending}
          onConfirm={() => ending.mutate(null, { onSuccess: () => navigation.goBack() })}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  remove: { alignSelf: "center", marginVertical: SPACE.md, paddingHorizontal: SPACE.lg },
});
