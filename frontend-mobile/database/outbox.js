// Whether a bowl is unsent is its sync_state alone. The outbox keeps a note of what else sending
// it needs to know:
//   madeAt      {field: device time} for edits whose stamps are not yet on the server's clock.
//               Null unless the bowl has changed since it was last read for sending or merging
//   madeAfter   the updatedAt of the version that those edits changed; null for a new bowl
//   photoKey    a photo that this device gave the bowl, and has not uploaded
//   bases       what its edits to three-way fields changed; see domain/records/conflicts.js
//   importedAt  the device time of the import that wrote it
import { CONTENT_FIELDS, THREE_WAY_FIELDS } from "@ramen-log/domain/records/fields";
import { replacedByEdit } from "@ramen-log/domain/records/lineage";
import { correctStamps, isSameValue, mapFields, stampOf } from "@ramen-log/domain/records/versions";
import difference from "lodash/difference";
import intersection from "lodash/intersection";
import omit from "lodash/omit";

import { AMONG_IDS, readRows, selectJsonRows } from "@/database/jsonRows";
import { addLineages, writeLineages } from "@/database/lineages";
import { TOPICS } from "@/database/topics";

const TRIES_BEFORE_FAILED = 3;
const NOTE_COLUMNS = "id, made_at, made_after, photo_key, bases, imported_at";
const NO_NOTE = { madeAt: null, madeAfter: null, photoKey: null, bases: null, importedAt: null };

const idsOf = (bowls) => bowls.map(({ id }) => id);

// Gives noteOf(id).
const readNotes = async (tx, ids) => {
  const [{ rows }] = await tx.query(
    `SELECT json_group_array(
       json_array(id, json(made_at), made_after, photo_key, json(bases), imported_at)
     ) AS rows FROM outbox WHERE ${AMONG_IDS}`,
    [JSON.stringify(ids)],
  );
  const notes = new Map();
  for (const [id, madeAt, madeAfter, photoKey, bases, importedAt] of JSON.parse(rows)) {
    notes.set(id, { id, madeAt, madeAfter, photoKey, bases, importedAt });
  }
  return (id) => notes.get(id) ?? { id, ...NO_NOTE };
};

// Their counts of failed tries start again.
export const writeNotes = (tx, notes) =>
  tx.query(`INSERT OR REPLACE INTO outbox (${NOTE_COLUMNS}) ${selectJsonRows(6)}`, [
    JSON.stringify(notes.map((note) => ["id", ...Object.keys(NO_NOTE)].map((name) => note[name]))),
  ]);

const restampedFields = ({ before, bowl }) =>
  before ? CONTENT_FIELDS.filter((field) => stampOf(bowl, field) !== stampOf(before, field)) : [];

// The three-way fields among those `edited` whose old value another device may have.
const mayHaveBeenSent = ({ madeAt, madeAfter }, edited) =>
  madeAt && !madeAfter
    ? []
    : intersection(edited, THREE_WAY_FIELDS).filter((field) => !madeAt?.[field]);

const basesAfterEdit = (note, before, edited) => {
  const { bases } = note;
  const fields = mayHaveBeenSent(note, edited);
  if (fields.length === 0) return bases;
  return {
    ...bases,
    ...mapFields(fields, (field) => ({
      stamp: bases?.[field]?.stamp ?? stampOf(before, field),
      values: [...(bases?.[field]?.values ?? []), before[field]],
    })),
  };
};

const extendLineages = async (tx, changes, noteOf) => {
  const edits = changes
    .map((change) => ({
      before: change.before,
      fields: mayHaveBeenSent(noteOf(change.bowl.id), restampedFields(change)),
    }))
    .filter(({ fields }) => fields.length > 0);
  const befores = await addLineages(
    tx,
    edits.map(({ before }) => before),
  );
  const extended = befores.map((before, at) => ({
    id: before.id,
    replaced: {
      ...before.replaced,
      ...mapFields(edits[at].fields, (field) => replacedByEdit(before, field)),
    },
  }));
  await writeLineages(tx, extended);
};

// `changes` is a list of {before, bowl}, with no `before` for a new bowl.
const noteChanges = async (tx, changes, describe) => {
  const noteOf = await readNotes(tx, idsOf(changes.map(({ bowl }) => bowl)));
  const notes = changes.map((change) => {
    const { before, bowl } = change;
    const note = noteOf(bowl.id);
    const photoKey = bowl.photoKey === before?.photoKey ? note.photoKey : bowl.photoKey;
    return { ...note, photoKey, ...describe(note, change, restampedFields(change)) };
  });
  await writeNotes(tx, notes);
  await extendLineages(tx, changes, noteOf);
};

export const noteEdits = (tx, changes, now) =>
  noteChanges(tx, changes, (note, { before }, edited) => ({
    madeAt: { ...note.madeAt, ...mapFields(edited, () => now) },
    madeAfter: note.madeAt ? note.madeAfter : before?.updatedAt,
    bases: basesAfterEdit(note, before, edited),
  }));

