import { StyleSheet } from "react-native";

import { IconAction } from "@/components/button/IconAction";
import { t } from "@/constants/i18n";
import { RADIUS } from "@/constants/sizes";
import { useColors } from "@/contexts/ColorsContext";
import { feelTick } from "@/device/haptics";

export const FavouriteToggle = ({ isOn, onToggle, testID = "favourite" }) => {
  const colors = useColors();
  return (
    <IconAction
      testID={testID}
      role="checkbox"
      aria-checked={isOn}
      label={t("favourite")}
      icon={isOn ? "heart" : "heart-outline"}
      tone={isOn ? "error" : "muted"}
      onPress={() => {
        feelTick();
        onToggle();
      }}
      style={[styles.toggle, { backgroundColor: isOn ? colors.errorWash : colors.fill }]}
    />
  );
};

const styles = StyleSheet.create({
  toggle: { width: 56, minHeight: 48, borderRadius: RADIUS.button },
});
