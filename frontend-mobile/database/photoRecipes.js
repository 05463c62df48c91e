import { changeBowl } from "@/database/bowls";
import { changeDraft } from "@/database/drafts";

const COLUMNS = [
  "key",
  "original",
  "pixels",
  "orientation",
  "fingerprint",
  "turns",
  "pan",
  "filter",
];
const KEYS_OF_DRAFTS =
  "SELECT content ->> 'photoKey' FROM drafts WHERE content ->> 'photoKey' IS NOT NULL";
const GIVEN = "SELECT value FROM json_each(?)";

const selectValues = async (db, sql, values) =>
  (await db.query(sql, values && [JSON.stringify(values)])).map(({ value }) => value);

export const findRecipe = async (db, key) => {
  const [row] = await db.query(
    `SELECT ${COLUMNS}, is_made AS isMade FROM photo_recipes WHERE key = ?`,
    [key],
  );
  return row ? { ...row, isMade: row.isMade === 1 } : null;
};

export const addRecipe = (tx, recipe) =>
  tx.query(
    `INSERT INTO photo_recipes (${COLUMNS}, is_made) VALUES (${COLUMNS.map(() => "?")}, ?)`,
    [...COLUMNS.map((column) => recipe[column] ?? null), Number(recipe.isMade)],
  );

export const markMade = (tx, key) =>
  tx.query("UPDATE photo_recipes SET is_made = 1 WHERE key = ?", [key]);

export const listRecipeKeys = (db) => selectValues(db, "SELECT key AS value FROM photo_recipes");

export const listUnmadeKeys = (db) =>
  selectValues(
    db,
    "SELECT key AS value FROM photo_recipes WHERE original IS NOT NULL AND NOT is_made",
  );

export const listUnusedOriginals = (db, originals) =>
  selectValues(
    db,
    `${GIVEN} WHERE NOT EXISTS (SELECT 1 FROM photo_recipes WHERE original = value)`,
    originals,
  );

// Gives the keys that nothing names, and the originals that nothing needs any more.
// A deleted bowl still names its photo, for Undo.
export const pruneRecipes = async (tx, keys) => {
  const withOriginal = `original IS NOT NULL AND key IN (${GIVEN})`;
  const held = await selectValues(
    tx,
    `SELECT original AS value FROM photo_recipes WHERE ${withOriginal}`,
    keys,
  );
  const unusedKeys = await selectValues(
    tx,
    `${GIVEN} WHERE value NOT IN (${KEYS_OF_DRAFTS})
     AND NOT EXISTS (SELECT 1 FROM bowls WHERE photo_key = value)`,
    keys,
  );
  await tx.query(`DELETE FROM photo_recipes WHERE key IN (${GIVEN})`, [JSON.stringify(unusedKeys)]);
  await tx.query(
    `UPDATE photo_recipes SET original = NULL
     WHERE ${withOriginal} AND is_made AND key NOT IN (${KEYS_OF_DRAFTS})`,
    [JSON.stringify(keys)],
  );
  return { unusedKeys, originals: await listUnusedOriginals(tx, held) };
};

// Takes a photo that can never be made off the drafts and bowls that name it.
export const detachPhoto = async (tx, key) => {
  const noPhoto = { photoKey: null, filter: "none" };
  const drafts = await tx.query("SELECT id FROM drafts WHERE content ->> 'photoKey' = ?", [key]);
  for (const { id } of drafts) await changeDraft(tx, id, noPhoto);
  const bowls = await tx.query("SELECT id FROM bowls WHERE photo_key = ? AND deleted_at IS NULL", [
    key,
  ]);
  for (const { id } of bowls) await changeBowl(tx, id, noPhoto);
  await tx.query("UPDATE bowls SET photo_key = NULL WHERE photo_key = ?", [key]);
};

// A photo logged on another device left no fingerprint here, so its time stands in for one.
export const isAlreadyLogged = async (db, { fingerprint, eatenAt = null, day = null }) => {
  const [{ found }] = await db.query(
    `SELECT EXISTS (
       SELECT 1 FROM photo_recipes WHERE fingerprint = ? AND (key IN (${KEYS_OF_DRAFTS})
         OR EXISTS (SELECT 1 FROM bowls WHERE photo_key = key AND deleted_at IS NULL))
     ) OR EXISTS (
       SELECT 1 FROM bowls WHERE local_day = ? AND deleted_at IS NULL AND eaten_at = ?
         AND photo_key IS NOT NULL AND NOT EXISTS (SELECT 1 FROM photo_recipes WHERE key = photo_key)
     ) AS found`,
    [fingerprint, day, eatenAt],
  );
  return found === 1;
};
