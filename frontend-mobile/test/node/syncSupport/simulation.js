import { signOutApi } from "@/api/account";

import { signIn } from "../../../../backend/test/support/signIn.js";
import { seededRandom } from "../../../../bench/lib/random.js";
import { startDevice } from "./device.js";
import { createDiarist } from "./diarist.js";
import { expectNothingLost } from "./expectations.js";
import { FAULTS } from "./network.js";
import { OLDER_APP, upgradeApp } from "./olderVersions.js";
import { DAY_MS } from "./owner.js";
import { backUp, prepareToLose, takeSnapshot } from "./serverState.js";

const CLOCK_OFFSETS_MS = [0, 365 * DAY_MS, -365 * DAY_MS, 90_000, -90_000];
const STEPS = 48;
const QUIET_ROUNDS = 3;

// One user on three devices, through whatever `seed` brings. The third knows only the original
// fields until it is upgraded. `passTime(ms)` moves the true clock.
// `tally` counts what happened, so that a caller can see that every mishap was met.
export const simulate = async ({ server, seed, passTime, tally }) => {
  const random = seededRandom(seed);
  const note = (name) => (tally[name] = (tally[name] ?? 0) + 1);
  const newToken = async () => (await signIn(server.url, `Diarist ${seed}`)).token;

  const loseServer = await prepareToLose(server);
  const token = await newToken();
  const devices = [];
  while (devices.length < 3) {
    devices.push(
      await startDevice(server.url, token, { clockOffsetMs: random.pick(CLOCK_OFFSETS_MS) }),
    );
  }
  const older = devices[2];
  older.network.translate = OLDER_APP;
  const upgradeStep = STEPS / 4 + random.below((STEPS * 3) / 4);
  const diarist = createDiarist({ random, passTime, note });
  const stragglers = [];

  const mishapsFor = (device) => ({
    ...FAULTS,
    arriveLate: ({ send }) => {
      stragglers.push(send);
      return FAULTS.dropRequest();
    },
    actDuringCall: async ({ send }) => {
      await diarist.act(device);
      return send();
    },
    killAfterReply: async ({ send }) => {
      let statementsLeft = random.below(20);
      const reply = await send();
      device.beforeStatement = () => (device.isDead ||= statementsLeft-- === 0);
      return reply;
    },
  });

  const meddleWith = (device) => (call) => {
    // Thumbnails come several at once, and their order must not steer the seeded choices.
    if (call.route === "GET /photos")
      return device.losesThumbnails ? FAULTS.dropRequest() : call.send();
    if (device.beforeStatement || random() > 0.25) return call.send();
    const [name, mishap] = random.pick(Object.entries(mishapsFor(device)));
    note(name);
    return mishap(call);
  };

  const restart = async (device, token) => {
    diarist.loseUndo(device);
    await device.restart(token);
  };

  const recover = async (device) => {
    device.beforeStatement = null;
    if (device.refusal) note("signInAgain");
    if (device.refusal || device.isDead)
      await restart(device, device.refusal && (await newToken()));
  };

  const withFaults = (start) => async (device) => {
    device.losesThumbnails = random() < 0.25;
    device.network.meddle = meddleWith(device);
    await start(device);
    device.network.meddle = null;
    await recover(device);
  };

  const setbacks = { restore: backUp, snapshot: takeSnapshot, lostServer: () => loseServer };
  const isServerSafe = random() < 0.3;
  let setback;
  let restoredAt = 0;
  const prepareOrSetBack = async () => {
    if (isServerSafe) return;
    if (setback) {
      note(setback.name);
      await setback.happen();
      restoredAt = diarist.turn();
    }
    if (!setback || random() < 0.5) {
      const [name, prepare] = random.pick(Object.entries(setbacks));
      setback = { name, happen: await prepare(server) };
    }
  };

  const events = [
    prepareOrSetBack,
    ...Array(11).fill(diarist.act),
    ...Array(5).fill(withFaults((device) => device.syncNow())),
    ...Array(3).fill(withFaults((device) => device.waitForTimer())),
    (device) => (device.network.isOnline = !device.network.isOnline),
    restart,
    () => stragglers.shift()?.(),
    (device) => (random() < 0.5 ? signOutApi(device.client).catch(() => {}) : passTime(4 * DAY_MS)),
  ];

  try {
    if (random() < 0.3) await prepareOrSetBack();
    for (const device of devices.slice(0, 2)) await diarist.log(device);
    for (const device of [...devices, devices[0]]) await device.syncNow();

    for (let step = 0; step < STEPS; step++) {
      await random.pick(events)(random.pick(devices));
      if (step === upgradeStep) {
        diarist.loseUndo(older);
        await upgradeApp(older);
      }
    }

    // The faults end. From here on nobody taps anything: timers alone must finish the job.
    for (const device of devices) {
      device.network.isOnline = true;
      diarist.letUndoPass(device);
      await device.syncNow();
      await device.waitForTimer();
      await recover(device);
      await device.syncNow();
    }
    for (const send of stragglers) await send();
    for (let round = 0; round < QUIET_ROUNDS; round++) {
      for (const device of devices) await device.waitForTimer();
    }
    await expectNothingLost({ devices, diarist, restoredAt, note });
  } finally {
    for (const device of devices) await device.discard();
    await loseServer();
  }
};
