import { execFileSync } from "node:child_process";
import path from "node:path";

import { APP_DIR, filesIn, readJson, ROOT } from "./project.js";

const AUTOLINKING = path.join(ROOT, "node_modules/expo/bin/autolinking");
// Skia's native module links these in by itself.
const PREBUILT = [
  "node_modules/react-native-skia-android",
  "node_modules/react-native-skia-apple-ios",
];

const packageOf = (file) => /^\/?(.*node_modules\/(@[^/]+\/)?[^/]+)/.exec(file)?.[1] ?? [];

// The packages with code in an export that has source maps, as folders under the project's root.
export const bundledPackages = (exportFolder) =>
  filesIn(exportFolder, /^assets$/)
    .filter((file) => file.endsWith(".map"))
    .flatMap((file) => readJson(file).sources)
    .flatMap(packageOf);

const askAutolinking = (question, platform) =>
  JSON.parse(
    execFileSync(process.execPath, [AUTOLINKING, question, "--platform", platform, "--json"], {
      cwd: APP_DIR,
    }),
  );

const linkedInto = (platform) => [
  ...Object.values(askAutolinking("search", platform)).map((module) => module.path),
  ...Object.values(askAutolinking("react-native-config", platform).dependencies).map(
    (module) => module.root,
  ),
];

// The packages whose native code a build for a phone compiles in, in the same form.
export const nativePackages = () => [
  ...["android", "ios"].flatMap(linkedInto).map((folder) => path.relative(ROOT, folder)),
  ...PREBUILT,
];
