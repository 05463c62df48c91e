import { randomUUID } from "node:crypto";

export const readDatabaseId = async (db) =>
  (await db.selectFrom("identity").select("id").executeTakeFirstOrThrow()).id;

export const readChangeCounter = (db, userId) =>
  db
    .selectFrom(["identity", "users"])
    .select(["epoch", "changeCount"])
    .where("users.id", "=", userId)
    .executeTakeFirst();

export const beginNewEpoch = (db) =>
  db.updateTable("identity").set({ epoch: randomUUID() }).execute();
