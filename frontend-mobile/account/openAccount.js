import { onlineManager } from "@tanstack/react-query";

import { callNowAndOnResume, openAccountQueries } from "@/account/accountQueries";
import { saveToken } from "@/account/savedSession";
import { SERVER_URL } from "@/config/server";
import { openJournal } from "@/database/journal";
import { deleteSqlite, openSqlite } from "@/device/sqlite";
import { openAccountPhotos } from "@/photos/accountPhotos";
import { openSession } from "@/sync/session";
import { createSyncEngine } from "@/sync/syncEngine";

const DEVICE_CLOCK = {
  now: () => Date.now(),
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs),
  clearTimeout: (timer) => clearTimeout(timer),
};

const accountKeyOf = (user) => `${SERVER_URL.replace(/[^a-z0-9]+/gi, "-")}-${user.id}`;

// Opens all that one account has on this device, without the network. Sync begins at start().
export const openAccount = async ({ token, user }, { onWait, onUnauthorized }) => {
  const key = accountKeyOf(user);
  const journal = await openJournal(await openSqlite(key, onWait));
  const session = openSession({
    serverUrl: SERVER_URL,
    token,
    onRenewed: saveToken,
    onUnauthorized,
  });
  const { client } = session;
  const photos = openAccountPhotos({ accountKey: key, journal, client });
  const sync = createSyncEngine({
    journal,
    client,
    photos,
    clock: DEVICE_CLOCK,
    isOnline: () => onlineManager.isOnline(),
    onServerTime: session.renewIfDue,
    onError: (error) => console.error(error),
  });
  const queries = await openAccountQueries(journal, sync);
  let stopWaking;

  return {
    account: { key, user, client, journal, photos, sync },
    queryClient: queries.queryClient,
    getToken: session.getToken,
    start: () => {
      stopWaking = callNowAndOnResume(sync.now);
    },
    close: async ({ erases } = {}) => {
      stopWaking?.();
      const stopped = sync.stop();
      session.abortCalls();
      await stopped;
      queries.close();
      await (erases ? photos.erase() : photos.close());
      await journal.close();
      if (erases) await deleteSqlite(key);
    },
  };
};
