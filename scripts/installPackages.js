// Installs the dependencies, and says how far it is: npm itself is silent for minutes.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync } from "node:fs";
import path from "node:path";

import { matchesLockfile, neededPackages } from "./lib/install.js";
import { fail, ROOT } from "./lib/project.js";

const REPORT_EVERY_MS = 10_000;
// Flags given to an outer `npm pack` or `npm install` reach this one through the environment.
const FLAGS = ["--no-global", "--no-dry-run", "--no-progress", "--prefix", ROOT];

const runNpm = async (args, describeProgress) => {
  const report = () => console.error(`[${Math.round(process.uptime())} s] ${describeProgress()}`);
  report();
  const timer = setInterval(report, REPORT_EVERY_MS);
  const npm = spawn("npm", [...args, ...FLAGS], {
    cwd: ROOT,
    env: { ...process.env, JOBS: "max" },
    stdio: "inherit",
  });
  const [code] = await once(npm, "exit");
  clearInterval(timer);
  if (code !== 0) fail(`Failed: npm ${args.join(" ")}`);
};

const manifests = neededPackages().map(([folder]) => path.join(ROOT, folder, "package.json"));

console.error("Installing the dependencies. The first time, this takes a few minutes.");
if (!matchesLockfile()) {
  // Skia's script would copy 700 MB of libraries that only a native build uses.
  await runNpm(
    ["ci", "--include=dev", "--ignore-scripts", "--no-audit", "--no-fund"],
    () => `Step 1 of 2: ${manifests.filter(existsSync).length} of ${manifests.length} packages`,
  );
}
await runNpm(
  ["rebuild", "better-sqlite3"],
  () => "Step 2 of 2: preparing SQLite, which may have to be compiled",
);
