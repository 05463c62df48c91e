import { memo } from "react";
import Svg, { Circle, Path } from "react-native-svg";

import { filteredColor } from "@/photos/filters";

const TABLE = [96, 112, 124];
const CHINA = [226, 222, 214];
const BROTH = [178, 118, 58];
const NOODLE = [226, 196, 120];
const YOLK = [226, 140, 48];
const ONION = [96, 150, 72];

// A bowl from above, drawn in the colours that the filter would give it.
const FilterSwatchView = ({ filter }) => {
  const paint = (color) => `rgb(${filteredColor(color, filter).join(", ")})`;
  return (
    <Svg aria-hidden width={44} height={44} viewBox="0 0 44 44">
      <Circle cx={22} cy={22} r={22} fill={paint(TABLE)} />
      <Circle cx={22} cy={22} r={16.5} fill={paint(BROTH)} stroke={paint(CHINA)} strokeWidth={3} />
      <Path
        d="M11 24q3-3 6 0t6 0M12 28q3-3 6 0t6 0t6 0M16 32q3-3 6 0t5 0"
        fill="none"
        stroke={paint(NOODLE)}
        strokeWidth={1.8}
        strokeLinecap="round"
      />
      <Circle cx={28} cy={17} r={4.2} fill={paint(YOLK)} stroke={paint(CHINA)} strokeWidth={2.4} />
      <Path
        d="M14 17h.1M18 13h.1M18.5 18.5h.1"
        stroke={paint(ONION)}
        strokeWidth={3.6}
        strokeLinecap="round"
      />
    </Svg>
  );
};

export const FilterSwatch = memo(FilterSwatchView);
