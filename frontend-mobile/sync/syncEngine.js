import { createStore } from "zustand/vanilla";

import { ApiError } from "@/api/client";
import { countFailedTry, forgetFailedTries, listUnsent } from "@/database/outbox";
import { readPullCursor } from "@/database/pullCursor";
import { mergeIndex } from "@/database/searchIndex";
import { TOPICS } from "@/database/topics";
import { watchPreparation } from "@/sync/photoUpload";
import { pullRecords, skipOwnWrites } from "@/sync/pull";
import { pushRecords } from "@/sync/push";
import { createScheduler } from "@/sync/scheduler";
import { measureServerClock } from "@/sync/serverClock";
import { fetchThumbnails } from "@/sync/thumbnails";

// Lets the screen that saved finish its transition first.
const AFTER_SAVE_MS = 300;
const FIRST_BACK_OFF_MS = 2000;
const BETWEEN_ROUNDS_MS = 60_000;

// `clock` is {now, setTimeout, clearTimeout}. `onServerTime(ms)` is awaited at the start of each
// round that reaches the server, and `onError` hears of failures that are not the network's.
export const createSyncEngine = ({
  journal,
  client,
  photos,
  clock,
  isOnline,
  onServerTime,
  onError,
}) => {
  // `progress` is {received, total} while a pull takes more than one page.
  const status = createStore(() => ({ isBusy: false, progress: null }));
  const heldIds = new Set();
  let callers = [];
  let includesFailed = true;
  let failedRounds = 0;
  let isStopped = false;

  const isHeld = (id) => heldIds.has(id);
  const isPrepared = watchPreparation(photos, () => scheduler.run());

  const onPage = ({ records, more, remaining }) => {
    const received = (status.getState().progress?.received ?? 0) + records.length;
    status.setState({ progress: more ? { received, total: received + remaining } : null });
  };

  const countTry = async (ids) => {
    if (ids.length > 0) await journal.transaction((tx) => countFailedTry(tx, ids));
  };

  const countsAsTry = (error) =>
    error instanceof ApiError && ![401, 429].includes(error.status) && isOnline() && !isStopped;

  const reachAndPush = async (unsent) => {
    const serverClock = await measureServerClock(client, clock.now);
    await onServerTime(serverClock.now());
    const round = {
      journal,
      client,
      photos,
      serverClock,
      isHeld,
      isPrepared,
      onPage,
      ownWrites: new Map(),
      unansweredUpload: null,
    };
    // Only a cursor from before a write can reveal that a restore has undone the write.
    if (unsent.length > 0 && !(await readPullCursor(journal))) await pullRecords(round, () => true);
    return { round, refusedIds: await pushRecords(round, unsent) };
  };

  // Resolves to whether the server took everything.
  const exchangeRecords = async () => {
    const listing = listUnsent(journal, { includesFailed });
    includesFailed = false;
    const unsent = (await listing).filter(({ id }) => !isHeld(id));
    const { round, refusedIds } = await reachAndPush(unsent).catch(async (error) => {
      if (countsAsTry(error)) await countTry(unsent.map(({ id }) => id));
      throw error;
    });
    await countTry(refusedIds);
    await skipOwnWrites(journal, round.ownWrites);
    if (await pullRecords(round, scheduler.isInterrupted)) scheduler.run();
    if (round.unansweredUpload) throw round.unansweredUpload;
    return refusedIds.length === 0;
  };

  const nextRound = (hasWorked) => {
    failedRounds = hasWorked ? 0 : failedRounds + 1;
    const backOffMs = hasWorked ? Infinity : FIRST_BACK_OFF_MS * 2 ** (failedRounds - 1);
    return { delayMs: Math.min(backOffMs, BETWEEN_ROUNDS_MS) };
  };

  const runRound = async () => {
    const waiting = callers;
    callers = [];
    const answer = (error) => waiting.forEach((resolve) => resolve(error));
    try {
      if (!isOnline()) throw new ApiError({ code: "offline" });
      const tookEverything = await exchangeRecords();
      answer(null);
      await mergeIndex(journal, scheduler.isInterrupted);
      await fetchThumbnails({ journal, photos }, scheduler.isInterrupted);
      return nextRound(tookEverything);
    } catch (error) {
      answer(error);
      // Bowls that failed in an outage go again, with no tap, once the server is back.
      includesFailed = true;
      if (!(error instanceof ApiError || isStopped)) onError(error);
      return error.status === 429
        ? { delayMs: error.retryAfterMs, isFirm: true }
        : nextRound(false);
    }
  };

  const onBusy = (isBusy) => {
    if (!isBusy) callers.splice(0).forEach((resolve) => resolve(null));
    status.setState({ isBusy });
  };
  const scheduler = createScheduler({ round: runRound, timers: clock, onBusy });

  const stopListening = journal.subscribe((topic) => {
    if (topic === TOPICS.localEdit) scheduler.runSoon(AFTER_SAVE_MS);
  });

  // Tries failed bowls too. Never rejects: resolves to the error that ended the round, or null.
  const now = () =>
    new Promise((resolve) => {
      includesFailed = true;
      failedRounds = 0;
      callers.push(resolve);
      if (!scheduler.run()) callers.pop()(null);
    });

  return {
    status,
    now,
    retry: async (id) => {
      await journal.transaction((tx) => forgetFailedTries(tx, id));
      return now();
    },
    // The bowl is not sent until the returned function is called, or the app starts anew.
    holdDeletion: (id) => {
      heldIds.add(id);
      return () => {
        if (heldIds.delete(id)) scheduler.runSoon(AFTER_SAVE_MS);
      };
    },
    // Resolves once the engine has let go of the journal.
    stop: async () => {
      isStopped = true;
      stopListening();
      await scheduler.stop();
    },
  };
};
