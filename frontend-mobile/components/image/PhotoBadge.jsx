import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/themed/Icon";
import { SPACE } from "@/constants/sizes";

const DISC = 32;

// A white icon on a dark disc in a photo's corner, readable over any picture.
export const PhotoBadge = ({ icon }) => (
  <View style={styles.disc}>
    <Icon name={icon} size={18} color="#FFFFFF" />
  </View>
);

const styles = StyleSheet.create({
  disc: {
    position: "absolute",
    right: SPACE.sm,
    bottom: SPACE.sm,
    width: DISC,
    height: DISC,
    borderRadius: DISC / 2,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: "rgba(0, 0, 0, 0.62)",
  },
});
