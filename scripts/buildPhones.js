import { writeFileSync } from "node:fs";
import path from "node:path";

import { exportApp } from "./lib/appBuild.js";
import { ensureInstalled } from "./lib/install.js";
import { APP_DIR, fail, readJson, SHIPPED_PACKAGES } from "./lib/project.js";
import { scratchFolder } from "./lib/scratch.js";
import { bundledPackages, nativePackages } from "./lib/shippedPackages.js";

const OUTPUT = ".expo/phones";

// The web bundles are built too, because one list of licences serves every platform.
const args = ["--platform", "all", "--source-maps", "--output-dir", OUTPUT];
// Hermes's compiler has no build for Linux on Arm.
if (process.platform === "linux" && process.arch !== "x64") args.push("--no-bytecode");

ensureInstalled();
// Metro's cache is shared between checkouts, and the map's web view is cached with its full path.
exportApp(args, { TMPDIR: scratchFolder() });

const listed = readJson(SHIPPED_PACKAGES);
const shipped = [...new Set([...bundledPackages(path.join(APP_DIR, OUTPUT)), ...nativePackages()])];
writeFileSync(SHIPPED_PACKAGES, `${JSON.stringify(shipped.sort(), null, 2)}\n`);

const unlisted = shipped.filter((folder) => !listed.includes(folder));
if (unlisted.length > 0) {
  fail(`Version info lacked ${unlisted.join(", ")}. Commit the new ${SHIPPED_PACKAGES}`);
}
