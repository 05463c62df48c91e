import { expect, expectAccessible, screenshot, test } from "./support/fixtures.js";
import { giveName, onScreen, openSignInPopup, signIn, signOut } from "./support/screens.js";

test("acceptance 1: on a fresh install, signing in leads to an empty Home", async ({ page }) => {
  await page.goto("/");
  await expect(onScreen(page, "sign-in")).toHaveText("Sign in with Google");
  await expectAccessible(page);
  await screenshot(page, "sign-in");
  await signIn(page);
  await expect(page.getByText("No bowls yet")).toBeVisible();
  await expect.poll(() => page.context().pages().length).toBe(1);

  await page.reload();
  await expect(page.getByText("No bowls yet")).toBeVisible();
});

const WAYS_TO_CANCEL = {
  "closing the window": (popup) => popup.close(),
  "the provider's Cancel": (popup) =>
    popup.getByText("Cancel").evaluate((control) => setTimeout(() => control.click())),
};
for (const [way, cancel] of Object.entries(WAYS_TO_CANCEL)) {
  test(`cancelling by ${way} changes nothing`, async ({ page }) => {
    await page.goto("/");
    await cancel(await openSignInPopup(page));

    await expect(onScreen(page, "sign-in")).toBeEnabled();
    await expect(page.getByRole("alert")).toHaveCount(0);
    await signIn(page);
  });
}

const WITHOUT_POPUP = {
  "an app on an iPhone's Home Screen": () => (navigator.standalone = true),
  "a browser that blocks popups": () => (window.open = () => null),
};
for (const [where, pretend] of Object.entries(WITHOUT_POPUP)) {
  test(`${where} signs in within its own window`, async ({ page, context, server }) => {
    await page.addInitScript(pretend);
    await page.goto("/");
    const goToProvider = async () => {
      await onScreen(page, "sign-in").click();
      await page.locator("input[name=name]").waitFor();
    };
    for (const cancel of [() => page.goBack(), () => page.getByText("Cancel").click()]) {
      await goToProvider();
      await cancel();
      await expect(onScreen(page, "sign-in")).toBeEnabled();
      await expect(page.getByRole("alert")).toHaveCount(0);
    }

    await goToProvider();
    await giveName(page);
    await expect(page.getByText("No bowls yet")).toBeVisible();
    expect(context.pages()).toHaveLength(1);

    const cdp = await context.newCDPSession(page);
    const { entries, currentIndex } = await cdp.send("Page.getNavigationHistory");
    const urls = entries.map(({ url }) => url);
    expect(urls.slice(0, currentIndex + 1)).toEqual(["about:blank", `${server.url}/`]);
    expect(urls + (await page.evaluate(() => JSON.stringify(sessionStorage)))).not.toMatch(
      /id_token/,
    );
  });
}

const WAYS_TO_LOSE_THE_OPENER = {
  "was cut off from its opener": ({ popup }) => popup.evaluate(() => (window.opener = null)),
  "finds its opener reloaded": ({ page }) => page.reload(),
};
for (const [way, lose] of Object.entries(WAYS_TO_LOSE_THE_OPENER)) {
  test(`a popup that ${way} finishes the sign-in itself`, async ({ page }) => {
    await page.goto("/");
    const popup = await openSignInPopup(page);
    await lose({ page, popup });
    await giveName(popup);
    await expect(popup.getByText("No bowls yet")).toBeVisible();
  });
}

test("a network failure shows the retry message, and the retry works", async ({ page, server }) => {
  await page.goto("/");
  await onScreen(page, "sign-in").waitFor();
  await server.stop();
  await onScreen(page, "sign-in").click();
  await expect(page.getByRole("alert")).toContainText("Check your connection and try again");
  await expect.poll(() => page.context().pages().length).toBe(1);
  await expectAccessible(page);
  await screenshot(page, "sign-in-offline");

  await server.start();
  await signIn(page);
});

test("the return page, opened by itself, signs nobody in", async ({ page, server }) => {
  await page.goto("/signed-in#id_token=made-up&state=made-up", { waitUntil: "commit" });
  await expect(onScreen(page, "sign-in")).toBeVisible();
  expect(page.url()).toBe(`${server.url}/`);
});

test("a second tab waits for the first, and follows its sign-out", async ({ page, openApp }) => {
  await openApp();
  const secondTab = await page.context().newPage();
  await secondTab.goto("/");
  await expect(secondTab.getByText("Open in another tab")).toBeVisible();

  await signOut(page);
  await page.close();
  await expect(onScreen(secondTab, "sign-in")).toBeVisible();
});
