import assert from "node:assert/strict";
import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";

import { listLicences, shippedFolders } from "../lib/licenceList.js";
import { readJson } from "../lib/project.js";
import { scratchFolder } from "../lib/scratch.js";
import { bundledPackages, nativePackages } from "../lib/shippedPackages.js";

const install = ({ text, ...manifest }) => {
  const folder = scratchFolder();
  writeFileSync(path.join(folder, "package.json"), JSON.stringify(manifest));
  if (text) writeFileSync(path.join(folder, "LICENSE.md"), text);
  return folder;
};

test("lists each version of a package once, and each text once", () => {
  const noodles = { name: "noodles", version: "1.0.0", license: "MIT", text: "Shared" };
  const folders = [
    noodles,
    noodles,
    { name: "broth", version: "2.0.0", licenses: [{ type: "BSD" }] },
    { name: "broth", version: "1.0.0", license: "MIT", text: "Shared" },
  ].map(install);
  assert.deepEqual(listLicences(folders), {
    packages: [
      { name: "broth", version: "1.0.0", licence: "MIT", textIndex: 0 },
      { name: "broth", version: "2.0.0", licence: "BSD", textIndex: 1 },
      { name: "noodles", version: "1.0.0", licence: "MIT", textIndex: 0 },
    ],
    texts: ["Shared", ""],
  });
});

test("adds the licence of code that a package carries, but not of its dependencies", () => {
  const folder = install({ name: "decoder", text: "Wrapper" });
  for (const name of ["wasm", "node_modules"]) {
    mkdirSync(path.join(folder, name));
    writeFileSync(path.join(folder, name, "COPYING"), `Of ${name}`);
  }
  assert.deepEqual(listLicences([folder]).texts, ["Wrapper\n\nOf wasm"]);
});

test("finds the packages in an export from its source maps", () => {
  const folder = scratchFolder();
  const sources = [
    "__prelude__",
    "/frontend-mobile/App.jsx",
    "/node_modules/@shop/noodles/lib/index.js",
    "/node_modules/noodles/node_modules/broth/index.js",
  ];
  mkdirSync(path.join(folder, "web"));
  writeFileSync(path.join(folder, "web/index.js.map"), JSON.stringify({ sources }));
  assert.deepEqual(bundledPackages(folder), [
    "node_modules/@shop/noodles",
    "node_modules/noodles/node_modules/broth",
  ]);
});

test("the app's list has its dependencies and native modules, and no build tool", () => {
  const names = listLicences(shippedFolders()).packages.map(({ name }) => name);
  const expected = [
    ...Object.keys(readJson("frontend-mobile/package.json").dependencies),
    ...nativePackages().map((folder) => readJson(`${folder}/package.json`).name),
  ];
  assert.deepEqual(
    expected.filter((name) => !names.includes(name)),
    ["@ramen-log/domain"],
  );
  for (const tool of ["@babel/core", "@expo/cli", "@sentry/cli", "metro"]) {
    assert.ok(!names.includes(tool), tool);
  }
});