// These bring stamps that are already on the server's clock.
export const noteImports = (tx, changes, now) =>
  noteChanges(tx, changes, (note, { bowl }, taken) => ({
    madeAt: omit(note.madeAt, taken),
    madeAfter: (note.madeAt && note.madeAfter) ?? bowl.updatedAt,
    importedAt: now ?? note.importedAt,
  }));

export const countUnsyncedBowls = async (db) =>
  (await db.query("SELECT count(*) AS count FROM bowls WHERE sync_state <> 'synced'"))[0].count;

// Those that have failed least go first, so that a bowl in trouble holds up no other.
export const listUnsent = (db, { includesFailed }) =>
  readRows(
    db,
    ["id", "isDeleted", "hasNewPhoto"],
    `SELECT id, deleted_at IS NOT NULL AS is_deleted,
       outbox.photo_key = bowls.photo_key AS has_new_photo
     FROM bowls INDEXED BY bowls_unsynced LEFT JOIN outbox USING (id)
     WHERE sync_state <> 'synced' AND (sync_state = 'pending' OR ?)
     ORDER BY coalesce(tries, 0), row_id DESC`,
    [Number(includesFailed)],
  );

const stampCells = (bowl) => [bowl.id, bowl.createdAt, bowl.updatedAt, bowl.editedAt ?? ""];

// Puts the bowls' unsent stamps on the server's clock, once. Gives {bowl, note, wasEdited} for
// each: the bowl has its lineage, and wasEdited means since its stamps were last settled.
// `clock` is {skewMs, serverNow}.
export const settleStamps = async (tx, bowls, clock) => {
  const noteOf = await readNotes(tx, idsOf(bowls));
  const [editedIds, restamped] = [[], []];
  const settled = (await addLineages(tx, bowls)).map((stored) => {
    const note = noteOf(stored.id);
    if (!note.madeAt) return { bowl: stored, note, wasEdited: false };
    const bowl = correctStamps(stored, note, clock);
    const hasMoved = (name) => !isSameValue(bowl[name], stored[name]);
    if (["createdAt", "updatedAt", "editedAt"].some(hasMoved)) restamped.push(stampCells(bowl));
    editedIds.push(bowl.id);
    return { bowl, note: { ...note, madeAt: null }, wasEdited: true };
  });

  if (restamped.length > 0) {
    await tx.query(
      `UPDATE bowls SET created_at = value ->> 1, updated_at = value ->> 2, edited_at = value ->> 3
       FROM json_each(?) WHERE bowls.id = value ->> 0`,
      [JSON.stringify(restamped)],
    );
  }
  if (editedIds.length > 0) {
    await tx.query(`UPDATE outbox SET made_at = NULL WHERE ${AMONG_IDS}`, [
      JSON.stringify(editedIds),
    ]);
  }
  return settled;
};

export const notePhotoSent = (db, { id, photoKey }) =>
  db.query("UPDATE outbox SET photo_key = NULL WHERE id = ? AND photo_key = ?", [id, photoKey]);

export const leaveOutbox = (tx, ids) =>
  tx.query(`DELETE FROM outbox WHERE ${AMONG_IDS}`, [JSON.stringify(ids)]);

export const markSynced = async (tx, ids) => {
  await tx.query(`UPDATE bowls SET sync_state = 'synced' WHERE ${AMONG_IDS}`, [
    JSON.stringify(ids),
  ]);
  await leaveOutbox(tx, ids);
  tx.announce(TOPICS.bowls);
};

// The server holds these bowls as they were sent. Gives the ids of those that have changed since,
// and so stay unsent.
export const confirmUntouched = async (tx, ids) => {
  const touchedIds = idsOf(
    await tx.query(`SELECT id FROM outbox WHERE ${AMONG_IDS} AND made_at IS NOT NULL`, [
      JSON.stringify(ids),
    ]),
  );
  await markSynced(tx, difference(ids, touchedIds));
  return touchedIds;
};

export const countFailedTry = async (tx, ids) => {
  const params = [JSON.stringify(ids)];
  await tx.query(
    `INSERT INTO outbox (id, tries) SELECT id, 1 FROM bowls WHERE ${AMONG_IDS} AND sync_state <> 'synced'
     ON CONFLICT DO UPDATE SET tries = tries + 1`,
    params,
  );
  const newlyFailed = await tx.query(
    `UPDATE bowls SET sync_state = 'failed' WHERE sync_state = 'pending'
       AND id IN (SELECT id FROM outbox WHERE ${AMONG_IDS} AND tries >= ${TRIES_BEFORE_FAILED})
     RETURNING id`,
    params,
  );
  if (newlyFailed.length > 0) tx.announce(TOPICS.bowls);
};

export const forgetFailedTries = async (tx, id) => {
  await tx.query("UPDATE outbox SET tries = 0 WHERE id = ?", [id]);
  await tx.query("UPDATE bowls SET sync_state = 'pending' WHERE id = ? AND sync_state = 'failed'", [
    id,
  ]);
  tx.announce(TOPICS.bowls);
};

export const markEverythingUnsent = async (tx) => {
  await tx.query("UPDATE bowls SET sync_state = 'pending' WHERE sync_state = 'synced'");
  await tx.query("UPDATE deleted_bowls SET is_sent = 0");
  tx.announce(TOPICS.bowls);
};
