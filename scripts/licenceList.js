import { existsSync, readdirSync, readFileSync, realpathSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";

const LICENCE_FILE = /^(licen[cs]e|copying|notice)\b/i;

const manifestPathOf = (folder) => path.join(folder, "package.json");

// require.resolve cannot find a manifest that the package's "exports" leaves out.
const findInstalled = (name, dependent) => {
  const folder = createRequire(manifestPathOf(dependent))
    .resolve.paths(`${name}/`)
    .map((modules) => path.join(modules, name))
    .find((candidate) => existsSync(manifestPathOf(candidate)));
  if (!folder) throw new Error(`${name}, needed by ${dependent}, is not installed`);
  return realpathSync(folder);
};

const licenceTextIn = (folder) =>
  readdirSync(folder, { withFileTypes: true })
    .filter((entry) => entry.isFile() && LICENCE_FILE.test(entry.name))
    .map((entry) => readFileSync(path.join(folder, entry.name), "utf8").trim())
    .join("\n\n");

// Old packages write {type} or a "licenses" list where new ones write a name.
const licenceNameOf = ({ license, licenses }) =>
  [license ?? licenses ?? []]
    .flat()
    .map((licence) => licence.type ?? licence)
    .join(" OR ");

// Every package that the app depends on in production, directly or not, by name.
// Many share one text, so each names its place in `texts`.
export const listLicences = (appFolder) => {
  const folders = new Set([appFolder]);
  const found = new Map();
  for (const folder of folders) {
    const manifest = JSON.parse(readFileSync(manifestPathOf(folder), "utf8"));
    const { name, version, dependencies = {}, optionalDependencies = {} } = manifest;
    Object.keys(dependencies)
      .filter((dependency) => !(dependency in optionalDependencies))
      .forEach((dependency) => folders.add(findInstalled(dependency, folder)));
    // The app and its workspaces are not third-party code.
    if (folder.split(path.sep).includes("node_modules")) {
      const entry = {
        name,
        version,
        licence: licenceNameOf(manifest),
        text: licenceTextIn(folder),
      };
      found.set(`${name} ${version}`, entry);
    }
  }
  const entries = [...found.keys()].sort().map((key) => found.get(key));
  const texts = [...new Set(entries.map(({ text }) => text))];
  return {
    packages: entries.map(({ text, ...entry }) => ({ ...entry, textIndex: texts.indexOf(text) })),
    texts,
  };
};
