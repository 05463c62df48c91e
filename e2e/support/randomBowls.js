import { FILTERS, SOUP_TYPES } from "@ramen-log/domain/records/fields";
import fc from "fast-check";

const text = fc
  .array(fc.constantFrom(..."=<>\"'/,;\n &a麺が🍜"), { maxLength: 12 })
  .map((characters) => `${characters.join("")}軒`.trim());
const degrees = (most) => fc.integer().map((value) => (value / (2 ** 31 + 1)) * most);

// Any bowl, in the form that an account's addBowls takes.
export const anyBowl = fc.record({
  ...{ shopName: text, shopReading: text, dish: text, memo: text, placeId: fc.option(text) },
  ...{ isFavorite: fc.boolean(), atHome: fc.boolean(), placeIsApproximate: fc.boolean() },
  soupType: fc.constantFrom(...SOUP_TYPES),
  soupTags: fc.uniqueArray(text, { maxLength: 8 }),
  stars: fc.integer({ min: 1, max: 5 }),
  eatenAt: fc.integer({ min: -1e12, max: 4e12 }).map((ms) => new Date(ms).toISOString()),
  eatenOffset: fc.option(fc.integer({ min: -720, max: 840 })),
  lat: degrees(90),
  lng: degrees(180),
  filter: fc.constantFrom(...FILTERS),
  photo: fc.boolean(),
});

export const randomBowls = (count, seed) => fc.sample(anyBowl, { numRuns: count, seed });

// What the server holds for an account, with the bytes of each photo in place of its key.
export const readWholeDiary = async (account) => {
  const withPictures = async ({ photoKey, ownerId, ...bowl }) => {
    const read = async (kind) => (await account.readPhoto(photoKey, kind)).toString("base64");
    return { ...bowl, pictures: photoKey && [await read("photo"), await read("thumbnail")] };
  };
  const bowls = await Promise.all((await account.listBowls()).map(withPictures));
  return bowls.sort((a, b) => a.id.localeCompare(b.id));
};
