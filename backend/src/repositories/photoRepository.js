import { readInPages } from "./tableCopy.js";

const FILE_FIELDS = ["key", "fileId"];

const isUnnamed = ({ not, exists, selectFrom }) =>
  not(exists(selectFrom("records").select("id").whereRef("photoKey", "=", "photos.key")));

export const findPhoto = (db, key) =>
  db.selectFrom("photos").selectAll().where("key", "=", key).executeTakeFirst();

// Gives the row that holds the key now, or nothing when it is another user's.
export const claimPhotoKey = (db, photo) =>
  db
    .insertInto("photos")
    .values(photo)
    .onConflict((conflict) =>
      conflict
        .column("key")
        .doUpdateSet({ uploadedAt: photo.uploadedAt })
        .where("photos.ownerId", "=", photo.ownerId),
    )
    .returningAll()
    .executeTakeFirst();

export const pointPhotoAtFiles = (db, { key, ...files }) =>
  db.updateTable("photos").set(files).where("key", "=", key).execute();

export const listPhotoFiles = (db, ownerId) =>
  db.selectFrom("photos").select(FILE_FIELDS).where("ownerId", "=", ownerId).execute();

export const findPhotoFiles = (db, keys) =>
  db.selectFrom("photos").select(FILE_FIELDS).where("key", "in", keys).execute();

// In ms, and 0 if no photo had been uploaded by then.
export const readLastUploadTime = async (db, until) => {
  const { at } = await db
    .selectFrom("photos")
    .select(({ fn }) => fn.max("uploadedAt").as("at"))
    .where("uploadedAt", "<=", until)
    .executeTakeFirstOrThrow();
  return at ? Date.parse(at) : 0;
};

export const deletePhotos = async (db, keys) =>
  keys.length === 0
    ? []
    : db.deleteFrom("photos").where("key", "in", keys).returning(FILE_FIELDS).execute();

export const sumUnnamedPhotoBytes = async (db, ownerId) => {
  const { bytes } = await db
    .selectFrom("photos")
    .select(({ fn }) => fn.sum("bytes").as("bytes"))
    .where("ownerId", "=", ownerId)
    .where(isUnnamed)
    .executeTakeFirstOrThrow();
  return bytes ?? 0;
};

// Measures the photos whose size is not stored yet.
export const fillInPhotoSizes = async (db, measure) => {
  const unmeasured = db.selectFrom("photos").select(FILE_FIELDS).where("bytes", "is", null);
  for await (const photos of readInPages(db, "photos", unmeasured)) {
    const sizes = await Promise.all(photos.map(measure));
    await db.transaction().execute(async (transaction) => {
      for (const [index, { key }] of photos.entries()) {
        const bytes = sizes[index];
        await transaction.updateTable("photos").set({ bytes }).where("key", "=", key).execute();
      }
    });
  }
};

const abandoned = (query, before) => query.where("uploadedAt", "<", before).where(isUnnamed);

export const findOwnersOfAbandonedPhotos = (db, before) =>
  abandoned(db.selectFrom("photos"), before).select("ownerId").distinct().execute();

export const deleteAbandonedPhotos = (db, ownerId, before) =>
  abandoned(db.deleteFrom("photos"), before)
    .where("ownerId", "=", ownerId)
    .returning(FILE_FIELDS)
    .execute();

export const reassignPhotos = (db, fromId, toId) =>
  db.updateTable("photos").set({ ownerId: toId }).where("ownerId", "=", fromId).execute();
