import { spawnSync } from "node:child_process";
import { createHash } from "node:crypto";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

export const ROOT = path.resolve(import.meta.dirname, "../..");
export const APP_DIR = path.join(ROOT, "frontend-mobile");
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

// A digest of the files' names and contents, and of any other text that a step depends on.
export const fingerprint = (files, text = "") => {
  const hash = createHash("sha256").update(text);
  for (const file of files) hash.update(path.relative(ROOT, file)).update(readFileSync(file));
  return hash.digest("hex");
};

export const isStamped = (stampFile, digest) =>
  existsSync(stampFile) && readFileSync(stampFile, "utf8") === digest;
