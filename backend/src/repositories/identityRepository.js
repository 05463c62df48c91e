// Each user's changes are numbered, and a cursor is "MARK.NUMBER". The mark is that of the write
// which made the change. A database that was put back to an earlier state gives the same numbers
// out again, but never with the same marks.
import { randomUUID } from "node:crypto";

// A cursor from further back no longer matches, which only makes its device start over.
const MARKED_CHANGES = 200_000;

export const readDatabaseId = async (db) =>
  (await db.selectFrom("identity").select("id").executeTakeFirstOrThrow()).id;

export const readChangeCount = async (db, userId) =>
  (await db.selectFrom("users").select("changeCount").where("id", "=", userId).executeTakeFirst())
    ?.changeCount;

// The epoch is the mark of every change from before the oldest write that is remembered.
export const readCursorAt = async (db, userId, changeNumber) => {
  const { epoch, mark } = await db
    .selectFrom("identity")
    .select(({ selectFrom }) => [
      "epoch",
      selectFrom("writes")
        .select("mark")
        .where("ownerId", "=", userId)
        .where("firstChange", "<=", changeNumber)
        .orderBy("firstChange", "desc")
        .limit(1)
        .as("mark"),
    ])
    .executeTakeFirstOrThrow();
  return `${mark ?? epoch}.${changeNumber}`;
};

// Takes the user's next `count` change numbers. Gives the `first`, and the `cursor` at the last.
export const numberChanges = async (transaction, userId, count) => {
  const { changeCount: last } = await transaction
    .updateTable("users")
    .set((eb) => ({ changeCount: eb("changeCount", "+", count) }))
    .where("id", "=", userId)
    .returning("changeCount")
    .executeTakeFirstOrThrow();
  const write = { ownerId: userId, firstChange: last - count + 1, mark: randomUUID() };
  await transaction.insertInto("writes").values(write).execute();
  if (last > MARKED_CHANGES) {
    await transaction
      .deleteFrom("writes")
      .where("ownerId", "=", userId)
      .where("firstChange", "<", last - MARKED_CHANGES)
      .execute();
  }
  return { first: write.firstChange, cursor: `${write.mark}.${last}` };
};

// After this no earlier cursor matches.
export const beginNewEpoch = async (db) => {
  await db.deleteFrom("writes").execute();
  await db.updateTable("identity").set({ epoch: randomUUID() }).execute();
};
