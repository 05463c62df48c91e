import { StyleSheet, View } from "react-native";

import { SPACE } from "@/constants/sizes";

export const ChipGroup = ({ style, ...props }) => <View style={[styles.group, style]} {...props} />;

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.sm },
});
