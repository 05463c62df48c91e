import { sql } from "kysely";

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

export const rememberDeletedUsers = (db, ids) =>
  db
    .insertInto("deletedUsers")
    .values(ids.map((id) => ({ id })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();

export const findDeletedUserIds = async (db, ids) => {
  const rows = await db.selectFrom("deletedUsers").select("id").where("id", "in", ids).execute();
  return rows.map(({ id }) => id);
};

const totalOf = (table, aggregate, name) =>
  sql.raw(`(select coalesce(${aggregate}, 0) from ${table} where owner_id = users.id)`).as(name);

// `records` counts deletion markers too.
const USAGE = [
  totalOf("records", "count(*)", "records"),
  totalOf("records", "sum(octet_length(document))", "recordBytes"),
  totalOf("photos", "sum(bytes)", "photoBytes"),
];

export const readUsage = (db, id) =>
  db.selectFrom("users").select(USAGE).where("id", "=", id).executeTakeFirst();

export const listUsersWithUsage = (db) =>
  db
    .selectFrom("users")
    .select([...OWN_FIELDS, ...USAGE])
    .select([
      totalOf("records", "count(eaten_at)", "bowls"),
      totalOf("photos", "count(*)", "photos"),
    ])
    .execute();
