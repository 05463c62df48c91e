import { LinearGradient } from "expo-linear-gradient";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { PHOTO_RATIO, RADIUS } from "@/constants/sizes";
import { filteredColor, tintOf } from "@/photos/filters";

const COUNTER = [126, 122, 120];
const CHINA = [206, 202, 196];
const RIM = [150, 78, 70];
const BROTH = [150, 112, 76];
const NOODLE = [200, 180, 128];
const YOLK = [200, 138, 70];
const ONION = [104, 142, 88];

// On a picture this small, a filter shows only if it is applied several times over.
const PASSES = 3;

const colorUnder = (filter, color) =>
  `rgb(${Array.from({ length: PASSES }).reduce((before) => filteredColor(before, filter), color)})`;

// A bowl from above, in the filter's colours and on the tint that the viewfinder shows.
const FilterSwatchView = ({ filter }) => {
  const paint = (color) => colorUnder(filter, color);
  return (
    <View
      testID="filter-swatch"
      aria-hidden
      style={[styles.swatch, { backgroundColor: paint(COUNTER) }]}
    >
      <LinearGradient colors={tintOf(filter)} style={StyleSheet.absoluteFill} />
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="-6 1 56 42">
          <Circle cx={22} cy={22} r={18} fill={paint(CHINA)} stroke={paint(RIM)} strokeWidth={2} />
          <Circle cx={22} cy={22} r={15} fill={paint(BROTH)} />
          <Path
            d="M11 24q3-3 6 0t6 0M12 28q3-3 6 0t6 0t6 0M16 32q3-3 6 0t5 0"
            fill="none"
            stroke={paint(NOODLE)}
            strokeWidth={1.8}
            strokeLinecap="round"
          />
          <Circle
            cx={28}
            cy={17}
            r={4.2}
            fill={paint(YOLK)}
            stroke={paint(CHINA)}
            strokeWidth={2.4}
          />
          <Path
            d="M14 17h.1M18 13h.1M18.5 18.5h.1"
            stroke={paint(ONION)}
            strokeWidth={3.6}
            strokeLinecap="round"
          />
        </Svg>
      </View>
    </View>
  );
};

export const FilterSwatch = memo(FilterSwatchView);

const styles = StyleSheet.create({
  swatch: { aspectRatio: PHOTO_RATIO, borderRadius: RADIUS.card, overflow: "hidden" },
});
