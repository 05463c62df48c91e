import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { MapFrame } from "@/components/map/MapFrame";
import { AppText } from "@/components/themed/AppText";
import { t } from "@/constants/i18n";
import { RADIUS, SPACE } from "@/constants/sizes";

const isSamePoint = (a, b) => a?.lat === b?.lat && a?.lng === b?.lng;

// `centre` only aims the map: there is no pin until there is a `place`.
export const PlacePicker = ({ place, centre, onPick }) => {
  const [picked, setPicked] = useState(null);
  const [focus, setFocus] = useState([]);
  const { lat, lng } = place ?? {};
  const pins = useMemo(
    () => (lat === undefined ? [] : [{ id: "place", lat, lng, kind: "own" }]),
    [lat, lng],
  );

  // The map follows a place that came from elsewhere, and holds still under the user's finger.
  const target = place ?? centre;
  if (target && !isSamePoint(target, picked) && !isSamePoint(target, focus[0])) {
    setFocus([{ lat: target.lat, lng: target.lng }]);
  }

  const handlePick = (point) => {
    setPicked(point);
    onPick(point);
  };

  return (
    <View testID="place-picker" style={styles.picker}>
      <MapFrame pins={pins} focus={focus} scale="street" onPick={handlePick} style={styles.map} />
      <AppText variant="small" tone="muted">
        {t(place ? "map.dragHint" : "map.tapHint")}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  picker: { gap: SPACE.sm },
  map: { height: 220, borderRadius: RADIUS.panel },
});
