import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from "react-native";

import { useColors } from "@/contexts/ColorsContext";
import { useBackStep } from "@/device/browser";

// What sheets and dialogs stand on: a scrim that closes them when tapped, as Back does.
export const Overlay = ({ label, onClose, style, children }) => {
  const colors = useColors();
  useBackStep(true, onClose);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.overlay, style]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, styles.scrim, { backgroundColor: colors.scrim }]}
        />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  overlay: { flex: 1, alignItems: "center" },
  // A browser gives it the focus first, and would draw a ring around the whole screen.
  scrim: { outlineStyle: "solid", outlineWidth: 0 },
});
