import Svg, { Circle, G, Path } from "react-native-svg";

import { useColors } from "@/contexts/ColorsContext";

const NOODLE = "#F2C14E";
const WOOD = "#B9824F";

// The app's mark: chopsticks lifting noodles from a bowl, with an egg and a sheet of nori.
export const BowlMark = ({ size = 96 }) => {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Path d="M66 50l5-19 15 4-4 15z" fill="#35594A" />
      <G fill="none" strokeLinecap="round">
        <Path d="M34 13L88 6M34 20l54-4" stroke={WOOD} strokeWidth={3} />
        <Path
          d="M43 11c-3 14 3 24 0 39M50 10c-3 14 3 25 0 40M57 9c-3 14 3 26 0 41"
          stroke={NOODLE}
          strokeWidth={4}
        />
      </G>
      <Circle cx={24} cy={48} r={11} fill="#F6E7C8" />
      <Circle cx={24} cy={48} r={6} fill="#F08A24" />
      <Path d="M8 49h80c0 15-9 27-23 33v6H31v-6C17 76 8 64 8 49z" fill={colors.accent} />
      <Path
        d="M22 66v-8h9v8h8.5v-8h8.5v8h8.5v-8H65v8h9v-8"
        fill="none"
        stroke={colors.onAccent}
        strokeWidth={2}
      />
    </Svg>
  );
};
