import { localDayOf } from "@ramen-log/domain/records/localTime";
import { createStore } from "zustand/vanilla";

import { isAlreadyLogged } from "@/database/photoRecipes";
import { inspectPick, PHOTO_LIMITS } from "@/photos/inspection";
import { AppError, errorCodeOf } from "@/utils/errors";

// Every later photo of the batch would fail in the same way.
const ENDS_THE_BATCH = ["disk_full", "account_closed"];

export const createImports = ({ journal, draftPhotos, fingerprintOf }) => {
  // `batch` is {total, done, added, repeats, refused: [{name, error}], isRunning}, or null.
  const progress = createStore(() => ({ batch: null }));
  const current = () => progress.getState().batch;
  const report = (changes) => progress.setState({ batch: { ...current(), ...changes } });
  let isCancelled = false;

  const isRepeat = ({ fingerprint, details }) =>
    isAlreadyLogged(journal, {
      fingerprint,
      eatenAt: details.eatenAt,
      day: details.eatenAt && localDayOf(details),
    });

  const importInBatch = async (pick, filter) => {
    try {
      const facts = await inspectPick(pick, fingerprintOf);
      if (await isRepeat(facts)) return { repeats: current().repeats + 1 };
      await draftPhotos.keepPick(pick, facts, { filter });
      return { added: current().added + 1 };
    } catch (error) {
      isCancelled ||= ENDS_THE_BATCH.includes(errorCodeOf(error));
      return { refused: [...current().refused, { name: pick.name, error }] };
    }
  };

  // One photo at a time, so that memory does not grow with the batch.
  const runBatch = async (picks, filter) => {
    isCancelled = false;
    report({ total: picks.length, done: 0, added: 0, repeats: 0, refused: [], isRunning: true });
    for (const pick of picks) {
      if (!isCancelled)
        report({ ...(await importInBatch(pick, filter)), done: current().done + 1 });
      pick.discard();
    }
    report({ isRunning: false });
  };

  const refuse = (picks, code) => {
    picks.forEach((pick) => pick.discard());
    throw new AppError(code);
  };

  return {
    progress,

    // A photo picked by itself is wanted, even if it has been logged before.
    importOne: async (pick, options) => {
      try {
        const facts = await inspectPick(pick, fingerprintOf);
        return { draftId: await draftPhotos.keepPick(pick, facts, options), shot: facts.details };
      } finally {
        pick.discard();
      }
    },

    // Returns at once; `progress` tells the rest.
    startBatch: (picks, filter) => {
      if (picks.length > PHOTO_LIMITS.batch) refuse(picks, "too_many_photos");
      if (current()?.isRunning) refuse(picks, "import_running");
      runBatch(picks, filter);
    },

    cancelBatch: () => {
      isCancelled = true;
    },

    dismissBatch: () => progress.setState({ batch: null }),
  };
};
