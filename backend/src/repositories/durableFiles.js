import { open, readFile, writeFile, link, rm } from "node:fs/promises";
import { randomUUID } from "node:crypto";
import path from "node:path";

export const PRIVATE_FOLDER = { recursive: true, mode: 0o700 };

export const unlessMissing = (error) => {
  if (error.code !== "ENOENT") throw error;
};

export const writeDurably = (file, bytes) =>
  writeFile(file, bytes, { flag: "wx", mode: 0o600, flush: true });

// A new file survives a power cut only once its folder is flushed too. Windows has no such call.
export const flushFolder = async (folder) => {
  if (process.platform === "win32") return;
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
};

// When several processes start at once, all of them read the first one's whole text.
export const readOrCreate = async (file, firstText) => {
  const existing = await readFile(file, "utf8").catch(unlessMissing);
  if (existing !== undefined) return existing.trim();

  const draft = `${file}.${randomUUID()}`;
  await writeDurably(draft, `${firstText}\n`);
  await link(draft, file).catch((error) => {
    if (error.code !== "EEXIST") throw error;
  });
  await rm(draft);
  await flushFolder(path.dirname(file));
  return readOrCreate(file, firstText);
};
