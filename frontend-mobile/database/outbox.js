import { CONTENT_FIELDS } from "@ramen-log/domain/records/fields";
import { correctStamps, isSameVersion } from "@ramen-log/domain/records/versions";
import difference from "lodash/difference";

import { stampsCell } from "@/database/bowlRows";
import { TOPICS } from "@/database/topics";

const TRIES_BEFORE_FAILED = 3;
const AMONG_IDS = "id IN (SELECT value FROM json_each(?))";

// `before` is absent for a new bowl.
export const noteLocalEdit = (tx, { before, bowl, now }) => {
  const edited = CONTENT_FIELDS.filter(
    (field) => before && bowl.editedAt[field] !== before.editedAt[field],
  );
  const madeAt = Object.fromEntries(edited.map((field) => [field, now]));
  return tx.query(
    `INSERT INTO outbox (id, made_at, made_after, photo_key) VALUES (?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET
       made_at = coalesce(json_patch(made_at, excluded.made_at), made_at, excluded.made_at),
       made_after = iif(made_at IS NULL, excluded.made_after, made_after),
       photo_key = coalesce(excluded.photo_key, photo_key),
       tries = 0`,
    [
      bowl.id,
      edited.length > 0 || !before ? JSON.stringify(madeAt) : null,
      before?.updatedAt ?? null,
      bowl.photoKey === before?.photoKey ? null : bowl.photoKey,
    ],
  );
};

export const countUnsyncedBowls = async (db) =>
  (await db.query("SELECT count(*) AS count FROM bowls WHERE sync_state <> 'synced'"))[0].count;

// Those that have failed least go first, so that a bowl in trouble holds up no other.
export const listUnsent = (db, { includesFailed }) =>
  db.query(
    `SELECT id, outbox.photo_key = bowls.photo_key AS hasNewPhoto
     FROM bowls INDEXED BY bowls_unsynced LEFT JOIN outbox USING (id)
     WHERE sync_state <> 'synced' AND (sync_state = 'pending' OR ?)
     ORDER BY coalesce(tries, 0), row_id DESC`,
    [Number(includesFailed)],
  );

// Puts the bowls' unsent stamps on the server's clock, once. Gives for each bowl
// {bowl, wasEdited, hasNewPhoto}, where wasEdited means since its stamps were last settled.
export const settleStamps = async (tx, bowls, serverClock) => {
  const rows = await tx.query(
    `SELECT id, made_at, made_after, photo_key FROM outbox WHERE ${AMONG_IDS}`,
    [JSON.stringify(bowls.map(({ id }) => id))],
  );
  const notes = new Map(rows.map((row) => [row.id, row]));
  const clock = { skewMs: serverClock.skewMs, serverNow: serverClock.now() };
  const restamped = [];
  const settled = bowls.map((stored) => {
    const { made_at: madeAt, made_after: after, photo_key: photoKey } = notes.get(stored.id) ?? {};
    const bowl = madeAt
      ? correctStamps(stored, { madeAt: JSON.parse(madeAt), after }, clock)
      : stored;
    if (madeAt && !isSameVersion(bowl, stored)) {
      restamped.push([bowl.id, bowl.createdAt, bowl.updatedAt, stampsCell(bowl)]);
    }
    return {
      bowl,
      wasEdited: Boolean(madeAt),
      hasNewPhoto: Boolean(photoKey) && photoKey === bowl.photoKey,
    };
  });

  if (restamped.length > 0) {
    await tx.query(
      `UPDATE bowls SET created_at = value ->> 1, updated_at = value ->> 2, edited_at = value ->> 3
       FROM json_each(?) WHERE bowls.id = value ->> 0`,
      [JSON.stringify(restamped)],
    );
  }
  const editedIds = rows.filter((row) => row.made_at).map(({ id }) => id);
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

// The server holds these bowls as they were sent. One that has changed since stays unsent.
export const confirmUntouched = async (tx, ids) => {
  const rows = await tx.query(
    `SELECT id FROM outbox CROSS JOIN bowls USING (id)
     WHERE ${AMONG_IDS} AND (made_at IS NOT NULL OR deleted_at IS NOT NULL)`,
    [JSON.stringify(ids)],
  );
  await markSynced(
    tx,
    difference(
      ids,
      rows.map(({ id }) => id),
    ),
  );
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
