import { StyleSheet } from "react-native";

import { AppText } from "@/components/themed/AppText";
import { Icon } from "@/components/themed/Icon";
import { Tappable } from "@/components/themed/Tappable";
import { MAX_TEXT_SCALE, SPACE } from "@/constants/sizes";

// An icon over its caption. Several in a row share the width.
export const CaptionedAction = ({ icon, label, ...props }) => (
  <Tappable label={label} style={styles.action} {...props}>
    <Icon name={icon} size={26} tone="text" />
    <AppText
      variant="caption"
      maxFontSizeMultiplier={MAX_TEXT_SCALE.caption}
      style={styles.caption}
    >
      {label}
    </AppText>
  </Tappable>
);

const styles = StyleSheet.create({
  action: {
    flex: 1,
    alignItems: "center",
    justifyContent: "flex-start",
    gap: 2,
    paddingVertical: SPACE.xs,
  },
  caption: { textAlign: "center" },
});
