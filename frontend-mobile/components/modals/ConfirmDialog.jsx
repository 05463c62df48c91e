import { ScrollView, StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/button/ActionButton";
import { FieldError } from "@/components/input/TextField";
import { Overlay } from "@/components/modals/Overlay";
import { AppText } from "@/components/themed/AppText";
import { Icon } from "@/components/themed/Icon";
import { t } from "@/constants/i18n";
import { MAX_TEXT_SCALE, RADIUS, SPACE } from "@/constants/sizes";
import { useColors } from "@/contexts/ColorsContext";

const DISC = 60;

// Open for as long as it is rendered. The message scrolls; the error and the buttons stay in view.
// While `isBusy` it cannot be closed, because that would not stop what was confirmed.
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
    <Overlay label={title} onClose={() => isBusy || onCancel()} style={styles.overlay}>
      <View style={[styles.dialog, { backgroundColor: colors.card }]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
          contentContainerStyle={styles.content}
        >
          <View style={[styles.disc, { backgroundColor: colors.errorWash }]}>
            <Icon name={icon} size={28} tone="error" />
          </View>
          <AppText
            role="heading"
            variant="heading"
            maxFontSizeMultiplier={MAX_TEXT_SCALE.header}
            style={styles.centred}
          >
            {title}
          </AppText>
          <AppText variant="prose" tone="muted" style={styles.centred}>
            {message}
          </AppText>
          {children}
        </ScrollView>
        <FieldError message={error} />
        <View style={styles.buttons}>
          <ActionButton
            testID="confirm-cancel"
            kind="quiet"
            label={t("cancel")}
            disabled={isBusy}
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
      </View>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  overlay: { justifyContent: "center" },
  dialog: {
    gap: SPACE.md,
    padding: SPACE.lg,
    width: "86%",
    maxWidth: 400,
    maxHeight: "86%",
    borderRadius: RADIUS.dialog,
  },
  content: { gap: SPACE.md, paddingVertical: SPACE.xs },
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
