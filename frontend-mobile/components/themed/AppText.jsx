import { Platform, StyleSheet, Text } from "react-native";

import { useColors } from "@/contexts/ColorsContext";

// Left to itself, a browser searches its fonts for each new kanji, and may pick Chinese forms.
export const { TYPEFACE } = StyleSheet.create({
  TYPEFACE: Platform.select({
    web: { fontFamily: 'System, "Hiragino Sans", "Noto Sans CJK JP", "Yu Gothic"' },
    default: {},
  }),
});

// `variant` names a style below; `tone` names a colour of the theme.
export const AppText = ({ variant = "body", tone = "text", style, ...props }) => {
  const colors = useColors();
  return (
    <Text
      style={[TYPEFACE, styles.any, styles[variant], { color: colors[tone] }, style]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  // As on phones. In a row, a browser would otherwise never break a word that is too wide.
  any: { minWidth: 0 },
  display: { fontSize: 28, fontWeight: "700" },
  title: { fontSize: 20, fontWeight: "700" },
  heading: { fontSize: 18, fontWeight: "600" },
  strong: { fontSize: 16, fontWeight: "600" },
  body: { fontSize: 15 },
  prose: { fontSize: 15, lineHeight: 23 },
  small: { fontSize: 13 },
  label: { fontSize: 12, fontWeight: "700" },
  caption: { fontSize: 12 },
});
