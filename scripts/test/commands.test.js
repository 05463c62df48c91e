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

test("phone starts the backend and Expo, and lets sign-in return to Expo Go", async (t) => {
  const held = [await holdPort(), await holdPort()];
  await Promise.all(held.map(({ release }) => release()));
  const [PORT, EXPO_PORT] = held.map(({ port }) => port);
  const phone = startScript(t, ["phone", "--localhost"], {
    PORT,
    EXPO_PORT,
    LOCAL_NETWORK_HOST: "127.0.0.1",
    NODE_OPTIONS: `--dns-result-order=ipv4first --require "${import.meta.dirname}/support/loopbackOnly.cjs"`,
    // Keeps Expo from fetching its debugger and from announcing itself on the network.
    EXPO_UNSTABLE_HEADLESS: "1",
  });
  await phone.printed(/Pairing code: \d+/);
  await phone.printed(/Waiting on/);

  const expoUrl = `http://127.0.0.1:${EXPO_PORT}`;
  const headers = { "expo-platform": "android", accept: "application/expo+json" };
  const manifest = await (await fetch(expoUrl, { headers })).json();
  assert.equal(manifest.extra.expoClient.scheme, "ramenlog");
  assert.equal(new URL(manifest.launchAsset.url).origin, expoUrl);

  const query = new URLSearchParams({
    nonce: "0".repeat(64),
    state: "state",
    returnTo: `exp://${manifest.extra.expoClient.hostUri}/--/signed-in`,
  });
  const start = await fetch(`http://127.0.0.1:${PORT}/auth/google/start?${query}`, {
    redirect: "manual",
  });
  assert.match(start.headers.get("location"), /response_type=code/);

  await phone.stop();
  await assert.rejects(fetch(expoUrl));
});
