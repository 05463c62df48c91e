import { createStore } from "zustand/vanilla";

import { ApiError } from "@/api/client";
import { forgetFailedTries } from "@/database/outbox";
import { mergeIndex } from "@/database/searchWrites";
import { notePulledAll, readSyncState } from "@/database/syncState";
import { TOPICS } from "@/database/topics";
import { fetchThumbnails, watchPreparation } from "@/sync/photoTransfer";
import { exchangeRecords } from "@/sync/round";
import { createScheduler } from "@/sync/scheduler";
import { errorCodeOf } from "@/utils/errors";

// Lets the screen that saved finish its transition first.
const AFTER_SAVE_MS = 300;
const FIRST_BACK_OFF_MS = 2000;
const BETWEEN_ROUNDS_MS = 60_000;

// `clock` is {now, setTimeout, clearTimeout}. In each round that reaches the server,
// `onServerTime(ms)` is awaited at the start, and `beforeSending({wasReset})` before anything is
// sent; wasReset holds from a restore of the server until that call has once succeeded.
// `onError` hears of failures that nobody expected.
export const createSyncEngine = (parts) => {
  const { journal, photos, clock, isOnline, onError } = parts;
  const status = createStore(() => ({
    isBusy: false,
    // {received, total} while a pull takes more than one page.
    progress: null,
    // Whether any pull has ever reached the end, and the device's time when one last did.
    hasPulledAll: undefined,
    lastSyncedAt: null,
    // The code of what ended the last round, or kept bowls from being sent in it.
    problem: null,
  }));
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

  const countsAsTry = (error) =>
    error instanceof ApiError && ![401, 429].includes(error.status) && isOnline() && !isStopped;

  const reportUnexpected = (error) => {
    const isExpected = error instanceof ApiError || errorCodeOf(error) !== "unexpected";
    if (!isExpected && !isStopped) onError(error);
  };

  const showSavedState = async () => {
    const { hasPulledAll, lastSyncedAt, wasReset } = await readSyncState(journal);
    status.setState({ hasPulledAll, lastSyncedAt });
    return { wasReset };
  };
  showSavedState().catch(reportUnexpected);

  const exchange = async () => {
    const { isInterrupted } = scheduler;
    const options = { includesFailed, isHeld, isPrepared, isInterrupted, countsAsTry, onPage };
    includesFailed = false;
    const outcome = await exchangeRecords({ ...parts, ...options });
    if (outcome.hasPulledAll) await notePulledAll(journal, new Date(clock.now()).toISOString());
    const { wasReset } = await showSavedState();
    if (wasReset || !outcome.hasPulledAll) scheduler.run();
    return outcome;
  };

  const nextRound = (hasWorked) => {
    failedRounds = hasWorked ? 0 : failedRounds + 1;
    const backOffMs = hasWorked ? Infinity : FIRST_BACK_OFF_MS * 2 ** (failedRounds - 1);
    return { delayMs: Math.min(backOffMs, BETWEEN_ROUNDS_MS) };
  };

  const runRound = async () => {
    const waiting = callers;
    callers = [];
    const answer = (error) => {
      status.setState({ problem: error && errorCodeOf(error) });
      waiting.forEach((resolve) => resolve(error));
    };
    try {
      if (!isOnline()) throw new ApiError({ code: "offline" });
      const { refusedSome, problem } = await exchange();
      answer(problem);
      await mergeIndex(journal, scheduler.isInterrupted);
      await fetchThumbnails({ journal, photos }, scheduler.isInterrupted);
      return nextRound(!refusedSome);
    } catch (error) {
      answer(error);
      // Bowls that failed in an outage go again, with no tap, once the server is back.
      includesFailed = true;
      reportUnexpected(error);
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

  // Tries failed bowls too. Never rejects: resolves to the round's problem as an error, or null.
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
