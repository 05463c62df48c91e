import { withEveryField } from "@ramen-log/domain/records/versions";
import { reclaimKeptPhotos } from "./keptPhotoRepository.js";
import { countThatFit, homeColumnsOf } from "./sharedRecordRepository.js";

const KEY_COLUMNS = ["ownerId", "id"];

const recordsOf = (db, ownerId) => db.selectFrom("records").where("ownerId", "=", ownerId);

const parseAll = (rows) => rows.map((row) => withEveryField(JSON.parse(row.document)));

// Gives {id, size} for those of `ids` that are stored.
export const measureRecords = async (db, ownerId, ids) =>
  ids.length === 0
    ? []
    : recordsOf(db, ownerId)
        .where("id", "in", ids)
        .select(({ fn }) => ["id", fn("octet_length", ["document"]).as("size")])
        .execute();

export const findRecords = async (db, ownerId, ids) =>
  ids.length === 0
    ? []
    : parseAll(await recordsOf(db, ownerId).where("id", "in", ids).select("document").execute());

// Of these photo keys: those that the owner has uploaded, those that came whole and not as a
// thumbnail alone, and the id of the record that names each, or "" if that is another user's.
export const findPhotoStates = async (transaction, ownerId, keys) => {
  const states = { ownKeys: new Set(), wholeKeys: new Set(), recordIdByKey: new Map() };
  if (keys.length === 0) return states;
  await reclaimKeptPhotos(transaction, ownerId, keys);
  const photos = transaction.selectFrom("photos").select(["key", "ownerId", "isEnlarged"]);
  for (const photo of await photos.where("key", "in", keys).execute()) {
    if (photo.ownerId !== ownerId) continue;
    states.ownKeys.add(photo.key);
    if (!photo.isEnlarged) states.wholeKeys.add(photo.key);
  }
  const records = transaction.selectFrom("records").select(["id", "ownerId", "photoKey"]);
  for (const record of await records.where("photoKey", "in", keys).execute()) {
    states.recordIdByKey.set(record.photoKey, record.ownerId === ownerId ? record.id : "");
  }
  return states;
};

export const upsertRecords = (db, ownerId, records, firstChangeNumber) => {
  const rows = records.map((record, index) => ({
    ownerId,
    id: record.id,
    changeNumber: firstChangeNumber + index,
    eatenAt: record.eatenAt ?? null,
    isFavorite: record.isFavorite ? 1 : 0,
    photoKey: record.photoKey ?? null,
    document: JSON.stringify(record),
    ...homeColumnsOf(record),
  }));
  const changing = Object.keys(rows[0]).filter((name) => !KEY_COLUMNS.includes(name));
  return db
    .insertInto("records")
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .columns(KEY_COLUMNS)
        .doUpdateSet((eb) =>
          Object.fromEntries(changing.map((name) => [name, eb.ref(`excluded.${name}`)])),
        ),
    )
    .execute();
};

const changesAfter = (db, ownerId, changeNumber) =>
  recordsOf(db, ownerId).where("changeNumber", ">", changeNumber);

export const readChanges = async (db, ownerId, after, most) => {
  const inOrder = changesAfter(db, ownerId, after).orderBy("changeNumber");
  const count = await countThatFit(inOrder, most);
  const rows = await inOrder.select(["changeNumber", "document"]).limit(count).execute();
  return { records: parseAll(rows), last: rows.at(-1)?.changeNumber ?? after };
};

export const countChanges = async (db, ownerId, after) => {
  const { count } = await changesAfter(db, ownerId, after)
    .select((eb) => eb.fn.countAll().as("count"))
    .executeTakeFirstOrThrow();
  return count;
};

// They are numbered after the new owner's `changeCount`, so that owner's devices pull them.
export const reassignRecords = (db, fromId, toId, changeCount) =>
  db
    .updateTable("records")
    .set((eb) => ({ ownerId: toId, changeNumber: eb("changeNumber", "+", changeCount) }))
    .where("ownerId", "=", fromId)
    .execute();
