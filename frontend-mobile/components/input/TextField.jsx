import { StyleSheet, TextInput as NativeInput, View } from "react-native";
import { TextInput } from "react-native-paper";

import { AppText } from "@/components/themed/AppText";
import { MAX_TEXT_SCALE, SPACE } from "@/constants/sizes";
import { useDefaultText } from "@/hooks/useDefaultText";

// The native input owns its text, because writing it back would break an IME's composition.
const UncontrolledInput = ({ text, ...props }) => {
  const defaultValue = useDefaultText(() => text);
  return (
    <NativeInput
      defaultValue={defaultValue}
      {...props}
      maxFontSizeMultiplier={MAX_TEXT_SCALE.field}
    />
  );
};

// To put a `value` in the field that the user did not type, change `revision` as well.
export const TextField = ({ label, value, revision, error, style, ...props }) => (
  <View style={style}>
    <TextInput
      key={revision}
      mode="outlined"
      label={label}
      aria-label={label}
      maxFontSizeMultiplier={MAX_TEXT_SCALE.fieldLabel}
      aria-invalid={Boolean(error)}
      value={value}
      error={Boolean(error)}
      style={[styles.input, props.multiline ? styles.manyLines : styles.oneLine]}
      render={({ value: _value, ...input }) => <UncontrolledInput {...input} text={value} />}
      {...props}
    />
    <FieldError message={error} />
  </View>
);

export const FieldError = ({ message }) =>
  message ? (
    <AppText role="alert" variant="small" tone="error" style={styles.message}>
      {message}
    </AppText>
  ) : null;

const styles = StyleSheet.create({
  input: { fontSize: 16 },
  oneLine: { height: 48 },
  manyLines: { minHeight: 110 },
  message: { paddingTop: SPACE.xs },
});
