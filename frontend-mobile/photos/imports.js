import { localDayOf } from "@ramen-log/domain/records/localTime";

import { changeBowl, findBowl } from "@/database/bowls";
import { listBowlsAwaitingPhotos } from "@/database/photoBatch";
import { addRecipe, isAlreadyLogged } from "@/database/photoRecipes";
import { CENTRED } from "@/photos/framing";
import { inspectPick } from "@/photos/inspection";
import { detailsFor, pairPhotos } from "@/photos/pairing";

// What can be done with one picked file. A `photo` is {pick, facts}, as `inspect` gives it.
export const createImports = ({ journal, draftPhotos, jpegMaker, cleanUp, fingerprintOf }) => {
  const inspect = async (pick) => ({ pick, facts: await inspectPick(pick, fingerprintOf) });

  return {
    inspect,

    isLogged: ({ facts: { fingerprint, details } }) =>
      isAlreadyLogged(journal, {
        fingerprint,
        // All the photos of a day that state no time share its noon.
        ...(details.eatenAt &&
          !details.isDayOnly && { eatenAt: details.eatenAt, day: localDayOf(details) }),
      }),

    addAsDraft: ({ pick, facts }, filter) => draftPhotos.keepPick(pick, facts, { filter }),

    // Resolves to false if the bowl has been deleted, or has got a photo, since it was paired.
    addToBowl: async ({ pick, facts }, { id, hasTime }, filter) => {
      const key = cleanUp.newFileId();
      const recipe = { ...facts, ...CENTRED, key, filter, original: null, isMade: true };
      try {
        await jpegMaker.makeFrom(pick.file, recipe);
        return await journal.transaction(async (tx) => {
          const bowl = await findBowl(tx, id);
          if (!bowl || bowl.photoKey) return false;
          const details = detailsFor({ ...bowl, hasTime }, facts.details);
          await addRecipe(tx, recipe);
          await changeBowl(tx, id, { ...details, photoKey: key, filter });
          return true;
        });
      } finally {
        await cleanUp.release([key]);
      }
    },

    // Whether a photo picked by itself belongs to an imported bowl, and so should go to a batch.
    matchesBowl: async (pick) => {
      const bowls = await listBowlsAwaitingPhotos(journal);
      const photo = bowls.length > 0 && (await inspect(pick).catch(() => null));
      return Boolean(photo) && pairPhotos([photo], bowls).length > 0;
    },

    // A photo picked by itself is wanted, even if it has been logged before.
    importOne: async (pick, options) => {
      try {
        const { facts } = await inspect(pick);
        return { draftId: await draftPhotos.keepPick(pick, facts, options) };
      } finally {
        pick.discard();
      }
    },
  };
};
