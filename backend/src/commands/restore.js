import path from "node:path";
import { withStorage } from "../repositories/storage.js";
import { describeCopy, restoreBackup } from "../services/backupService.js";

export const usage = "restore FOLDER [--replace]";
export const summary = "Load a backup, with the server stopped. --replace discards existing data";
export const operands = ["FOLDER"];
export const options = { replace: { type: "boolean" } };

export const run = async ({ settings, operands: [name], options: chosen }) => {
  const folder = path.resolve(name);
  const counts = await withStorage(settings, (storage) => restoreBackup(storage, folder, chosen));
  console.log(`Restored ${folder} (${describeCopy(counts)})`);
};
