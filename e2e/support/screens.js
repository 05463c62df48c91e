export const DEFAULT_USER = "Aiko";

// Screens that are covered or in another tab stay in the page, hidden from screen readers.
export const onScreen = (page, testId) =>
  page.locator(`[data-testid="${testId}"]:visible:not([aria-hidden="true"] *)`);

// On the local provider's page. A popup closes itself, which can be before a click reports back.
export const giveName = async (page, name = DEFAULT_USER) => {
  await page.locator("input[name=name]").fill(name);
  await page.locator("form").evaluate((form) => setTimeout(() => form.requestSubmit()));
};

export const openSignInPopup = async (page) => {
  const popupOpened = page.waitForEvent("popup");
  await onScreen(page, "sign-in").click();
  const popup = await popupOpened;
  await popup.locator("input[name=name]").waitFor();
  return popup;
};

export const signIn = async (page, name) => {
  await giveName(await openSignInPopup(page), name);
  await onScreen(page, "tab-home").waitFor();
};

export const openTab = (page, tab) => onScreen(page, `tab-${tab}`).click();

// Out of airplane mode again, which starts a sync.
export const reconnect = async (page) => {
  await page.context().setOffline(true);
  await page.waitForFunction(() => !navigator.onLine);
  await page.context().setOffline(false);
};

export const signOut = async (page) => {
  await openTab(page, "settings");
  await onScreen(page, "sign-out").click();
  await onScreen(page, "confirm").click();
  await onScreen(page, "sign-in").waitFor();
};

// From a tab to the editor. `photo` is a file to pick in place of a shot.
export const startBowl = async (page, { filter, photo } = {}) => {
  await onScreen(page, "open-camera").last().click();
  if (filter) await onScreen(page, `filter-${filter}`).click();
  if (photo) {
    const chooserOpened = page.waitForEvent("filechooser");
    await onScreen(page, "pick-photo").click();
    await (await chooserOpened).setFiles(photo);
  } else {
    await onScreen(page, "shutter").click();
  }
  await onScreen(page, "shop-name").waitFor();
};

// A known shop that fills itself in replaces the input, which can be between focus and typing.
const typeShopName = async (page, shopName) => {
  const input = onScreen(page, "shop-name");
  await input.fill(shopName);
  if ((await input.inputValue()) !== shopName) await input.fill(shopName);
};

export const fillBowl = async (page, { shopName, stars, soupType, memo, isFavorite }) => {
  if (shopName !== undefined) await typeShopName(page, shopName);
  if (stars) await onScreen(page, `star-${stars}`).click();
  if (soupType) await onScreen(page, `soup-${soupType}`).click();
  if (memo !== undefined) await onScreen(page, "memo").fill(memo);
  if (isFavorite) await onScreen(page, "favourite").click();
};

export const saveBowl = async (page) => {
  await onScreen(page, "save").click();
  await page.getByTestId("save").waitFor({ state: "detached" });
};

export const logBowl = async (page, bowl) => {
  await startBowl(page, bowl);
  await fillBowl(page, { stars: 4, ...bowl });
  await saveBowl(page);
};

export const searchFor = (page, query) => onScreen(page, "search").fill(query);

export const bowlRow = (page, text) => onScreen(page, "bowl-row").filter({ hasText: text });
