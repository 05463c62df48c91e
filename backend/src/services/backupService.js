import { OperatorError } from "../errors/errors.js";
import { findUser } from "../repositories/accountRepository.js";
import { withExistingBackup, withNewBackup } from "../repositories/backupFolder.js";
import {
  carryOverPhotos,
  carryOverRemovals,
  keepPhotos,
  lackingFromBackup,
  reclaimNamedPhotos,
  translateRemovals,
} from "../repositories/carryOver.js";
import { beginNewEpoch } from "../repositories/identityRepository.js";
import {
  copyPhotoFiles,
  discardPhotoFiles,
  listOtherPhotoFolders,
  walkPhotoFiles,
  whileHoldingPhotoFiles,
} from "../repositories/photoFileRepository.js";
import { replaceSecret } from "../repositories/storage.js";
import { countRows, readInPages, replaceAllTables } from "../repositories/tableCopy.js";
import { repeatMoves } from "./accountMoveService.js";
import { listIdsOf } from "./accountService.js";
import { describeFoundPhoto, keepNewerPhotos } from "./foundPhotoService.js";

// Copies photo files into `target`, and remembers what it did.
const createPhotoCopier = (target) => {
  const outcomes = { added: [], present: [], missing: [] };

  const copy = async (source, { key, fileId }) => {
    const outcome = await copyPhotoFiles(source, target, { key, fileId });
    outcomes[outcome].push({ key, fileId });
    return outcome !== "missing";
  };

  // A photo whose files are gone loses its row, so a device that still has it is asked for it.
  const copyTable = async (source, db, table) => {
    for await (const photos of readInPages(db, table)) {
      for (const photo of photos) {
        if (await copy(source, photo)) continue;
        await db.deleteFrom(table).where("key", "=", photo.key).execute();
      }
    }
  };

  return { copy, copyTable, outcomes };
};

const countContents = async (db, { outcomes }) => ({
  accounts: await countRows(db, "users"),
  records: await countRows(db, "records"),
  photos: await countRows(db, "photos"),
  keptPhotos: await countRows(db, "keptPhotos"),
  missingPhotos: outcomes.missing.length,
});

// The files are held from before the tables are read, so every photo of that moment is copied.
export const writeBackup = ({ db, photoFolder, secret }, folder) =>
  withNewBackup(folder, (backup) =>
    whileHoldingPhotoFiles(photoFolder, async () => {
      await backup.db.transaction().execute((transaction) => replaceAllTables(db, transaction));
      const copier = createPhotoCopier(backup.photoFolder);
      await copier.copyTable(photoFolder, backup.db, "photos");
      await copier.copyTable(photoFolder, backup.db, "keptPhotos");
      await replaceSecret(backup, secret);
      return countContents(backup.db, copier);
    }),
  );

// When only the database was lost, its photo folder is still there beside the new database's.
const keepPhotosFoundIn = async (folder, backupDb, copier) => {
  for await (const files of walkPhotoFiles(folder)) {
    const photos = files.filter(({ kind }) => kind === "photo");
    for (const file of await lackingFromBackup(backupDb, photos)) {
      const photo = await describeFoundPhoto(folder, file);
      if (!photo) continue;
      await copier.copy(folder, photo);
      await keepPhotos(backupDb, [photo]);
    }
  }
};

// A server that started again with an empty DATA_DIR gave everyone another id. Maps each such id
// to the one that the backup has for that person.
const matchUserIds = async (replaced, backupDb) => {
  const backupIds = new Map();
  for await (const users of readInPages(backupDb, "users")) {
    for (const user of users) {
      // After move-account, its old name may be someone else's.
      if (await findUser(replaced.db, { id: user.id })) continue;
      const ids = await listIdsOf(replaced.db, replaced.secret, user.googleSub);
      if (!ids.includes(user.id)) ids.forEach((id) => backupIds.set(id, user.id));
    }
  }
  return backupIds;
};

// `backup.db` is a working copy. It is brought up to date, and then takes the tables' place.
const restoreInto = async (transaction, backup, copier, leftoverFolders) => {
  await backup.db.transaction().execute(async (copy) => {
    await carryOverRemovals(transaction, copy);
    // What was removed after a move is noted under the id that survived it.
    if (await repeatMoves(transaction, copy)) await carryOverRemovals(transaction, copy);
    await copier.copyTable(backup.photoFolder, copy, "photos");
    await carryOverPhotos(transaction, copy);
    await copier.copyTable(backup.photoFolder, copy, "keptPhotos");
    for (const folder of leftoverFolders) await keepPhotosFoundIn(folder, copy, copier);
    await reclaimNamedPhotos(copy);
  });
  await beginNewEpoch(transaction);
  await replaceAllTables(backup.db, transaction);
};

export const restoreBackup = (storage, folder, { replace }) =>
  withExistingBackup(folder, async (backup) => {
    const { db, photoFolder } = storage;
    const hasAccounts = (await countRows(db, "users")) > 0;
    if (hasAccounts && !replace) {
      throw new OperatorError("This server already has accounts. Add --replace to discard them");
    }
    await keepNewerPhotos(storage);
    await translateRemovals(db, backup.db, await matchUserIds(storage, backup.db), backup.madeAt);
    const leftoverFolders = hasAccounts ? [] : await listOtherPhotoFolders(photoFolder);
    const copier = createPhotoCopier(photoFolder);
    try {
      await db
        .transaction()
        .execute((transaction) => restoreInto(transaction, backup, copier, leftoverFolders));
    } catch (error) {
      await discardPhotoFiles(photoFolder, copier.outcomes.added);
      throw error;
    }
    await replaceSecret(storage, backup.secret);
    return countContents(db, copier);
  });
