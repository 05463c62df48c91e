import { photoFilesIn } from "@/photos/photoFiles";

// Photos that this device lacks come from the server when they are wanted, and are then kept.
export const createDownloads = ({ folders, files, jobs, download }) => {
  const running = new Map();
  let revocations = 0;

  const filesOf = (friendId) => (friendId ? photoFilesIn(folders.friends, `${friendId}.`) : files);

  // Resolves to the files among which the picture now is.
  const bring = async (key, kind, friendId) => {
    if (!friendId) await jobs.whenPrepared(key);
    if (await filesOf(friendId).has(key, kind)) return filesOf(friendId);
    const revocationsBefore = revocations;
    const bytes = await download(key, kind);
    // The friendship may have ended while the reply was on its way, so the server is asked again.
    if (friendId && revocations !== revocationsBefore) return bring(key, kind, friendId);
    // An enlarged thumbnail is not kept past this run, as some device may yet send the photo.
    const holder =
      bytes.isEnlarged && !friendId ? photoFilesIn(folders.previews) : filesOf(friendId);
    await holder.write(key, kind, bytes);
    return holder;
  };

  const fetch = (key, kind, friendId) => {
    const id = `${friendId}.${key}.${kind}`;
    if (!running.has(id)) {
      const brought = bring(key, kind, friendId).finally(() => running.delete(id));
      running.set(id, brought);
    }
    return running.get(id);
  };

  const keepFriendFiles = async (isKept) => {
    revocations += 1;
    for (const name of await folders.friends.names()) {
      if (!isKept(...name.split("."))) await folders.friends.remove(name);
    }
  };

  return {
    fetch,
    uriOf: async (key, kind, friendId) => {
      // Looking first keeps a list's thumbnails out of the journal's queue.
      const isHere = await filesOf(friendId).has(key, kind);
      return (isHere ? filesOf(friendId) : await fetch(key, kind, friendId)).uri(key, kind);
    },
    keepOnlyFriends: (friendIds) => keepFriendFiles((owner) => friendIds.includes(owner)),
    keepOnlyFriendPhotos: (friendId, keys) =>
      keepFriendFiles((owner, key) => owner !== friendId || keys.includes(key)),
  };
};
