import { StyleSheet } from "react-native";

import { AppText } from "@/components/themed/AppText";
import { SPACE } from "@/constants/sizes";

export const FieldError = ({ message }) =>
  message ? (
    <AppText role="alert" variant="small" tone="error" style={styles.message}>
      {message}
    </AppText>
  ) : null;

const styles = StyleSheet.create({
  message: { paddingTop: SPACE.xs },
});
