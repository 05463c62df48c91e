import { Buffer } from "node:buffer";

import { Directory, File, Paths } from "expo-file-system";

let fileCount = 0;

// Each of Expo's modules has a folder of its own in the cache.
export const writeCacheFile = (folderName, bytes, extension = "jpg") => {
  const folder = new Directory(Paths.cache, folderName);
  folder.create({ idempotent: true });
  const file = new File(folder, `fake-${++fileCount}.${extension}`);
  file.write(new Uint8Array(bytes));
  return file.uri;
};

export const readFile = (uri) => Buffer.from(new File(uri).bytesSync());

// The addresses of the files in a folder, at any depth.
export const filesUnder = (folder) =>
  (folder.exists ? folder.list() : []).flatMap((entry) =>
    entry instanceof File ? [entry.uri] : filesUnder(entry),
  );
