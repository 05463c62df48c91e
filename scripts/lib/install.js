import { existsSync } from "node:fs";
import path from "node:path";

import { readJson, ROOT, run } from "./project.js";

// Each exists only once its step of the install has finished.
const INSTALLED_LIST = path.join(ROOT, "node_modules/.package-lock.json");
const SQLITE = path.join(ROOT, "node_modules/better-sqlite3/build/Release/better_sqlite3.node");

// [folder, {version}] for each package that every machine needs.
export const neededPackages = () =>
  Object.entries(readJson("package-lock.json").packages).filter(
    ([folder, { optional }]) => folder.includes("node_modules/") && !optional,
  );

export const matchesLockfile = () => {
  if (!existsSync(INSTALLED_LIST)) return false;
  const installed = readJson(INSTALLED_LIST).packages;
  return neededPackages().every(([folder, { version }]) => installed[folder]?.version === version);
};

const runScript = (name) => run(process.execPath, [path.join(ROOT, "scripts", name)]);

export const ensureInstalled = () => {
  if (!matchesLockfile() || !existsSync(SQLITE)) runScript("installPackages.js");
  runScript("lib/tables.js");
};
