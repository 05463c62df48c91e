import { exportApp } from "./lib/appBuild.js";
import { ensureInstalled } from "./lib/install.js";

// Hermes's compiler has no build for Linux on Arm.
const canCompile = process.platform !== "linux" || process.arch === "x64";

ensureInstalled();
exportApp([
  ...["--platform", "android", "--platform", "ios", "--output-dir", ".expo/phones"],
  ...(canCompile ? [] : ["--no-bytecode"]),
  ...process.argv.slice(2),
]);
