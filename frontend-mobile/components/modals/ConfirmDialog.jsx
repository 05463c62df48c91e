import { ScrollView, StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/button/ActionButton";
import { FieldError } from "@/components/input/FieldError";
import { Overlay } from "@/components/modals/Overlay";
import { AppText } from "@/components/themed/AppText";
import { Icon } from "@/components/themed/Icon";
import { t } from "@/constants/i18n";
import { RADIUS, SPACE } from "@/constants/sizes";
import { useColors } from "@/hooks/colors/useColors";

const DISC = 60;

// Open for as long as it is rendered. `children` are further buttons, above Cancel and confirm.
export const ConfirmDialog = ({
  icon = "trash-can-outline",
  title,
  message,
  error,
  confirmLabel,
  isBusy,
  onConfirm,
  onCancel,
  children,
}) => {
  const colors = useColors();
  return (
    <Overlay label={title} onClose={onCancel} style={styles.overlay}>
      <ScrollView
        style={[styles.dialog, { backgroundColor: colors.card }]}
        contentContainerStyle={styles.content}
      >
        <View style={[styles.disc, { backgroundColor: colors.errorWash }]}>
          <Icon name={icon} size={28} tone="error" />
        </View>
        <AppText role="heading" variant="strong" style={styles.centred}>
          {title}
        </AppText>
        <AppText variant="prose" tone="muted" style={styles.centred}>
          {message}
        </AppText>
        <FieldError message={error} />
        {children}
        <View style={styles.buttons}>
          <ActionButton
            testID="confirm-cancel"
            kind="quiet"
            label={t("cancel")}
            onPress={onCancel}
            style={styles.button}
          />
          <ActionButton
            testID="confirm"
            kind="danger"
            label={confirmLabel}
            isBusy={isBusy}
            onPress={onConfirm}
            style={styles.button}
          />
        </View>
      </ScrollView>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  overlay: { justifyContent: "center" },
  dialog: {
    flexGrow: 0,
    width: "86%",
    maxWidth: 400,
    maxHeight: "86%",
    borderRadius: RADIUS.dialog,
  },
  content: { gap: SPACE.md, padding: SPACE.lg, paddingTop: SPACE.xl },
  disc: {
    width: DISC,
    height: DISC,
    borderRadius: DISC / 2,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
  },
  centred: { textAlign: "center" },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
  button: { flexGrow: 1, minWidth: "45%" },
});
