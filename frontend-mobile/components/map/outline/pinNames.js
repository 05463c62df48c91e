import { CLUSTER_SIZE, PIN_HEIGHT, PIN_WIDTH } from "@/constants/pinShapes";

export const NAME_WIDTH = 116;
const NAME_HEIGHT = 20;
const NAME_PADDING = 14;
const LETTER_WIDTH = { latin: 7, other: 12 };

const boxAt = ({ x, y }, width, above, height) => ({
  left: x - width / 2,
  right: x + width / 2,
  top: y - above,
  bottom: y + (height - above),
});

const markerBoxOf = ({ pin, pixel }) =>
  pin
    ? boxAt(pixel, PIN_WIDTH, PIN_HEIGHT, PIN_HEIGHT)
    : boxAt(pixel, CLUSTER_SIZE, CLUSTER_SIZE / 2, CLUSTER_SIZE);

const nameBoxOf = ({ pin, pixel }) => {
  const width = [...pin.shopName].reduce(
    (sum, letter) => sum + LETTER_WIDTH[letter < "\u0250" ? "latin" : "other"],
    NAME_PADDING,
  );
  return boxAt(pixel, Math.min(width, NAME_WIDTH), 0, NAME_HEIGHT);
};

const overlap = (a, b) =>
  a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

// A spot is a marker's `pixel`, with its `pin` unless it is a cluster.
// A name is left out where it would cover a marker or another name.
export const spotsWithRoomForName = (spots) => {
  const taken = spots.map(markerBoxOf);
  const named = new Set();
  for (const spot of spots.filter(({ pin }) => pin)) {
    const box = nameBoxOf(spot);
    if (taken.some((other) => overlap(box, other))) continue;
    taken.push(box);
    named.add(spot);
  }
  return named;
};
