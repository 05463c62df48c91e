import { CONTENT_FIELDS, FIELD_DEFAULTS, groupOf } from "@ramen-log/domain/records/fields";
import { readRecord } from "@ramen-log/domain/records/incoming";
import { PHOTO_SIZES } from "@ramen-log/domain/records/photoSizes";
import { isUuid } from "@ramen-log/domain/records/validation";
import {
  isSameVersion,
  mapFields,
  mergeRecords,
  restamp,
  stampOf,
} from "@ramen-log/domain/records/versions";
import { strFromU8 } from "fflate";
import { imageSize } from "image-size";
import attempt from "lodash/attempt";
import isMatch from "lodash/isMatch";
import pick from "lodash/pick";

import { findImportTargets, importBowls } from "@/database/bowls";
import { writeImport } from "@/database/imports";
import { readSyncState } from "@/database/syncState";
import { isCutShort } from "@/photos/cutShort";
import { KINDS } from "@/photos/photoFiles";
import { hasWholePhoto } from "@/sync/photoTransfer";
import { FORMAT, LIST_FILE } from "@/transfer/archive/format";
import { FILE_LIMITS, FileError, requireAtMost } from "@/transfer/refusals";
import { beginStage } from "@/transfer/tasks";
import { requireModestGrowth } from "@/transfer/zip";

const PHOTO_FIELDS = groupOf("photoKey");
// The stamps are on a server's clock, which may be ahead of this device's.
const CLOCK_ALLOWANCE_MS = 24 * 60 * 60 * 1000;

// Someone may have unpacked an export and zipped its folder again.
export const findListEntry = (zip) =>
  zip.get(LIST_FILE) ?? [...zip.values()].find(({ name }) => name.endsWith(`/${LIST_FILE}`));

const readList = async (listEntry) => {
  const list = attempt(JSON.parse, strFromU8(await listEntry.read()));
  const isOurs = list?.format === FORMAT.format;
  const hasUnknownFields =
    Array.isArray(list?.fields) && list.fields.some((field) => !CONTENT_FIELDS.includes(field));
  if (isOurs && (list.version > FORMAT.version || hasUnknownFields)) {
    throw new FileError("newer_export");
  }
  if (!isOurs || list.version !== FORMAT.version || !Array.isArray(list.bowls)) {
    throw new FileError("zip_entry_damaged", { name: LIST_FILE });
  }
  return list.bowls;
};

const photoTimeOf = (record) => Date.parse(stampOf(record, "photoKey"));

const withPhoto = (record, source, time) =>
  restamp(
    { ...record, ...pick(source, PHOTO_FIELDS) },
    mapFields(PHOTO_FIELDS, () => new Date(time).toISOString()),
  );

// A photo that the zip lacks, or has only as a thumbnail, must lose to any whole copy of it.
const withPhotoInZip = (record, files) => {
  if (!record.photoKey || files.photo) return record;
  return files.thumbnail
    ? withPhoto(record, record, photoTimeOf(record) - 1)
    : withPhoto(record, FIELD_DEFAULTS, 0);
};

// What one bowl of the zip does to the diary. The same photo has another key in each account, so
// only stamps can tell whether it is new.
const mergeBowl = (imported, files, before) => {
  const record = withPhotoInZip(imported, files);
  if (!before) return { before, record, takesPhoto: Boolean(record.photoKey) };
  const isNewer = photoTimeOf(record) > photoTimeOf(before) && record.photoKey !== before.photoKey;
  return {
    before,
    record: mergeRecords(before, isNewer ? record : withPhoto(record, before, photoTimeOf(before))),
    takesPhoto: isNewer && Boolean(record.photoKey),
  };
};

const isChange = ({ before, record }) => !before || !isSameVersion(before, record);

// `items` are the zip's bowls as {number, input, files}. Gives them merged, or skipped with a cause.
const planImport = async (db, items) => {
  const ids = items.map(({ input }) => input.id).filter(isUuid);
  const targets = await findImportTargets(db, ids);
  const latestAllowed = Date.now() + CLOCK_ALLOWANCE_MS;
  const [merged, skipped] = [new Map(), []];
  for (const item of items) {
    const { id, bowl: before } = targets.get(item.input.id) ?? {};
    const { record, problem } =
      id && !merged.has(id)
        ? readRecord({ ...item.input, id, deletedAt: null }, { stored: before, latestAllowed })
        : { problem: { field: "id" } };
    if (problem) skipped.push({ number: item.number, cause: "bad_field", value: problem.field });
    else merged.set(id, { item, ...mergeBowl(record, item.files, before) });
  }
  return { bowls: [...merged.values()], skipped };
};

const hasSamePhoto = ({ item, before }) =>
  before?.photoKey && before.photoKey === item.input.photoKey && item.files.photo;

