const FILE_FIELDS = ["key", "fileId"];

const isUnnamed = ({ not, exists, selectFrom }) =>
  not(exists(selectFrom("records").select("id").whereRef("photoKey", "=", "photos.key")));

export const findPhoto = (db, key) =>
  db.selectFrom("photos").selectAll().where("key", "=", key).executeTakeFirst();

// Gives the row that holds the key now, or nothing when it holds another picture or is another's.
export const claimPhotoKey = (db, photo) =>
  db
    .insertInto("photos")
    .values(photo)
    .onConflict((conflict) =>
      conflict
        .column("key")
        .doUpdateSet({ uploadedAt: photo.uploadedAt })
        .where("photos.ownerId", "=", photo.ownerId)
        .where("photos.digest", "=", photo.digest),
    )
    .returning(FILE_FIELDS)
    .executeTakeFirst();

export const pointPhotoAtFiles = (db, { key, fileId }) =>
  db.updateTable("photos").set({ fileId }).where("key", "=", key).execute();

// Of these keys, those that the owner has uploaded, each with the id of its record or null.
export const findPhotoUses = async (db, ownerId, keys) => {
  if (keys.length === 0) return new Map();
  const rows = await db
    .selectFrom("photos")
    .leftJoin("records", "records.photoKey", "photos.key")
    .select(["key", "photos.ownerId", "records.id"])
    .where("key", "in", keys)
    .execute();
  return new Map(rows.filter((row) => row.ownerId === ownerId).map((row) => [row.key, row.id]));
};

export const listPhotoFiles = (db, ownerId) =>
  db.selectFrom("photos").select(FILE_FIELDS).where("ownerId", "=", ownerId).execute();

export const findPhotoFiles = (db, keys) =>
  db.selectFrom("photos").select(FILE_FIELDS).where("key", "in", keys).execute();

export const deletePhotos = async (db, keys) =>
  keys.length === 0
    ? []
    : db.deleteFrom("photos").where("key", "in", keys).returning(FILE_FIELDS).execute();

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
