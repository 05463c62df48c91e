import assert from "node:assert/strict";

import { CONTENT_FIELDS } from "@ramen-log/domain/records/fields";
import pick from "lodash/pick";
import sortBy from "lodash/sortBy";

import { deleteAccountApi, signOutApi } from "@/api/account";
import { pullRecordsApi } from "@/api/records";

import { restoreBackup, writeBackup } from "../../../../backend/src/services/backupService.js";
import { signIn } from "../../../../backend/test/support/signIn.js";
import { seededRandom } from "../../../../bench/lib/random.js";
import { scratchFolder } from "../../../../scripts/lib/scratch.js";
import { startDevice } from "./device.js";
import { createDiarist } from "./diarist.js";
import { jpegFor } from "./hardware.js";
import { FAULTS } from "./network.js";

const DAY_MS = 24 * 60 * 60 * 1000;
const CLOCK_OFFSETS_MS = [0, 365 * DAY_MS, -365 * DAY_MS, 90_000, -90_000];
const STEPS = 40;
const QUIET_ROUNDS = 3;

const byId = (records) => sortBy(records, "id");
const contentOf = (record) => pick(record, "id", CONTENT_FIELDS);
const versionOf = (record) => pick(record, "id", CONTENT_FIELDS, "updatedAt", "editedAt");

const expectAgreement = async (devices, expected) => {
  const { records } = await pullRecordsApi(devices[0].client);
  const onServer = byId(records.filter(({ deletedAt }) => !deletedAt));
  assert.deepEqual(onServer.map(contentOf), byId(expected).map(contentOf));

  const photoKeys = onServer.map(({ photoKey }) => photoKey).filter(Boolean);
  for (const device of devices) {
    const bowls = byId(await device.bowls());
    assert.deepEqual(bowls.map(versionOf), onServer.map(versionOf));
    assert.deepEqual(
      bowls.filter(({ syncState }) => syncState !== "synced"),
      [],
    );
    // Every thumbnail has come unasked, and a replaced or deleted photo has gone.
    await device.photos.sweep();
    assert.deepEqual((await device.photos.files.keys()).sort(), [...photoKeys].sort());
    for (const key of photoKeys)
      assert.deepEqual(await device.readPhoto(key), jpegFor(key, "photo"));
  }
};

// One user on three devices, through whatever `seed` brings. `passTime(ms)` moves the true clock.
// `tally` counts what happened, so that a caller can see that every mishap was met.
export const simulate = async ({ server, seed, passTime, tally }) => {
  const random = seededRandom(seed);
  const note = (name) => (tally[name] = (tally[name] ?? 0) + 1);
  const newToken = async () => (await signIn(server.url, `Diarist ${seed}`)).token;

  const token = await newToken();
  const devices = [];
  while (devices.length < 3) {
    devices.push(
      await startDevice(server.url, token, { clockOffsetMs: random.pick(CLOCK_OFFSETS_MS) }),
    );
  }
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

  const inStorm = (start) => async (device) => {
    device.losesThumbnails = random() < 0.25;
    device.network.meddle = meddleWith(device);
    await start(device);
    device.network.meddle = null;
    await recover(device);
  };

  let backup;
  const backUpOrRestore = async () => {
    if (!backup) return writeBackup(server.context, (backup = scratchFolder()));
    note("restore");
    await restoreBackup(server.context, backup, { replace: true });
  };

  const events = [
    backUpOrRestore,
    ...Array(9).fill(diarist.act),
    ...Array(5).fill(inStorm((device) => device.syncNow())),
    ...Array(3).fill(inStorm((device) => device.waitForTimer())),
    (device) => (device.network.isOnline = !device.network.isOnline),
    restart,
    () => stragglers.shift()?.(),
    (device) => (random() < 0.5 ? signOutApi(device.client).catch(() => {}) : passTime(4 * DAY_MS)),
  ];

  try {
    for (let step = 0; step < STEPS; step++) await random.pick(events)(random.pick(devices));

    // The storm ends. From here on nobody taps anything: timers alone must finish the job.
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
    await expectAgreement(devices, diarist.expectedBowls());
    // Keeps the next run's backups small.
    await deleteAccountApi(devices[0].client);
  } finally {
    for (const device of devices) await device.discard();
  }
};
