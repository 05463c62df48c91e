// How far this journal has got with the server.
import { markEverythingUnsent } from "@/database/outbox";

export const readSyncState = async (db) => {
  const [row] = await db.query("SELECT * FROM sync_progress");
  return {
    cursor: row.cursor,
    wasReset: row.was_reset === 1,
    hasPulledAll: row.has_pulled_all === 1,
    lastSyncedAt: row.last_synced_at,
  };
};

export const savePullCursor = (db, cursor) =>
  db.query("UPDATE sync_progress SET cursor = ? WHERE cursor IS NOT ?", [cursor, cursor]);

export const notePulledAll = (db, time) =>
  db.query("UPDATE sync_progress SET has_pulled_all = 1, last_synced_at = ?", [time]);

// The journal trusts the server to hold what came before these cursors, and the pull has not
// passed them yet. A write's `after` cursor answers for its `before`.
export const keepCursorAhead = async (tx, { before, after }) => {
  await tx.query("DELETE FROM cursors_ahead WHERE cursor = ?", [before]);
  await tx.query("INSERT OR IGNORE INTO cursors_ahead VALUES (?)", [after]);
};

export const listCursorsAhead = async (db) => {
  const rows = await db.query(
    "SELECT cursor FROM cursors_ahead EXCEPT SELECT cursor FROM sync_progress",
  );
  return rows.map(({ cursor }) => cursor);
};

export const forgetCursorsAhead = (db) => db.query("DELETE FROM cursors_ahead");

// Moves the pull to a cursor that a write gave.
export const skipToCursor = async (tx, cursor) => {
  await savePullCursor(tx, cursor);
  await tx.query("DELETE FROM cursors_ahead WHERE cursor = ?", [cursor]);
};

export const pullEverythingAgain = async (tx) => {
  await tx.query("INSERT OR IGNORE INTO cursors_ahead SELECT cursor FROM sync_progress");
  await savePullCursor(tx, null);
};

// For a server that may have forgotten anything: all is pulled again, and all is sent again.
export const startOver = async (tx) => {
  await tx.query("UPDATE sync_progress SET cursor = NULL, was_reset = 1");
  await forgetCursorsAhead(tx);
  await markEverythingUnsent(tx);
};

export const forgetReset = (db) => db.query("UPDATE sync_progress SET was_reset = 0");
