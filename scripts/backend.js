import { ensureInstalled } from "./lib/install.js";
import { CALLER_DIR } from "./lib/project.js";

ensureInstalled();
process.chdir(CALLER_DIR);
await import("../backend/src/main.js");
