import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { tintOf } from "@/photos/filters";

const RADIUS = 136;
const FRAME_WITH_HOLE = `M0 0h400v300H0zM200 ${150 - RADIUS}a${RADIUS} ${RADIUS} 0 1 0 .01 0z`;

// The filter's tint and a circle for the bowl. The mask is light, because the corners are saved too.
export const BowlGuide = ({ filter }) => (
  <View testID="bowl-guide" aria-hidden style={StyleSheet.absoluteFill}>
    <LinearGradient colors={tintOf(filter)} style={StyleSheet.absoluteFill} />
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 400 300">
        <Path d={FRAME_WITH_HOLE} fillRule="evenodd" fill="#000000" fillOpacity={0.3} />
        <Circle cx={200} cy={150} r={RADIUS} fill="none" stroke="#FAFAF5" strokeWidth={2} />
      </Svg>
    </View>
  </View>
);
