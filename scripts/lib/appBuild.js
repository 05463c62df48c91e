import { createHash } from "node:crypto";
import { existsSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { ensureInstalled } from "./install.js";
import { APP_DIR, EXPO_CLI, EXPO_ENV, filesIn, ROOT, run } from "./project.js";

export const WEB_APP_DIR = path.join(APP_DIR, "dist");
const DIGEST_FILE = path.join(WEB_APP_DIR, ".sources");
const SOURCE_FOLDERS = ["domain", "frontend-mobile", "scripts/tables", "scripts/web"];
export const NOT_SOURCES = /^(\..*|android|dist|generated|ios|node_modules|test)$/;

// One web build fits every server: in a browser, these come from the server that serves it.
const WITHOUT_PHONE_SETTINGS = { SENTRY_DSN: "", EXPO_PUBLIC_API_URL: "" };

const sourcesDigest = () => {
  const hash = createHash("sha256");
  for (const file of [
    ...["package.json", "package-lock.json"].map((name) => path.join(ROOT, name)),
    ...SOURCE_FOLDERS.flatMap((folder) => filesIn(path.join(ROOT, folder), NOT_SOURCES)),
  ]) {
    hash.update(path.relative(ROOT, file)).update(readFileSync(file));
  }
  return hash.digest("hex");
};

export const exportApp = (args, env) =>
  run(process.execPath, [EXPO_CLI, "export", ...args], {
    cwd: APP_DIR,
    env: { ...EXPO_ENV, ...env },
  });

const runWebStep = (name) => run(process.execPath, [`scripts/web/${name}.js`, WEB_APP_DIR]);

// Installs and builds only what is missing or stale.
export const bundleWebApp = () => {
  ensureInstalled();
  const digest = sourcesDigest();
  if (existsSync(DIGEST_FILE) && readFileSync(DIGEST_FILE, "utf8") === digest) return;
  exportApp(["--platform", "web"], WITHOUT_PHONE_SETTINGS);
  runWebStep("serviceWorker");
  writeFileSync(DIGEST_FILE, digest);
};

// Compressing is slow and changes no behaviour, so the browser tests only bundle.
export const buildWebApp = () => {
  bundleWebApp();
  runWebStep("compress");
};
