import { createStore } from "zustand/vanilla";

import { openAccountFolders } from "@/photos/accountFolders";
import { createCleanUp } from "@/photos/cleanUp";
import { createDarkroom } from "@/photos/darkroom";
import { createDownloads } from "@/photos/downloads";
import { createDraftPhotos } from "@/photos/draftPhotos";
import { createImports } from "@/photos/imports";
import { createJobs } from "@/photos/jobs";
import { photoFilesIn } from "@/photos/photoFiles";

// All that one account does with photos, on whichever device services it is given.
export const createPhotoKeeper = ({ journal, download, device }) => {
  const { openFolder, openPicture, fingerprintOf, newId, newBowlId } = device;
  const folders = openAccountFolders(openFolder);
  const files = photoFilesIn(folders.own);

  // What went wrong behind the screens, held until one of them has shown it.
  const problems = createStore(() => ({ error: null }));
  const onProblem = (error) => folders.isClosed() || problems.setState({ error });

  const cleanUp = createCleanUp({ journal, folders, files, newId });
  const darkroom = createDarkroom({ folders, files, cleanUp, openPicture });
  const jobs = createJobs({ journal, folders, darkroom, cleanUp, onProblem });
  const draftPhotos = createDraftPhotos({ journal, folders, darkroom, jobs, cleanUp, newBowlId });

  // One that is not on this device is fetched, and not kept.
  const readPhoto = async (key, kind) => {
    if (await files.has(key, kind)) return files.read(key, kind);
    await jobs.whenPrepared(key);
    return (await files.has(key, kind)) ? files.read(key, kind) : download(key, kind);
  };

  // Stores finished JPEGs as they are, and gives their key.
  const storePhoto = async ({ photo, thumbnail }, givenKey) => {
    const key = cleanUp.newFileId(givenKey);
    await files.write(key, "photo", photo);
    await (thumbnail ? files.write(key, "thumbnail", thumbnail) : darkroom.makeThumbnail(key));
    return key;
  };

  return {
    files,
    problems,
    readPhoto,
    storePhoto,
    ...draftPhotos,
    openPreviews: darkroom.openPreviews,
    ...createImports({ journal, draftPhotos, fingerprintOf }),
    ...createDownloads({ folders, files, jobs, download }),
    whenPrepared: jobs.whenPrepared,
    release: cleanUp.release,
    resumeJobs: () => jobs.resume().catch(onProblem),
    sweep: () => cleanUp.sweep().catch(onProblem),
    close: folders.close,
    erase: async () => {
      await folders.close();
      await folders.erase();
    },
  };
};
