// A draft's values are a bowl's fields plus `evidence`. What the user has not entered is worked out
// from the evidence anew at every change, so the order in which evidence arrives does not matter.
import { metresBetween } from "@ramen-log/domain/geo/distance";
import omit from "lodash/omit";
import pick from "lodash/pick";
import union from "lodash/union";
import without from "lodash/without";

import {
  areRelatedNames,
  fixOfDraft,
  fixRequestedAt,
  pickOf,
  PLACE_FIELDS,
  placeFrom,
  placeOfDraft,
} from "@/utils/draftPlace";

// After this long the user may have left the shop, so a search for a fix ends.
export const FIX_SEARCH_MS = 3 * 60_000;
export const AT_THE_SHOP_METRES = 50;

const TIME_FIELDS = ["eatenAt", "eatenOffset"];
const PHOTO_FIELDS = ["photoKey", "filter"];
const DEVICE_EVIDENCE = ["photo", "shots", "fixes"];

// Times are {eatenAt, eatenOffset}.
export const NO_EVIDENCE = {
  // The time at which the draft began.
  begun: null,
  // The stored bowl's content, if the draft edits one.
  saved: null,
  // The names of the fields that were given a value directly.
  entered: [],
  // What the user did about the place, in order: {place}, or {requestedAt} for "Where I am".
  placeChoices: [],
  // The shop that the user picked, and the one that was found at the draft's fix.
  pick: null,
  foundShop: null,
  // Whichever of its time and {lat, lng} the latest new photo states.
  photo: null,
  // The time of each shot that was taken for the draft.
  shots: [],
  // The best fix of each search: {requestedAt, lat, lng, accuracy}.
  fixes: [],
};

export const timeFrom = ({ eatenAt, eatenOffset = null }) => ({ eatenAt, eatenOffset });

const timeOf = (values) => {
  const { entered, saved, photo, shots, begun } = values.evidence;
  const ranked = [
    entered.includes("eatenAt") && values,
    saved,
    values.photoKey && photo?.eatenAt && photo,
    shots.at(-1),
    begun,
  ];
  return timeFrom(ranked.find(Boolean));
};

export const isDateGuessed = ({ photoKey, evidence: { photo, saved, entered } }) =>
  Boolean(photoKey && photo) && !photo.eatenAt && !saved && !entered.includes("eatenAt");

const foundShopOf = (values) => {
  const { foundShop } = values.evidence;
  const fix = foundShop && fixOfDraft(values);
  return fix && metresBetween(fix, foundShop) <= AT_THE_SHOP_METRES ? foundShop : null;
};

// The picked or found shop that the name stands for, or null.
export const shopOfDraft = (values) => {
  const found = foundShopOf(values);
  return (
    pickOf(values) ?? (found && areRelatedNames(values.shopName, found.shopName) ? found : null)
  );
};

// Correcting a saved bowl's shop changes neither its soup nor its tags, and never makes it less private.
const filledByShop = (values) => {
  const { saved } = values.evidence;
  const shop = shopOfDraft(values);
  const keepsReading = saved && areRelatedNames(values.shopName, saved.shopName);
  return {
    shopReading: shop?.shopReading || (keepsReading && saved.shopReading) || "",
    atHome: Boolean(saved?.atHome || (pickOf(values) ?? foundShopOf(values))?.atHome),
    ...(!saved && { soupType: shop?.soupType ?? null, soupTags: shop?.soupTags ?? [] }),
  };
};

const nameOfFoundShop = (values) =>
  values.evidence.saved ? {} : { shopName: foundShopOf(values)?.shopName ?? "" };

// Each may read what those before it gave.
const DERIVATIONS = [timeOf, nameOfFoundShop, filledByShop, placeOfDraft];

// The one way in which a draft's values change. `changes` holds fields and any part of `evidence`.
export const reviseDraft = (values, { evidence: added, ...fields }) => {
  const evidence = { ...values.evidence, ...added };
  evidence.entered = union(evidence.entered, without(Object.keys(fields), ...PLACE_FIELDS));
  if ("lat" in fields) evidence.placeChoices = [{ place: placeFrom(fields) }];
  return DERIVATIONS.reduce(
    (known, derive) => ({ ...known, ...omit(derive(known), evidence.entered) }),
    { ...values, ...fields, evidence },
  );
};

// The camera and the search for a fix write to the stored draft while the editor's form is open.
// Each side passes its part to the other as changes.
export const devicePartOf = (values) => ({
  ...pick(values, PHOTO_FIELDS),
  evidence: pick(values.evidence, DEVICE_EVIDENCE),
});

export const userPartOf = (values) => ({
  ...pick(values, without(values.evidence.entered, ...PHOTO_FIELDS)),
  evidence: pick(values.evidence, ["placeChoices", "pick", "foundShop"]),
});

// Each moment for which the draft may have requested a fix.
export const fixRequestsOf = ({ saved, begun, shots, placeChoices }) => [
  ...(saved ? shots : [begun, ...shots]).map(({ eatenAt }) => eatenAt),
  ...placeChoices.flatMap(({ requestedAt }) => requestedAt ?? []),
];

// The rest give changes for reviseDraft.

const shopEvidence = (shop) => ({
  ...pick(shop, ["shopName", "shopReading", "atHome", "soupType", "soupTags", "isOwn"]),
  ...placeFrom(shop),
});

// `shop.isOwn` tells one of the user's shops from a listing or a friend's shop.
export const pickingShop = (shop) => ({
  shopName: shop.shopName,
  evidence: { pick: shopEvidence(shop) },
});

export const findingShop = (shop) => ({ evidence: { foundShop: shopEvidence(shop) } });

// An emptied field forgets the pick, or the first letter of the next name could bring it back.
export const typingShop = (shopName) => ({
  shopName,
  ...(shopName === "" && { evidence: { pick: null } }),
});

export const takingShot = ({ shots }, time) => ({
  evidence: { photo: time, shots: [...shots, time] },
});

export const pickingPhoto = (details) => ({
  evidence: { photo: pick(details, [...TIME_FIELDS, "isDayOnly", "lat", "lng"]) },
});

export const askingWhereIAm = ({ placeChoices }, requestedAt) => ({
  evidence: { placeChoices: [...placeChoices, { requestedAt }] },
});

export const addingFix = (evidence, fix) => {
  const known = fixRequestedAt(evidence, fix.requestedAt);
  if (known && known.accuracy < fix.accuracy) return {};
  return { evidence: { fixes: [...without(evidence.fixes, known), fix] } };
};
