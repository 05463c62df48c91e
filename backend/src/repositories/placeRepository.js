import { readFile, stat } from "node:fs/promises";
import { countRows, readInPages } from "./tableCopy.js";

const ROWS_PER_INSERT = 1000;
const STARTER_FILE = new URL("../config/starterPlaces.csv", import.meta.url);

export const readStarterList = () => readFile(STARTER_FILE, "utf8");

// Gives null for a file that is larger than `maxBytes`.
export const readListFile = async (file, maxBytes) =>
  (await stat(file)).size > maxBytes ? null : readFile(file);

// Gives the number that were new.
export const insertPlaces = async (tx, places) => {
  let added = 0;
  for (let start = 0; start < places.length; start += ROWS_PER_INSERT) {
    const rows = places
      .slice(start, start + ROWS_PER_INSERT)
      .map(({ approximate, ...place }) => ({ ...place, isApproximate: Number(approximate) }));
    const result = await tx
      .insertInto("places")
      .values(rows)
      .onConflict((conflict) => conflict.doNothing())
      .executeTakeFirst();
    added += Number(result.numInsertedOrUpdatedRows);
  }
  return added;
};

export async function* readPlacesInPages(db) {
  for await (const rows of readInPages(db, "places")) {
    yield rows.map(({ isApproximate, ...place }) => ({
      ...place,
      approximate: isApproximate === 1,
    }));
  }
}

export const insertImport = (tx, row) => tx.insertInto("placeImports").values(row).execute();

export const countImports = (db) => countRows(db, "placeImports");

export const selectCredits = async (db) => {
  const rows = await db
    .selectFrom("placeImports")
    .select("credit")
    .where("credit", "is not", null)
    .groupBy("credit")
    .orderBy(db.fn.min("importedAt"))
    .execute();
  return rows.map(({ credit }) => credit);
};
