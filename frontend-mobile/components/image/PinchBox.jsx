import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";

import { BowlPhoto } from "@/components/image/BowlPhoto";
import { t } from "@/constants/i18n";

// `zoom` comes from useZoom.
export const PinchBox = ({ zoom, photoKey, friendId, style }) => (
  <GestureDetector gesture={zoom.gesture} touchAction={zoom.scale > 1 ? "none" : "pan-y"}>
    <View
      testID="pinch-box"
      collapsable={false}
      onLayout={zoom.onLayout}
      style={[styles.box, style]}
    >
      <Animated.View style={zoom.style}>
        <BowlPhoto photoKey={photoKey} friendId={friendId} kind="photo" label={t("photo.label")} />
      </Animated.View>
    </View>
  </GestureDetector>
);

const styles = StyleSheet.create({
  box: { overflow: "hidden", justifyContent: "center" },
});
