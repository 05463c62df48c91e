import { StyleSheet } from "react-native";

import { IconAction } from "@/components/button/IconAction";
import { t } from "@/constants/i18n";
import { CAMERA_BUTTON_SIZE, RADIUS, SPACE } from "@/constants/sizes";
import { useColors } from "@/contexts/ColorsContext";

export const CameraButton = ({ above, onPress }) => {
  const colors = useColors();
  return (
    <IconAction
      testID="open-camera"
      label={t("openCamera")}
      icon="camera"
      size={28}
      tone="onAccent"
      onPress={onPress}
      style={[styles.button, { bottom: above + SPACE.md, backgroundColor: colors.accent }]}
    />
  );
};

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    alignSelf: "center",
    width: CAMERA_BUTTON_SIZE,
    height: CAMERA_BUTTON_SIZE,
    borderRadius: RADIUS.fab,
    boxShadow: "0 2px 6px rgba(0, 0, 0, 0.3)",
  },
});
