// How many friend codes a user has entered that match nobody, and when that count lapses.
export const up = async (db) => {
  const users = db.schema.alterTable("users");
  await users
    .addColumn("wrongCodeCount", "integer", (column) => column.notNull().defaultTo(0))
    .execute();
  await users.addColumn("wrongCodesLapseAt", "text").execute();
};
