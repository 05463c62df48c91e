import { signIn } from "../../../../backend/test/support/signIn.js";
import { startTestServer } from "../../../../backend/test/support/testServer.js";
import { startDevice } from "./device.js";

export const DAY_MS = 24 * 60 * 60 * 1000;

// A server, and one user with a `phone` and a `tablet`. Time moves only through passTime().
export const setUpOwner = async (t, { clockOffsetMs, serverEnv } = {}) => {
  t.mock.timers.enable({ apis: ["Date"], now: Date.parse("2030-01-01T00:00:00Z") });
  const server = await startTestServer(serverEnv);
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
