import { createStore } from "zustand/vanilla";

import { listBowlsAwaitingPhotos, readPhotosLeft, writePhotosLeft } from "@/database/photoBatch";
import { PHOTO_LIMITS } from "@/photos/inspection";
import { pairPhotos } from "@/photos/pairing";
import { AppError, errorCodeOf } from "@/utils/errors";

// Every later photo of the batch would fail in the same way.
const ENDS_THE_BATCH = ["disk_full", "account_closed"];
const NOTHING_DONE = { read: 0, done: 0, joined: 0, added: 0, repeats: 0, refused: [] };

// Photos that were picked together. They are handled one at a time, so memory does not grow.
//
// `progress` holds `batch`, or null:
//   stage    "reading", "review" if any belong to imported bowls, "adding" and "ended";
//            or "interrupted", for a batch that the app's last run did not finish
//   total    how many were picked. `read` have been inspected, and `done` have an outcome:
//            `joined` a bowl, `added` as drafts, `repeats`, or `refused`: [{name, error}]
//   review   in that stage: {pairs, unpaired, previewOf(photo, signal), accept(pairs)}
export const createBatches = ({ journal, imports, jpegMaker, onProblem }) => {
  const progress = createStore(() => ({ batch: null }));
  const current = () => progress.getState().batch;
  const report = (changes) => progress.setState({ batch: { ...current(), ...changes } });
  let isCancelled = false;

  const settle = async (changes) => {
    const done = current().done + 1;
    // A full disk or a closed journal must not hide the photo's own outcome.
    await writePhotosLeft(journal, current().total - done).catch(() => {});
    report({ ...changes, done });
  };
  const count = (outcome) => settle({ [outcome]: current()[outcome] + 1 });

  const forEachPick = async (picks, handle) => {
    for (const pick of picks) {
      if (isCancelled) return;
      await handle(pick).catch((error) => {
        isCancelled ||= ENDS_THE_BATCH.includes(errorCodeOf(error));
        return settle({ refused: [...current().refused, { name: pick.name, error }] });
      });
    }
  };

  // Gives the photos that are sound and new, by their picks.
  const readAll = async (picks) => {
    const photos = new Map();
    const fingerprints = new Set();
    await forEachPick(picks, async (pick) => {
      report({ read: current().read + 1 });
      const photo = await imports.inspect(pick);
      const { fingerprint } = photo.facts;
      if (fingerprints.has(fingerprint) || (await imports.isLogged(photo))) return count("repeats");
      fingerprints.add(fingerprint);
      photos.set(pick, photo);
    });
    return photos;
  };

  // Gives the bowl of each photo whose pair the user accepted.
  const review = async (photos, bowls) => {
    const pairs = isCancelled ? [] : pairPhotos(photos, bowls);
    if (pairs.length === 0) return new Map();
    const previews = jpegMaker.openPickPreviews();
    const unpaired = photos.length - pairs.length;
    const accepted = await new Promise((accept) =>
      report({ stage: "review", review: { pairs, unpaired, previewOf: previews.uriOf, accept } }),
    );
    previews.close();
    return new Map(accepted.map(({ photo, bowl }) => [photo, bowl]));
  };

  const run = async (picks, filter) => {
    await writePhotosLeft(journal, picks.length);
    const photos = await readAll(picks);
    const bowlOf = await review([...photos.values()], await listBowlsAwaitingPhotos(journal));
    report({ stage: "adding", review: null });
    await forEachPick(photos.keys(), async (pick) => {
      const photo = photos.get(pick);
      const bowl = bowlOf.get(photo);
      const hasJoined = bowl && (await imports.addToBowl(photo, bowl, filter));
      if (!hasJoined) await imports.addAsDraft(photo, filter);
      pick.discard();
      await count(hasJoined ? "joined" : "added");
    });
  };

  const discard = (picks) => picks.forEach((pick) => pick.discard());

  return {
    progress,

    // Returns at once; `progress` tells the rest.
    startBatch: (picks, filter) => {
      const isTooLarge = picks.length > PHOTO_LIMITS.batch;
      if (isTooLarge || current()?.isRunning) {
        discard(picks);
        throw new AppError(isTooLarge ? "too_many_photos" : "import_running");
      }
      isCancelled = false;
      report({ ...NOTHING_DONE, stage: "reading", total: picks.length, isRunning: true });
      run(picks, filter)
        .catch(onProblem)
        .then(() => {
          discard(picks);
          report({ stage: "ended", isRunning: false });
        });
    },

    cancelBatch: () => {
      isCancelled = true;
      current()?.review?.accept([]);
    },

    dismissBatch: () => {
      progress.setState({ batch: null });
      return writePhotosLeft(journal, 0).catch(onProblem);
    },

    // The picked files are gone by now, so the user is told how many to pick again.
    reportInterruptedBatch: async () => {
      const total = await readPhotosLeft(journal);
      if (total > 0 && !current()) report({ ...NOTHING_DONE, stage: "interrupted", total });
    },
  };
};
