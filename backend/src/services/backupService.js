import { OperatorError } from "../errors/errors.js";
import { withExistingBackup, withNewBackup } from "../repositories/backupFolder.js";
import { beginNewEpoch } from "../repositories/identityRepository.js";
import { copyPhotoFiles } from "../repositories/photoFileRepository.js";
import { deletePhotos } from "../repositories/photoRepository.js";
import { replaceSecret } from "../repositories/storage.js";
import { countRows, readInPages, replaceAllTables } from "../repositories/tableCopy.js";

// A photo whose files are gone loses its row, so a device that still has it is asked for it.
const copyPhotos = async (source, target, transaction) => {
  let missing = 0;
  for await (const photos of readInPages(transaction, "photos")) {
    for (const photo of photos) {
      if (await copyPhotoFiles(source.photoFolder, target.photoFolder, photo)) continue;
      await deletePhotos(transaction, [photo.key]);
      missing += 1;
    }
  }
  return missing;
};

// Gives the counts of what the target now holds.
const copyStorage = (source, target) =>
  target.db.transaction().execute(async (transaction) => {
    await beginNewEpoch(transaction);
    await replaceAllTables(source.db, transaction);
    const missingPhotos = await copyPhotos(source, target, transaction);
    await replaceSecret(target, source.secret);
    return {
      accounts: await countRows(transaction, "users"),
      records: await countRows(transaction, "records"),
      photos: await countRows(transaction, "photos"),
      missingPhotos,
    };
  });

export const writeBackup = (storage, folder) =>
  withNewBackup(folder, (backup) => copyStorage(storage, backup));

export const restoreBackup = (storage, folder, { replace }) =>
  withExistingBackup(folder, async (backup) => {
    if (!replace && (await countRows(storage.db, "users")) > 0) {
      throw new OperatorError("This server already has accounts. Add --replace to discard them");
    }
    return copyStorage(backup, storage);
  });

export const describeCopy = ({ accounts, records, photos, missingPhotos }) =>
  `accounts: ${accounts}, records: ${records}, photos: ${photos}` +
  (missingPhotos > 0 ? `, photos left out because their files were gone: ${missingPhotos}` : "");
