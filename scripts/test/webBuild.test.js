import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { cpSync, mkdirSync, readFileSync, rmSync, statSync, writeFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";

import { startScratchServer } from "../../e2e/support/server.js";
import { ROOT } from "../lib/project.js";
import { scratchFolder } from "../lib/scratch.js";
import { iconsNamedIn } from "../web/iconNames.js";
import { startCommand } from "./support/command.js";

const folderWith = (files) => {
  const folder = scratchFolder();
  for (const [name, text] of Object.entries(files)) {
    mkdirSync(path.dirname(path.join(folder, name)), { recursive: true });
    writeFileSync(path.join(folder, name), text, { mode: 0o755 });
  }
  return folder;
};

test("the cut font keeps icons named by a string or by a template", () => {
  const source = '<Icon name="close" />; ["home", "up"]; `${icon}-outline`; `arrow-${way}`; star';
  const icons = ["arrow-down", "arrow-up", "close", "home", "home-outline", "star", "star-outline"];
  assert.deepEqual(iconsNamedIn(source, icons), ["arrow-up", "close", "home", "home-outline"]);
});

test("the server sends the build's Brotli copy to a client that takes it", async (t) => {
  const name = `_expo/static/index-${"0".repeat(32)}.js`;
  const script = "console.log('月影');".repeat(2000);
  const APP_DIR = folderWith({ [name]: script });
  execFileSync(process.execPath, [`${ROOT}/scripts/web/compress.js`, APP_DIR], { stdio: "pipe" });
  const server = await startScratchServer({ APP_DIR });
  t.after(server.stop);

  const headersFor = async (encodings) => {
    const reply = await fetch(`${server.url}/${name}`, {
      headers: { "Accept-Encoding": encodings },
    });
    assert.equal(await reply.text(), script);
    assert.match(reply.headers.get("Content-Type"), /javascript; charset=utf-8/i);
    assert.match(reply.headers.get("Cache-Control"), /immutable/);
    return reply.headers;
  };
  const { size } = statSync(path.join(APP_DIR, `${name}.br`));
  assert.equal((await headersFor("gzip, deflate, br, zstd")).get("Content-Length"), String(size));
  assert.equal((await headersFor("gzip")).get("Content-Encoding"), "gzip");
  assert.equal((await headersFor("identity")).get("Content-Encoding"), null);
});

test("an install says what it is doing, and goes on from where it was stopped", async () => {
  const SQLITE = "node_modules/better-sqlite3/build/Release";
  const project = folderWith({
    "package.json": '{"type": "module"}',
    "package-lock.json": '{"packages": {"node_modules/better-sqlite3": {"version": "1.0.0"}}}',
    "install.js": 'import { ensureInstalled } from "./scripts/lib/install.js"; ensureInstalled();',
    "no-compiler": "",
    "scripts/tables/.empty": "",
    "domain/text/.empty": "",
    "bin/npm": `#!/bin/sh
      echo "$1" >> calls
      if [ "$1" = ci ]; then mkdir node_modules && cp package-lock.json node_modules/.package-lock.json
      else [ ! -e no-compiler ] && mkdir -p ${SQLITE} && touch ${SQLITE}/better_sqlite3.node; fi`,
  });
  for (const name of ["scripts/lib", "scripts/installPackages.js"]) {
    cpSync(path.join(ROOT, name), path.join(project, name), { recursive: true });
  }
  const settings = { PATH: `${project}/bin:${process.env.PATH}` };
  const install = () =>
    startCommand(process.execPath, ["install.js"], { cwd: project, settings }).ended();

  const stopped = await install();
  assert.equal(stopped.code, 1);
  assert.match(stopped.output, /0 of 1 packages\n.*Step 2 of 2.*\nFailed: npm rebuild/);
  rmSync(path.join(project, "no-compiler"));
  assert.equal((await install()).code, 0);
  assert.deepEqual(await install(), { code: 0, output: "" });
  assert.equal(readFileSync(path.join(project, "calls"), "utf8"), "ci\nrebuild\nrebuild\n");
});
