import { expect } from "@playwright/test";

import { onScreen } from "./screens.js";

export const fileOf = (buffer, name = "photo.jpg") => ({ name, mimeType: "image/jpeg", buffer });

export const pickFiles = async (page, testId, files) => {
  const chooserOpened = page.waitForEvent("filechooser");
  await onScreen(page, testId).click();
  await (await chooserOpened).setFiles(files);
};

// From a tab, through the camera screen.
export const startBatch = async (page, files) => {
  await onScreen(page, "open-camera").last().click();
  await pickFiles(page, "pick-photo", files);
};

// The bowl as the server has it, with its two JPEGs. `wanted` is its shop's name, or a test of it.
export const syncedBowl = async (account, wanted) => {
  const isWanted = typeof wanted === "string" ? (bowl) => bowl.shopName === wanted : wanted;
  const find = async () => (await account.listBowls()).find(isWanted);
  await expect.poll(find, { intervals: [100] }).toBeDefined();
  const bowl = await find();
  const read = (kind) => bowl.photoKey && account.readPhoto(bowl.photoKey, kind);
  return { ...bowl, photo: await read("photo"), thumbnail: await read("thumbnail") };
};

// The names in one of the signed-in account's photo folders, sorted.
export const storedFiles = (page, folder) =>
  page.evaluate(async (suffix) => {
    const resultOf = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const found = (await indexedDB.databases()).find(({ name }) => name.endsWith(suffix));
    if (!found) return [];
    const database = await resultOf(indexedDB.open(found.name));
    const names = await resultOf(database.transaction("files").objectStore("files").getAllKeys());
    database.close();
    return names;
  }, `/${folder}`);
