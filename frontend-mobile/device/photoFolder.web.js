import { clear, createStore, del, get, keys, set } from "idb-keyval";

// A browser passes pictures on in memory, so it has nothing to clear.
export const clearTemporaryFiles = async () => {};
export const clearPhotoCaches = async () => {};

// A folder is an IndexedDB database, and a `file` is a Blob.
export const openPhotoFolder = (accountKey, folderName) => {
  const store = createStore(`photos/${accountKey}/${folderName}`, "files");
  const uris = new Map();

  const file = async (name) => {
    const blob = await get(name, store);
    if (!blob) throw new Error(`There is no file called ${name}`);
    return blob;
  };

  const forgetUri = (name) => {
    URL.revokeObjectURL(uris.get(name));
    uris.delete(name);
  };

  return {
    write: (name, bytes) => set(name, new Blob([bytes], { type: "image/jpeg" }), store),
    adopt: (name, blob) => set(name, blob, store),
    has: async (name) => uris.has(name) || Boolean(await get(name, store)),
    read: async (name) => new Uint8Array(await (await file(name)).arrayBuffer()),
    file,
    uri: async (name) => {
      if (!uris.has(name)) {
        const blob = await file(name);
        uris.set(name, uris.get(name) ?? URL.createObjectURL(blob));
      }
      return uris.get(name);
    },
    formPart: file,
    remove: async (name) => {
      await del(name, store);
      forgetUri(name);
    },
    names: () => keys(store),
    erase: async () => {
      await clear(store);
      [...uris.keys()].forEach(forgetUri);
    },
  };
};
