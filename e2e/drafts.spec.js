import { audit } from "./support/audit.js";
import { editBowl, photoFile } from "./support/editor.js";
import { expect, test } from "./support/fixtures.js";
import { startBatch, storedFiles, syncedBowl } from "./support/photos.js";
import { bowlRow, fillBowl, onScreen, saveBowl, searchFor } from "./support/screens.js";

test.use({ viewport: { width: 360, height: 640 } });

const tapEach = async (page, ...controls) => {
  for (const control of controls) await onScreen(page, control).click();
};

test("an unsaved edit outlasts a search, the bowl's own page, and Delete with Undo", async ({
  page,
  openApp,
  account,
}) => {
  const user = await account();
  await user.addBowls([{ shopName: "月影" }, { shopName: "凪" }]);
  await openApp();
  await bowlRow(page, "凪").waitFor();
  await searchFor(page, "月影");
  await editBowl(page, "月影");
  await fillBowl(page, { memo: "書きかけ" });
  await tapEach(page, "back", "bowl-favourite", "back");
  await expect(onScreen(page, "draft-row")).toBeInViewport();

  await tapEach(page, "draft-row");
  await expect(onScreen(page, "favourite")).toBeChecked();
  await fillBowl(page, { memo: "書きかけ、続き" });
  await tapEach(page, "favourite", "editor-delete", "confirm");
  await page.getByRole("button", { name: "Undo" }).click();
  await tapEach(page, "draft-row");
  await expect(onScreen(page, "memo")).toHaveValue("書きかけ、続き");

  await onScreen(page, "eaten-at").fill("2072-04-01T12:00");
  await tapEach(page, "save");
  await expect(page.getByRole("dialog")).toContainText(/in the future.*Apr 1, 2072/);
  await tapEach(page, "confirm-cancel");
  await onScreen(page, "eaten-at").fill("2022-04-01T12:00");
  await saveBowl(page);
  expect(await syncedBowl(user, ({ memo }) => memo !== "")).toMatchObject({
    memo: "書きかけ、続き",
    isFavorite: false,
    eatenAt: "2022-04-01T03:00:00.000Z",
  });
});

test("the visit note opens the shop, from which Edit returns to the open form", async ({
  page,
  openApp,
  account,
}) => {
  const user = await account();
  const earlier = { shopName: "月影", dish: "塩そば", eatenAt: "2025-03-01T03:00:00.000Z" };
  await user.addBowls([{ shopName: "月影", dish: "特製" }, earlier]);
  await openApp();
  await editBowl(page, "特製");
  await tapEach(page, "shop-suggestion", "visit-note");
  await expect(onScreen(page, "shop-page")).toContainText("塩そば");
  await onScreen(page, "shop-bowl").first().click();
  await tapEach(page, "edit-bowl");
  await expect(page.getByTestId("shop-page")).toHaveCount(0);
  await expect(page.getByTestId("save")).toHaveCount(1);
  await fillBowl(page, { stars: 1 });
  await saveBowl(page);
  expect(await syncedBowl(user, ({ stars }) => stars === 1)).toMatchObject({ dish: "特製" });
});

test("a pile of drafts is counted, skipped through, listed and discarded together", async ({
  page,
  openApp,
}) => {
  const heading = (name) => expect(page.getByRole("heading", { name, exact: true })).toBeVisible();
  const dated = [1, 2, 3, 4].map((day) => photoFile({ taken: `2022:03:0${day} 12:10:00` }));
  await openApp();
  await startBatch(page, await Promise.all([...dated, photoFile()]));
  await expect(onScreen(page, "draft-count")).toHaveText("5 drafts");
  await tapEach(page, "all-drafts");
  const rows = onScreen(page, "draft-row");
  await expect(rows).toHaveText([/The date is a guess/, /Mar 4/, /Mar 3/, /Mar 2/, /Mar 1/]);

  await tapEach(page, "start-drafts");
  await heading("1 of 5");
  await tapEach(page, "skip-draft");
  await heading("2 of 5");
  await fillBowl(page, { shopName: "月影", stars: 4 });
  await tapEach(page, "save");
  await heading("3 of 5");
  await expect(onScreen(page, "saved-line")).toHaveText("Saved. 4 drafts left.");
  await audit(page, "editor-in-pile");

  await tapEach(page, "back");
  await heading("4 drafts");
  await rows.last().click();
  await fillBowl(page, { shopName: "凪", stars: 4 });
  await saveBowl(page);
  await expect(page.getByText("Saved. 3 drafts left.")).toBeVisible();

  await tapEach(page, "all-drafts");
  await expect(rows).toHaveCount(3);
  for (const at of [0, 2]) await onScreen(page, "select-draft").nth(at).click();
  await audit(page, "drafts");
  await tapEach(page, "discard-drafts", "confirm");
  await expect(rows).toHaveText([/Mar 3/]);
  await tapEach(page, "select-all-drafts", "discard-drafts", "confirm");
  await heading("No drafts");
  await expect.poll(() => storedFiles(page, "own")).toHaveLength(4);
});
