import { FRIEND_CODE_LENGTH, tidyFriendCode } from "@ramen-log/domain/friends/friendCode";
import { useController, useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/button/ActionButton";
import { OwnCode } from "@/components/friends/OwnCode";
import { TextField } from "@/components/input/TextField";
import { Sheet } from "@/components/modals/Sheet";
import { AppText } from "@/components/themed/AppText";
import { t } from "@/constants/i18n";
import { SPACE } from "@/constants/sizes";
import { feelSuccess } from "@/device/haptics";
import { useSendRequest } from "@/hooks/queries/friends/useFriendMutations";
import { errorText } from "@/utils/errorText";

// Checked here too, so that a slip of the thumb costs none of the server's limited tries.
const validate = (typed) =>
  tidyFriendCode(typed).length === FRIEND_CODE_LENGTH ||
  t("friends.codeLength", { length: FRIEND_CODE_LENGTH });

export const AddFriendSheet = ({ ownCode, onClose }) => {
  const { mutateAsync: sendRequest, isPending } = useSendRequest();
  const form = useForm({ defaultValues: { code: "" }, reValidateMode: "onSubmit" });
  const { field, fieldState } = useController({
    control: form.control,
    name: "code",
    rules: { validate },
  });

  const submit = form.handleSubmit(async ({ code }) => {
    try {
      await sendRequest(tidyFriendCode(code));
      feelSuccess();
      onClose();
    } catch (error) {
      form.setError("code", { message: errorText(error, "friends") });
    }
  });
  const handleType = (typed) => {
    field.onChange(typed);
    form.clearErrors("code");
  };

  return (
    <Sheet
      title={t("friends.add")}
      onClose={onClose}
      footer={
        <View style={styles.form}>
          <TextField
            testID="friend-code"
            label={t("friends.theirCode")}
            value={field.value}
            error={fieldState.error?.message}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="send"
            onChangeText={handleType}
            onSubmitEditing={isPending ? undefined : submit}
          />
          <ActionButton
            testID="send-request"
            label={t("friends.send")}
            isBusy={isPending}
            onPress={submit}
          />
        </View>
      }
    >
      <OwnCode code={ownCode} />
      <AppText variant="small" tone="muted" style={styles.note}>
        {t("friends.whatIsShared")}
      </AppText>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  note: { paddingTop: SPACE.md },
  form: { gap: SPACE.md },
});
