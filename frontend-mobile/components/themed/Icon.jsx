import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";

import { useColors } from "@/hooks/colors/useColors";

export const ICON_FONT = MaterialCommunityIcons.font;

// Decoration only: the control around an icon carries the label.
export const Icon = ({ name, size = 22, tone = "muted", color, style }) => {
  const colors = useColors();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors[tone]}
      style={style}
    />
  );
};
