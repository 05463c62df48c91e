export const PIN_WIDTH = 44;
export const PIN_HEIGHT = 46;
export const CLUSTER_SIZE = 44;
// Pins closer than this on the screen are drawn as one cluster.
export const CLUSTER_RADIUS = 56;

// Each kind has its own outline and emblem, so colour is never the only difference.
// The paths fill a box of PIN_WIDTH by PIN_HEIGHT, with the tip at the bottom centre.
const PIN_SHAPES = {
  own: {
    body: "M22 45C18 38 7 31 7 20a15 15 0 0 1 30 0c0 11-11 18-15 25z",
    emblem:
      "M13 19h18c0 4-2 6.6-5 8v1.5h-8V27c-3-1.4-5-4-5-8zM17 17.5l12-6.5.8 1.4-10 5.1zM23 17.5l7.5-3 .5 1.4-4.4 1.6z",
    fill: "#C9302C",
    ink: "#FFFFFF",
  },
  favourite: {
    body: "M22 45l-6-10-10.5-6.5v-17L22 2l16.5 9.5v17L28 35z",
    emblem:
      "M22 28.5c-5-4-8.5-7-8.5-11a4.7 4.7 0 0 1 8.5-2.7 4.7 4.7 0 0 1 8.5 2.7c0 4-3.5 7-8.5 11z",
    fill: "#F5B915",
    ink: "#4A3200",
  },
  friend: {
    body: "M22 45l-6-9h-3a6 6 0 0 1-6-6V12a6 6 0 0 1 6-6h18a6 6 0 0 1 6 6v18a6 6 0 0 1-6 6h-3z",
    emblem:
      "M22 12a4.3 4.3 0 1 1 0 8.6 4.3 4.3 0 0 1 0-8.6zM13.5 29.5c0-4.5 4-7 8.5-7s8.5 2.5 8.5 7z",
    fill: "#1F66D0",
    ink: "#FFFFFF",
  },
};

export const PIN_RIM = "#FFFFFF";

export const pinSvgOf = (kind) => {
  const { body, emblem, fill, ink } = PIN_SHAPES[kind];
  return `<svg viewBox="0 0 ${PIN_WIDTH} ${PIN_HEIGHT}" width="${PIN_WIDTH}" height="${PIN_HEIGHT}">
    <path d="${body}" fill="${fill}" stroke="${PIN_RIM}" stroke-width="2" stroke-linejoin="round"/>
    <path d="${emblem}" fill="${ink}"/>
  </svg>`;
};

const RING_RADIUS = 17.5;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

// In a fixed order, so that equal clusters look alike.
export const kindsOf = (pins) =>
  Object.keys(PIN_SHAPES).filter((kind) => pins.some((pin) => pin.kind === kind));

// A disc whose ring has an arc for each kind, so that one favourite among many pins still shows.
export const clusterSvgOf = (kinds, palette) => {
  const circle = (radius, paint) => `<circle cx="22" cy="22" r="${radius}" ${paint}/>`;
  const arcs = kinds.map((kind, index) =>
    circle(
      RING_RADIUS,
      `fill="none" stroke="${PIN_SHAPES[kind].fill}" stroke-width="5" transform="rotate(-90 22 22)"
        stroke-dasharray="${RING_LENGTH * (1 - index / kinds.length)} ${RING_LENGTH}"`,
    ),
  );
  return `<svg viewBox="0 0 44 44" width="${CLUSTER_SIZE}" height="${CLUSTER_SIZE}">
    ${circle(20.75, `fill="${palette.control}" stroke="${PIN_RIM}" stroke-width="1.5"`)}${arcs.join("")}
  </svg>`;
};
