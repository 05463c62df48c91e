import chunk from "lodash/chunk";

import { deleteBowls, importBowls } from "@/database/bowls";
import { selectJsonRows } from "@/database/jsonRows";

const BOWLS_PER_STEP = 500;
const LIVE_IMPORTED_BOWLS =
  "imported_bowls CROSS JOIN bowls ON bowls.id = bowl_id AND deleted_at IS NULL";

// Each entry is {before, record, isAdded, photoName?, hasTime?}. `before` is the bowl that the record
// replaces, if any, and taking the import back deletes only those with `isAdded`.
// `onStep(count)` hears how many are written, and may throw to stop them all.
export const writeImport = async (tx, fileName, entries, onStep) => {
  if (entries.length === 0) return null;
  const [{ id }] = await tx.query("INSERT INTO imports (file_name) VALUES (?) RETURNING id", [
    fileName,
  ]);
  let written = 0;
  for (const step of chunk(entries, BOWLS_PER_STEP)) {
    await importBowls(tx, step);
    const added = step
      .filter(({ isAdded }) => isAdded)
      .map(({ record, photoName = null, hasTime = true }) => [record.id, id, photoName, hasTime]);
    await tx.query(`INSERT OR REPLACE INTO imported_bowls ${selectJsonRows(4)}`, [
      JSON.stringify(added),
    ]);
    written += step.length;
    onStep(written);
  }
  return id;
};

// The latest import of which any added bowl is left, as {id, fileName, count}, or null.
export const findLastImport = async (db) => {
  const [last] = await db.query(
    `SELECT id, file_name AS fileName,
       (SELECT count(*) FROM ${LIVE_IMPORTED_BOWLS} WHERE import_id = imports.id) AS count
     FROM imports WHERE EXISTS (SELECT 1 FROM ${LIVE_IMPORTED_BOWLS} WHERE import_id = imports.id)
     ORDER BY id DESC LIMIT 1`,
  );
  return last ?? null;
};

export const takeBackImport = async (tx, importId) => {
  const rows = await tx.query("DELETE FROM imported_bowls WHERE import_id = ? RETURNING bowl_id", [
    importId,
  ]);
  const ids = rows.map((row) => row.bowl_id);
  for (const step of chunk(ids, BOWLS_PER_STEP)) await deleteBowls(tx, step);
  await tx.query("DELETE FROM imports WHERE id = ?", [importId]);
};
