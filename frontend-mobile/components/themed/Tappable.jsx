import { Pressable, StyleSheet } from "react-native";

import { TOUCH_TARGET } from "@/constants/sizes";

// The base of every control: a thumb-sized target that dims while it is pressed.
export const Tappable = ({ label, role = "button", style, disabled, ...props }) => (
  <Pressable
    role={role}
    aria-label={label}
    disabled={disabled}
    style={({ pressed }) => [styles.target, style, (pressed || disabled) && styles.dimmed]}
    {...props}
  />
);

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: "center" },
  dimmed: { opacity: 0.55 },
});
