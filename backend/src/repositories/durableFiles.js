import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { link, open, readFile, readdir, rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";

export const PRIVATE_FOLDER = { recursive: true, mode: 0o700 };

export const unlessMissing = (error) => {
  if (error.code !== "ENOENT") throw error;
};

export const listFolder = async (folder) => (await readdir(folder).catch(unlessMissing)) ?? [];

// Writes a new file. A write that fails, as on a full disk, leaves no part of it.
export const writeDurably = (file, bytes) =>
  writeFile(file, bytes, { flag: "wx", mode: 0o600, flush: true }).catch(async (error) => {
    if (error.code !== "EEXIST") await rm(file, { force: true });
    throw error;
  });

// A new file survives a power cut only once its folder is flushed too. Windows has no such call.
export const flushFolder = async (folder) => {
  if (process.platform === "win32") return;
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
};

// `publish(draft, file)` puts the finished draft in place, so nobody reads half a text.
const publishText = async (file, text, publish) => {
  const draft = `${file}.${randomUUID()}`;
  await writeDurably(draft, `${text}\n`);
  await publish(draft, file).finally(() => rm(draft, { force: true }));
  await flushFolder(path.dirname(file));
};

export const replaceText = (file, text) => publishText(file, text, rename);

// When several processes start at once, all of them read the first one's text.
export const readOrCreate = async (file, firstText) => {
  if (!existsSync(file)) {
    await publishText(file, firstText, link).catch((error) => {
      if (error.code !== "EEXIST") throw error;
    });
  }
  return (await readFile(file, "utf8")).trim();
};
