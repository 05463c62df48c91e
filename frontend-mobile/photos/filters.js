import chunk from "lodash/chunk";
import clamp from "lodash/clamp";

const LUMA = [0.2126, 0.7152, 0.0722];

// `tint` is the gradient laid over the live preview, which a phone cannot filter.
const LOOKS = {
  none: { tint: ["#00000000", "#00000000"] },
  warm: { gains: [1.08, 1, 0.86], saturation: 1.05, tint: ["#FFA63D2E", "#FF7A1A38"] },
  rich: { saturation: 1.3, contrast: 1.12, tint: ["#B3300F1A", "#40100047"] },
  bright: { gains: [1.08, 1.08, 1.08], lift: 0.05, tint: ["#FFFFFF3D", "#FFFBEA1F"] },
  mono: { saturation: 0, contrast: 1.06, tint: ["#8C8C8C99", "#5A5A5AAD"] },
};

export const tintOf = (filter) => LOOKS[filter].tint;

// Four rows (red, green, blue, alpha) of four weights and an offset, for channels from 0 to 1.
export const colorMatrixOf = (filter) => {
  const { gains = [1, 1, 1], saturation = 1, contrast = 1, lift = 0 } = LOOKS[filter];
  const colorRows = gains.flatMap((gain, row) => [
    ...LUMA.map(
      (luma, column) =>
        gain * contrast * ((1 - saturation) * luma + (row === column ? saturation : 0)),
    ),
    0,
    (1 - contrast) / 2 + lift,
  ]);
  return [...colorRows, 0, 0, 0, 1, 0];
};

// One [red, green, blue] colour, each from 0 to 255, as the filter would leave it.
export const filteredColor = (color, filter) =>
  chunk(colorMatrixOf(filter), 5)
    .slice(0, 3)
    .map(([red, green, blue, , offset]) => {
      const value = red * color[0] + green * color[1] + blue * color[2] + offset * 255;
      return clamp(Math.round(value), 0, 255);
    });
