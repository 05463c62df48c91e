import assert from "node:assert/strict";
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { test } from "node:test";

import { listLicences } from "../../../scripts/licenceList.js";

// `packages` maps a folder to its manifest, whose `text` becomes a licence file.
const installIn = (context, packages) => {
  const root = mkdtempSync(path.join(tmpdir(), "licences-"));
  context.after(() => rmSync(root, { recursive: true }));
  for (const [place, { text, ...manifest }] of Object.entries(packages)) {
    const folder = path.join(root, place);
    mkdirSync(folder, { recursive: true });
    const defaults = { name: path.basename(folder), version: "1.0.0" };
    writeFileSync(path.join(folder, "package.json"), JSON.stringify({ ...defaults, ...manifest }));
    if (text) writeFileSync(path.join(folder, "LICENSE.md"), text);
  }
  return path.join(root, "app");
};

test("lists what production needs, through every level, and no tool", (context) => {
  const app = installIn(context, {
    app: { dependencies: { noodles: "1", buffer: "1" }, devDependencies: { jest: "1" } },
    "node_modules/noodles": { license: "MIT", text: "Shared", dependencies: { buffer: "2" } },
    "node_modules/noodles/node_modules/buffer": { version: "2.0.0", licenses: [{ type: "BSD" }] },
    "node_modules/buffer": { license: "MIT", text: "Shared", dependencies: { noodles: "1" } },
    "node_modules/jest": { license: "MIT", text: "Unused" },
  });
  assert.deepEqual(listLicences(app), {
    packages: [
      { name: "buffer", version: "1.0.0", licence: "MIT", textIndex: 0 },
      { name: "buffer", version: "2.0.0", licence: "BSD", textIndex: 1 },
      { name: "noodles", version: "1.0.0", licence: "MIT", textIndex: 0 },
    ],
    texts: ["Shared", ""],
  });
});

test("a dependency that is not installed is named", (context) => {
  const app = installIn(context, { app: { dependencies: { "missing-broth": "1" } } });
  assert.throws(() => listLicences(app), /missing-broth, needed by .*app, is not installed/);
});
