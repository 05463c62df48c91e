const required = (column) => column.notNull();

// Earlier imports did not record which file a shop came from.
const UNNAMED_LIST = "unnamed";

export const up = async (db) => {
  await db.schema
    .alterTable("placeImports")
    .addColumn("list", "text", (column) => required(column).defaultTo(UNNAMED_LIST))
    .execute();
  await db.schema
    .createTable("placeListings")
    .addColumn("placeId", "text", required)
    .addColumn("list", "text", required)
    .addPrimaryKeyConstraint("placeListingsKey", ["placeId", "list"])
    .execute();
  await db
    .insertInto("placeListings")
    .columns(["placeId", "list"])
    .expression(db.selectFrom("places").select(["id", (eb) => eb.val(UNNAMED_LIST).as("list")]))
    .execute();
};
