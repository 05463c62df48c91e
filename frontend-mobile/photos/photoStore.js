import partition from "lodash/partition";
import { createStore } from "zustand/vanilla";

import { openAccountFolders } from "@/photos/accountFolders";
import { createBatches } from "@/photos/batches";
import { createCleanUp } from "@/photos/cleanUp";
import { createDownloads } from "@/photos/downloads";
import { createDraftPhotos } from "@/photos/draftPhotos";
import { createImports } from "@/photos/imports";
import { createJobs } from "@/photos/jobs";
import { createJpegMaker } from "@/photos/jpegMaker";
import { KINDS, photoFilesIn } from "@/photos/photoFiles";

// One account's photo operations. `device` holds the phone's or the browser's services.
export const createPhotoStore = ({ journal, download, device }) => {
  const { openFolder, openPicture, fingerprintOf, newId, newBowlId } = device;
  const folders = openAccountFolders(openFolder);
  const files = photoFilesIn(folders.own);

  // The last error of background work, held until a screen has shown it.
  const problems = createStore(() => ({ error: null }));
  const onProblem = (error) => folders.isClosed() || problems.setState({ error });

  const cleanUp = createCleanUp({ journal, folders, files, newId });
  const jpegMaker = createJpegMaker({ folders, files, cleanUp, openPicture });
  const jobs = createJobs({ journal, folders, jpegMaker, cleanUp, onProblem });
  const draftPhotos = createDraftPhotos({ journal, folders, jpegMaker, jobs, cleanUp, newBowlId });
  const imports = createImports({ journal, draftPhotos, jpegMaker, cleanUp, fingerprintOf });
  const { reportInterruptedBatch, ...batches } = createBatches({
    journal,
    imports,
    jpegMaker,
    onProblem,
  });

  // One that is not on this device is fetched, and not kept.
  const readPhoto = async (key, kind) => {
    if (await files.has(key, kind)) return files.read(key, kind);
    await jobs.whenPrepared(key);
    return (await files.has(key, kind)) ? files.read(key, kind) : download(key, kind);
  };

  // Stores finished JPEGs, {photo, thumbnail}, as they are, and gives their key. One of the two is enough.
  const storePhoto = async (jpegs, givenKey) => {
    const key = cleanUp.newFileId(givenKey);
    const [given, [missing]] = partition(KINDS, (kind) => jpegs[kind]);
    for (const kind of given) await files.write(key, kind, jpegs[kind]);
    if (missing) await jpegMaker.resize(key, { from: given[0], to: missing });
    return key;
  };

  const close = () => {
    batches.cancelBatch();
    return folders.close();
  };

  return {
    files,
    problems,
    readPhoto,
    storePhoto,
    ...draftPhotos,
    openPreviews: jpegMaker.openPreviews,
    importOne: imports.importOne,
    matchesBowl: imports.matchesBowl,
    ...batches,
    ...createDownloads({ folders, files, jobs, download }),
    whenPrepared: jobs.whenPrepared,
    release: cleanUp.release,
    resumeJobs: () => Promise.all([jobs.resume(), reportInterruptedBatch()]).catch(onProblem),
    sweep: () => cleanUp.sweep().catch(onProblem),
    close,
    erase: async () => {
      await close();
      await folders.erase();
    },
  };
};
