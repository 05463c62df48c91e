import { hasPosition } from "@ramen-log/domain/geo/distance";
import { saysAtHome } from "@ramen-log/domain/records/atHome";
import { sql } from "kysely";
import { MAX_BYTES } from "../config/limits.js";

// After a change to the words for home, a migration must fill these columns in again.
export const homeColumnsOf = (record) =>
  hasPosition(record) && saysAtHome(record)
    ? { homeLat: record.lat, homeLng: record.lng }
    : { homeLat: null, homeLng: null };

export const listHomePositions = (db, ownerId, most) =>
  db
    .selectFrom("records")
    .select(["homeLat as lat", "homeLng as lng"])
    .distinct()
    .where("ownerId", "=", ownerId)
    .where("homeLat", "is not", null)
    .limit(most)
    .execute();

// The two lists as queries. A deletion marker has no eatenAt, which keeps it out of both.
export const selectFavouritesAndRecent = (db, ownerId, recentCount) => {
  const newestFirst = db
    .selectFrom("records")
    .where("ownerId", "=", ownerId)
    .orderBy("eatenAt", "desc")
    .orderBy("id", "desc");
  return {
    // A literal, because SQLite will not pick a partial index for a parameter.
    favourites: newestFirst.where("isFavorite", "=", sql.lit(1)),
    recent: newestFirst.where("eatenAt", "is not", null).limit(recentCount),
  };
};

// How many of a query's first records, up to `most`, make a list of bearable size.
export const countThatFit = async (orderedQuery, most) => {
  const size = sql`octet_length(document)`.as("size");
  const rows = await orderedQuery.select(size).limit(most).execute();
  let total = 0;
  return rows.filter((row) => (total += row.size) <= MAX_BYTES.recordList).length;
};

export const readSelection = async (selection) =>
  (await selection.select("document").execute()).map(({ document }) => JSON.parse(document));

export const selectionNamesPhoto = async (db, selection, photoKey) =>
  Boolean(
    await db
      .selectFrom(selection.select("photoKey").as("selection"))
      .select("photoKey")
      .where("photoKey", "=", photoKey)
      .executeTakeFirst(),
  );
