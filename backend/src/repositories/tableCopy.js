// Every table with its primary key, but for `identity` and `writes`, which a restore starts anew.
// Users come first, since others refer to them.
export const COPIED_TABLES = {
  users: ["id"],
  deletedUsers: ["id"],
  sessions: ["id"],
  usedNonces: ["nonce"],
  records: ["ownerId", "id"],
  photos: ["key"],
  keptPhotos: ["key"],
  friendships: ["id"],
  declines: ["requesterId", "addresseeId"],
  removals: ["id"],
  places: ["id"],
  placeImports: ["id"],
  placeListings: ["placeId", "list"],
};

const ROWS_PER_PAGE = 500;

// `query` may narrow the table's rows, and must select its primary key.
export async function* readInPages(db, table, query = db.selectFrom(table).selectAll()) {
  const key = COPIED_TABLES[table];
  const inOrder = key.reduce((sorted, name) => sorted.orderBy(name), query);
  const firstPage = inOrder.limit(ROWS_PER_PAGE);
  const pageAfter = (row) =>
    firstPage.where((eb) =>
      eb(eb.refTuple(...key), ">", eb.tuple(...key.map((name) => row[name]))),
    );

  let rows = await firstPage.execute();
  while (rows.length > 0) {
    yield rows;
    rows = await pageAfter(rows.at(-1)).execute();
  }
}

// The source may be in use, and of the other kind of database: it is read as of one moment.
export const replaceAllTables = (sourceDb, transaction) =>
  sourceDb
    .transaction()
    .setIsolationLevel("repeatable read")
    .execute(async (snapshot) => {
      for (const table of Object.keys(COPIED_TABLES)) {
        await transaction.deleteFrom(table).execute();
        for await (const rows of readInPages(snapshot, table)) {
          await transaction.insertInto(table).values(rows).execute();
        }
      }
    });

// For a backup's database, which is always SQLite.
export const replaceRows = async (sqliteDb, table, rows) => {
  if (rows.length > 0) await sqliteDb.replaceInto(table).values(rows).execute();
};

export const countRows = async (db, table) => {
  const { count } = await db
    .selectFrom(table)
    .select((eb) => eb.fn.countAll().as("count"))
    .executeTakeFirstOrThrow();
  return count;
};
