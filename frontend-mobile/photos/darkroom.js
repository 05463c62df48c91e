import { JPEG_QUALITY, PHOTO_SIZES } from "@ramen-log/domain/records/photoSizes";
import pLimit from "p-limit";

import { colorMatrixOf } from "@/photos/filters";
import { CENTRED, cropOf, scaledSize } from "@/photos/framing";
import { KINDS } from "@/photos/photoFiles";

const PREVIEW_SIDE = 1200;

// Turns originals into JPEGs.
export const createDarkroom = ({ folders, files, cleanUp, openPicture }) => {
  // A decoded photo is large, so only one is open at a time.
  const queue = pLimit(1);

  const open = async ({ original, pixels }) =>
    openPicture(await folders.originals.file(original), pixels);

  const writeJpegs = async (picture, recipe, kinds) => {
    try {
      const jpegs = await picture.draw({
        crop: cropOf(picture, recipe),
        turns: recipe.turns,
        matrix: colorMatrixOf(recipe.filter),
        sizes: kinds.map((kind) => PHOTO_SIZES[kind]),
        quality: JPEG_QUALITY,
      });
      await Promise.all(kinds.map((kind, index) => files.write(recipe.key, kind, jpegs[index])));
    } finally {
      picture.close();
    }
  };

  return {
    make: (recipe) => queue(async () => writeJpegs(await open(recipe), recipe, KINDS)),

    // Makes one size of a finished photo from its other size.
    resize: (key, { from, to }) =>
      queue(async () => {
        const { width, height } = PHOTO_SIZES[from];
        const picture = await openPicture(await files.file(key, from), width * height);
        await writeJpegs(picture, { ...CENTRED, key, filter: "none" }, [to]);
      }),

    // The whole original, small, in any filter. It stays decoded until it is closed.
    openPreviews: async (recipe) => {
      const picture = await open(recipe);
      const size = { width: picture.width, height: picture.height };
      const id = cleanUp.newFileId();
      const drawn = new Map();
      const nameOf = (filter) => `${id}.${filter}.jpg`;

      const draw = async (filter) => {
        const [jpeg] = await picture.draw({
          crop: { x: 0, y: 0, ...size },
          turns: 0,
          matrix: colorMatrixOf(filter),
          sizes: [scaledSize(size, PREVIEW_SIDE / Math.max(size.width, size.height))],
          quality: JPEG_QUALITY,
        });
        await folders.previews.write(nameOf(filter), jpeg);
        return folders.previews.uri(nameOf(filter));
      };

      return {
        size,
        uriOf: (filter) => drawn.get(filter) ?? drawn.set(filter, draw(filter)).get(filter),
        close: async () => {
          await Promise.allSettled([...drawn.values()]);
          picture.close();
          await Promise.allSettled([...drawn.keys()].map(nameOf).map(folders.previews.remove));
        },
      };
    },
  };
};
