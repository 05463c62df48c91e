import { exportApp } from "./lib/appBuild.js";
import { ensureInstalled } from "./lib/install.js";
import { scratchFolder } from "./lib/scratch.js";

const args = ["--platform", "android", "--platform", "ios", "--output-dir", ".expo/phones"];
// Hermes's compiler has no build for Linux on Arm.
if (process.platform === "linux" && process.arch !== "x64") args.push("--no-bytecode");

ensureInstalled();
// Metro's cache is shared between checkouts, and the map's web view is cached with its full path.
exportApp(args, { TMPDIR: scratchFolder() });
