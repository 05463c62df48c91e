import { hasPosition, METRES_PER_DEGREE, metresBetween } from "@ramen-log/domain/geo/distance";
import { nameKey } from "@ramen-log/domain/text/fold";

// Fixes taken indoors wander this far. Branches of one chain stand farther apart.
const SAME_SHOP_METRES = 150;

const isSameShop = (a, b) =>
  Math.abs(a.lat - b.lat) * METRES_PER_DEGREE <= SAME_SHOP_METRES &&
  metresBetween(a, b) <= SAME_SHOP_METRES;

export const pinKindOf = ({ friendId, isFavorite }) => {
  if (friendId) return "friend";
  return isFavorite ? "favourite" : "own";
};

// A visit is {id, shop, shopName, lat, lng, kind, count}: one bowl, or several at one spot.
// Given newest first, so a pin has the name and the position of its latest visit.
export const groupIntoPins = (visits) => {
  const pins = [];
  const branchesByShop = new Map();
  for (const visit of visits) {
    if (!branchesByShop.has(visit.shop)) branchesByShop.set(visit.shop, []);
    const branches = branchesByShop.get(visit.shop);
    let pin = branches.find((branch) => isSameShop(branch, visit));
    if (!pin) {
      const { id, shopName, lat, lng, kind } = visit;
      pin = { id, shopName, lat, lng, kind, count: 0, visitIds: [] };
      branches.push(pin);
      pins.push(pin);
    }
    pin.count += visit.count;
    pin.visitIds.push(visit.id);
    if (visit.kind === "favourite") pin.kind = visit.kind;
  }
  return pins;
};

// Two people can hold bowls with one id.
const visitIdOf = ({ friendId, id }) => `${friendId ?? ""}/${id}`;

const newestFirst = (a, b) => Date.parse(b.eatenAt) - Date.parse(a.eatenAt);

// Friends share one pin at a shop, apart from the user's own.
export const pinsOfBowls = (bowls) =>
  groupIntoPins(
    bowls
      .filter(hasPosition)
      .sort(newestFirst)
      .map((bowl) => ({
        id: visitIdOf(bowl),
        shop: `${Boolean(bowl.friendId)}/${nameKey(bowl.shopName)}`,
        shopName: bowl.shopName,
        lat: bowl.lat,
        lng: bowl.lng,
        kind: pinKindOf(bowl),
        count: 1,
      })),
  );

export const bowlsAtPins = (bowls, pins) => {
  const visitIds = new Set(pins.flatMap((pin) => pin.visitIds));
  return bowls.filter((bowl) => visitIds.has(visitIdOf(bowl))).sort(newestFirst);
};

export const pinsWithIds = (pins, ids) => pins.filter(({ id }) => ids.includes(id));

// What a screen reader says for a pin.
export const pinLabelOf = ({ shopName, description }) =>
  shopName ? `${shopName}, ${description}` : description;

// A map draws a pin once, and again only when this changes.
export const pinDrawingKeyOf = (pin) =>
  `${pin.id} ${pin.lat} ${pin.lng} ${pin.kind} ${pinLabelOf(pin)}`;
