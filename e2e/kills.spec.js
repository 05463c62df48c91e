import fc from "fast-check";

import { expect, test } from "./support/fixtures.js";
import { storedFiles } from "./support/photos.js";
import { fillBowl, onScreen, saveBowl, startBowl } from "./support/screens.js";

const KILLS = 50;
const STEPS = [
  (page) => onScreen(page, "shutter").click(),
  (page) => onScreen(page, "shop-name").waitFor(),
  (page, shopName) => fillBowl(page, { shopName, stars: 4 }),
  (page) => onScreen(page, "save").click(),
  (page) => page.getByTestId("save").waitFor({ state: "detached" }),
];
const SHOWN = 2;
const SAVED = 5;

// Most kills fall in the two windows where something is being written.
const MOMENTS = fc.sample(
  fc.record({ steps: fc.constantFrom(1, 1, 1, 2, 2, 3, 4, 4, 5), delayMs: fc.nat(120) }),
  { seed: 50, numRuns: KILLS, unbiased: true },
);

test.use({ permissions: ["camera"] });

// The page's process ends with no chance to finish anything.
const killAndReopen = async (page) => {
  const crashed = page.waitForEvent("crash");
  page.goto("chrome://kill").catch(() => {});
  await crashed;
  const reopened = await page.context().newPage();
  await page.close();
  await reopened.goto("/");
  return reopened;
};

// One more draft is parked first, so that the shelf is sure to show and can be counted.
const finishDrafts = async (page) => {
  await startBowl(page);
  await page.reload();
  await onScreen(page, "draft-row").first().waitFor();
  const [heading = "1"] = await onScreen(page, "draft-count").allTextContents();
  for (let left = parseInt(/\d+/.exec(heading), 10); left > 0; left--) {
    if (left > 1)
      await expect(onScreen(page, "draft-count")).toHaveText(new RegExp(`\\b${left}\\b`));
    else await expect(onScreen(page, "draft-row")).toHaveCount(1);
    await onScreen(page, "draft-row").first().click();
    await fillBowl(page, { shopName: "Finished later", stars: 3 });
    await saveBowl(page);
  }
};

test(`${KILLS} kills between shutter and Save lose, double and strand nothing`, async ({
  openApp,
  account,
}) => {
  test.setTimeout(900_000);
  let page = await openApp();
  const rounds = [];
  for (const [index, { steps, delayMs }] of MOMENTS.entries()) {
    const round = { steps, shopName: `Round ${index}`, from: new Date().toISOString() };
    await onScreen(page, "open-camera").last().click();
    await onScreen(page, "torch").waitFor();
    for (const step of STEPS.slice(0, steps)) await step(page, round.shopName);
    await page.waitForTimeout(delayMs);
    page = await killAndReopen(page);
    rounds.push({ ...round, to: new Date().toISOString() });
  }
  await finishDrafts(page);

  const aiko = await account();
  const mismatch = async () => {
    const named = (await aiko.listBowls()).flatMap(({ photoKey }) => [
      `${photoKey}.photo.jpg`,
      `${photoKey}.thumbnail.jpg`,
    ]);
    const stored = [...(await storedFiles(page, "own")), ...(await storedFiles(page, "originals"))];
    return [
      ...named.filter((name) => !stored.includes(name)),
      ...stored.filter((name) => !named.includes(name)),
    ];
  };
  await expect.poll(mismatch).toEqual([]);

  const bowls = await aiko.listBowls();
  for (const { steps, shopName, from, to } of rounds) {
    const ofRound = bowls.filter(({ eatenAt }) => eatenAt >= from && eatenAt < to);
    expect(steps >= SHOWN ? [1] : [0, 1], shopName).toContain(ofRound.length);
    if (steps === SAVED) expect(ofRound[0].shopName).toBe(shopName);
  }
});
