import { listRecipeKeys, listUnusedOriginals, pruneRecipes } from "@/database/photoRecipes";

export const createCleanUp = ({ journal, folders, files, newId }) => {
  // A file is written before the journal names it, so the sweep leaves this run's files alone.
  const idsOfThisRun = new Set();
  const isFromEarlierRun = (name) => !idsOfThisRun.has(name.split(".")[0]);

  const removeEach = async (folder, names) => {
    for (const name of names) await folder.remove(name);
  };

  const removeUnused = async (keys) => {
    const { unusedKeys, originals } = await journal.transaction((tx) => pruneRecipes(tx, keys));
    await removeEach(files, unusedKeys);
    await removeEach(folders.originals, originals);
  };

  return {
    isFromEarlierRun,
    newFileId: (id = newId()) => {
      idsOfThisRun.add(id);
      return id;
    },
    // Removes the files of those keys that no bowl or draft uses.
    // It never fails: what it could not remove goes with the next sweep.
    release: (keys) => removeUnused(keys.filter(Boolean)).catch(() => {}),
    sweep: async () => {
      const keys = new Set([...(await files.keys()), ...(await listRecipeKeys(journal))]);
      await removeUnused([...keys].filter(isFromEarlierRun));
      const originals = (await folders.originals.names()).filter(isFromEarlierRun);
      await removeEach(folders.originals, await listUnusedOriginals(journal, originals));
      await removeEach(folders.previews, (await folders.previews.names()).filter(isFromEarlierRun));
    },
  };
};
