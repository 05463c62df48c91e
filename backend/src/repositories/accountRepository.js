const OWN_FIELDS = ["id", "displayName", "avatarUrl", "friendCode", "createdAt"];

export const findUser = (db, match) =>
  db
    .selectFrom("users")
    .selectAll()
    .where((eb) => eb.and(match))
    .executeTakeFirst();

export const refreshProfile = (db, googleSub, profile) =>
  db
    .updateTable("users")
    .set(profile)
    .where("googleSub", "=", googleSub)
    .returning(OWN_FIELDS)
    .executeTakeFirst();

// Gives nothing when the id, the Google account or the friend code is taken.
export const insertUser = (db, user) =>
  db
    .insertInto("users")
    .values(user)
    .onConflict((conflict) => conflict.doNothing())
    .returning(OWN_FIELDS)
    .executeTakeFirst();

export const changeAccount = (db, id, fields) =>
  db.updateTable("users").set(fields).where("id", "=", id).execute();

// Gives the user's change count. Writing the row takes its lock on both databases.
export const lockUser = async (transaction, id) => {
  const user = await transaction
    .updateTable("users")
    .set((eb) => ({ changeCount: eb.ref("changeCount") }))
    .where("id", "=", id)
    .returning("changeCount")
    .executeTakeFirst();
  return user?.changeCount;
};

// Sessions, records, photo rows and friendships go with it.
export const deleteUserRow = (db, id) => db.deleteFrom("users").where("id", "=", id).execute();

export const rememberDeletedUser = (db, id) =>
  db.insertInto("deletedUsers").values({ id }).execute();

export const wasUserDeleted = async (db, id) =>
  Boolean(await db.selectFrom("deletedUsers").select("id").where("id", "=", id).executeTakeFirst());
