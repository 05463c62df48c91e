import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { StyleSheet, Text } from "react-native";

import { useColors } from "@/contexts/ColorsContext";

export const ICON_FONT = MaterialCommunityIcons.font;

// Decoration only: the control around an icon carries the label.
// Plain text, as start-up has loaded the font. The library's component checks that at each mount.
export const Icon = ({ name, size = 22, tone = "muted", color, style }) => {
  const colors = useColors();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.icon, { fontSize: size, color: color ?? colors[tone] }, style]}
    >
      {String.fromCodePoint(MaterialCommunityIcons.glyphMap[name])}
    </Text>
  );
};

const styles = StyleSheet.create({
  icon: { fontFamily: MaterialCommunityIcons.getFontFamily(), userSelect: "none" },
});
