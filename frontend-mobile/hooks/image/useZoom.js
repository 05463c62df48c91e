import { useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { UNZOOMED, zoomedView } from "@/utils/zoom";

const DOUBLE_TAP_SCALE = 2.5;
const TAP_SLOP = 12;
const GLIDE = { duration: 180 };

// Pinch and drag for a photo in a box, and double tap unless a single one is wanted for `onTap`.
// `scale` follows at the end of each gesture.
export const useZoom = (onTap) => {
  const box = useSharedValue({ width: 0, height: 0 });
  const view = useSharedValue(UNZOOMED);
  const [scale, setScale] = useState(1);

  const fromCentre = (x, y) => {
    "worklet";
    return { x: x - box.get().width / 2, y: y - box.get().height / 2 };
  };

  const glide = (change) => {
    "worklet";
    const target = zoomedView(view.get(), box.get(), change);
    view.set(withTiming(target, GLIDE));
    scheduleOnRN(setScale, target.scale);
  };

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const change = { factor: scaleChange, focus: fromCentre(focalX, focalY) };
      view.set(zoomedView(view.get(), box.get(), change));
    })
    .onEnd(() => scheduleOnRN(setScale, view.get().scale));

  // Until the photo is enlarged, a drag belongs to the page around it.
  const drag = Gesture.Pan()
    .enabled(scale > 1)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      view.set(zoomedView(view.get(), box.get(), { shift: { x: changeX, y: changeY } }));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(TAP_SLOP)
    .onEnd(({ x, y }) => {
      glide({ factor: view.get().scale > 1 ? 0 : DOUBLE_TAP_SCALE, focus: fromCentre(x, y) });
    });

  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(TAP_SLOP)
    .onEnd(() => onTap());

  const style = useAnimatedStyle(() => {
    const { x, y, scale: shown } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: shown }] };
  });

  return {
    gesture: Gesture.Race(Gesture.Simultaneous(pinch, drag), onTap ? tap : doubleTap),
    style,
    scale,
    onLayout: ({ nativeEvent: { layout } }) =>
      box.set({ width: layout.width, height: layout.height }),
    zoomBy: (factor) => glide({ factor }),
  };
};
