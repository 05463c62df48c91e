// Tables that are made from installed packages, and never committed. The default export of
// scripts/tables/NAME.js gives the data, which becomes that of domain/generated/NAME.js.
import { createHash } from "node:crypto";
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { pathToFileURL } from "node:url";

import { filesIn, ROOT } from "./project.js";

const MAKERS = path.join(ROOT, "scripts/tables");
const TABLES = path.join(ROOT, "domain/generated");

const sources = [MAKERS, path.join(ROOT, "domain/text")].flatMap((folder) =>
  filesIn(folder, /^\./),
);
const hash = createHash("sha256");
for (const file of [path.join(ROOT, "package-lock.json"), ...sources]) {
  hash.update(readFileSync(file));
}
const heading = `// Made by scripts/lib/tables.js from sources ${hash.digest("hex")}\n`;

mkdirSync(TABLES, { recursive: true });
// In the order of their names, so a table may use an earlier one.
for (const name of readdirSync(MAKERS)
  .filter((file) => file.endsWith(".js"))
  .sort()) {
  const table = path.join(TABLES, name);
  if (existsSync(table) && readFileSync(table, "utf8").startsWith(heading)) continue;
  const { default: make } = await import(pathToFileURL(path.join(MAKERS, name)));
  // Engines read JSON faster than the same data as code.
  const json = JSON.stringify(JSON.stringify(await make()));
  writeFileSync(table, `${heading}export default JSON.parse(${json});\n`);
}
