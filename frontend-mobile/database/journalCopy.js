import { selectBowls, selectBowlsById, writeBowls } from "@/database/bowlRows";
import { addLineages, writeLineages } from "@/database/lineages";
import { startOver } from "@/database/syncState";

const BOWLS_PER_STEP = 200;

// Beside the bowls and imports, these hold what exists only on this device and lasts.
const COPIED_TABLES = [
  "outbox",
  "deleted_bowls",
  "drafts",
  "photo_recipes",
  "wanted_thumbnails",
  "recent_searches",
  "endings",
];

// Of a bowl that both have, the later version stays, with its own lineage.
const copyBowls = async (source, tx, after = "") => {
  const bowls = await selectBowls(source, "WHERE id > ? ORDER BY id LIMIT ?", [
    after,
    BOWLS_PER_STEP,
  ]);
  if (bowls.length === 0) return;
  const held = await selectBowlsById(
    tx,
    bowls.map(({ id }) => id),
  );
  const heldStamps = new Map(held.map(({ id, updatedAt }) => [id, updatedAt]));
  const later = bowls.filter(({ id, updatedAt }) => updatedAt > (heldStamps.get(id) ?? ""));
  await writeBowls(tx, later);
  await writeLineages(tx, await addLineages(source, later));
  return copyBowls(source, tx, bowls.at(-1).id);
};

const copyTable = async (source, tx, table, change = (row) => row) => {
  const rows = (await source.query(`SELECT * FROM ${table}`)).map(change);
  if (rows.length === 0) return;
  const columns = Object.keys(rows[0]);
  await tx.query(
    `INSERT OR IGNORE INTO ${table} (${columns})
     SELECT ${columns.map((column) => `value ->> '${column}'`)} FROM json_each(?)`,
    [JSON.stringify(rows)],
  );
};

// Each journal numbers its imports from 1, so these are numbered on from the target's last.
const copyImports = async (source, tx) => {
  const [{ last }] = await tx.query("SELECT coalesce(max(id), 0) AS last FROM imports");
  const renumber = (column) => (row) => ({ ...row, [column]: row[column] + last });
  await copyTable(source, tx, "imports", renumber("id"));
  await copyTable(source, tx, "imported_bowls", renumber("import_id"));
};

// Adds one journal's contents to another, which then sends all that it has. It is safe to repeat.
export const copyJournal = (source, target) =>
  target.transaction(async (tx) => {
    await copyBowls(source, tx);
    await copyImports(source, tx);
    for (const table of COPIED_TABLES) await copyTable(source, tx, table);
    await startOver(tx);
  });
