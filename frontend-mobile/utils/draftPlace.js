// A draft's place, as a pure function of its values. draftEvidence.js describes the evidence.
import { hasPosition, metresBetween } from "@ramen-log/domain/geo/distance";
import { areNear, isSameShop } from "@ramen-log/domain/shops/sameShop";
import { nameKey } from "@ramen-log/domain/text/fold";
import minBy from "lodash/minBy";

const HOUR_MS = 3_600_000;
const SAME_MEAL_MS = 3 * HOUR_MS;
// A file that states only its day is dated noon.
const SAME_DAY_MS = 12 * HOUR_MS;
const DATED_NOW_MS = HOUR_MS / 2;
const ROUGH_FIX_METRES = 200;

export const NO_PLACE = { lat: null, lng: null, placeId: null, placeIsApproximate: false };
export const PLACE_FIELDS = Object.keys(NO_PLACE);

const isRough = (fix) => fix.accuracy > ROUGH_FIX_METRES;
const withPosition = (place) => (hasPosition(place) ? place : null);

// The place fields of a bowl, a shop, a pin or a fix.
export const placeFrom = (source) => ({
  lat: source.lat ?? null,
  lng: source.lng ?? null,
  placeId: source.placeId ?? null,
  placeIsApproximate: source.placeIsApproximate ?? isRough(source),
});

// A fix lies within its stated accuracy only two times in three, so it gets twice that.
const areFarApart = (shop, place) =>
  !areNear(shop, place) && metresBetween(shop, place) > 2 * (place.accuracy ?? 0);

export const areRelatedNames = (...names) => {
  const [a, b] = names.map(nameKey);
  return a !== "" && b !== "" && (a.includes(b) || b.includes(a));
};

export const fixRequestedAt = ({ fixes }, moment) =>
  fixes.find(({ requestedAt }) => requestedAt === moment);

// The fix of the latest of these moments that has one. A rough one yields to a better one within it.
const fixOfMoments = (evidence, moments) => {
  const found = moments.flatMap(({ eatenAt }) => fixRequestedAt(evidence, eatenAt) ?? []);
  const latest = found.at(-1);
  if (!latest || !isRough(latest)) return latest ?? null;
  const within = found.filter((fix) => metresBetween(fix, latest) <= latest.accuracy);
  return minBy(within, "accuracy");
};

const momentsAround = (moments, { eatenAt }, reachMs) =>
  moments.filter((moment) => Math.abs(Date.parse(moment.eatenAt) - Date.parse(eatenAt)) <= reachMs);

const fixOfPhoto = ({ photoKey, evidence }) => {
  const { photo, shots } = evidence;
  if (!photoKey || !photo) return null;
  if (hasPosition(photo)) return { lat: photo.lat, lng: photo.lng, accuracy: 0 };
  const reachMs = photo.isDayOnly ? SAME_DAY_MS : SAME_MEAL_MS;
  return fixOfMoments(evidence, photo.eatenAt ? momentsAround(shots, photo, reachMs) : shots);
};

const fixWithoutPhoto = (values) => {
  const { begun, shots, saved } = values.evidence;
  if (values.photoKey || saved) return null;
  return fixOfMoments(values.evidence, momentsAround([begun, ...shots], values, DATED_NOW_MS));
};

// Where the device or the photo's file says that the bowl was eaten: {lat, lng, accuracy} or null.
export const fixOfDraft = (values) => fixOfPhoto(values) ?? fixWithoutPhoto(values);

// A pick holds while either name contains the other.
export const pickOf = ({ shopName, evidence: { pick } }) =>
  pick && areRelatedNames(shopName, pick.shopName) ? pick : null;

// "Where I am" leaves the earlier choice standing until its fix has come.
const chosenPlaceOf = ({ evidence }) =>
  evidence.placeChoices
    .map(({ place, requestedAt }) => place ?? fixRequestedAt(evidence, requestedAt))
    .filter(Boolean)
    .at(-1);

const savedPlaceOf = ({ evidence: { saved } }, pick) => {
  const isOfAnotherShop =
    saved?.placeId && pick && pick.placeId !== saved.placeId && !isSameShop(pick, saved);
  return isOfAnotherShop ? null : withPosition(saved);
};

export const placeOfDraft = (values) => {
  const pick = withPosition(pickOf(values));
  const [branch, ownShop] = pick?.isOwn ? [null, pick] : [pick, null];
  const photoFix = fixOfPhoto(values);
  const [goodFix, roughFix] = photoFix && isRough(photoFix) ? [null, photoFix] : [photoFix, null];
  const isBranchRefined = branch?.placeIsApproximate && goodFix && !areFarApart(branch, goodFix);
  const isOwnShopElsewhere = ownShop && roughFix && areFarApart(ownShop, roughFix);

  const ranked = [
    chosenPlaceOf(values),
    savedPlaceOf(values, pick),
    !isBranchRefined && branch,
    goodFix,
    !isOwnShopElsewhere && ownShop,
    roughFix ?? fixWithoutPhoto(values),
  ];
  return placeFrom(ranked.find(Boolean) ?? NO_PLACE);
};

// Where the picked shop and the rest of the evidence disagree, both as {source, place}, for the
// user to choose between. Otherwise none.
export const rivalPlacesOf = (values) => {
  const pick = withPosition(pickOf(values));
  if (!pick) return [];
  const rival = [
    ["saved", withPosition(values.evidence.saved)],
    [values.photoKey ? "photo" : "here", fixOfDraft(values)],
    ["chosen", withPosition(chosenPlaceOf(values))],
  ].find(([, place]) => place && areFarApart(pick, place));
  if (!rival) return [];
  return [["shop", pick], rival].map(([source, place]) => ({ source, place: placeFrom(place) }));
};
