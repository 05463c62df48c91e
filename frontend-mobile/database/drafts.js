import { FIELD_DEFAULTS, FIELD_GROUPS } from "@ramen-log/domain/records/fields";
import { eatenNow } from "@ramen-log/domain/records/localTime";
import isEqual from "lodash/isEqual";
import pick from "lodash/pick";

import { TOPICS } from "@/database/topics";

export const EMPTY_CONTENT = { ...FIELD_DEFAULTS, shopName: "", stars: null, soupType: null };
const ORIGINS_WITH_A_PHOTO = ["camera", "library"];

const draftFromRow = ({ id, origin, content, base, created_at: createdAt }) => ({
  id,
  origin,
  content: JSON.parse(content),
  base: JSON.parse(base),
  createdAt,
});

const selectDrafts = async (db, clauses, params) =>
  (await db.query(`SELECT * FROM drafts ${clauses}`, params)).map(draftFromRow);

// The fields that differ from how the draft began, in whole groups.
export const changesIn = ({ base, content }) =>
  pick(
    content,
    FIELD_GROUPS.filter((group) => !isEqual(pick(base, group), pick(content, group))).flat(),
  );

// A draft that holds neither a new photo nor anything that the user entered is not worth keeping.
export const isUntouched = (draft) =>
  draft.base !== null && !draft.content.newTag && Object.keys(changesIn(draft)).length === 0;

export const findDraft = async (db, id) =>
  (await selectDrafts(db, "WHERE id = ?", [id]))[0] ?? null;

export const listDrafts = async (db) =>
  (await selectDrafts(db, "ORDER BY content ->> 'eatenAt' DESC, rowid DESC")).filter(
    (draft) => !isUntouched(draft),
  );

// `origin` is "camera", "library", "blank", "again" or "edit". `content` holds any record fields.
export const addDraft = async (tx, { id, origin, content }) => {
  const whole = JSON.stringify({ ...EMPTY_CONTENT, ...eatenNow(), ...content });
  await tx.query("INSERT OR REPLACE INTO drafts VALUES (?, ?, ?, ?, ?)", [
    id,
    origin,
    whole,
    ORIGINS_WITH_A_PHOTO.includes(origin) ? null : whole,
    new Date().toISOString(),
  ]);
  tx.announce(TOPICS.drafts);
};

// Does nothing once the draft has been saved or discarded. Tells no screen of the change.
export const changeDraftQuietly = async (tx, id, changes) => {
  const draft = await findDraft(tx, id);
  if (!draft) return;
  await tx.query("UPDATE drafts SET content = ? WHERE id = ?", [
    JSON.stringify({ ...draft.content, ...changes }),
    id,
  ]);
};

export const changeDraft = async (tx, id, changes) => {
  await changeDraftQuietly(tx, id, changes);
  tx.announce(TOPICS.drafts);
};

// Removes the draft and gives it, or null.
export const takeDraft = async (tx, id) => {
  const [row] = await tx.query("DELETE FROM drafts WHERE id = ? RETURNING *", [id]);
  tx.announce(TOPICS.drafts);
  return row ? draftFromRow(row) : null;
};

export const photoKeysOf = (draft) =>
  [draft?.content.photoKey, draft?.base?.photoKey].filter(Boolean);

// Gives the photo keys that the draft named, for the caller to release.
export const removeDraft = async (tx, id) => photoKeysOf(await takeDraft(tx, id));
