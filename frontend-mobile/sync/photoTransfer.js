import { checkHealthApi } from "@/api/account";
import { ApiError } from "@/api/client";
import { uploadPhotoApi } from "@/api/photos";
import { listDraftsOfBowl } from "@/database/drafts";
import { notePhotoSent } from "@/database/outbox";
import { dropWantedThumbnails, listWantedThumbnails } from "@/database/wantedThumbnails";
import { KINDS } from "@/photos/photoFiles";

// Leaves connections free for the photos that are on screen.
const THUMBNAILS_AT_ONCE = 4;

// The account or the server's disk is full. Trying again will not help until someone makes room.
export const isLackOfRoom = (error) => error.status === 507;

export const hasWholePhoto = async ({ files }, key) =>
  (await files.has(key, "photo")) && (await files.has(key, "thumbnail"));

const noteFailedUpload = async (round, bowl, error) => {
  // A lost session, a rate limit and a server that is away would meet every other bowl too.
  if ([401, 429].includes(error.status)) throw error;
  if (isLackOfRoom(error)) {
    round.lackOfRoom = error;
    return;
  }
  if (error.code === "offline") await checkHealthApi(round.client);
  if (error.code === "offline" || !(error instanceof ApiError)) round.delayedError = error;
  round.refusedIds.push(bowl.id);
};

// Uploads the best copy that this device has of the bowl's photo, which may be only its thumbnail,
// or nothing. Resolves to whether the bowl can follow.
export const uploadBestCopy = async (round, bowl) => {
  const { journal, client, photos } = round;
  const key = bowl.photoKey;
  if (!(await photos.files.has(key, "thumbnail"))) return true;
  if (round.lackOfRoom) return false;
  try {
    await uploadPhotoApi(client, key, {
      photo: (await hasWholePhoto(photos, key)) && (await photos.files.formPart(key, "photo")),
      thumbnail: await photos.files.formPart(key, "thumbnail"),
    });
  } catch (error) {
    // A photo that was made again after a crash can differ by a byte from the one already there.
    if (error.code !== "photo_exists") {
      await noteFailedUpload(round, bowl, error);
      return false;
    }
  }
  await notePhotoSent(journal, bowl);
  return true;
};

// Gives isPrepared(key), which never waits: when a photo is done, `onPrepared` is called.
export const watchPreparation = (photos, onPrepared) => {
  const doneByKey = new Map();
  return (key) => {
    if (!doneByKey.has(key)) {
      doneByKey.set(key, false);
      photos.whenPrepared(key).then(
        () => {
          doneByKey.set(key, true);
          onPrepared();
        },
        // The job has to wait, as for disk space. The next round starts it again.
        () => doneByKey.delete(key),
      );
    }
    return doneByKey.get(key);
  };
};

const fetchUnlessGone = (photos, key, kind) =>
  photos.fetch(key, kind).catch((error) => {
    if (![403, 404].includes(error.status)) throw error;
  });

// The server erases the photo that a write replaces, and an unsaved edit may still name it.
export const fetchPhotosOfDrafts = async ({ journal, photos }, bowl) => {
  const keys = (await listDraftsOfBowl(journal, bowl.id)).map(({ content }) => content.photoKey);
  for (const key of keys.filter((each) => each && each !== bowl.photoKey)) {
    for (const kind of KINDS) await fetchUnlessGone(photos, key, kind);
  }
};

// Fetches the thumbnails of pulled bowls, newest first, until none is left or `shouldPause()`.
export const fetchThumbnails = async ({ journal, photos }, shouldPause) => {
  while (!shouldPause()) {
    const wanted = await listWantedThumbnails(journal, THUMBNAILS_AT_ONCE);
    if (wanted.length === 0) return;
    const outcomes = await Promise.allSettled(
      wanted.map(({ photoKey }) => fetchUnlessGone(photos, photoKey, "thumbnail")),
    );
    const failure = outcomes.find(({ reason }) => reason);
    if (failure) throw failure.reason;
    await dropWantedThumbnails(journal, wanted);
  }
};
