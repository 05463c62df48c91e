import { readFile, stat } from "node:fs/promises";
import { countRows, readInPages } from "./tableCopy.js";

const ROWS_PER_INSERT = 1000;
const STARTER_FILE = new URL("../config/starterPlaces.csv", import.meta.url);

export const readStarterList = () => readFile(STARTER_FILE, "utf8");

// Gives null for a file that is larger than `maxBytes`.
export const readListFile = async (file, maxBytes) =>
  (await stat(file)).size > maxBytes ? null : readFile(file);

// Gives the number that were new.
const insertNew = async (tx, table, rows) => {
  let added = 0;
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    const result = await tx
      .insertInto(table)
      .values(rows.slice(start, start + ROWS_PER_INSERT))
      .onConflict((conflict) => conflict.doNothing())
      .executeTakeFirst();
    added += Number(result.numInsertedOrUpdatedRows);
  }
  return added;
};

export const insertPlaces = (tx, places) =>
  insertNew(
    tx,
    "places",
    places.map(({ approximate, ...place }) => ({ ...place, isApproximate: Number(approximate) })),
  );

export const insertListings = (tx, list, placeIds) =>
  insertNew(
    tx,
    "placeListings",
    placeIds.map((placeId) => ({ placeId, list })),
  );

export async function* readPlacesInPages(db) {
  for await (const rows of readInPages(db, "places")) {
    yield rows.map(({ id, name, reading, district, lat, lng, isApproximate }) => ({
      id,
      name,
      reading,
      district,
      lat,
      lng,
      approximate: isApproximate === 1,
    }));
  }
}

export const insertImport = (tx, row) => tx.insertInto("placeImports").values(row).execute();

// Every import and removal adds a row, so this changes whenever the places do.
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

// Gives {list, shops, credits} for each list.
export const selectLists = async (db) => {
  const lists = await db
    .selectFrom("placeListings")
    .select(["list", (eb) => eb.fn.countAll().as("shops")])
    .groupBy("list")
    .orderBy("list")
    .execute();
  const credits = await db
    .selectFrom("placeImports")
    .select(["list", "credit"])
    .where("credit", "is not", null)
    .distinct()
    .execute();
  return lists.map((row) => ({
    ...row,
    credits: credits.filter(({ list }) => list === row.list).map(({ credit }) => credit),
  }));
};

// Takes the shops of list `to` out of list `from`. With its last shops go its credits.
export const moveListings = async (tx, { from, to }) => {
  const placesOf = (list) =>
    tx.selectFrom("placeListings").select("placeId").where("list", "=", list);
  await tx
    .deleteFrom("placeListings")
    .where("list", "=", from)
    .where("placeId", "in", placesOf(to))
    .execute();
  await tx
    .updateTable("placeImports")
    .set({ list: to })
    .where("list", "=", from)
    .where((eb) => eb.not(eb.exists(placesOf(from))))
    .execute();
};

// A shop stays while another list holds it. Gives the number that went.
export const deleteList = async (tx, list) => {
  await tx.deleteFrom("placeListings").where("list", "=", list).execute();
  await tx.updateTable("placeImports").set({ credit: null }).where("list", "=", list).execute();
  const { numDeletedRows } = await tx
    .deleteFrom("places")
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom("placeListings").select("list").whereRef("placeId", "=", "places.id"))),
    )
    .executeTakeFirst();
  return Number(numDeletedRows);
};
