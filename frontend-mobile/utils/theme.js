import memoize from "lodash/memoize";
import tinycolor from "tinycolor2";

import { ACCENTS, PALETTES } from "@/constants/colors";

const TEXT_CONTRAST = 4.5;
const WASH_PERCENT = 14;

const readableShade = (seed, grounds, isDark) => {
  const shade = tinycolor(seed);
  const isTooFaint = (ground) => tinycolor.readability(shade.toHexString(), ground) < TEXT_CONTRAST;
  while (grounds.some(isTooFaint)) shade[isDark ? "lighten" : "darken"](1);
  return shade.toHexString();
};

// Every colour that a screen may use. The same arguments give the same object.
export const colorsFor = memoize(
  (scheme, accentName) => {
    const palette = PALETTES[scheme];
    const isDark = scheme === "dark";
    const seed = ACCENTS[accentName];
    const accentWash = tinycolor.mix(palette.card, seed, WASH_PERCENT).toHexString();
    return {
      ...palette,
      isDark,
      accent: readableShade(seed, [palette.fill, accentWash], isDark),
      onAccent: palette.page,
      accentWash,
    };
  },
  (scheme, accentName) => `${scheme} ${accentName}`,
);
