import { mkdtemp, readFile, readdir, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

export const scratchFolder = async (t) => {
  const folder = await mkdtemp(path.join(tmpdir(), "ramen-log-"));
  t.after(() => rm(folder, { recursive: true, force: true }));
  return folder;
};

const listFiles = async (folder) =>
  (await readdir(folder, { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));

// A map from each file's path to its bytes.
export const readFiles = async (folder) =>
  new Map(await Promise.all((await listFiles(folder)).map(async (f) => [f, await readFile(f)])));

export const filesOfPhoto = async ({ context: { photoFolder } }, key) =>
  (await listFiles(photoFolder)).filter((file) => file.includes(key));
