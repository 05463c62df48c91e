import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";

import { TextField } from "@/components/input/TextField";
import { t } from "@/constants/i18n";
import { SPACE } from "@/constants/sizes";

export const MemoField = ({ control, ...focusHandlers }) => {
  const { field, fieldState } = useController({ control, name: "memo" });
  return (
    <TextField
      testID="memo"
      multiline
      label={t("bowl.memo")}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      style={styles.memo}
      contentStyle={styles.text}
      {...focusHandlers}
    />
  );
};

const styles = StyleSheet.create({
  memo: { marginTop: SPACE.sm },
  // A long memo scrolls inside the field, which therefore always fits above the keyboard.
  text: { maxHeight: 170 },
});
