import assert from "node:assert/strict";
import { once } from "node:events";
import { createServer } from "node:http";
import { test } from "node:test";

import { ROOT } from "../lib/project.js";
import { scratchFolder } from "../lib/scratch.js";
import { holdPort, startCommand } from "./support/command.js";

const ACCOUNT = { data: { meActor: { __typename: "User", id: "1", username: "aiko" } } };

// Runs the command as someone logged in to Expo. `answerAsExpo` stands in for Expo's servers.
const startPhone = async (t, answerAsExpo) => {
  const expoServers = createServer(answerAsExpo).listen(0, "127.0.0.1");
  await once(expoServers, "listening");
  const held = [await holdPort(), await holdPort()];
  await Promise.all(held.map(({ release }) => release()));
  const [PORT, EXPO_PORT] = held.map(({ port }) => port);
  const phone = startCommand(process.execPath, ["scripts/phone.js", "--localhost"], {
    cwd: ROOT,
    settings: {
      HOST: "127.0.0.1",
      PORT,
      EXPO_PORT,
      DATA_DIR: scratchFolder(),
      LOCAL_NETWORK_HOST: "127.0.0.1",
      NODE_OPTIONS: `--dns-result-order=ipv4first --require "${import.meta.dirname}/support/loopbackOnly.cjs"`,
      EXPO_STAND_IN_PORT: expoServers.address().port,
      EXPO_TOKEN: "a login",
      // Keeps Expo from fetching its debugger and from announcing itself on the network.
      EXPO_UNSTABLE_HEADLESS: "1",
    },
  });
  t.after(() => phone.stop().then(() => expoServers.close()));
  await phone.printed(/Pairing code: \d+/);
  await phone.printed(/Waiting on/);

  const expoUrl = `http://127.0.0.1:${EXPO_PORT}`;
  const manifestFor = async (platform) => {
    const headers = { "expo-platform": platform, accept: "application/expo+json" };
    return (await fetch(expoUrl, { headers })).json();
  };
  return { ...phone, expoUrl, backendUrl: `http://127.0.0.1:${PORT}`, manifestFor };
};

test("with no way to Expo's servers, both servers start, and sign-in returns to Expo Go", async (t) => {
  const phone = await startPhone(t, (request) => request.destroy());
  const manifest = await phone.manifestFor("android");
  assert.equal(manifest.extra.expoClient.scheme, "ramenlog");
  assert.equal(new URL(manifest.launchAsset.url).origin, phone.expoUrl);

  const query = new URLSearchParams({
    nonce: "0".repeat(64),
    state: "state",
    returnTo: `exp://${manifest.extra.expoClient.hostUri}/--/signed-in`,
  });
  const start = await fetch(`${phone.backendUrl}/auth/google/start?${query}`, {
    redirect: "manual",
  });
  assert.match(start.headers.get("location"), /response_type=code/);

  assert.match((await phone.stop()).output, /an iPhone cannot connect.*npx expo login/);
  await assert.rejects(fetch(phone.expoUrl));
});

test("the manifest names the Expo account, which an iPhone's Expo Go checks", async (t) => {
  const phone = await startPhone(t, (_request, response) => response.end(JSON.stringify(ACCOUNT)));
  assert.equal((await phone.manifestFor("ios")).extra.expoGo.username, "aiko");
});
