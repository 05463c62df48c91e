import { dropWantedThumbnails, listWantedThumbnails } from "@/database/wantedThumbnails";

// Leaves connections free for the photos that are on screen.
const THUMBNAILS_AT_ONCE = 4;

const isGone = ({ status }) => status === 403 || status === 404;

// Fetches the thumbnails of pulled bowls, newest first, until none is left or `shouldPause()`.
export const fetchThumbnails = async ({ journal, photos }, shouldPause) => {
  while (!shouldPause()) {
    const wanted = await listWantedThumbnails(journal, THUMBNAILS_AT_ONCE);
    if (wanted.length === 0) return;
    const outcomes = await Promise.allSettled(
      wanted.map(({ photoKey }) => photos.fetch(photoKey, "thumbnail")),
    );
    const failure = outcomes.find(({ reason }) => reason && !isGone(reason));
    if (failure) throw failure.reason;
    await dropWantedThumbnails(journal, wanted);
  }
};
