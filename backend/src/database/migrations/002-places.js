const required = (column) => column.notNull();
const key = (column) => column.notNull().primaryKey();

export const up = async (db) => {
  await db.schema
    .createTable("places")
    .addColumn("id", "text", key)
    .addColumn("name", "text", required)
    .addColumn("reading", "text", required)
    .addColumn("district", "text", required)
    .addColumn("lat", "double precision", required)
    .addColumn("lng", "double precision", required)
    .addColumn("isApproximate", "integer", required)
    .execute();
  // Rows are only ever added, so their number tells a server whether its places are current.
  await db.schema
    .createTable("placeImports")
    .addColumn("id", "text", key)
    .addColumn("credit", "text")
    .addColumn("importedAt", "text", required)
    .execute();
};
