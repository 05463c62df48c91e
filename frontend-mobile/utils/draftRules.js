// How a fix, a remembered shop or a picked photo fills in a draft. Each rule gives the changes.
// Beside a record's fields, a draft remembers:
//   fix          where its photo was taken: {lat, lng, accuracy}
//   placeSource  who set its place: "fix", "shop" or "user". Each overrules the ones before it
//   filled       what a chosen shop filled in, so that clearing the shop takes only that back
import { hasPosition, metresBetween } from "@ramen-log/domain/geo/distance";
import isEqual from "lodash/isEqual";

// Visits to one name that lie further apart than this are different branches.
export const BRANCH_METRES = 300;
const AT_THE_SHOP_METRES = 50;
// A rougher fix is only good for centring the map.
const SAVED_ACCURACY_METRES = 200;

const NO_PLACE = { lat: null, lng: null, placeId: null };

export const isUsableFix = (fix) => hasPosition(fix) && fix.accuracy <= SAVED_ACCURACY_METRES;

export const placeOf = ({ lat, lng, placeId = null }) => ({ lat, lng, placeId });

const placeFromFix = (fix) =>
  isUsableFix(fix) ? { ...placeOf(fix), placeSource: "fix" } : { ...NO_PLACE, placeSource: null };

const isPlaceOpen = ({ placeSource }) => !placeSource || placeSource === "fix";

export const fixOfPhoto = (shot) =>
  hasPosition(shot) ? { lat: shot.lat, lng: shot.lng, accuracy: 0 } : null;

export const withFix = (values, fix) => ({ fix, ...(isPlaceOpen(values) && placeFromFix(fix)) });

// `place` is null when the user removes it.
export const withChosenPlace = (place) => ({
  ...(place ? placeOf(place) : NO_PLACE),
  placeSource: "user",
});

// An old photo brings its own time and place, and the position of an earlier shot no longer applies.
export const withPickedPhoto = (values, shot) => ({
  ...withFix(values, fixOfPhoto(shot)),
  pickedAt: new Date().toISOString(),
  ...(shot.eatenAt &&
    !values.isTimeChosen && { eatenAt: shot.eatenAt, eatenOffset: shot.eatenOffset ?? null }),
});

const lendsPlace = (values, shop) => {
  if (!hasPosition(shop) || shop.approximate || values.placeSource === "user") return false;
  // One of the user's own shops, chosen far from where they had it, is a new branch.
  const isNewBranch =
    shop.visits > 0 && isUsableFix(values.fix) && metresBetween(values.fix, shop) > BRANCH_METRES;
  return !isNewBranch;
};

// Takes back what the chosen shop filled in, except where the user has changed it since.
export const withoutShopFill = (values) => {
  const wasFilled = (field) => isEqual(values[field], values.filled?.[field]);
  return {
    filled: null,
    ...(wasFilled("soupType") && { soupType: null }),
    ...(wasFilled("soupTags") && { soupTags: [] }),
    ...(values.placeSource === "shop" && placeFromFix(values.fix)),
  };
};

export const withShop = (values, shop) => {
  const cleared = withoutShopFill(values);
  const bare = { ...values, ...cleared };
  const filled = {
    ...(!bare.soupType && shop.soupType && { soupType: shop.soupType }),
    ...(bare.soupTags.length === 0 && shop.soupTags && { soupTags: shop.soupTags }),
  };
  return {
    ...cleared,
    ...filled,
    ...(lendsPlace(bare, shop) && { ...placeOf(shop), placeSource: "shop" }),
    shopName: shop.shopName,
    filled,
    mapCentre: hasPosition(shop) ? placeOf(shop) : null,
  };
};

export const shopAtFix = (shops, fix) => {
  if (!hasPosition(fix) || fix.accuracy > AT_THE_SHOP_METRES) return null;
  const here = shops.filter(
    (shop) => hasPosition(shop) && metresBetween(fix, shop) <= AT_THE_SHOP_METRES,
  );
  return here.length === 1 ? here[0] : null;
};
