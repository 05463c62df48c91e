import "./support/hermes";

import { Buffer } from "node:buffer";

import { FILTERS } from "@ramen-log/domain/records/fields";
import { JPEG_QUALITY, PHOTO_SIZES } from "@ramen-log/domain/records/photoSizes";
import { Directory, File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { Platform } from "react-native";

import { findDraft } from "@/database/drafts";
import { findRecipe } from "@/database/photoRecipes";
import { openPicture } from "@/device/imaging";
import { pickPhotos, saveToLibrary } from "@/device/photoLibrary";
import { colorMatrixOf } from "@/photos/filters";
import { CENTRED, cropOf } from "@/photos/framing";

import { filesUnder, readFile, writeCacheFile } from "./support/fakes/cacheFiles";
import { launchImageLibraryAsync, pickerResultOf } from "./support/fakes/imagePicker";
import { Asset, libraryPermission, requestPermissionsAsync } from "./support/fakes/mediaLibrary";
import { openPhotoAccount } from "./support/photoAccount";

const { exifOf, formatOf, halfClearPicture, layoutOf, looksLike, quartersPicture } = host.pictures;
const { colorErrorOf, ORIENTATIONS, SAVED_FORMATS, UPRIGHT } = host.pictures;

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
  const shot = { file: writeCacheFile("Camera", frame), pixels: 1600 * 1200 };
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

test.each(["srgb", "p3"])("a photo in %s keeps its colours", async (icc) => {
  const jpeg = await savedPicture(await pick(await quartersPicture({ icc })));
  expect(await colorErrorOf(jpeg)).toBeLessThan(5);
});

test("a picker's .jpeg is cut as a JPEG, not as a slow PNG, and keeps its colours", async () => {
  const uri = writeCacheFile("ImagePicker", await quartersPicture({ icc: "p3" }), "jpeg");
  const picture = await openPicture(uri, { pixels: 1 });
  const write = jest.spyOn(File.prototype, "write");
  const [jpeg] = await picture.draw({
    crop: cropOf(picture, CENTRED),
    turns: 0,
    matrix: colorMatrixOf("none"),
    sizes: [PHOTO_SIZES.photo],
    quality: JPEG_QUALITY,
  });
  const written = write.mock.contexts.map((file) => file.uri.split(".").at(-1));
  write.mockRestore();
  expect(written).toEqual(["jpeg"]);
  expect(await colorErrorOf(Buffer.from(jpeg))).toBeLessThan(5);
});

test("a photo of 54 megapixels is decoded smaller, and leaves no cached copy", async () => {
  const clearDiskCache = jest.spyOn(Image, "clearDiskCache").mockResolvedValue(true);
  const release = jest.fn();
  jest
    .spyOn(Image, "loadAsync")
    .mockImplementationOnce(async ({ uri }, { maxWidth, maxHeight }) => {
      const reduced = host.sharp(readFile(uri)).resize(maxWidth, maxHeight, { fit: "inside" });
      return { pixels: await reduced.raw().toBuffer({ resolveWithObject: true }), release };
    });
  const large = await host
    .sharp(await quartersPicture())
    .resize(8500)
    .toBuffer();
  const jpeg = await savedPicture(await pick(large));
  expect(await formatOf(jpeg)).toEqual(SAVED_FORMATS.photo);
  expect(await layoutOf(jpeg)).toEqual({ corners: UPRIGHT, isRound: true });
  expect(release).toHaveBeenCalledTimes(1);
  expect(clearDiskCache).toHaveBeenCalled();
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

test("on a full disk a shot waits, whatever words the phone has for it", async () => {
  const file = writeCacheFile("Camera", await host.bowlPicture());
  const fullDisk = [
    jest.spyOn(Paths, "availableDiskSpace", "get").mockReturnValue(4096),
    jest.spyOn(File.prototype, "write").mockImplementation(() => {
      throw new Error("十分な空き領域がないため、ファイルを保存できません。");
    }),
  ];
  const draftId = await account.photos.keepShot({ file, pixels: 1 }, { filter: "none" });
  await expect(savedPicture(draftId)).rejects.toMatchObject({ code: "disk_full" });
  await expect(account.photos.files.write("key", "photo", new Uint8Array(9))).rejects.toMatchObject(
    { code: "disk_full" },
  );

  fullDisk.forEach((spy) => spy.mockRestore());
  expect(await formatOf(await savedPicture(draftId))).toEqual(SAVED_FORMATS.photo);
});

test("nothing is left in the cache, and an erase leaves no picture anywhere", async () => {
  await pick(await quartersPicture());
  expect(filesUnder(Paths.cache)).toEqual([]);

  await account.photos.erase();
  expect(new Directory(Paths.document, "photos", account.key).list()).toEqual([]);
  expect(Image.clearMemoryCache).toHaveBeenCalled();
});

test("picks that a kill left in the cache go at the next start", async () => {
  writeCacheFile("ImagePicker", await quartersPicture());
  await account.photos.close();
  account = await openPhotoAccount();
  expect(filesUnder(Paths.cache)).toEqual([]);
});

test("saving to the library asks only to write, and names a refusal", async () => {
  const version = jest.spyOn(Platform, "Version", "get").mockReturnValue(32);
  libraryPermission.grants = false;
  await expect(saveToLibrary("file:///a.jpg")).rejects.toMatchObject({ code: "library_denied" });
  libraryPermission.grants = true;
  await saveToLibrary("file:///b.jpg");
  expect(requestPermissionsAsync).toHaveBeenLastCalledWith(true, []);
  expect(Asset.create.mock.calls).toEqual([["file:///b.jpg"]]);

  // On Android 13 the only thing to refuse is photos' positions, which saving does not need.
  version.mockReturnValue(33);
  libraryPermission.grants = false;
  libraryPermission.status = "denied";
  await saveToLibrary("file:///c.jpg").catch(() => {});
  expect(Asset.create).toHaveBeenCalledTimes(Platform.OS === "android" ? 2 : 1);
  version.mockRestore();
});

test("only Android asks for photos' positions, once, and its picker is given no limit", async () => {
  const isAndroid = Platform.OS === "android";
  Object.assign(libraryPermission, { grants: false, status: "undetermined" });
  requestPermissionsAsync.mockClear();
  await pickPhotos(1);
  await pickPhotos(2000);
  expect(requestPermissionsAsync).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
  expect(launchImageLibraryAsync.mock.lastCall[0]).toMatchObject({
    legacy: true,
    allowsMultipleSelection: true,
    selectionLimit: isAndroid ? 0 : 2000,
  });
});
