import { readdir } from "node:fs/promises";
import path from "node:path";

// The paths of the files on disk for that photo key.
export const filesOfPhoto = async ({ context: { photoFolder } }, key) =>
  (await readdir(photoFolder, { recursive: true }))
    .filter((name) => name.includes(key))
    .map((name) => path.join(photoFolder, name));
