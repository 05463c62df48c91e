// Cuts the icon font and its table down to the icons that the app names. Metro runs this.
import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import subsetFont from "subset-font";

import { NOT_SOURCES } from "../lib/appBuild.js";
import { APP_DIR, filesIn, readJson, ROOT } from "../lib/project.js";
import { iconsNamedIn } from "./iconNames.js";

const ICON_SETS = path.join(
  ROOT,
  "node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons",
);
const TARGET = path.join(APP_DIR, "generated/icons");

const codePoints = readJson(`${ICON_SETS}/glyphmaps/MaterialCommunityIcons.json`);
const source = filesIn(APP_DIR, NOT_SOURCES)
  .filter((file) => /\.jsx?$/.test(file))
  .map((file) => readFileSync(file, "utf8"))
  .join("\n");
const names = iconsNamedIn(source, Object.keys(codePoints));

const font = await subsetFont(
  readFileSync(`${ICON_SETS}/Fonts/MaterialCommunityIcons.ttf`),
  String.fromCodePoint(...names.map((name) => codePoints[name])),
);
mkdirSync(path.dirname(TARGET), { recursive: true });
writeFileSync(`${TARGET}.ttf`, font);
writeFileSync(`${TARGET}.json`, JSON.stringify(codePoints, names));
