import { deletionMarker } from "@ramen-log/domain/records/versions";

export const keepDeletions = (tx, markers) =>
  tx.query(
    "INSERT OR REPLACE INTO deleted_bowls SELECT value ->> 0, value ->> 1, 1 FROM json_each(?)",
    [JSON.stringify(markers.map(({ id, deletedAt }) => [id, deletedAt]))],
  );

export const findDeletedIds = async (db, ids) => {
  const rows = await db.query(
    "SELECT id FROM deleted_bowls WHERE id IN (SELECT value FROM json_each(?))",
    [JSON.stringify(ids)],
  );
  return new Set(rows.map(({ id }) => id));
};

export const listDeletionsToResend = async (db) =>
  (await db.query("SELECT id, deleted_at FROM deleted_bowls WHERE NOT is_sent")).map((row) =>
    deletionMarker(row.id, row.deleted_at),
  );
