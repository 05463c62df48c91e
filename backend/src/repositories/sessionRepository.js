import { removeRows } from "./removalRepository.js";

export const insertSession = (db, session) => db.insertInto("sessions").values(session).execute();

export const hasSession = async (db, id) =>
  Boolean(await db.selectFrom("sessions").select("id").where("id", "=", id).executeTakeFirst());

export const extendSession = (db, id, expiresAt) =>
  db.updateTable("sessions").set({ expiresAt }).where("id", "=", id).execute();

export const deleteSession = (db, id) => removeRows(db, "sessions", (eb) => eb("id", "=", id));

// Gives false when the nonce was used before.
export const spendNonce = async (db, nonce, expiresAt) => {
  const result = await db
    .insertInto("usedNonces")
    .values({ nonce, expiresAt })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  return result.numInsertedOrUpdatedRows > 0;
};

export const deleteExpiredSignIns = async (db, now) => {
  for (const table of ["sessions", "usedNonces"]) {
    await db.deleteFrom(table).where("expiresAt", "<", now).execute();
  }
};
