import { FILTERS } from "@ramen-log/domain/records/fields";
import { Directory, File, Paths } from "expo-file-system";
import { Image } from "expo-image";

import { findDraft } from "@/database/drafts";
import { findRecipe } from "@/database/photoRecipes";
import { pickPhotos, saveToLibrary } from "@/device/photoLibrary";

import { writeCacheFile } from "./support/fakes/cacheFiles";
import { launchImageLibraryAsync, pickerResultOf } from "./support/fakes/imagePicker";
import { Asset, libraryPermission, requestPermissionsAsync } from "./support/fakes/mediaLibrary";
import { openPhotoAccount } from "./support/photoAccount";

const { exifOf, formatOf, halfClearPicture, layoutOf, looksLike, quartersPicture } = host.pictures;
const { ORIENTATIONS, SAVED_FORMATS, UPRIGHT } = host.pictures;

let account;

beforeEach(async () => {
  jest.spyOn(Image, "clearMemoryCache").mockResolvedValue(true);
  account = await openPhotoAccount();
});
afterEach(() => account.photos.close());

const keyOf = async (draftId) => (await findDraft(account.journal, draftId)).content.photoKey;

const savedPicture = async (draftId, kind = "photo") => {
  const key = await keyOf(draftId);
  await account.photos.whenPrepared(key);
  return Buffer.from(await account.photos.files.read(key, kind));
};

const pick = async (picture, filter = "none") => {
  launchImageLibraryAsync.mockResolvedValueOnce(pickerResultOf(picture));
  const [picked] = await pickPhotos(1);
  return (await account.photos.importOne(picked, { filter })).draftId;
};

test.each(FILTERS)("a shot has the %s filter in both of its sizes", async (filter) => {
  const frame = await host.bowlPicture();
  const shot = { file: writeCacheFile(frame), pixels: 1600 * 1200 };
  const draftId = await account.photos.keepShot(shot, { filter });
  for (const kind of ["photo", "thumbnail"]) {
    const jpeg = await savedPicture(draftId, kind);
    expect(await formatOf(jpeg)).toEqual(SAVED_FORMATS[kind]);
    expect(await looksLike(filter, jpeg, frame)).toBe(true);
  }
});

test.each(ORIENTATIONS)("orientation %i comes out upright, with no EXIF", async (orientation) => {
  const exif = exifOf({ taken: "2022:03:05 12:10:00", lat: 35, lng: 139 });
  const picture = await quartersPicture({ width: 600, height: 900, orientation, exif });
  const jpeg = await savedPicture(await pick(picture));
  expect(await formatOf(jpeg)).toEqual(SAVED_FORMATS.photo);
  expect(await layoutOf(jpeg)).toEqual({ corners: UPRIGHT, isRound: true });
});

test("transparency becomes white, whatever the filter", async () => {
  const { corners } = await layoutOf(
    await savedPicture(await pick(await halfClearPicture(), "warm")),
  );
  expect([corners[1], corners[3]]).toEqual(["white", "white"]);
});

test("a photo is turned clockwise and its frame moved, from the original", async () => {
  const draftId = await pick(await quartersPicture({ width: 1500, height: 500 }), "mono");
  const adjust = async (choices) => {
    const recipe = await findRecipe(account.journal, await keyOf(draftId));
    await account.photos.adjust(draftId, { ...recipe, ...choices });
    return layoutOf(await savedPicture(draftId));
  };
  expect(await adjust({ turns: 1, filter: "none" })).toEqual({
    corners: ["blue", "red", "yellow", "green"],
    isRound: true,
  });
  expect((await adjust({ pan: 0 })).corners).toEqual(["blue", "red", "blue", "red"]);
});

test("a photo outlives the cache and a move of the documents folder", async () => {
  const key = await keyOf(await pick(await quartersPicture()));
  Paths.cache.list().forEach((entry) => entry.delete());
  const moved = new Directory(Paths.document, "after-update");
  moved.create();
  await new Directory(Paths.document, "photos").move(moved);
  const document = jest.spyOn(Paths, "document", "get").mockReturnValue(moved);

  const uri = await account.photos.uriOf(key, "photo");
  expect(uri).toContain("after-update");
  expect(await formatOf(Buffer.from(await new File(uri).bytes()))).toEqual(SAVED_FORMATS.photo);
  expect(await account.photos.files.formPart(key, "photo")).toMatchObject({ uri });
  document.mockRestore();
});

test("nothing is left in the cache, and an erase leaves no picture anywhere", async () => {
  const cached = Paths.cache.list().length;
  await pick(await quartersPicture());
  expect(Paths.cache.list()).toHaveLength(cached);

  await account.photos.erase();
  expect(new Directory(Paths.document, "photos", account.key).list()).toEqual([]);
  expect(Image.clearMemoryCache).toHaveBeenCalled();
});

test("saving to the library asks only to write, and names a refusal", async () => {
  libraryPermission.grants = false;
  await expect(saveToLibrary("file:///a.jpg")).rejects.toMatchObject({ code: "library_denied" });
  libraryPermission.grants = true;
  await saveToLibrary("file:///b.jpg");
  expect(requestPermissionsAsync).toHaveBeenLastCalledWith(true, ["photo"]);
  expect(Asset.create.mock.calls).toEqual([["file:///b.jpg"]]);
});
