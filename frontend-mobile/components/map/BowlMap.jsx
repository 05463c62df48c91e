import { useMemo } from "react";
import { StyleSheet } from "react-native";

import { MapFrame } from "@/components/map/MapFrame";
import { RADIUS } from "@/constants/sizes";
import { bowlsAtPins, pinsOfBowls, pinsWithIds } from "@/utils/pins";

// Shows all of `bowls` that have a place. `onPressPin` gets the bowls at the pin, newest first.
export const BowlMap = ({ bowls, onPressPin, style }) => {
  const pins = useMemo(() => pinsOfBowls(bowls), [bowls]);
  return (
    <MapFrame
      pins={pins}
      focus={pins}
      scale="town"
      onPressPins={(ids) => onPressPin(bowlsAtPins(pinsWithIds(pins, ids)))}
      style={[styles.map, style]}
    />
  );
};

const styles = StyleSheet.create({
  map: { height: 240, borderRadius: RADIUS.panel },
});
