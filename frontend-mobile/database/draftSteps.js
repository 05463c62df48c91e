// The steps that turn drafts into bowls and bowls into drafts. Each takes a transaction.
import { mergeTags } from "@ramen-log/domain/records/conflicts";
import { CONTENT_FIELDS, groupOf } from "@ramen-log/domain/records/fields";
import isEqual from "lodash/isEqual";
import omit from "lodash/omit";
import pick from "lodash/pick";
import union from "lodash/union";

import { addBowl, changeBowl, findBowl } from "@/database/bowls";
import { followDeletions } from "@/database/deletedBowls";
import {
  changesIn,
  emptyDraft,
  findDraft,
  isUntouched,
  listDraftsOfBowl,
  photoKeysOf,
  putDraft,
  takeDrafts,
  valuesOf,
  withChanges,
} from "@/database/drafts";
import { addingFix, FIX_SEARCH_MS, fixRequestsOf, reviseDraft } from "@/utils/draftEvidence";
import { placeFrom } from "@/utils/draftPlace";

const MEMO_AND_PHOTO = ["memo", "photoKey"];

const editOf = (bowl, id, origin) => {
  const draft = emptyDraft(id, origin);
  const saved = pick(bowl, CONTENT_FIELDS);
  const evidence = { ...draft.evidence, saved };
  return { ...draft, bowlId: bowl.id, content: saved, base: saved, evidence };
};

// An edit that was left unfinished carries on where it stopped.
export const beginEdit = async (tx, bowl) => {
  const draft = await findDraft(tx, bowl.id);
  if (!draft || isUntouched(draft)) await putDraft(tx, editOf(bowl, bowl.id, "edit"));
};

// The changes wait as an unsaved edit of their own, so another edit of the bowl stays as it is.
const keepAsUnsavedEdit = async (tx, bowl, changes, origin) => {
  const holdsThem = (content) => isEqual(pick(content, Object.keys(changes)), changes);
  if (holdsThem(bowl)) return;
  if ((await listDraftsOfBowl(tx, bowl.id)).some(({ content }) => holdsThem(content))) return;
  const [{ id }] = await tx.query("SELECT lower(hex(randomblob(16))) AS id");
  await putDraft(tx, withChanges(editOf(bowl, id, origin), changes));
};

// `lost` holds a memo, a photo or the tags that did not fit, which lost to `bowl` in a merge.
export const keepLostValues = (tx, bowl, { soupTags, ...lost }) => {
  const changes = { ...lost, ...(soupTags && { soupTags: union(bowl.soupTags, soupTags) }) };
  return keepAsUnsavedEdit(tx, bowl, changes, "conflict");
};

// A deletion of the version `seen` has beaten the version `edited`. A changed clock can put the two
// in the wrong order, so a memo or a photo that only the latter has is offered to the user.
export const keepUnseenValues = (tx, seen, edited) => {
  const unseen = MEMO_AND_PHOTO.filter((field) => edited[field] && edited[field] !== seen[field]);
  const before = { ...edited, ...pick(seen, unseen) };
  return keepAsUnsavedEdit(tx, before, pick(edited, unseen.flatMap(groupOf)), "edit");
};

// The memo and photo fields that the edit and someone else have both replaced, each differently.
const contestedFields = ({ base, content }, bowl) =>
  MEMO_AND_PHOTO.filter(
    (field) => bowl[field] && new Set([base, content, bowl].map((of) => of[field])).size > 2,
  ).flatMap(groupOf);

// The edit as if it had begun on the bowl as that is now, so that what it shows is what Save stores.
// A contested field keeps its old base, by which Save knows that it overwrites something.
const rebased = (draft, bowl) => {
  const saved = pick(bowl, CONTENT_FIELDS);
  const own = changesIn(draft);
  if (own.soupTags) own.soupTags = mergeTags(draft.base.soupTags, own.soupTags, saved.soupTags);
  const { entered, placeChoices } = draft.evidence;
  // Choosing to leave the place as it was is a choice too, until someone moves the bowl.
  const keepsChoice = "lat" in own || isEqual(placeFrom(draft.base), placeFrom(saved));
  return {
    ...draft,
    content: { ...draft.content, ...saved, ...own },
    base: { ...saved, ...pick(draft.base, contestedFields(draft, bowl)) },
    evidence: {
      ...draft.evidence,
      saved,
      entered: entered.filter((field) => field in own),
      placeChoices: placeChoices.filter(({ place }) => !place || keepsChoice),
    },
  };
};

