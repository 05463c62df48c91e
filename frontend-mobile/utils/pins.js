import { hasPosition } from "@ramen-log/domain/geo/distance";
import { groupByShop, placedBowlOf } from "@ramen-log/domain/shops/sameShop";
import sumBy from "lodash/sumBy";

export const pinKindOf = ({ friendId, isFavorite }) => {
  if (friendId) return "friend";
  return isFavorite ? "favourite" : "own";
};

// A pin's badge and a cluster's number are both this. An item with a `count` stands for that many.
export const countBowlsIn = (items) => sumBy(items, ({ count = 1 }) => count);

// Takes the bowls of one shop that have a place, newest first.
export const pinOf = (bowls) => {
  const [{ id, shopName, friendId }] = bowls;
  const { lat, lng } = placedBowlOf(bowls);
  const kind = pinKindOf({ friendId, isFavorite: bowls.some(({ isFavorite }) => isFavorite) });
  return { id, shopName, lat, lng, kind, count: countBowlsIn(bowls) };
};

// Friends share one pin at a shop. Two of them can hold bowls with one id.
export const pinsOfBowls = (all) =>
  groupByShop(all.filter(hasPosition)).map((bowls) => ({
    ...pinOf(bowls),
    id: `${bowls[0].friendId}/${bowls[0].id}`,
    bowls,
  }));

// The user's own pins hold no bowls: those are read from the journal.
export const bowlsAtPins = (pins) => pins.flatMap(({ bowls = [] }) => bowls);

export const pinsWithIds = (pins, ids) => pins.filter(({ id }) => ids.includes(id));

// What a screen reader says for a pin.
export const pinLabelOf = ({ shopName, description }) =>
  shopName ? `${shopName}, ${description}` : description;

// A map draws a pin once, and again only when this changes.
export const pinDrawingKeyOf = (pin) =>
  `${pin.id} ${pin.lat} ${pin.lng} ${pin.kind} ${pinLabelOf(pin)}`;
