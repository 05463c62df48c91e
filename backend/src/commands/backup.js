import path from "node:path";
import { withExistingStorage } from "../repositories/storage.js";
import { describeCopy, writeBackup } from "../services/backupService.js";

export const usage = "backup FOLDER";
export const summary = "Copy the database, photos and secret into a new folder, even while serving";
export const operands = ["FOLDER"];

export const run = async ({ settings, operands: [name] }) => {
  const folder = path.resolve(name);
  const counts = await withExistingStorage(settings, (storage) => writeBackup(storage, folder));
  console.log(`Backed up to ${folder} (${describeCopy(counts)})`);
};
