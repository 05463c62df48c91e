// A draft is {id, origin, bowlId, content, evidence, base, createdAt}.
//   origin   "camera", "library" or "blank" for a new bowl, which gets the draft's id;
//            "edit" or "conflict" for a change to the bowl `bowlId`
//   base     the content as it began, unless it began with a new photo
import { FIELD_DEFAULTS, FIELD_GROUPS } from "@ramen-log/domain/records/fields";
import { eatenNow } from "@ramen-log/domain/records/localTime";
import isEqual from "lodash/isEqual";
import pick from "lodash/pick";

import { AMONG_IDS } from "@/database/jsonRows";
import { TOPICS } from "@/database/topics";
import { NO_EVIDENCE, reviseDraft } from "@/utils/draftEvidence";

const EMPTY_CONTENT = { ...FIELD_DEFAULTS, shopName: "", stars: null, soupType: null };
const ORIGINS_WITH_A_PHOTO = ["camera", "library"];

const EATEN_AT = "content ->> 'eatenAt'";
const NEWEST_FIRST = `${EATEN_AT} DESC, id DESC`;
const LISTED = `WHERE is_touched ORDER BY iif(bowl_id IS NULL, '', changed_at) DESC, ${NEWEST_FIRST}`;

const draftFromRow = (row) => ({
  id: row.id,
  origin: row.origin,
  bowlId: row.bowl_id,
  content: { ...EMPTY_CONTENT, ...JSON.parse(row.content) },
  evidence: { ...NO_EVIDENCE, ...JSON.parse(row.evidence) },
  base: row.base && { ...EMPTY_CONTENT, ...JSON.parse(row.base) },
  createdAt: row.created_at,
});

const selectDrafts = async (db, clauses, params) =>
  (await db.query(`SELECT * FROM drafts ${clauses}`, params)).map(draftFromRow);

export const valuesOf = ({ content, evidence }) => ({ ...content, evidence });

export const withChanges = (draft, changes) => {
  const { evidence, ...content } = reviseDraft(valuesOf(draft), changes);
  return { ...draft, content, evidence };
};

// The fields that differ from how the draft began, in whole groups.
export const changesIn = ({ base, content }) =>
  pick(
    content,
    FIELD_GROUPS.filter((group) => !isEqual(pick(base, group), pick(content, group))).flat(),
  );

// Which of the fields that can lose a merge a "conflict" draft holds.
export const lostFieldsOf = (draft) =>
  ["memo", "photoKey", "soupTags"].filter((field) => field in changesIn(draft));

// A draft that holds neither a new photo nor anything that the user entered is not worth keeping.
export const isUntouched = (draft) => {
  const { base, bowlId, content, evidence } = draft;
  if (base === null || content.newTag) return false;
  const isByUser = (field) =>
    bowlId || evidence.entered.includes(field) || evidence.placeChoices.length > 0;
  return !Object.keys(changesIn(draft)).some(isByUser);
};

export const findDraft = async (db, id) =>
  (await selectDrafts(db, "WHERE id = ?", [id]))[0] ?? null;

// Unsaved edits, the latest first, then new bowls by their time.
export const listDrafts = (db, limit = -1) => selectDrafts(db, `${LISTED} LIMIT ?`, [limit]);

export const countDrafts = async (db) =>
  (await db.query("SELECT count(*) AS count FROM drafts WHERE is_touched"))[0].count;

export const listDraftIds = async (db) => {
  const sql = `SELECT json_group_array(id) AS ids FROM (SELECT id FROM drafts ${LISTED})`;
  return JSON.parse((await db.query(sql))[0].ids);
};

export const listDraftsOfBowl = (db, bowlId) =>
  selectDrafts(db, "WHERE is_touched AND bowl_id = ? ORDER BY rowid", [bowlId]);

// The other new bowls that wait: how many are listed before and after `draft`, and the next one's
// id. With an `origin`, only those that have it.
export const findPileAround = async (db, draft, origin = null) => {
  const others = `FROM drafts
    WHERE is_touched AND bowl_id IS NULL AND id <> ?2 AND origin = ifnull(?3, origin)`;
  const isAfter = `(${EATEN_AT}, id) < (?1, ?2)`;
  const [pile] = await db.query(
    `SELECT count(*) FILTER (WHERE NOT ${isAfter}) AS "before",
       count(*) FILTER (WHERE ${isAfter}) AS "after",
       (SELECT id ${others} AND ${isAfter} ORDER BY ${NEWEST_FIRST} LIMIT 1) AS nextId
     ${others}`,
    [draft.content.eatenAt, draft.id, origin],
  );
  return pile;
};

// Tells no screen of the change.
const storeDraft = (tx, draft) =>
  tx.query(
    `INSERT INTO drafts
       (id, origin, bowl_id, created_at, content, evidence, base, is_touched, changed_at)
     VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7, ?8, ?9)
     ON CONFLICT DO UPDATE
       SET content = ?5, evidence = ?6, base = ?7, is_touched = ?8, changed_at = ?9`,
    [
      draft.id,
      draft.origin,
      draft.bowlId,
      draft.createdAt,
      JSON.stringify(draft.content),
      JSON.stringify(draft.evidence),
      draft.base && JSON.stringify(draft.base),
      Number(!isUntouched(draft)),
      new Date().toISOString(),
    ],
  );

export const putDraft = async (tx, draft) => {
  await storeDraft(tx, draft);
  tx.announce(TOPICS.drafts);
  return draft;
};

export const emptyDraft = (id, origin) => {
  const begun = eatenNow();
  return {
    id,
    origin,
    bowlId: null,
    content: { ...EMPTY_CONTENT, ...begun },
    evidence: { ...NO_EVIDENCE, begun },
    base: null,
    createdAt: begun.eatenAt,
  };
};

// Starts a new bowl. `content` holds changes for reviseDraft.
export const addDraft = (tx, { id, origin, content }) => {
  const draft = withChanges(emptyDraft(id, origin), content);
  const base = ORIGINS_WITH_A_PHOTO.includes(origin) ? null : draft.content;
  return putDraft(tx, { ...draft, base });
};

// Gives the changed draft, or null once it has been saved or discarded. Tells no screen.
export const changeDraftQuietly = async (tx, id, changes) => {
  const stored = await findDraft(tx, id);
  const draft = stored && withChanges(stored, changes);
  if (draft) await storeDraft(tx, draft);
  return draft;
};

export const changeDraft = (tx, id, changes) => {
  tx.announce(TOPICS.drafts);
  return changeDraftQuietly(tx, id, changes);
};

const takeWhere = async (tx, condition, param) => {
  tx.announce(TOPICS.drafts);
  const rows = await tx.query(`DELETE FROM drafts WHERE ${condition} RETURNING *`, [param]);
  return rows.map(draftFromRow);
};

// These remove drafts and give them.
export const takeDrafts = (tx, ids) => takeWhere(tx, AMONG_IDS, JSON.stringify(ids));

export const takeDraftsOfBowl = (tx, bowlId) => takeWhere(tx, "bowl_id = ?", bowlId);

export const photoKeysOf = (drafts) =>
  drafts.flatMap(({ content, base }) => [content.photoKey, base?.photoKey]).filter(Boolean);

// These give the photo keys that the drafts named, for the caller to release.
export const removeDrafts = async (tx, ids) => photoKeysOf(await takeDrafts(tx, ids));

export const removeDraft = (tx, id) => removeDrafts(tx, [id]);
