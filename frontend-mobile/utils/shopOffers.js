// The shops that the editor offers. Each has a bowl's shop and place fields, and one of `isOwn`,
// `friendName` and `district`.
import { hasPosition, metresBetween } from "@ramen-log/domain/geo/distance";
import { LIMITS } from "@ramen-log/domain/records/fields";
import { isSameShop, NEARBY_METRES } from "@ramen-log/domain/shops/sameShop";
import { shopsOf } from "@ramen-log/domain/shops/summary";
import { cutToLength } from "@ramen-log/domain/text/length";
import sortBy from "lodash/sortBy";
import uniqWith from "lodash/uniqWith";

import { placeFrom } from "@/utils/draftPlace";
import { withoutUnratedTag } from "@/utils/tagRules";

const MOST_OF_FRIENDS = 5;

const nameAndPlaceOf = (shop) => ({
  shopName: shop.shopName,
  shopReading: shop.shopReading,
  ...placeFrom(shop),
});

export const ownOffer = (shop) => ({
  ...nameAndPlaceOf(shop),
  id: shop.id,
  isOwn: true,
  atHome: shop.atHome,
  visits: shop.visits,
  soupType: shop.last.soupType,
  soupTags: withoutUnratedTag(shop.last.soupTags),
});

export const friendsOffers = (bowls) =>
  shopsOf(bowls.filter(hasPosition)).map((shop) => ({
    ...nameAndPlaceOf(shop),
    id: shop.id,
    friendName: shop.last.friendName,
  }));

export const listedOffer = ({ id, name, reading, lat, lng, approximate, district }) => ({
  id,
  shopName: cutToLength(name, LIMITS.shopName),
  shopReading: cutToLength(reading ?? "", LIMITS.shopReading),
  ...placeFrom({ lat, lng, placeId: id, placeIsApproximate: approximate }),
  district,
});

const isOneShop = (a, b) => (a.placeId !== null && a.placeId === b.placeId) || isSameShop(a, b);

// A listing knows the reading of a name that the user or a friend only typed.
const withReadingFrom = (others, shop) => {
  const known = [shop, ...others].find((other) => other.shopReading && isSameShop(other, shop));
  return { ...shop, shopReading: known?.shopReading ?? "" };
};

// Each shop once, with its `metres` from `near`. Matches of a typed name keep their groups.
// Otherwise whatever is nearby comes first, and then the user's recent shops.
export const arrangeOffers = ({ own, ofFriends, listed, near, isTyped }) => {
  const measured = (shops) =>
    shops.map((shop) => ({
      ...shop,
      metres: near && hasPosition(shop) ? metresBetween(near, shop) : Infinity,
    }));
  const friendsNearest = sortBy(measured(ofFriends), "metres").slice(0, MOST_OF_FRIENDS);
  const all = [...measured(own), ...friendsNearest, ...measured(listed)];
  const offers = uniqWith(all, isOneShop).map((shop) => withReadingFrom(all, shop));
  if (isTyped) return offers;

  const isNearby = ({ metres }) => metres <= NEARBY_METRES;
  // Within the error of a fix, a shop that the user knows is the likelier one.
  const distanceOf = ({ metres, isOwn }) => metres - (isOwn ? (near.accuracy ?? 0) : 0);
  return [
    ...sortBy(offers.filter(isNearby), distanceOf),
    ...offers.filter((shop) => shop.isOwn && !isNearby(shop)),
  ];
};
