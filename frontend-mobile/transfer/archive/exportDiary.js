import { strToU8 } from "fflate";

import { selectBowls } from "@/database/bowlRows";
import { KINDS } from "@/photos/photoFiles";
import { pageLines } from "@/transfer/archive/diaryPage";
import {
  createPhotoNamer,
  csvLines,
  exportedBowl,
  jsonLines,
  LIST_FILE,
} from "@/transfer/archive/format";
import { beginStage, forEachLoaded, wait } from "@/transfer/tasks";
import { createZipWriter } from "@/transfer/zip";

const PHOTOS_AT_ONCE = 4;
const TRIES = 2;
// After this many unanswered calls in a row, the remaining photos do not each wait for a timeout.
const MOST_UNANSWERED = PHOTOS_AT_ONCE * TRIES;
const CHARACTERS_PER_PIECE = 100_000;

// Gives load(bowl), which resolves to {photo, thumbnail}, with null for one that cannot be had.
const createPictureLoader = (photos) => {
  let unanswered = 0;
  const read = async (key, kind, triesLeft = TRIES) => {
    try {
      if (unanswered >= MOST_UNANSWERED) return await photos.files.read(key, kind);
      const bytes = await photos.readPhoto(key, kind);
      if (unanswered > 0 && !(await photos.files.has(key, kind))) unanswered = 0;
      // The server has only the thumbnail, and that is all that the zip should claim.
      return bytes.isEnlarged ? null : bytes;
    } catch (error) {
      if (error.retryAfterMs)
        return wait(error.retryAfterMs).then(() => read(key, kind, triesLeft));
      if (error.code !== "offline") return null;
      unanswered += 1;
      return triesLeft > 1 ? read(key, kind, triesLeft - 1) : null;
    }
  };
  return async ({ photoKey }) => ({
    photo: await read(photoKey, "photo"),
    thumbnail: await read(photoKey, "thumbnail"),
  });
};

function* inPieces(lines) {
  let text = "";
  for (const line of lines) {
    text += line;
    if (text.length < CHARACTERS_PER_PIECE) continue;
    yield strToU8(text);
    text = "";
  }
  yield strToU8(text);
}

// Passes the zip to write(bytes), with only a few photos in memory at a time. `words` word its
// page. Gives the numbers of bowls and photos, and of photos that are `small` or `missing` in it.
export const exportDiary = async ({ journal, photos }, { write, words }, task = {}) => {
  const bowls = await selectBowls(journal, "WHERE deleted_at IS NULL ORDER BY row_id");
  const withPhoto = bowls.filter(({ photoKey }) => photoKey);
  const step = beginStage(task, "photos", withPhoto.length);
  const zip = createZipWriter(write);
  const pathsOf = createPhotoNamer();
  const pathsById = new Map();
  const counts = { bowls: bowls.length, photos: 0, small: 0, missing: 0 };

  // The photos go first, so that the lists name only files that are there.
  const loader = { load: createPictureLoader(photos), atOnce: PHOTOS_AT_ONCE };
  await forEachLoaded(withPhoto, loader, (pictures, index) => {
    step(index + 1);
    const paths = pathsOf(withPhoto[index]);
    for (const kind of KINDS) {
      if (pictures[kind]) zip.add(paths[kind], [pictures[kind]]);
      else paths[kind] = null;
    }
    pathsById.set(withPhoto[index].id, paths);
    counts[(paths.photo && "photos") ?? (paths.thumbnail && "small") ?? "missing"] += 1;
  });

  const exported = bowls.map((bowl) => exportedBowl(bowl, pathsById.get(bowl.id)));
  zip.add(LIST_FILE, inPieces(jsonLines(exported, new Date().toISOString())));
  zip.add("bowls.csv", inPieces(csvLines(exported)));
  zip.add("index.html", inPieces(pageLines(exported, words)));
  zip.end();
  return counts;
};
