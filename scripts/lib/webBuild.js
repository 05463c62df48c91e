import { readdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import { APP_DIR, EXPO_CLI, EXPO_ENV, fingerprint, isStamped, ROOT, run } from "./project.js";

const STAMP_FILE = path.join(APP_DIR, "dist/.sources");
const NOT_SOURCES = /^(\..*|android|dist|generated|ios|node_modules|test)$/;

const sourcesIn = (folder) =>
  readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !NOT_SOURCES.test(name))
    .flatMap((entry) => {
      const entryPath = path.join(folder, entry.name);
      return entry.isDirectory() ? sourcesIn(entryPath) : [entryPath];
    });

const sourcesDigest = () =>
  fingerprint([
    path.join(ROOT, "package-lock.json"),
    ...sourcesIn(path.join(ROOT, "domain")),
    ...sourcesIn(APP_DIR),
  ]);

export const exportApp = (args) =>
  run(process.execPath, [EXPO_CLI, "export", ...args], { cwd: APP_DIR, env: EXPO_ENV });

export const buildWebApp = () => {
  const digest = sourcesDigest();
  if (isStamped(STAMP_FILE, digest)) return;
  exportApp(["--platform", "web"]);
  writeFileSync(STAMP_FILE, digest);
};
