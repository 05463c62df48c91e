import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { ListRow } from "@/components/common/ListRow";
import { ConfirmDialog } from "@/components/modals/ConfirmDialog";
import { t } from "@/constants/i18n";
import { useAccountActions } from "@/contexts/AccountContext";
import { countUnsyncedBowls } from "@/database/outbox";
import { TOPICS } from "@/database/topics";
import { useJournalQuery } from "@/hooks/queries/useJournalQuery";
import { errorText } from "@/utils/errorText";

const SignOutDialog = ({ onCancel }) => {
  const { signOut } = useAccountActions();
  const { data: count, isPending } = useJournalQuery(
    [TOPICS.bowls, "unsynced"],
    countUnsyncedBowls,
    { gcTime: 0 },
  );
  if (isPending) return null;
  return (
    <ConfirmDialog
      icon="logout"
      title={t("account.signOutTitle")}
      message={count === 0 ? t("account.allSynced") : t("account.unsynced", { count })}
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
  return (
    <ConfirmDialog
      title={t("account.deleteTitle")}
      message={t("account.deleteWarning")}
      error={error && errorText(error, "account.deletion")}
      confirmLabel={t("account.deleteConfirm")}
      isBusy={isPending}
      onConfirm={() => mutate()}
      onCancel={onCancel}
    />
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
