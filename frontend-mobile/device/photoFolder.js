import { Directory, File, Paths } from "expo-file-system";
import { readDirectoryAsync } from "expo-file-system/legacy";

import { requireDiskSpace } from "@/device/diskSpace";

const REPLACE = { overwrite: true };

const discard = (entry) => entry.exists && entry.delete();

// A `file` is a file:// address. None is ever stored: iOS moves the app's folder at each update.
export const openPhotoFolder = (accountKey, folderName) => {
  const folder = () => new Directory(Paths.document, "photos", accountKey, folderName);
  const fileAt = (name) => new File(folder(), name);
  const partOf = (name) => fileAt(`${name}.part`);
  const create = () => folder().create({ intermediates: true, idempotent: true });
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
