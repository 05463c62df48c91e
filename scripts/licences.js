// Writes the list that Version info shows. Metro runs this before it bundles.
import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { listLicences, shippedFolders } from "./lib/licenceList.js";
import { APP_DIR } from "./lib/project.js";

const TARGET = path.join(APP_DIR, "generated/licences.json");

const json = JSON.stringify(listLicences(shippedFolders()));
// An untouched file keeps Metro's cache, and the last build, fresh.
if (!existsSync(TARGET) || readFileSync(TARGET, "utf8") !== json) {
  mkdirSync(path.dirname(TARGET), { recursive: true });
  writeFileSync(TARGET, json);
}
