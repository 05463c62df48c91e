import { checkHealthApi } from "@/api/account";
import { uploadPhotoApi } from "@/api/photos";
import { notePhotoSent } from "@/database/outbox";

export const hasWholePhoto = async ({ files }, key) =>
  (await files.has(key, "photo")) && (await files.has(key, "thumbnail"));

// Resolves to whether the server has taken the bowl's photo.
export const uploadPhoto = async (round, bowl) => {
  const { journal, client, photos } = round;
  try {
    await uploadPhotoApi(client, bowl.photoKey, {
      photo: await photos.files.formPart(bowl.photoKey, "photo"),
      thumbnail: await photos.files.formPart(bowl.photoKey, "thumbnail"),
    });
  } catch (error) {
    // A lost session, a rate limit and a server that is away would meet every other bowl too.
    if ([401, 429].includes(error.status)) throw error;
    if (error.code === "offline") {
      await checkHealthApi(client);
      round.unansweredUpload = error;
    }
    // A photo that was made again after a crash can differ by a byte from the one already there.
    if (error.code !== "photo_exists") return false;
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
