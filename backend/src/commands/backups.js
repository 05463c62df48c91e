import path from "node:path";
import { OperatorError } from "../errors/errors.js";
import { withExistingStorage, withStorage } from "../repositories/storage.js";
import { restoreBackup, writeBackup } from "../services/backupService.js";

const describe = ({ accounts, records, photos }) =>
  `accounts: ${accounts}, records: ${records}, photos: ${photos}`;

export const backup = {
  usage: "backup FOLDER",
  summary: "Copy the database, photos and secret into a new folder, even while serving",
  operands: ["FOLDER"],
  run: async ({ settings, operands: [name] }) => {
    const folder = path.resolve(name);
    const counts = await withExistingStorage(settings, (storage) => writeBackup(storage, folder));
    console.log(`Backed up to ${folder} (${describe(counts)})`);
    if (counts.missingPhotos === 0) return;
    throw new OperatorError(
      `Photos whose files are missing from ${settings.photoDir}: ${counts.missingPhotos}. ` +
        "This backup holds all the rest. Keep your earlier ones, which may hold those",
    );
  },
};

export const restore = {
  usage: "restore FOLDER [--replace]",
  summary: "Load a backup, with the server stopped. --replace puts it in place of existing data",
  operands: ["FOLDER"],
  options: { replace: { type: "boolean" } },
  run: async ({ settings, operands: [name], options }) => {
    const folder = path.resolve(name);
    const { keptPhotos, missingPhotos, ...counts } = await withStorage(settings, (storage) =>
      restoreBackup(storage, folder, options),
    );
    console.log(`Restored ${folder} (${describe(counts)})`);
    if (keptPhotos > 0) console.log(`Newer photos kept until their bowls return: ${keptPhotos}`);
    if (missingPhotos > 0) console.log(`Photos whose files the backup lacks: ${missingPhotos}`);
  },
};
