import { randomUUID } from "node:crypto";

import memoize from "lodash/memoize";

import { downloadPhotoApi } from "@/api/photos";
import { pullRecordsApi } from "@/api/records";
import { addBowl, changeBowl, deleteBowl, findBowl, restoreBowl } from "@/database/bowls";
import { listDrafts } from "@/database/drafts";
import { openJournal } from "@/database/journal";
import { KINDS } from "@/photos/photoFiles";
import { createPhotoStore } from "@/photos/photoStore";
import { openSession } from "@/sync/session";
import { createSyncEngine } from "@/sync/syncEngine";

import { listBowls, openMemoryDriver } from "../memoryJournal.js";
import { createClock, createMemoryFolder, jpegFor } from "./hardware.js";
import { createNetwork } from "./network.js";

const USUAL_CONTENT = { shopName: "凪", stars: 4, eatenAt: "2026-03-01T03:00:00.000Z" };

// The app's real journal, photo keeper, session and engine, on a pretend phone.
export const startDevice = async (serverUrl, token, options = {}) => {
  const { clockOffsetMs = 0, disk = openMemoryDriver() } = options;
  const openFolder = memoize(createMemoryFolder);
  const clock = createClock(clockOffsetMs);
  const deviceTime = () => new Date(clock.now()).toISOString();
  let session;

  const device = {
    token,
    clock,
    network: createNetwork(),
    // The 401 that the server last gave, and failures that the engine did not expect.
    refusal: null,
    errors: [],
    beforeStatement: null,
    beforeSending: null,
    // Once set, no statement runs until a restart.
    isDead: false,
  };

  const query = (sql, params) => {
    device.beforeStatement?.(sql);
    // SQLite itself rolls back what a killed process left open.
    if (device.isDead && sql !== "ROLLBACK") throw new Error("killed");
    return disk.query(sql, params);
  };

  const launch = async () => {
    Object.assign(device, { isDead: false, refusal: null });
    const journal = await openJournal({ query });
    session = openSession({
      serverUrl,
      token: device.token,
      onRenewed: (renewed) => (device.token = renewed),
      onUnauthorized: (error) => (device.refusal = error),
    });
    const { client } = session;
    client.defaults.adapter = device.network.adapter;
    const photos = createPhotoStore({
      journal,
      download: (key, kind) => downloadPhotoApi(client, key, kind),
      device: { openFolder, newId: randomUUID },
    });
    const sync = createSyncEngine({
      journal,
      client,
      photos,
      clock,
      isOnline: () => device.network.isOnline,
      onServerTime: session.renewIfDue,
      beforeSending: (facts) => device.beforeSending?.(facts),
      onError: (error) => device.isDead || device.errors.push(error),
    });
    Object.assign(device, { journal, client, photos, sync });
  };

  const quit = () => {
    const stopped = device.sync.stop();
    session.abortCalls();
    return stopped;
  };

  const whenIdle = async () => {
    const { status } = device.sync;
    if (status.getState().isBusy) {
      await new Promise((resolve) => status.subscribe(({ isBusy }) => isBusy || resolve()));
    }
    if (device.errors.length > 0) throw device.errors[0];
  };

  const inJournal = (change, ...args) => device.journal.transaction((tx) => change(tx, ...args));

  await launch();
  return Object.assign(device, {
    quit,
    whenIdle,
    restart: async (newToken) => {
      await quit();
      device.token = newToken ?? device.token;
      await launch();
    },
    discard: () => quit().then(disk.close),
    // A whole round, thumbnails included. Resolves to the error that ended it, or null.
    syncNow: async () => {
      const error = await device.sync.now();
      await whenIdle();
      return error;
    },
    // Lets time pass until the engine's next timer.
    waitForTimer: () => {
      clock.ring();
      return whenIdle();
    },
    takePhoto: async (key = randomUUID()) => {
      for (const kind of KINDS) await device.photos.files.write(key, kind, jpegFor(key, kind));
      return key;
    },
    readPhoto: async (key, kind = "photo") =>
      (await device.photos.fetch(key, kind)).read(key, kind),
    log: async (content, id = randomUUID()) => {
      await inJournal(addBowl, id, { ...USUAL_CONTENT, ...content }, deviceTime());
      return id;
    },
    edit: (id, changes) => inJournal(changeBowl, id, changes, deviceTime()),
    remove: (id) => inJournal(deleteBowl, id, deviceTime()),
    restore: (id) => inJournal(restoreBowl, id),
    bowl: (id) => findBowl(device.journal, id),
    bowls: () => listBowls(device.journal),
    bowlsOnServer: async () =>
      (await pullRecordsApi(device.client)).records.filter(({ deletedAt }) => !deletedAt),
    // The content of each unsaved edit that Home would show.
    drafts: async () => (await listDrafts(device.journal)).map(({ content }) => content),
  });
};
