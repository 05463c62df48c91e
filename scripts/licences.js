// Writes the list that Version info shows. Metro runs this before it bundles.
import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { listLicences } from "./licenceList.js";

const APP_FOLDER = path.join(import.meta.dirname, "../frontend-mobile");
const TARGET = path.join(APP_FOLDER, "generated/licences.json");

const json = JSON.stringify(listLicences(APP_FOLDER));
// An untouched file keeps Metro's cache, and the last build, fresh.
if (!existsSync(TARGET) || readFileSync(TARGET, "utf8") !== json) {
  mkdirSync(path.dirname(TARGET), { recursive: true });
  writeFileSync(TARGET, json);
}
