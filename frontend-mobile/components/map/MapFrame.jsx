import { useQuery } from "@tanstack/react-query";
import memoize from "lodash/memoize";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/button/ActionButton";
import { loadMap } from "@/components/map/loadMap";
import { AppText } from "@/components/themed/AppText";
import { language, t } from "@/constants/i18n";
import { MAP_COLORS } from "@/constants/mapColors";
import { SPACE } from "@/constants/sizes";
import { useColors } from "@/contexts/ColorsContext";
import { LOADED_ONCE } from "@/hooks/queries/useTowns";

// The outline map runs in a web view of its own on phones, so it is handed its words.
const WORDS = {
  language,
  map: t("tabs.map"),
  zoomIn: t("map.zoomIn"),
  zoomOut: t("map.zoomOut"),
  here: t("map.youAreHere"),
  cluster: t("map.cluster", { count: "#" }),
};
const WEB_VIEW = {
  testID: "outline-map",
  scrollEnabled: false,
  bounces: false,
  contentInsetAdjustmentBehavior: "never",
};

const describe = memoize(
  (kind, count) =>
    count ? t(`map.pins.${kind}`, { bowls: t("bowlCount", { count }) }) : t("map.pins.movable"),
  (kind, count) => `${kind} ${count}`,
);

const shownPartOf = ({ id, lat, lng, kind, shopName = "", count = 0 }) => ({
  id,
  lat,
  lng,
  kind,
  shopName,
  count,
  description: describe(kind, count),
});

// Loads whichever map this device has, and draws `pins` on it once `focus` is known.
// The map moves whenever `focus` names other points, or `moveCount` changes. `scale` is "shop",
// "street" or "town". `here` is where the user is, and `onMove` gets each area that comes into view.
// With `onPressPins` (given ids) it is for browsing, with `onPick` for placing its one pin,
// and with neither it is a still picture.
export const MapFrame = ({
  pins,
  focus,
  moveCount,
  scale,
  here,
  onPressPins,
  onPick,
  onMove,
  style,
}) => {
  const { isDark } = useColors();
  const palette = MAP_COLORS[isDark ? "dark" : "light"];
  // In a browser the map's code is fetched, and being offline must not take the screen down.
  const code = useQuery({
    ...LOADED_ONCE,
    queryKey: ["mapCode"],
    queryFn: async () => (await loadMap()).default,
  });
  const LoadedMap = code.data;
  const shownPins = useMemo(() => pins.map(shownPartOf), [pins]);
  // Each render of the web view sends it every pin again.
  const map = useMemo(
    () =>
      LoadedMap &&
      focus && (
        <LoadedMap
          pins={shownPins}
          focus={focus}
          moveCount={moveCount}
          scale={scale}
          here={here}
          isDark={isDark}
          words={WORDS}
          onPressPins={onPressPins}
          onPick={onPick}
          onMove={onMove}
          dom={WEB_VIEW}
        />
      ),
    [LoadedMap, shownPins, focus, moveCount, scale, here, isDark, onPressPins, onPick, onMove],
  );

  return (
    <View style={[styles.frame, { backgroundColor: palette.land }, style]}>
      {map}
      {code.isError && (
        <View style={styles.failure}>
          <AppText style={styles.centred}>{t("map.notLoaded")}</AppText>
          {Boolean(onPressPins ?? onPick) && (
            <ActionButton label={t("retry")} onPress={() => code.refetch()} />
          )}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { overflow: "hidden" },
  failure: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.md,
    padding: SPACE.lg,
  },
  centred: { textAlign: "center" },
});
