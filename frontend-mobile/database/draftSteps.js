// The steps that turn drafts into bowls and bowls into drafts. Each takes a transaction.
import { hasPosition } from "@ramen-log/domain/geo/distance";
import { CONTENT_FIELDS } from "@ramen-log/domain/records/fields";
import pick from "lodash/pick";

import { addBowl, changeBowl, findBowl } from "@/database/bowls";
import {
  addDraft,
  changeDraft,
  changesIn,
  findDraft,
  isUntouched,
  photoKeysOf,
  takeDraft,
} from "@/database/drafts";
import { sharesPlace } from "@/database/shops";
import { isUsableFix, placeOf, withFix, withShop } from "@/utils/draftRules";

// A listing's place, or the very place of another visit, goes with the shop if that is corrected.
const placeSourceOf = async (tx, bowl) => {
  if (!hasPosition(bowl)) return null;
  return bowl.placeId || (await sharesPlace(tx, bowl)) ? "shop" : "user";
};

// An edit that was left unfinished carries on where it stopped.
export const beginEdit = async (tx, bowl) => {
  const draft = await findDraft(tx, bowl.id);
  if (draft && !isUntouched(draft)) return;
  const content = { ...pick(bowl, CONTENT_FIELDS), placeSource: await placeSourceOf(tx, bowl) };
  await addDraft(tx, { id: bowl.id, origin: "edit", content });
};

export const beginRepeatVisit = (tx, id, bowl) =>
  addDraft(tx, { id, origin: "again", content: withShop({ soupTags: [] }, bowl) });

// Gives the photo keys that may now be unused. A second call for one draft does nothing.
// `spareId` is for an edit whose bowl was deleted on another device: it is saved as a new bowl.
export const saveDraft = async (tx, id, { values, spareId }) => {
  const stored = await takeDraft(tx, id);
  if (!stored) return [];
  const draft = { ...stored, content: { ...stored.content, ...values } };
  if (draft.origin !== "edit") await addBowl(tx, id, draft.content);
  // Only what the user changed, so that what a sync brought in the meantime stays.
  else if (await findBowl(tx, id)) await changeBowl(tx, id, changesIn(draft));
  else await addBowl(tx, spareId, draft.content);
  return photoKeysOf(stored);
};

// For a fix that arrives after the editor has closed, whether the bowl was parked or saved.
export const placeLateFix = async (tx, id, fix) => {
  const draft = await findDraft(tx, id);
  if (draft && draft.origin !== "edit") return changeDraft(tx, id, withFix(draft.content, fix));
  const bowl = await findBowl(tx, id);
  if (bowl && !hasPosition(bowl) && isUsableFix(fix)) await changeBowl(tx, id, placeOf(fix));
};
