import { eatenNow } from "@ramen-log/domain/records/localTime";

import { addDraft, changeDraft, findDraft } from "@/database/drafts";
import { addRecipe } from "@/database/photoRecipes";
import { CENTRED } from "@/photos/framing";

// The ways in which a draft gets its photo. Without a `draftId`, a new draft is started.
// Each resolves to the draft's id once both the draft and its original are durable.
export const createDraftPhotos = ({ journal, folders, darkroom, jobs, cleanUp, newBowlId }) => {
  const giveToDraft = async (tx, draftId, photo) => {
    const replaced = (await findDraft(tx, draftId))?.content.photoKey;
    await changeDraft(tx, draftId, photo);
    return replaced;
  };

  // `details` go to a new draft, and `changes` to one that exists.
  const attach = async (ingredients, { draftId, origin, details, changes }) => {
    const recipe = { ...ingredients, key: cleanUp.newFileId() };
    const photo = { photoKey: recipe.key, filter: recipe.filter };
    const id = draftId ?? newBowlId();
    try {
      if (recipe.isMade) await darkroom.make(recipe);
      const replaced = await journal.transaction(async (tx) => {
        await addRecipe(tx, recipe);
        if (draftId) return giveToDraft(tx, draftId, { ...changes, ...photo });
        await addDraft(tx, { id, origin, content: { ...details, ...photo } });
      });
      if (draftId) await cleanUp.release([replaced, recipe.key]);
    } catch (error) {
      await cleanUp.release([recipe.key]);
      throw error;
    }
    if (!recipe.isMade) jobs.start(recipe.key);
    return id;
  };

  const attachOriginal = async (file, { type, ...ingredients }, draft) => {
    const original = `${cleanUp.newFileId()}.${type}`;
    try {
      await folders.originals.adopt(original, file);
      return await attach({ ...CENTRED, ...ingredients, original }, draft);
    } catch (error) {
      await folders.originals.remove(original);
      throw error;
    }
  };

  return {
    // The camera's own JPEG is sound, so its photo is made behind the draft.
    keepShot: ({ file, pixels }, { draftId, filter }) => {
      const details = eatenNow();
      return attachOriginal(
        file,
        { type: "jpg", pixels, fingerprint: null, filter, isMade: false },
        { draftId, origin: "camera", details, changes: { shotAt: details.eatenAt } },
      );
    },

    // Only decoding proves a picked file, so its photo is made first: a bad one changes nothing.
    keepPick: (pick, { details, ...facts }, { draftId, filter }) =>
      attachOriginal(
        pick.file,
        { ...facts, filter, isMade: true },
        { draftId, origin: "library", details },
      ),

    // A key's picture never changes, so other `turns`, `pan` or `filter` get a new key.
    adjust: (draftId, recipe) => attach({ ...recipe, isMade: true }, { draftId }),

    removeFromDraft: async (draftId) => {
      const noPhoto = { photoKey: null, filter: "none" };
      await cleanUp.release([await journal.transaction((tx) => giveToDraft(tx, draftId, noPhoto))]);
    },
  };
};
