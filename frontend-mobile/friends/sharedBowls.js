import { hasPosition, metresBetween } from "@ramen-log/domain/geo/distance";
import { shopsOf } from "@ramen-log/domain/shops/summary";
import sortBy from "lodash/sortBy";
import uniqBy from "lodash/uniqBy";

// A recent favourite is in both of a friend's lists.
export const distinctBowlsOf = ({ favourites, recent }) => uniqBy([...recent, ...favourites], "id");

// Rows, pins and photos tell a friend's bowl from one's own by its friendId.
export const bowlsOfFriend = (friend, bowls) =>
  bowls.map((bowl) => ({ ...bowl, friendId: friend.id, friendName: friend.displayName }));

// Null unless both are known.
export const metresFrom = (here, place) =>
  here && hasPosition(place) ? metresBetween(here, place) : null;

// Each shop once, with its `metres` from `here`: the nearest first, or else the latest. Home is last.
export const favouriteShopsOf = (favourites, here) =>
  sortBy(
    shopsOf(favourites).map((shop) => ({ ...shop, metres: metresFrom(here, shop) })),
    [({ atHome }) => Boolean(atHome), "metres"],
  );
