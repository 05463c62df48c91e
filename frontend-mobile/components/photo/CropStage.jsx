import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { t } from "@/constants/i18n";
import { SPACE } from "@/constants/sizes";
import { frameOf, scaledSize, slackOf, turnedSize } from "@/photos/framing";

const SHADE = "rgba(0, 0, 0, 0.6)";

const FramedPicture = ({ uri, size, framing, onSlide }) => {
  const shown = turnedSize(size, framing.turns);
  const { x, y, width, height } = frameOf(size, framing);
  const { axis, length } = slackOf(size, framing.turns);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .enabled(length > 0)
    .onChange(({ changeX, changeY }) => onSlide((axis === "x" ? changeX : changeY) / length));

  // The shade is one box whose borders cover all that lies outside the frame.
  const shade = {
    borderLeftWidth: x,
    borderTopWidth: y,
    borderRightWidth: shown.width - x - width,
    borderBottomWidth: shown.height - y - height,
  };

  return (
    <GestureDetector gesture={drag}>
      <View testID="crop-picture" collapsable={false} style={[styles.centre, shown]}>
        <View style={[size, { transform: [{ rotate: `${framing.turns * 90}deg` }] }]}>
          <Image
            source={{ uri }}
            cachePolicy="none"
            contentFit="fill"
            accessibilityLabel={t("photo.label")}
            style={StyleSheet.absoluteFill}
          />
        </View>
        <View style={[StyleSheet.absoluteFill, styles.shade, shade]}>
          <View testID="crop-frame" style={styles.frame} />
        </View>
      </View>
    </GestureDetector>
  );
};

// The whole picture with the part to be saved left bright. `onSlide` gets changes to `pan`.
export const CropStage = ({ size, framing, ...props }) => {
  const [room, setRoom] = useState(null);
  const turned = turnedSize(size, framing.turns);
  const scale = room && Math.min(room.width / turned.width, room.height / turned.height);
  return (
    <View
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
      style={[StyleSheet.absoluteFill, styles.centre, styles.stage]}
    >
      {room && <FramedPicture size={scaledSize(size, scale)} framing={framing} {...props} />}
    </View>
  );
};

const styles = StyleSheet.create({
  stage: { margin: SPACE.md },
  centre: { alignItems: "center", justifyContent: "center" },
  shade: { borderColor: SHADE },
  frame: { flex: 1, borderWidth: 2, borderColor: "#FAFAF5" },
});
