import { createSecretKey, randomBytes } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, readFile } from "node:fs/promises";
import path from "node:path";
import { openDatabase } from "../database/connection.js";
import { OperatorError } from "../errors/errors.js";
import {
  PRIVATE_FOLDER,
  flushFolder,
  readOrCreate,
  replaceText,
  unlessMissing,
} from "./durableFiles.js";
import { readDatabaseId } from "./identityRepository.js";
import { measurePhotoFiles } from "./photoFileRepository.js";
import { fillInPhotoSizes } from "./photoRepository.js";

const PHOTO_FORMAT = 1;
const SECRET_BYTES = 32;

const formatFileIn = (photoDir) => path.join(photoDir, "FORMAT");

const refuseNewerPhotos = async (photoDir) => {
  const format = await readFile(formatFileIn(photoDir), "utf8").catch(unlessMissing);
  if (format === undefined || Number(format) <= PHOTO_FORMAT) return;
  throw new OperatorError(
    `Cannot open ${photoDir}: a newer version of Ramen Tasting Log wrote it. Update to use it`,
  );
};

const readSecret = async (file) => {
  const text = await readOrCreate(file, randomBytes(SECRET_BYTES).toString("hex"));
  const bytes = Buffer.from(text, "hex");
  if (bytes.length < SECRET_BYTES) throw new OperatorError(`The secret in ${file} is damaged`);
  return createSecretKey(bytes);
};

// Everything that the server keeps. Both formats are checked before anything is written.
export const openStorage = async (settings) => {
  const { dataDir, photoDir, secretFile } = settings;
  let db;
  try {
    await mkdir(dataDir, PRIVATE_FOLDER);
    await refuseNewerPhotos(photoDir);
    db = await openDatabase(settings);
    // Each database has its own folder. Otherwise, after a change of DATABASE_URL, the sweep would
    // take all the other's photos for strays.
    const photoFolder = path.join(photoDir, await readDatabaseId(db));
    if (await mkdir(photoFolder, PRIVATE_FOLDER)) await flushFolder(photoDir);
    await readOrCreate(formatFileIn(photoDir), PHOTO_FORMAT);
    await fillInPhotoSizes(db, (photo) => measurePhotoFiles(photoFolder, photo));
    return { db, photoFolder, secretFile, secret: await readSecret(secretFile) };
  } catch (error) {
    await db?.destroy();
    throw error.syscall ? new OperatorError(`Cannot use ${dataDir}: ${error.message}`) : error;
  }
};

export const withStorage = async (settings, work) => {
  const storage = await openStorage(settings);
  try {
    return await work(storage);
  } finally {
    await storage.db.destroy();
  }
};

// For commands that would otherwise succeed on an empty database that a mistyped DATA_DIR made.
export const withExistingStorage = (settings, work) => {
  if (existsSync(settings.secretFile)) return withStorage(settings, work);
  throw new OperatorError(`No server has kept data in ${settings.dataDir}. Check DATA_DIR`);
};

export const replaceSecret = ({ secretFile }, secret) =>
  replaceText(secretFile, secret.export().toString("hex"));
