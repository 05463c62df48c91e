import { expect } from "@playwright/test";

import { fileOf } from "./photos.js";
import { bowlRow, onScreen } from "./screens.js";
import { exifOf, quartersPicture } from "./testPictures.js";

// Counts what really reaches the page from here on.
export const countInput = async (page) => {
  await page.evaluate(() => {
    window.inputCounts = { pointerdown: 0, keydown: 0, input: 0 };
    for (const type of Object.keys(window.inputCounts)) {
      addEventListener(type, () => (window.inputCounts[type] += 1), true);
    }
  });
  return () => page.evaluate(() => window.inputCounts);
};

export const tapsOnly = (count) => ({ pointerdown: count, keydown: 0, input: 0 });

// From the next page load, every request for a position waits for deliverFix.
export const holdBackFixes = (page) =>
  page.addInitScript(() => {
    const waiting = [];
    navigator.geolocation.getCurrentPosition = (deliver) => waiting.push(deliver);
    window.deliverFix = (coords) => waiting.splice(0).map((deliver) => deliver({ coords })).length;
  });

// A good fix in Hokkaido, unless `coords` say otherwise.
export const deliverFix = (page, coords) => {
  const fix = { latitude: 43, longitude: 141, accuracy: 5, ...coords };
  return expect.poll(() => page.evaluate((at) => window.deliverFix(at), fix)).toBeGreaterThan(0);
};

export const editBowl = async (page, text) => {
  await bowlRow(page, text).first().click();
  await onScreen(page, "edit-bowl").click();
  await onScreen(page, "memo").waitFor();
};

// A library file that states what exifOf takes.
export const photoFile = async (tags = {}) => fileOf(await quartersPicture({ exif: exifOf(tags) }));
