import assert from "node:assert/strict";
import { writeFileSync } from "node:fs";
import path from "node:path";
import { before, test } from "node:test";

import { buildWebApp } from "../lib/appBuild.js";
import { ROOT } from "../lib/project.js";
import { scratchFolder } from "../lib/scratch.js";
import { holdPort, READY, startCommand } from "./support/command.js";

const startScript = (t, [name, ...args], settings) => {
  const script = startCommand(process.execPath, [`scripts/${name}.js`, ...args], {
    cwd: ROOT,
    settings: { HOST: "127.0.0.1", PORT: "0", DATA_DIR: scratchFolder(), ...settings },
  });
  t.after(script.stop);
  return script;
};

before(buildWebApp);

test("a second start installs and builds nothing, and serves the API and the app", async (t) => {
  const start = startScript(t, ["start"]);
  const [, url] = await start.printed(READY);

  assert.equal((await fetch(`${url}/health`)).status, 200);
  assert.match(await (await fetch(url)).text(), /<title>Ramen Tasting Log<\/title>/);
  const { code, output } = await start.stop();
  assert.equal(code, 0);
  assert.match(output, /^Ramen Tasting Log is ready at .*\n$/);
});

test("a busy port and a wrong setting each get one line", async (t) => {
  const { port, release } = await holdPort();
  t.after(release);

  for (const [PORT, line] of [
    [port, new RegExp(`^.*${port}.*\n$`)],
    ["soup", /^PORT must be a number\n$/],
  ]) {
    const { code, output } = await startScript(t, ["start"], { PORT }).ended();
    assert.equal(code, 1);
    assert.match(output, line);
  }
});

test("places:import reads its file from the folder where it was typed", async () => {
  const cwd = scratchFolder();
  writeFileSync(path.join(cwd, "shops.csv"), "name,lat,lng\n麺屋 月影,35.68,139.76\n");
  const args = ["--prefix", ROOT, "run", "--silent", "places:import", "--", "shops.csv"];
  const settings = { DATA_DIR: scratchFolder() };

  const { code, output } = await startCommand("npm", args, { cwd, settings }).ended();
  assert.equal(code, 0, output);
  assert.match(output, /\b1\b/);
});
