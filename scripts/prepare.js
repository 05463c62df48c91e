import { buildWebApp } from "./lib/appBuild.js";
import { CALLER_DIR, ROOT } from "./lib/project.js";

// npm runs this before it packs, also for a git URL. It runs it too after an install in the
// checkout itself, where nobody has asked for a build.
const isInstallInCheckout =
  CALLER_DIR.startsWith(ROOT) && !["pack", "publish"].includes(process.env.npm_command);

if (!isInstallInCheckout) buildWebApp();
