import { Buffer } from "node:buffer";

import { File, Paths } from "expo-file-system";

let fileCount = 0;

export const writeCacheFile = (bytes, extension = "jpg") => {
  const file = new File(Paths.cache, `fake-${++fileCount}.${extension}`);
  file.write(new Uint8Array(bytes));
  return file.uri;
};

export const readFile = (uri) => Buffer.from(new File(uri).bytesSync());
