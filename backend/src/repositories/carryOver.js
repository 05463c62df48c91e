import { findDeletedUserIds } from "./accountRepository.js";
import { pairOf } from "./friendshipRepository.js";
import { deleteKeptPhotosOfDeletedBowls, reclaimKeptPhotos } from "./keptPhotoRepository.js";
import { deletePhotos } from "./photoRepository.js";
import {
  applyRemovals,
  noteRemoval,
  noteRemovals,
  takeUnlistedRemovalsMark,
} from "./removalRepository.js";
import { readInPages, replaceRows } from "./tableCopy.js";

// What a restore carries from the database that it replaces into its working copy of the backup.

const readIds = async (db, table) =>
  new Set((await db.selectFrom(table).select("id").execute()).map(({ id }) => id));

// A session or friendship of the backup's that a database with those same users lacks has ended.
const noteAbsences = async (replaced, backup) => {
  const userIds = await readIds(replaced, "users");
  const userColumns = { sessions: ["userId"], friendships: ["requesterId", "addresseeId"] };
  for (const [table, columns] of Object.entries(userColumns)) {
    const presentIds = await readIds(replaced, table);
    for await (const rows of readInPages(backup, table)) {
      const ids = rows
        .filter((row) => !presentIds.has(row.id) && columns.every((one) => userIds.has(row[one])))
        .map(({ id }) => id);
      await noteRemovals(backup, table, (eb) => eb("id", "in", ids));
    }
  }
};

const addDeletionMarker = async (backup, marker) => {
  const { ownerId, id } = marker;
  const owner = await backup
    .updateTable("users")
    .set((eb) => ({ changeCount: eb("changeCount", "+", 1) }))
    .where("id", "=", ownerId)
    .returning("changeCount")
    .executeTakeFirst();
  if (!owner) return;
  const photoKey = backup
    .selectFrom("records")
    .select("photoKey")
    .where((eb) => eb.and({ ownerId, id }));
  await backup
    .deleteFrom("photos")
    .where("key", "=", photoKey)
    .where("ownerId", "=", ownerId)
    .execute();
  await replaceRows(backup, "records", [{ ...marker, changeNumber: owner.changeCount }]);
};

// Notes the accounts and friendships removed after `since` under the ids that the backup has for
// the same people. `backupIds` maps the replaced database's user ids to those. An account counts
// only if its owner deleted it: the operator may have removed it to make room for the backup.
export const translateRemovals = async (replaced, backup, backupIds, since) => {
  const recent = replaced.selectFrom("removals").selectAll().where("at", ">=", since);
  for await (const rows of readInPages(replaced, "removals", recent)) {
    for (const { id, at } of rows) {
      const ids = id.split(" ").map((userId) => backupIds.get(userId));
      if (!ids.every(Boolean)) continue;
      if (ids.length === 2) await noteRemoval(backup, pairOf(...ids), at);
      else if ((await findDeletedUserIds(replaced, [id])).length > 0) {
        await noteRemoval(backup, ids[0], at);
      }
    }
  }
};

// Deleted accounts and bowls, ended sessions and friendships, and declined requests.
export const carryOverRemovals = async (replaced, backup) => {
  for (const table of ["deletedUsers", "removals"]) {
    for await (const rows of readInPages(replaced, table)) await replaceRows(backup, table, rows);
  }
  if (await takeUnlistedRemovalsMark(replaced)) await noteAbsences(replaced, backup);
  await applyRemovals(backup);

  const userIds = await readIds(backup, "users");
  for await (const rows of readInPages(replaced, "declines")) {
    const known = rows.filter(
      (row) => userIds.has(row.requesterId) && userIds.has(row.addresseeId),
    );
    await replaceRows(backup, "declines", known);
  }

  const markers = replaced.selectFrom("records").selectAll().where("eatenAt", "is", null);
  for await (const rows of readInPages(replaced, "records", markers)) {
    for (const marker of rows) await addDeletionMarker(backup, marker);
  }
  await deleteKeptPhotosOfDeletedBowls(backup);
};

// Gives those of `photos` that no bowl of the backup has, or has only as an enlarged thumbnail.
export const lackingFromBackup = async (backup, photos) => {
  const keys = photos.map(({ key }) => key);
  const named = await backup
    .selectFrom("photos")
    .innerJoin("records", "records.photoKey", "photos.key")
    .select(["key", "fileId", "isEnlarged"])
    .where("key", "in", keys)
    .execute();
  const namedByKey = new Map(named.map((photo) => [photo.key, photo]));
  return photos.filter(({ key, fileId }) => {
    const held = namedByKey.get(key);
    return !held || (held.isEnlarged && held.fileId !== fileId);
  });
};

export const keepPhotos = async (db, photos) => {
  for (const photo of photos) {
    // A key is in one of the two tables only.
    await deletePhotos(db, [photo.key]);
    await db
      .insertInto("keptPhotos")
      .values(photo)
      .onConflict((conflict) => conflict.column("key").doUpdateSet(photo))
      .execute();
  }
};

// The photos that bowls name in the replaced database, and those that an earlier restore kept.
export const carryOverPhotos = async (replaced, backup) => {
  const named = replaced
    .selectFrom("photos")
    .innerJoin("records", "records.photoKey", "photos.key")
    .innerJoin("users", "users.id", "photos.ownerId")
    .select(["key", "fileId", "digest", "bytes", "isEnlarged"])
    .select(["googleSub", "records.id as recordId"]);
  for (const pages of [
    readInPages(replaced, "photos", named),
    readInPages(replaced, "keptPhotos"),
  ]) {
    for await (const rows of pages) await keepPhotos(backup, await lackingFromBackup(backup, rows));
  }
};

// A kept photo need not wait for a device when the backup has its bowl.
export const reclaimNamedPhotos = async (backup) => {
  const named = await backup
    .selectFrom("keptPhotos")
    .innerJoin("records", "records.photoKey", "keptPhotos.key")
    .select(["ownerId", "key"])
    .execute();
  for (const { ownerId, key } of named) await reclaimKeptPhotos(backup, ownerId, [key]);
};
