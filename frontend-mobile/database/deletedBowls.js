// The deletions that the server has stored. Each is final for its id.
import { deletionMarker, later } from "@ramen-log/domain/records/versions";
import { v5 } from "uuid";

import { selectBowlsById } from "@/database/bowlRows";
import { AMONG_IDS } from "@/database/jsonRows";

// Never change this: every device must derive the same id.
const NAMESPACE = "5c0e4b0e-7d0b-4a53-9b7e-3f6f1d2a8c41";

// The id under which a deleted bowl comes back.
export const derivedIdOf = (id) => v5(id, NAMESPACE);

export const keepDeletions = (tx, markers) =>
  tx.query(
    "INSERT OR REPLACE INTO deleted_bowls SELECT value ->> 0, value ->> 1, 1 FROM json_each(?)",
    [JSON.stringify(markers.map(({ id, deletedAt }) => [id, deletedAt]))],
  );

// Maps each of these ids that was deleted to the time.
export const findDeletions = async (db, ids) => {
  const rows = await db.query(`SELECT id, deleted_at FROM deleted_bowls WHERE ${AMONG_IDS}`, [
    JSON.stringify(ids),
  ]);
  return new Map(rows.map((row) => [row.id, row.deleted_at]));
};

export const listDeletionsToResend = async (db) =>
  (await db.query("SELECT id, deleted_at FROM deleted_bowls WHERE NOT is_sent")).map((row) =>
    deletionMarker(row.id, row.deleted_at),
  );

// Maps each id to where its bowl lives now, past any deletions, sent or not: the `id` there, the
// `bowl` under it or null, and the `lastDeletedAt` on the way.
export const followDeletions = async (db, ids) => {
  const targets = new Map(ids.map((id) => [id, { id, bowl: null, lastDeletedAt: "" }]));
  let open = [...targets.values()];
  while (open.length > 0) {
    const openIds = open.map(({ id }) => id);
    const bowls = new Map((await selectBowlsById(db, openIds)).map((bowl) => [bowl.id, bowl]));
    const deletions = await findDeletions(db, openIds);
    const deleted = [];
    for (const target of open) {
      const deletedAt = deletions.get(target.id) ?? bowls.get(target.id)?.deletedAt;
      if (deletedAt) {
        target.id = derivedIdOf(target.id);
        target.lastDeletedAt = later(target.lastDeletedAt, deletedAt);
        deleted.push(target);
      } else {
        target.bowl = bowls.get(target.id) ?? null;
      }
    }
    open = deleted;
  }
  return targets;
};
