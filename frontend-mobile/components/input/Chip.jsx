import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/themed/AppText";
import { Icon } from "@/components/themed/Icon";
import { Tappable } from "@/components/themed/Tappable";
import { RADIUS, SPACE } from "@/constants/sizes";
import { useColors } from "@/contexts/ColorsContext";

// With `isOn` it is a checkbox (or the `role` given); without, a button.
// The target is taller than the pill, so rows of chips need no gap between them.
export const Chip = ({ text, label = text, icon, trailingIcon, isOn, style, ...props }) => {
  const colors = useColors();
  const tone = isOn ? "onAccent" : "text";
  return (
    <Tappable
      label={label}
      role={isOn === undefined ? "button" : "checkbox"}
      aria-checked={isOn}
      style={[styles.target, style]}
      {...props}
    >
      <View style={[styles.pill, { backgroundColor: isOn ? colors.accent : colors.fill }]}>
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <AppText tone={tone} numberOfLines={1} style={styles.text}>
          {text}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={16} tone={tone} style={styles.trailing} />}
      </View>
    </Tappable>
  );
};

export const ChipGroup = ({ style, ...props }) => <View style={[styles.group, style]} {...props} />;

const styles = StyleSheet.create({
  target: { maxWidth: "100%", paddingVertical: SPACE.xs },
  pill: {
    minHeight: 34,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.xs,
    paddingHorizontal: 14,
    borderRadius: RADIUS.sheet,
  },
  trailing: { marginRight: -6 },
  text: { flexShrink: 1, fontSize: 14, fontWeight: "500" },
  group: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.sm },
});
