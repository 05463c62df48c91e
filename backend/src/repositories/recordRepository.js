import { briefRecord, wholeRecord } from "@ramen-log/domain/records/versions";
import { sql } from "kysely";

const CHANGING_COLUMNS = ["changeNumber", "eatenAt", "isFavorite", "photoKey", "document"];

const recordsOf = (db, ownerId) => db.selectFrom("records").where("ownerId", "=", ownerId);

const newestFirst = (query) => query.orderBy("eatenAt", "desc").orderBy("id", "desc");

// Documents hold records in their brief form.
const parseAll = (rows) => rows.map((row) => JSON.parse(row.document));

// A deletion marker has no eatenAt, which keeps it out of this list and the next.
const recentOf = (db, ownerId, count) =>
  newestFirst(recordsOf(db, ownerId).where("eatenAt", "is not", null)).limit(count);

// A literal, because SQLite will not pick a partial index for a parameter.
const favouritesOf = (db, ownerId) => recordsOf(db, ownerId).where("isFavorite", "=", sql.lit(1));

// The two lists as queries, so that whoever defines what is shared does it once.
export const selectFavouritesAndRecent = (db, ownerId, recentCount) => ({
  favourites: newestFirst(favouritesOf(db, ownerId)),
  recent: recentOf(db, ownerId, recentCount),
});

export const readSelection = async (selection) =>
  parseAll(await selection.select("document").execute());

export const selectionNamesPhoto = async (db, selection, photoKey) =>
  Boolean(
    await db
      .selectFrom(selection.select("photoKey").as("selection"))
      .select("photoKey")
      .where("photoKey", "=", photoKey)
      .executeTakeFirst(),
  );

export const findRecords = async (db, ownerId, ids) =>
  ids.length === 0
    ? []
    : (await readSelection(recordsOf(db, ownerId).where("id", "in", ids))).map(wholeRecord);

export const upsertRecords = (db, ownerId, records, firstChangeNumber) =>
  db
    .insertInto("records")
    .values(
      records.map((record, index) => ({
        ownerId,
        id: record.id,
        changeNumber: firstChangeNumber + index,
        eatenAt: record.eatenAt ?? null,
        isFavorite: record.isFavorite ? 1 : 0,
        photoKey: record.photoKey ?? null,
        document: JSON.stringify(briefRecord(record)),
      })),
    )
    .onConflict((conflict) =>
      conflict
        .columns(["ownerId", "id"])
        .doUpdateSet((eb) =>
          Object.fromEntries(CHANGING_COLUMNS.map((name) => [name, eb.ref(`excluded.${name}`)])),
        ),
    )
    .execute();

const changesAfter = (db, ownerId, changeNumber) =>
  recordsOf(db, ownerId).where("changeNumber", ">", changeNumber);

export const readChanges = async (db, ownerId, after, count) => {
  const rows = await changesAfter(db, ownerId, after)
    .select(["changeNumber", "document"])
    .orderBy("changeNumber")
    .limit(count)
    .execute();
  return { records: parseAll(rows), last: rows.at(-1)?.changeNumber ?? after };
};

export const countChanges = async (db, ownerId, after) => {
  const { count } = await changesAfter(db, ownerId, after)
    .select((eb) => eb.fn.countAll().as("count"))
    .executeTakeFirstOrThrow();
  return count;
};

// They are numbered after the new owner's `changeCount`, so that owner's devices pull them.
export const reassignRecords = (db, fromId, toId, changeCount) =>
  db
    .updateTable("records")
    .set((eb) => ({ ownerId: toId, changeNumber: eb("changeNumber", "+", changeCount) }))
    .where("ownerId", "=", fromId)
    .execute();
