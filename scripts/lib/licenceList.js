import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { readJson, ROOT, SHIPPED_PACKAGES } from "./project.js";

const LICENCE_FILE = /^(licen[cs]e|copying|notice)\b/i;

// `npm run build:phones` keeps the list. A package that has been uninstalled since cannot ship.
export const shippedFolders = () =>
  readJson(SHIPPED_PACKAGES)
    .map((folder) => path.join(ROOT, folder))
    .filter((folder) => existsSync(folder));

const entriesIn = (folder) => readdirSync(folder, { withFileTypes: true });

// A package that carries another project's code keeps that one's licence in the folder beside it.
const licenceTextIn = (folder) => {
  const subfolders = entriesIn(folder)
    .filter((entry) => entry.isDirectory() && entry.name !== "node_modules")
    .map(({ name }) => path.join(folder, name));
  const texts = [folder, ...subfolders].flatMap((place) =>
    entriesIn(place)
      .filter((entry) => entry.isFile() && LICENCE_FILE.test(entry.name))
      .map(({ name }) => readFileSync(path.join(place, name), "utf8").trim()),
  );
  return [...new Set(texts)].join("\n\n");
};

// Old packages write {type} or a "licenses" list where new ones write a name.
const licenceNameOf = ({ license, licenses }) =>
  [license ?? licenses ?? []]
    .flat()
    .map((licence) => licence.type ?? licence)
    .join(" OR ");

// The packages in `folders`, by name. Many share one text, so each names its place in `texts`.
export const listLicences = (folders) => {
  const found = new Map();
  for (const folder of folders) {
    const { name, version, ...manifest } = readJson(path.join(folder, "package.json"));
    const entry = { name, version, licence: licenceNameOf(manifest), text: licenceTextIn(folder) };
    found.set(`${name} ${version}`, entry);
  }
  const entries = [...found.keys()].sort().map((key) => found.get(key));
  const texts = [...new Set(entries.map(({ text }) => text))];
  return {
    packages: entries.map(({ text, ...entry }) => ({ ...entry, textIndex: texts.indexOf(text) })),
    texts,
  };
};
