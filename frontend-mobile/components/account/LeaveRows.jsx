import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { ActionButton } from "@/components/button/ActionButton";
import { ListRow } from "@/components/common/ListRow";
import { ConfirmDialog } from "@/components/modals/ConfirmDialog";
import { t } from "@/constants/i18n";
import { useAccountActions } from "@/contexts/AccountContext";
import { countDrafts } from "@/database/drafts";
import { countUnsyncedBowls } from "@/database/outbox";
import { TOPICS } from "@/database/topics";
import { useJournalQuery } from "@/hooks/queries/useJournalQuery";
import { errorText } from "@/utils/errorText";

const countOnlyHere = async (journal) => ({
  unsynced: await countUnsyncedBowls(journal),
  drafts: await countDrafts(journal),
});

const onlyHereText = (counts) =>
  Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([kind, count]) => t(`account.${kind}`, { count }))
    .join("\n\n") || t("account.allSynced");

const SignOutDialog = ({ onCancel }) => {
  const { signOut } = useAccountActions();
  const { data: counts, isPending } = useJournalQuery([TOPICS.bowls, "onlyHere"], countOnlyHere, {
    gcTime: 0,
  });
  if (isPending) return null;
  return (
    <ConfirmDialog
      icon="logout"
      title={t("account.signOutTitle")}
      message={counts && onlyHereText(counts)}
      confirmLabel={t("account.signOut")}
      onConfirm={signOut}
      onCancel={onCancel}
    />
  );
};

const DeleteAccountDialog = ({ onCancel }) => {
  const { mutate, isPending, error } = useMutation({
    mutationFn: useAccountActions().deleteAccount,
  });
  const navigation = useNavigation();
  const handleExport = () => {
    onCancel();
    navigation.navigate("Export");
  };
  return (
    <ConfirmDialog
      title={t("account.deleteTitle")}
      message={t("account.deleteWarning")}
      error={error && errorText(error, "account.deletion")}
      confirmLabel={t("account.deleteConfirm")}
      isBusy={isPending}
      onConfirm={() => mutate()}
      onCancel={onCancel}
    >
      <ActionButton
        testID="export-first"
        kind="plain"
        icon="tray-arrow-up"
        label={t("account.exportFirst")}
        disabled={isPending}
        onPress={handleExport}
      />
    </ConfirmDialog>
  );
};

export const LeaveRows = () => {
  const [question, setQuestion] = useState(null);
  const handleCancel = () => setQuestion(null);
  return (
    <>
      <ListRow
        testID="sign-out"
        icon="logout"
        label={t("account.signOut")}
        trailingIcon={null}
        onPress={() => setQuestion("signOut")}
      />
      <ListRow
        testID="delete-account"
        icon="account-remove-outline"
        tone="error"
        label={t("account.delete")}
        trailingIcon={null}
        onPress={() => setQuestion("delete")}
      />
      {question === "signOut" && <SignOutDialog onCancel={handleCancel} />}
      {question === "delete" && <DeleteAccountDialog onCancel={handleCancel} />}
    </>
  );
};
