import { spawnSync } from "node:child_process";
import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";

export const ROOT = path.resolve(import.meta.dirname, "../..");
// npm runs scripts from the root, but a path on its command line is relative to the caller.
export const CALLER_DIR = process.env.INIT_CWD ?? process.cwd();
export const APP_DIR = path.join(ROOT, "frontend-mobile");
export const SHIPPED_PACKAGES = path.join(APP_DIR, "shippedPackages.json");
export const EXPO_CLI = path.join(ROOT, "node_modules/expo/bin/cli");
export const EXPO_ENV = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

export const fail = (message) => {
  console.error(message);
  process.exit(1);
};

// Ends this process when the command fails. Output goes to stderr: `npm pack` owns stdout.
export const run = (command, args, { cwd = ROOT, env } = {}) => {
  const { status, error } = spawnSync(command, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: ["inherit", process.stderr, process.stderr],
  });
  if (status !== 0) fail(error?.message ?? `Failed: ${[command, ...args].join(" ")}`);
};

export const readJson = (file) => JSON.parse(readFileSync(path.resolve(ROOT, file), "utf8"));

// Every file under `folder`, leaving out files and folders whose name matches `skipped`.
export const filesIn = (folder, skipped) =>
  readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !skipped.test(name))
    .flatMap((entry) => {
      const entryPath = path.join(folder, entry.name);
      return entry.isDirectory() ? filesIn(entryPath, skipped) : [entryPath];
    });

export const folderArgument = (name) => {
  const folder = path.resolve(CALLER_DIR, name);
  if (!existsSync(folder)) fail(`There is no folder ${folder}`);
  return folder;
};
