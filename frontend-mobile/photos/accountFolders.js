import { AppError } from "@/utils/errors";

const FOLDER_NAMES = ["own", "originals", "friends", "previews"];

// Once closed they take no more files, so a late job or download cannot undo an erase.
export const openAccountFolders = (openFolder) => {
  const writes = new Set();
  let isClosed = false;

  const whileOpen =
    (write) =>
    async (...args) => {
      if (isClosed) throw new AppError("account_closed");
      const writing = write(...args);
      writes.add(writing);
      await writing.finally(() => writes.delete(writing));
    };

  const folders = {};
  for (const name of FOLDER_NAMES) {
    const folder = openFolder(name);
    folders[name] = { ...folder, write: whileOpen(folder.write), adopt: whileOpen(folder.adopt) };
  }

  return {
    ...folders,
    isClosed: () => isClosed,
    close: async () => {
      isClosed = true;
      await Promise.allSettled([...writes]);
    },
    erase: () => Promise.all(FOLDER_NAMES.map((name) => folders[name].erase())),
  };
};
