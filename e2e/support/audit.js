import { expect, expectAccessible, screenshot, test } from "./fixtures.js";
import { doubleText } from "./largeText.js";
import { findLayoutFaults } from "./layoutFaults.js";
import { onScreen } from "./screens.js";

// These must be in view without scrolling, wherever they appear.
const MAIN_ACTIONS = [
  "sign-in",
  "shutter",
  "save",
  "confirm",
  "log-again",
  "got-it",
  "friend-code",
];

const expectSoundLayout = (page) => expect.poll(() => page.evaluate(findLayoutFaults)).toEqual([]);

const switchScheme = async (page, colorScheme) => {
  const ground = () => page.evaluate(() => getComputedStyle(document.body).backgroundColor);
  const before = await ground();
  await page.emulateMedia({ colorScheme });
  await expect.poll(ground).not.toBe(before);
};

// Checks what is on show in light and in dark, then with text at 200%. It starts and ends in light.
export const audit = (page, name) =>
  test.step(name, async () => {
    await expectAccessible(page);
    await expectSoundLayout(page);
    await switchScheme(page, "dark");
    await expectAccessible(page);
    await switchScheme(page, "light");

    const undo = await page.evaluateHandle(doubleText);
    await expectSoundLayout(page);
    for (const testId of MAIN_ACTIONS) {
      for (const action of await onScreen(page, testId).all()) {
        await expect(action).toBeInViewport({ ratio: 0.99 });
      }
    }
    await screenshot(page, `large-${name}`);
    await undo.evaluate((restore) => void restore());
  });
