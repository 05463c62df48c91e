import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";

import { useColors } from "@/contexts/ColorsContext";

export const ICON_FONT = MaterialCommunityIcons.font;

// Decoration only: the control around an icon carries the label.
export const Icon = ({ size = 22, tone = "muted", color, ...props }) => {
  const colors = useColors();
  return (
    <MaterialCommunityIcons aria-hidden size={size} color={color ?? colors[tone]} {...props} />
  );
};
