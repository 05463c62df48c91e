import { existsSync, mkdirSync, realpathSync, unlinkSync } from "node:fs";
import path from "node:path";

import { buildWebApp } from "./lib/appBuild.js";
import { CALLER_DIR, readJson, ROOT } from "./lib/project.js";

// For `npm install --global <git URL>`, npm links the package's folder to its temporary clone,
// unpacks through that link, and then deletes the clone. A real folder keeps what is unpacked.
const unlinkTemporaryClone = () => {
  const { npm_config_global_prefix: prefix = "" } = process.env;
  const installed = path.join(prefix, "lib/node_modules", readJson("package.json").name);
  const isTemporary = path.basename(ROOT).startsWith("git-clone");
  if (!isTemporary || !existsSync(installed) || realpathSync(installed) !== ROOT) return;
  unlinkSync(installed);
  mkdirSync(installed);
};

// npm runs this before it packs, also for a git URL. It runs it too after an install in the
// checkout itself, where nobody has asked for a build.
const isInstallInCheckout =
  CALLER_DIR.startsWith(ROOT) && !["pack", "publish"].includes(process.env.npm_command);

if (!isInstallInCheckout) {
  unlinkTemporaryClone();
  buildWebApp();
}
