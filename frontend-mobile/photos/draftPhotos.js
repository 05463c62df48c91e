import { eatenNow } from "@ramen-log/domain/records/localTime";

import { addDraft, changeDraft, findDraft } from "@/database/drafts";
import { addRecipe } from "@/database/photoRecipes";
import { CENTRED } from "@/photos/framing";
import { NO_EVIDENCE, pickingPhoto, takingShot } from "@/utils/draftEvidence";

const NO_PHOTO = { photoKey: null, filter: "none" };

// The ways in which a draft gets its photo. Without a `draftId`, a new draft is started.
// Each resolves to the draft's id once both the draft and its original are durable.
export const createDraftPhotos = ({ journal, folders, jpegMaker, jobs, cleanUp, newBowlId }) => {
  // Gives the content that the draft had. `changesFor` gets its evidence.
  const giveToDraft = async (tx, draftId, changesFor) => {
    const draft = await findDraft(tx, draftId);
    if (draft) await changeDraft(tx, draftId, changesFor(draft.evidence));
    return draft?.content;
  };

  // `describe` gives the changes that tell the draft when and where the photo was taken.
  const attach = async (recipeFields, { draftId, origin, describe }) => {
    const recipe = { ...recipeFields, key: cleanUp.newFileId() };
    const photo = { photoKey: recipe.key, filter: recipe.filter };
    const changesFor = (evidence) => ({ ...describe?.(evidence), ...photo });
    const id = draftId ?? newBowlId();
    try {
      if (recipe.isMade) await jpegMaker.make(recipe);
      const replaced = await journal.transaction(async (tx) => {
        await addRecipe(tx, recipe);
        if (draftId) return giveToDraft(tx, draftId, changesFor);
        await addDraft(tx, { id, origin, content: changesFor(NO_EVIDENCE) });
      });
      if (draftId) await cleanUp.release([replaced?.photoKey, recipe.key]);
    } catch (error) {
      await cleanUp.release([recipe.key]);
      throw error;
    }
    if (!recipe.isMade) jobs.start(recipe.key);
    return id;
  };

  const attachOriginal = async (file, { type, ...recipeFields }, draft) => {
    const original = `${cleanUp.newFileId()}.${type}`;
    try {
      await folders.originals.adopt(original, file);
      return await attach({ ...CENTRED, ...recipeFields, original }, draft);
    } catch (error) {
      await folders.originals.remove(original);
      throw error;
    }
  };

  return {
    // The camera's own JPEG is sound, so its photo is made behind the draft.
    keepShot: ({ file, pixels }, { draftId, filter }) => {
      const time = eatenNow();
      return attachOriginal(
        file,
        { type: "jpg", pixels, fingerprint: null, filter, isMade: false },
        { draftId, origin: "camera", describe: (evidence) => takingShot(evidence, time) },
      );
    },

    // Only decoding proves a picked file, so its photo is made first: a bad one changes nothing.
    keepPick: (pick, { details, ...facts }, { draftId, filter }) =>
      attachOriginal(
        pick.file,
        { ...facts, filter, isMade: true },
        { draftId, origin: "library", describe: () => pickingPhoto(details) },
      ),

    // A key's picture never changes, so other `turns`, `pan` or `filter` get a new key.
    adjust: (draftId, recipe) => attach({ ...recipe, isMade: true }, { draftId }),

    // The files stay until `offerUndo` has resolved to whether the user wants the photo back.
    removeFromDraft: async (draftId, offerUndo) => {
      const { photoKey, filter } = (await findDraft(journal, draftId)).content;
      // A job that ended after the removal would clear the files away.
      await jobs.whenPrepared(photoKey).catch(() => {});
      await journal.transaction((tx) => changeDraft(tx, draftId, NO_PHOTO));
      if (await offerUndo?.()) {
        await journal.transaction(async (tx) => {
          const hasAnother = (await findDraft(tx, draftId))?.content.photoKey;
          if (!hasAnother) await changeDraft(tx, draftId, { photoKey, filter });
        });
      }
      await cleanUp.release([photoKey]);
    },
  };
};
