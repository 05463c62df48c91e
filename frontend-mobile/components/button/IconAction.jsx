import { StyleSheet } from "react-native";

import { Icon } from "@/components/themed/Icon";
import { Tappable } from "@/components/themed/Tappable";

export const IconAction = ({ icon, size = 24, tone = "text", color, style, ...props }) => (
  <Tappable style={[styles.action, style]} {...props}>
    <Icon name={icon} size={size} tone={tone} color={color} />
  </Tappable>
);

const styles = StyleSheet.create({
  action: { alignItems: "center" },
});
