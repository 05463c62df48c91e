import { randomUUID } from "node:crypto";
import { noteRemovals, removeRows } from "./removalRepository.js";

// The same text whoever asked first. Its unique index allows one row for two people.
export const pairOf = (oneId, otherId) => [oneId, otherId].sort().join(" ");

export const findFriendship = (db, oneId, otherId) =>
  db
    .selectFrom("friendships")
    .selectAll()
    .where("pair", "=", pairOf(oneId, otherId))
    .executeTakeFirst();

// Replaces a declined request. Gives nothing when a pending or accepted one is in the way.
export const insertRequest = (db, requesterId, addresseeId, createdAt) => {
  const request = { requesterId, addresseeId, status: "pending", createdAt, respondedAt: null };
  return db
    .insertInto("friendships")
    .values({ id: randomUUID(), pair: pairOf(requesterId, addresseeId), ...request })
    .onConflict((conflict) =>
      conflict.column("pair").doUpdateSet(request).where("friendships.status", "=", "declined"),
    )
    .returning("status")
    .executeTakeFirst();
};

// Gives nothing unless that request is pending, or has had this same answer already.
export const answerRequest = (db, requesterId, addresseeId, status, now) =>
  db
    .updateTable("friendships")
    .set((eb) => ({ status, respondedAt: eb.fn.coalesce("respondedAt", eb.val(now)) }))
    .where("pair", "=", pairOf(requesterId, addresseeId))
    .where("addresseeId", "=", addresseeId)
    .where("status", "in", ["pending", status])
    .returning("status")
    .executeTakeFirst();

export const deleteFriendship = (db, oneId, otherId) =>
  db.deleteFrom("friendships").where("pair", "=", pairOf(oneId, otherId)).execute();

// Leaves a request that was made or accepted after `endedAt`.
export const removeFriendship = (db, oneId, otherId, endedAt) =>
  removeRows(db, "friendships", (eb) => {
    const isPair = eb("pair", "=", pairOf(oneId, otherId));
    const madeAt = eb.fn.coalesce("respondedAt", "createdAt");
    return endedAt ? isPair.and(madeAt, "<=", endedAt) : isPair;
  });

// Counted apart from the request, which its sender can delete.
export const addDecline = async (db, requesterId, addresseeId) => {
  await noteRemovals(db, "friendships", (eb) => eb("pair", "=", pairOf(requesterId, addresseeId)));
  await db
    .insertInto("declines")
    .values({ requesterId, addresseeId, count: 1 })
    .onConflict((conflict) =>
      conflict
        .columns(["requesterId", "addresseeId"])
        .doUpdateSet((eb) => ({ count: eb("declines.count", "+", 1) })),
    )
    .execute();
};

export const countDeclines = async (db, requesterId, addresseeId) => {
  const declines = await db
    .selectFrom("declines")
    .select("count")
    .where((eb) => eb.and({ requesterId, addresseeId }))
    .executeTakeFirst();
  return declines?.count ?? 0;
};

// Each row is the other person, with the friendship's status and who asked.
export const listConnections = (db, userId) => {
  const side = (mine, theirs) =>
    db
      .selectFrom("friendships")
      .innerJoin("users", "users.id", theirs)
      .select(["users.id as id", "displayName", "avatarUrl", "status", "requesterId"])
      .where(mine, "=", userId)
      .where("status", "!=", "declined");
  return side("requesterId", "addresseeId").unionAll(side("addresseeId", "requesterId")).execute();
};

export const reassignFriendship = async (db, otherId, fromId, toId) => {
  const { id, requesterId } = await findFriendship(db, otherId, fromId);
  const side = requesterId === fromId ? "requesterId" : "addresseeId";
  const change = { [side]: toId, pair: pairOf(otherId, toId) };
  await db.updateTable("friendships").set(change).where("id", "=", id).execute();
};
