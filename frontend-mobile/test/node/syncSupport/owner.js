import assert from "node:assert/strict";

import pick from "lodash/pick";

import { signIn } from "../../../../backend/test/support/signIn.js";
import { startTestServer } from "../../../../backend/test/support/testServer.js";
import { startDevice } from "./device.js";
import { prepareToLose } from "./serverState.js";

export const DAY_MS = 24 * 60 * 60 * 1000;

// A server, and one user with a `phone` and a `tablet`. Time moves only through passTime().
export const setUpOwner = async (t, { clockOffsetMs, serverEnv, database } = {}) => {
  t.mock.timers.enable({ apis: ["Date"], now: Date.parse("2030-01-01T00:00:00Z") });
  const server = await startTestServer(serverEnv, database);
  const emptyServer = await prepareToLose(server);
  const newToken = async () => (await signIn(server.url, "Aiko")).token;
  const phone = await startDevice(server.url, await newToken(), { clockOffsetMs });
  const tablet = await startDevice(server.url, await newToken());
  t.after(async () => {
    await Promise.all([phone.discard(), tablet.discard()]);
    await server.close();
  });

  const syncBoth = async () => {
    for (const device of [phone, tablet, phone]) await device.syncNow();
  };
  return {
    server,
    phone,
    tablet,
    newToken,
    syncBoth,
    // The server starts again with nothing, and both devices sign in again.
    loseServer: async () => {
      await emptyServer();
      for (const device of [phone, tablet]) await device.restart(await newToken());
    },
    passTime: (ms) => t.mock.timers.tick(ms),
    // A bowl that was logged on the phone and has reached the tablet.
    shareBowl: async (content) => {
      const id = await phone.log(content);
      await syncBoth();
      t.mock.timers.tick(1000);
      return id;
    },
  };
};

export const statesOn = async (device) => (await device.bowls()).map(({ syncState }) => syncState);

// The bowl is synced on each device, with these values.
export const expectOnAll = async (devices, id, expected) => {
  const whole = { ...expected, syncState: "synced" };
  for (const device of devices) {
    assert.deepEqual(pick(await device.bowl(id), Object.keys(whole)), whole);
  }
};