// New photos, and those that a bowl here already names but this device does not hold.
const listPhotosToCopy = async (photos, bowls) => {
  const wanted = [];
  for (const { item, before, takesPhoto } of bowls) {
    const key = before?.photoKey;
    const isSamePhoto = hasSamePhoto({ item, before });
    if (takesPhoto) wanted.push({ item });
    else if (isSamePhoto && !(await hasWholePhoto(photos, key))) wanted.push({ item, key });
  }
  return wanted;
};

// The server would refuse any other picture, and its bowl would never sync.
const readPicture = async (entry, kind) => {
  const details = { name: entry.name, ...PHOTO_SIZES[kind] };
  requireAtMost(entry.size, FILE_LIMITS.photoMb, "zip_bad_photo", details);
  const bytes = await entry.read();
  const isUsable =
    isMatch(attempt(imageSize, bytes), { type: "jpg", ...PHOTO_SIZES[kind] }) &&
    !isCutShort(bytes, "jpg");
  if (!isUsable) throw new FileError("zip_bad_photo", details);
  return bytes;
};

const copyPhoto = async (photos, { item: { files }, key }) => {
  const pictures = {};
  for (const kind of KINDS) pictures[kind] = files[kind] && (await readPicture(files[kind], kind));
  return photos.storePhoto(pictures, key);
};

const countChanges = (bowls) => {
  const changes = bowls.filter(isChange);
  const added = changes.filter(({ before }) => !before).length;
  return { added, updated: changes.length - added, known: bowls.length - changes.length };
};

// The server may have lost the photos that this device lacked, and asks for one when its bowl is
// sent. All are sent, since an import that was killed may have copied some.
const offerPhotosToServer = async (tx, items) => {
  const { bowls } = await planImport(tx, items);
  const entries = bowls.filter(hasSamePhoto).map(({ before }) => ({ before, record: before }));
  // With no time of import, they undo no deletion that another device has made.
  await importBowls(tx, entries, null);
};

// Sync may have changed the diary while the photos were copied, so this plans again.
const writeBowls = async (tx, { fileName, items, keyByItem }, task) => {
  const { bowls, skipped } = await planImport(tx, items);
  // Until the first pull ends, a bowl that seems new may be on the server. An undo must spare it.
  const { hasPulledAll } = await readSyncState(tx);
  const entries = bowls.filter(isChange).map(({ item, before, record, takesPhoto }) => {
    const photoKey = takesPhoto ? keyByItem.get(item) : record.photoKey;
    if (photoKey === undefined) throw new FileError("diary_changed");
    return { before, record: { ...record, photoKey }, isAdded: !before && hasPulledAll };
  });
  const id = await writeImport(tx, fileName, entries, beginStage(task, "bowls", entries.length));
  const replacedKeys = entries.map(({ before }) => before?.photoKey);
  return { counts: { ...countChanges(bowls), skipped, id }, replacedKeys };
};

// An export, as {preview(), run(choices, task)}.
export const openArchive = async ({ journal, photos }, file, zip) => {
  const listEntry = findListEntry(zip);
  const folder = listEntry.name.slice(0, -LIST_FILE.length);
  const entryAt = (path) => (typeof path === "string" ? zip.get(folder + path) : undefined);
  const items = (await readList(listEntry)).map((bowl, index) => ({
    number: index + 1,
    input: { ...bowl },
    files: { photo: entryAt(bowl?.photo), thumbnail: entryAt(bowl?.thumbnail) },
  }));
  // Many bowls could name one large file.
  requireModestGrowth(
    file,
    items.flatMap(({ files }) => Object.values(files).filter(Boolean)),
  );

  const preview = async () => {
    const { bowls, skipped } = await planImport(journal, items);
    const withPhotos = bowls.filter(({ item }) => item.input.photoKey);
    return {
      ...countChanges(bowls),
      skipped,
      photos: (await listPhotosToCopy(photos, bowls)).length,
      lackingPhotos: withPhotos.filter(({ item, before }) => !before && !item.files.photo).length,
      bowls: bowls.filter(isChange).map(({ record }) => record),
    };
  };

  // Photos are copied first, and no bowl names them until the one transaction at the end.
  const run = async (_choices, task = {}) => {
    const wanted = await listPhotosToCopy(photos, (await planImport(journal, items)).bowls);
    const step = beginStage(task, "photos", wanted.length);
    const keyByItem = new Map();
    const copyPhotos = async () => {
      for (const photo of wanted) {
        keyByItem.set(photo.item, await copyPhoto(photos, photo));
        step(keyByItem.size);
      }
    };
    const restoresPhotos = wanted.some(({ key }) => key);
    try {
      await copyPhotos().finally(
        () => restoresPhotos && journal.transaction((tx) => offerPhotosToServer(tx, items)),
      );
      const { counts, replacedKeys } = await journal.transaction((tx) =>
        writeBowls(tx, { fileName: file.name, items, keyByItem }, task),
      );
      await photos.release(replacedKeys);
      return { ...counts, photos: wanted.length };
    } finally {
      await photos.release([...keyByItem.values()]);
    }
  };

  return { preview, run };
};
