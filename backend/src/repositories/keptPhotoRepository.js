import { timestampNow } from "../utils/time.js";
import { findUser } from "./accountRepository.js";

// A restore keeps the photos that its backup lacks, for the bowls that devices will send again.
// They are filed under the provider's subject, since the owner may have no account until then.
const FILE_FIELDS = ["key", "fileId"];

export const findKeptPhotos = (db, keys) =>
  db.selectFrom("keptPhotos").selectAll().where("key", "in", keys).execute();

export const isKeptPhoto = async (db, key) => (await findKeptPhotos(db, [key])).length > 0;

// Makes ordinary photos of those among `keys` that are the owner's, or whose owner is unknown.
export const reclaimKeptPhotos = async (transaction, ownerId, keys) => {
  const kept = await findKeptPhotos(transaction, keys);
  const owner = kept.length > 0 && (await findUser(transaction, { id: ownerId }));
  for (const { googleSub, recordId, ...photo } of kept) {
    if (googleSub !== null && googleSub !== owner.googleSub) continue;
    const row = { ...photo, ownerId, uploadedAt: timestampNow() };
    // A process that starts during another's upload may have kept a photo that now has its row.
    await transaction
      .insertInto("photos")
      .values(row)
      .onConflict((conflict) => conflict.column("key").doNothing())
      .execute();
    await transaction.deleteFrom("keptPhotos").where("key", "=", photo.key).execute();
  }
};

export const reassignKeptPhotos = (db, fromSub, toSub) =>
  db.updateTable("keptPhotos").set({ googleSub: toSub }).where("googleSub", "=", fromSub).execute();

export const deleteKeptPhotosOf = (db, googleSubs) =>
  db.deleteFrom("keptPhotos").where("googleSub", "in", googleSubs).returning(FILE_FIELDS).execute();

export const deleteKeptPhotosOfDeletedBowls = (db) => {
  const marker = db
    .selectFrom("users")
    .innerJoin("records", "records.ownerId", "users.id")
    .select("records.id")
    .whereRef("users.googleSub", "=", "keptPhotos.googleSub")
    .whereRef("records.id", "=", "keptPhotos.recordId")
    .where("eatenAt", "is", null);
  return db
    .deleteFrom("keptPhotos")
    .where(({ exists }) => exists(marker))
    .returning(FILE_FIELDS)
    .execute();
};
