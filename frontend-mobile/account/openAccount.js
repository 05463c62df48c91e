import { onlineManager } from "@tanstack/react-query";

import { callNowAndOnResume, openAccountQueries } from "@/account/accountQueries";
import { saveToken } from "@/account/savedSession";
import {
  accountKeyOf,
  deleteJournal,
  mergeEarlierAccounts,
  noteAccount,
} from "@/account/storedAccounts";
import { SERVER_URL } from "@/config/server";
import { openJournal } from "@/database/journal";
import { keepIndexComplete } from "@/database/searchRebuild";
import { reportCrash } from "@/device/crashReports";
import { openSqlite } from "@/device/sqlite";
import { openAccountPhotos } from "@/photos/accountPhotos";
import { openSession, repeatEndings } from "@/sync/session";
import { createSyncEngine } from "@/sync/syncEngine";

const DEVICE_CLOCK = {
  now: () => Date.now(),
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs),
  clearTimeout: (timer) => clearTimeout(timer),
};

// Opens all that one account has on this device, without the network. Sync begins at start().
export const openAccount = async ({ token, user }, { onWait, onUnauthorized }) => {
  const key = accountKeyOf(user.id);
  const journal = await openJournal(await openSqlite(key, onWait));
  try {
    await noteAccount(token);
    await mergeEarlierAccounts(journal, token);
  } catch (error) {
    await journal.close();
    throw error;
  }
  const session = openSession({
    serverUrl: SERVER_URL,
    token,
    onRenewed: (renewed) => Promise.all([saveToken(renewed), noteAccount(renewed)]),
    onUnauthorized,
  });
  const { client, serverTime } = session;
  const photos = openAccountPhotos({ accountKey: key, journal, client });
  const sync = createSyncEngine({
    journal,
    client,
    photos,
    clock: DEVICE_CLOCK,
    isOnline: () => onlineManager.isOnline(),
    onServerTime: session.renewIfDue,
    beforeSending: ({ wasReset }) => wasReset && repeatEndings({ journal, client }),
    onError: reportCrash,
  });
  const queries = await openAccountQueries(journal, sync);
  let stops = [];

  return {
    account: { key, user, client, journal, photos, sync, serverTime },
    queryClient: queries.queryClient,
    getToken: session.getToken,
    start: () => {
      stops = [keepIndexComplete(journal, reportCrash), callNowAndOnResume(sync.now)];
    },
    close: async ({ erases } = {}) => {
      stops.forEach((stop) => stop());
      const stopped = sync.stop();
      session.abortCalls();
      await stopped;
      queries.close();
      await (erases ? photos.erase() : photos.close());
      await journal.close();
      if (erases) await deleteJournal(user.id);
    },
  };
};
