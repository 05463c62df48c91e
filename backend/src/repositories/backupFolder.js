import { existsSync } from "node:fs";
import { copyFile, chmod, mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { dataPathsIn } from "../config/settings.js";
import { OperatorError } from "../errors/errors.js";
import { timestampNow } from "../utils/time.js";
import { flushFolder, listFolder, writeDurably } from "./durableFiles.js";
import { withStorage } from "./storage.js";

// Written last, so that an interrupted backup is never taken for a whole one.
const sealOf = (folder) => path.join(folder, "BACKUP");

export const withNewBackup = async (folder, fill) => {
  if ((await listFolder(folder)).length > 0) {
    throw new OperatorError(`${folder} is not empty. Name a new folder for the backup`);
  }
  try {
    const result = await withStorage(dataPathsIn(folder), fill);
    await writeDurably(sealOf(folder), `${timestampNow()}\n`);
    await flushFolder(folder);
    return result;
  } catch (error) {
    for (const name of await listFolder(folder)) {
      await rm(path.join(folder, name), { recursive: true });
    }
    throw error;
  }
};

// Opening a database migrates it, so a copy is opened and the backup stays as it is.
export const withExistingBackup = async (folder, read) => {
  if (!existsSync(sealOf(folder))) throw new OperatorError(`${folder} is not a complete backup`);
  const paths = dataPathsIn(folder);
  const scratch = dataPathsIn(await mkdtemp(path.join(tmpdir(), "ramen-restore-")));
  try {
    await copyFile(paths.sqliteFile, scratch.sqliteFile);
    await chmod(scratch.sqliteFile, 0o600);
    const madeAt = (await readFile(sealOf(folder), "utf8")).trim();
    return await withStorage({ ...paths, sqliteFile: scratch.sqliteFile }, (storage) =>
      read({ ...storage, madeAt }),
    );
  } finally {
    await rm(scratch.dataDir, { recursive: true });
  }
};