// {id, bowl}. If another device has deleted the bowl, the edit brings it back under a new id.
const findEditedBowl = async (tx, { bowlId }) => (await followDeletions(tx, [bowlId])).get(bowlId);

// Gives the draft for the editor to show, or null.
export const resumeDraft = async (tx, id) => {
  const draft = await findDraft(tx, id);
  const bowl = draft?.bowlId && (await findEditedBowl(tx, draft)).bowl;
  const isBehind = bowl && !isEqual(pick(bowl, CONTENT_FIELDS), draft.evidence.saved);
  return isBehind ? putDraft(tx, rebased(draft, bowl)) : draft;
};

// Only what the user changed, so that what a sync brought in the meantime stays.
const saveEdit = async (tx, draft, bowl) => {
  await changeBowl(tx, bowl.id, changesIn(rebased(draft, bowl)));
  const overwritten = pick(bowl, contestedFields(draft, bowl));
  await keepLostValues(tx, await findBowl(tx, bowl.id), overwritten);
};

const keepForLateFix = async (tx, draft, bowlId) => {
  const [now, since] = [0, FIX_SEARCH_MS].map((ago) => new Date(Date.now() - ago).toISOString());
  await tx.query("DELETE FROM saved_drafts WHERE saved_at < ?", [since]);
  if (!fixRequestsOf(draft.evidence).some((moment) => moment > since)) return;
  const values = JSON.stringify(omit(valuesOf(draft), "memo"));
  await tx.query("REPLACE INTO saved_drafts VALUES (?, ?, ?, ?)", [draft.id, bowlId, values, now]);
};

// Gives {bowlId, photoKeys}: the keys may now be unused. A second call for one draft does nothing.
export const saveDraft = async (tx, id, changes) => {
  const [stored] = await takeDrafts(tx, [id]);
  if (!stored) return { bowlId: null, photoKeys: [] };
  const draft = withChanges(stored, changes);
  const { id: bowlId, bowl } = draft.bowlId ? await findEditedBowl(tx, draft) : { id };
  if (bowl) await saveEdit(tx, draft, bowl);
  else await addBowl(tx, bowlId, draft.content);
  await keepForLateFix(tx, draft, bowlId);
  return { bowlId, photoKeys: photoKeysOf([stored]) };
};

const addLateFix = async (tx, id, fix) => {
  const [row] = await tx.query("SELECT * FROM saved_drafts WHERE id = ?", [id]);
  const bowl = row && (await findBowl(tx, row.bowl_id));
  if (!bowl) return false;
  const saved = JSON.parse(row.draft_values);
  // A place that has changed since Save is someone's later word.
  if (!isEqual(placeFrom(bowl), placeFrom(saved))) return false;
  const values = reviseDraft(saved, addingFix(saved.evidence, fix));
  const sql = "UPDATE saved_drafts SET draft_values = ? WHERE id = ?";
  await tx.query(sql, [JSON.stringify(values), id]);
  await changeBowl(tx, bowl.id, placeFrom(values));
  return true;
};

// `fix` is {requestedAt, lat, lng, accuracy}. Gives whether the draft, or the bowl that it became,
// still takes fixes.
export const addFix = async (tx, id, fix) => {
  const draft = await findDraft(tx, id);
  if (!draft || !fixRequestsOf(draft.evidence).includes(fix.requestedAt)) {
    return addLateFix(tx, id, fix);
  }
  const revised = withChanges(draft, addingFix(draft.evidence, fix));
  if (!isEqual(revised, draft)) await putDraft(tx, revised);
  return true;
};
