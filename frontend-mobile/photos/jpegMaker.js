import { JPEG_QUALITY, PHOTO_SIZES } from "@ramen-log/domain/records/photoSizes";
import pLimit from "p-limit";

import { colorMatrixOf } from "@/photos/filters";
import { CENTRED, cropOf, scaledSize } from "@/photos/framing";
import { KINDS } from "@/photos/photoFiles";

const PREVIEW_SIDE = 1200;
const UNCHANGED = { ...CENTRED, filter: "none" };

// Makes every JPEG: a bowl's two, and the previews that screens show before those exist.
export const createJpegMaker = ({ folders, files, cleanUp, openPicture }) => {
  // A decoded photo is large, so only one is open at a time.
  const queue = pLimit(1);

  const drawJpegs = async (file, recipe, kinds) => {
    const picture = await openPicture(file, recipe);
    try {
      return await picture.draw({
        crop: cropOf(picture, recipe),
        turns: recipe.turns,
        matrix: colorMatrixOf(recipe.filter),
        sizes: kinds.map((kind) => PHOTO_SIZES[kind]),
        quality: JPEG_QUALITY,
      });
    } finally {
      picture.close();
    }
  };

  const makeFrom = (file, recipe, kinds = KINDS) =>
    queue(async () => {
      const jpegs = await drawJpegs(file, recipe, kinds);
      await Promise.all(kinds.map((kind, index) => files.write(recipe.key, kind, jpegs[index])));
    });

  // Previews that are each drawn once, by `draw(subject)`, and removed together.
  const openPreviewSet = (draw) => {
    const names = [];
    const uris = new Map();
    const uriOf = async (subject) => {
      const name = `${cleanUp.newFileId()}.jpg`;
      names.push(name);
      await folders.previews.write(name, await draw(subject));
      return folders.previews.uri(name);
    };
    return {
      uriOf: (subject) => uris.get(subject) ?? uris.set(subject, uriOf(subject)).get(subject),
      close: async () => {
        await Promise.allSettled([...uris.values()]);
        await Promise.allSettled(names.map((name) => folders.previews.remove(name)));
      },
    };
  };

  return {
    makeFrom,
    make: async (recipe) => makeFrom(await folders.originals.file(recipe.original), recipe),

    // Makes one size of a finished photo from its other size.
    resize: async (key, { from, to }) => {
      const pixels = PHOTO_SIZES[from].width * PHOTO_SIZES[from].height;
      await makeFrom(await files.file(key, from), { ...UNCHANGED, key, pixels }, [to]);
    },

    // The whole original, small, in any filter. It stays decoded until it is closed.
    openPreviews: async (recipe) => {
      const picture = await openPicture(await folders.originals.file(recipe.original), recipe);
      const size = { width: picture.width, height: picture.height };
      const previews = openPreviewSet(async (filter) => {
        const [jpeg] = await picture.draw({
          crop: { x: 0, y: 0, ...size },
          turns: 0,
          matrix: colorMatrixOf(filter),
          sizes: [scaledSize(size, PREVIEW_SIDE / Math.max(size.width, size.height))],
          quality: JPEG_QUALITY,
        });
        return jpeg;
      });
      return { ...previews, size, close: () => previews.close().then(picture.close) };
    },

    // Thumbnails of picked files, each given as {pick, facts}. One whose `signal` is aborted
    // before its turn is not drawn, so a fast scroll leaves no backlog.
    openPickPreviews: () => {
      const previews = openPreviewSet(async ({ pick, facts }) => {
        const [jpeg] = await drawJpegs(pick.file, { ...UNCHANGED, ...facts }, ["thumbnail"]);
        return jpeg;
      });
      return {
        uriOf: (photo, signal) => queue(() => (signal?.aborted ? null : previews.uriOf(photo))),
        close: () => queue(previews.close),
      };
    },
  };
};
