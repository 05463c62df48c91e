// Documents stay as they are: one that lacks a field gets its default when it is read.
export const up = async (db) => {
  // A row for each write: the first change number that it took, and a random mark for cursors.
  await db.schema
    .createTable("writes")
    .addColumn("ownerId", "text", (column) =>
      column.notNull().references("users.id").onDelete("cascade"),
    )
    .addColumn("firstChange", "bigint", (column) => column.notNull())
    .addColumn("mark", "text", (column) => column.notNull())
    .addPrimaryKeyConstraint("writesKey", ["ownerId", "firstChange"])
    .execute();
};
