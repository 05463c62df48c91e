import { Directory, File, Paths } from "expo-file-system";
import { readDirectoryAsync } from "expo-file-system/legacy";
import { Image } from "expo-image";

import { requireDiskSpace } from "@/device/diskSpace";

const REPLACE = { overwrite: true };
const WITH_PARENTS = { intermediates: true, idempotent: true };

// Where Expo's modules put a file on its way in or out. A kill can leave one there.
const TEMPORARY_FOLDERS = [
  "Camera",
  "DocumentPicker",
  "ImageManipulator",
  "ImagePicker",
  "Sharing",
];

const discard = (entry) => entry.exists && entry.delete();

export const clearTemporaryFiles = async () =>
  TEMPORARY_FOLDERS.forEach((name) => discard(new Directory(Paths.cache, name)));

export const clearPhotoCaches = async () => {
  await clearTemporaryFiles();
  await Image.clearMemoryCache();
};

// Friends' photos lie in the cache, which no backup holds: a copy in iCloud would outlast the
// friendship. A folder of them among the documents is moved there.
const parentOf = (accountKey, folderName) => {
  const inDocuments = new Directory(Paths.document, "photos", accountKey);
  if (folderName !== "friends") return inDocuments;
  const inCache = new Directory(Paths.cache, "photos", accountKey);
  const misplaced = new Directory(inDocuments, folderName);
  if (misplaced.exists) {
    inCache.create(WITH_PARENTS);
    discard(new Directory(inCache, folderName));
    misplaced.moveSync(inCache);
  }
  return inCache;
};

// A `file` is a file:// address. None is ever stored: iOS moves the app's folder at each update.
export const openPhotoFolder = (accountKey, folderName) => {
  const parent = parentOf(accountKey, folderName);
  const folder = () => new Directory(parent, folderName);
  const fileAt = (name) => new File(folder(), name);
  const partOf = (name) => fileAt(`${name}.part`);
  const create = () => folder().create(WITH_PARENTS);
  const uri = async (name) => fileAt(name).uri;

  return {
    // A file has its name only once it is whole.
    write: async (name, bytes) => {
      requireDiskSpace();
      create();
      partOf(name).write(bytes);
      await partOf(name).move(fileAt(name), REPLACE);
    },
    adopt: async (name, file) => {
      create();
      await new File(file).move(fileAt(name), REPLACE);
    },
    has: async (name) => fileAt(name).exists,
    read: (name) => fileAt(name).bytes(),
    file: uri,
    uri,
    formPart: async (name) => ({ uri: await uri(name), name, type: "image/jpeg" }),
    remove: async (name) => [fileAt(name), partOf(name)].forEach(discard),
    // Directory.list() would hold up the screen for thousands of files.
    names: async () => (folder().exists ? readDirectoryAsync(folder().uri) : []),
    erase: async () => discard(folder()),
  };
};
