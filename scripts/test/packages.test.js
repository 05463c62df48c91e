import assert from "node:assert/strict";
import { test } from "node:test";

import { readJson } from "../lib/project.js";

const root = readJson("package.json");
const { packages: locked } = readJson("package-lock.json");

test("the published package depends on just what the backend does", () => {
  assert.deepEqual(root.dependencies, readJson("backend/package.json").dependencies);
});

test("the lockfile has every package.json's dependencies", () => {
  for (const folder of ["", ...root.workspaces]) {
    const declared = readJson(`./${folder}/package.json`);
    assert.deepEqual(locked[folder].dependencies, declared.dependencies, folder);
    assert.deepEqual(locked[folder].devDependencies, declared.devDependencies, folder);
  }
});

test("every install script has been allowed or denied", () => {
  const undecided = Object.entries(locked)
    .filter(([, { hasInstallScript }]) => hasInstallScript)
    .map(([folder]) => folder.split("node_modules/").at(-1))
    .filter((name) => name && !(name in root.allowScripts));
  assert.deepEqual(undecided, []);
});
