import { downloadPhotoApi } from "@/api/photos";
import { fingerprintOf, newBowlId, newId } from "@/device/ids";
import { openPicture, prepareImaging } from "@/device/imaging";
import { clearPhotoCaches, clearTemporaryFiles, openPhotoFolder } from "@/device/photoFolder";
import { createPhotoStore } from "@/photos/photoStore";

// Long enough for the first screen to be drawn before the folders are listed.
const SWEEP_DELAY_MS = 1500;

export const openAccountPhotos = ({ accountKey, journal, client }) => {
  const openFolder = (name) => openPhotoFolder(accountKey, name);
  const photos = createPhotoStore({
    journal,
    download: (key, kind) => downloadPhotoApi(client, key, kind),
    device: { openFolder, openPicture, fingerprintOf, newId, newBowlId },
  });

  // What cannot be removed now goes at a later start.
  clearTemporaryFiles().catch(() => {});
  prepareImaging();
  photos.resumeJobs();
  const sweepTimer = setTimeout(photos.sweep, SWEEP_DELAY_MS);
  const afterStopping = (end) => () => {
    clearTimeout(sweepTimer);
    return end();
  };

  return {
    ...photos,
    close: afterStopping(photos.close),
    erase: afterStopping(() => photos.erase().then(clearPhotoCaches)),
  };
};
