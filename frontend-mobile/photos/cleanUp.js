import { listRecipeKeys, listUnusedOriginals, retireRecipes } from "@/database/photoRecipes";

export const createCleanUp = ({ journal, folders, files, newId }) => {
  // A file is written before the journal names it, so the sweep leaves this run's files alone.
  const idsOfThisRun = new Set();
  const isFromBefore = (name) => !idsOfThisRun.has(name.split(".")[0]);

  const removeEach = async (folder, names) => {
    for (const name of names) await folder.remove(name);
  };

  const retire = async (keys) => {
    const { unnamed, originals } = await journal.transaction((tx) => retireRecipes(tx, keys));
    await removeEach(files, unnamed);
    await removeEach(folders.originals, originals);
  };

  return {
    isFromBefore,
    newFileId: (id = newId()) => {
      idsOfThisRun.add(id);
      return id;
    },
    // It never fails: what it could not remove goes with the next sweep.
    release: (keys) => retire(keys.filter(Boolean)).catch(() => {}),
    sweep: async () => {
      const keys = new Set([...(await files.keys()), ...(await listRecipeKeys(journal))]);
      await retire([...keys].filter(isFromBefore));
      const originals = (await folders.originals.names()).filter(isFromBefore);
      await removeEach(folders.originals, await listUnusedOriginals(journal, originals));
      await removeEach(folders.previews, (await folders.previews.names()).filter(isFromBefore));
    },
  };
};
