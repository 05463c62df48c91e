import { useEffect, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { MapFrame } from "@/components/map/MapFrame";
import { Tappable } from "@/components/themed/Tappable";
import { t } from "@/constants/i18n";
import { useColors } from "@/contexts/ColorsContext";
import { pinKindOf } from "@/utils/pins";

// A map is slow to start, so it waits until the screen and its photo have appeared.
const START_DELAY_MS = 400;

export const MiniMap = ({ lat, lng, isFavorite, onPress }) => {
  const colors = useColors();
  const [hasStarted, setHasStarted] = useState(false);
  const pins = useMemo(
    () => [{ id: "bowl", lat, lng, kind: pinKindOf({ isFavorite }) }],
    [lat, lng, isFavorite],
  );

  useEffect(() => {
    const timer = setTimeout(() => setHasStarted(true), START_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Tappable testID="mini-map" label={t("map.miniMap")} onPress={onPress}>
      <View aria-hidden style={[styles.box, { backgroundColor: colors.fill }]}>
        {hasStarted && <MapFrame pins={pins} focus={pins} scale="shop" style={styles.map} />}
      </View>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  box: { height: 160, overflow: "hidden", pointerEvents: "none" },
  map: { flex: 1 },
});
