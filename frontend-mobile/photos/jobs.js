import { detachPhoto, findRecipe, listUnmadeKeys, markMade } from "@/database/photoRecipes";
import { AppError, errorCodeOf } from "@/utils/errors";

// A job is a recipe in the journal whose photo is not made yet, so it survives a restart.
export const createJobs = ({ journal, folders, jpegMaker, cleanUp, onProblem }) => {
  const running = new Map();

  // Giving up deletes the only copy of a shot. Decoding also fails while memory is short, so a
  // shot is tried again after a restart first.
  const isPermanentFailure = async ({ original }, error) =>
    (errorCodeOf(error) === "photo_unreadable" && cleanUp.isFromEarlierRun(original)) ||
    !(await folders.originals.has(original));

  const makeOrGiveUp = async (recipe) => {
    try {
      await jpegMaker.make(recipe).catch(() => jpegMaker.make(recipe));
    } catch (cause) {
      if (!(await isPermanentFailure(recipe, cause))) throw cause;
      // A draft that was discarded meanwhile took its original with it, and nothing is lost.
      if (!(await findRecipe(journal, recipe.key))) return;
      await journal.transaction((tx) => detachPhoto(tx, recipe.key));
      onProblem(new AppError("photo_lost", { cause }));
      return;
    }
    await journal.transaction((tx) => markMade(tx, recipe.key));
  };

  const run = async (key) => {
    const recipe = await findRecipe(journal, key);
    if (!recipe || recipe.isMade) return;
    await makeOrGiveUp(recipe);
    await cleanUp.release([key]);
  };

  // Runs the key's job, if it has one. It rejects if the job must be tried again later.
  const whenPrepared = (key) => {
    if (!running.has(key)) {
      const job = run(key).finally(() => running.delete(key));
      running.set(key, job);
    }
    return running.get(key);
  };

  const start = (key) => whenPrepared(key).catch(onProblem);

  return {
    whenPrepared,
    start,
    resume: async () => Promise.all((await listUnmadeKeys(journal)).map(start)),
  };
};
