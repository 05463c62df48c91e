import { timestampNow } from "../utils/time.js";
import { deleteKeptPhotosOf } from "./keptPhotoRepository.js";

const REMOVAL_ID = { users: "id", sessions: "id", friendships: "pair" };

// Notes the rows that meet `condition` as removed, so that no restore brings them back.
export const noteRemovals = (db, table, condition) => {
  const at = timestampNow();
  const rows = db
    .selectFrom(table)
    .select((eb) => [REMOVAL_ID[table], eb.val(at).as("at")])
    .where(condition);
  return db
    .insertInto("removals")
    .columns(["id", "at"])
    .expression(rows)
    .onConflict((conflict) => conflict.column("id").doUpdateSet({ at }))
    .execute();
};

// For something whose row this database does not have.
export const noteRemoval = (db, id, at) =>
  db
    .insertInto("removals")
    .values({ id, at })
    .onConflict((conflict) =>
      conflict.column("id").doUpdateSet({ at }).where("removals.at", "<", at),
    )
    .execute();

export const removeRows = async (db, table, condition) => {
  await noteRemovals(db, table, condition);
  await db.deleteFrom(table).where(condition).execute();
};

export const wasRemoved = async (db, id) =>
  Boolean(await db.selectFrom("removals").select("id").where("id", "=", id).executeTakeFirst());

// Deletes every user, session and friendship that is noted as removed or deleted.
export const applyRemovals = async (db) => {
  const removed = db.selectFrom("removals").select("id");
  const goneUserIds = removed.union(db.selectFrom("deletedUsers").select("id"));
  const goneSubjects = db.selectFrom("users").select("googleSub").where("id", "in", goneUserIds);
  const laterRemoval = removed
    .whereRef("removals.id", "=", "pair")
    .whereRef("at", ">=", "createdAt");

  await deleteKeptPhotosOf(db, goneSubjects);
  await db.deleteFrom("users").where("id", "in", goneUserIds).execute();
  await db.deleteFrom("sessions").where("id", "in", removed).execute();
  await db
    .deleteFrom("friendships")
    .where(({ exists }) => exists(laterRemoval))
    .execute();
};

// Says whether the database is older than its `removals` table, and clears that mark.
export const takeUnlistedRemovalsMark = async (db) =>
  Boolean(
    await db
      .updateTable("identity")
      .set({ hasUnlistedRemovals: 0 })
      .where("hasUnlistedRemovals", "=", 1)
      .returning("id")
      .executeTakeFirst(),
  );
