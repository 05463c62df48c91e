// Each bowl's `replaced`; see domain/records/lineage.js. Few bowls have one and only sync reads
// it, so it is kept apart from the bowls.
import { AMONG_IDS } from "@/database/jsonRows";

// Gives the bowls, each with its `replaced` if it has one.
export const addLineages = async (db, bowls) => {
  const editedIds = bowls.filter((bowl) => bowl.updatedAt !== bowl.createdAt).map(({ id }) => id);
  if (editedIds.length === 0) return bowls;
  const rows = await db.query(`SELECT id, replaced FROM lineages WHERE ${AMONG_IDS}`, [
    JSON.stringify(editedIds),
  ]);
  const byId = new Map(rows.map(({ id, replaced }) => [id, JSON.parse(replaced)]));
  return bowls.map((bowl) => (byId.has(bowl.id) ? { ...bowl, replaced: byId.get(bowl.id) } : bowl));
};

export const eraseLineages = (tx, ids) =>
  tx.query(`DELETE FROM lineages WHERE ${AMONG_IDS}`, [JSON.stringify(ids)]);

export const writeLineages = async (tx, bowls) => {
  if (bowls.length === 0) return;
  await eraseLineages(
    tx,
    bowls.map(({ id }) => id),
  );
  const rows = bowls.filter(({ replaced }) => replaced).map(({ id, replaced }) => [id, replaced]);
  await tx.query(
    "INSERT OR REPLACE INTO lineages SELECT value ->> 0, value ->> 1 FROM json_each(?)",
    [JSON.stringify(rows)],
  );
};
