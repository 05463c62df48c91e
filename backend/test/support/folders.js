import fs, { mkdtemp, readFile, readdir, rm } from "node:fs/promises";
import { syncBuiltinESMExports } from "node:module";
import { tmpdir } from "node:os";
import path from "node:path";

export const scratchFolder = async (t) => {
  const folder = await mkdtemp(path.join(tmpdir(), "ramen-log-"));
  t.after(() => rm(folder, { recursive: true, force: true }));
  return folder;
};

export const listFiles = async (folder) =>
  (await readdir(folder, { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));

// A map from each file's path to its bytes.
export const readFiles = async (folder) =>
  new Map(await Promise.all((await listFiles(folder)).map(async (f) => [f, await readFile(f)])));

export const filesOfPhoto = async ({ context: { photoFolder } }, key) =>
  (await listFiles(photoFolder)).filter((file) => file.includes(key));

// Until the test ends or the returned function is called, each file that this process writes goes
// through `intercept(file, write)`. `write(length)` writes that much of it, or else all.
export const interceptWrites = (t, intercept) => {
  const { writeFile } = fs;
  const { mock } = t.mock.method(fs, "writeFile", (file, data, options) =>
    intercept(file, (length) => writeFile(file, data.slice(0, length), options)),
  );
  const stop = () => {
    mock.restore();
    syncBuiltinESMExports();
  };
  syncBuiltinESMExports();
  t.after(stop);
  return stop;
};
