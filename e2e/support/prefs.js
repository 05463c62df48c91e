const readStored = async (page) =>
  JSON.parse(await page.evaluate(() => localStorage.prefs ?? "{}"));

export const readPrefs = async (page) => (await readStored(page)).state ?? {};

// As if an earlier run of the app had left these preferences.
export const relaunchWithPrefs = async (page, changes) => {
  const stored = await readStored(page);
  const text = JSON.stringify({ ...stored, state: { ...stored.state, ...changes } });
  await page.evaluate((prefs) => localStorage.setItem("prefs", prefs), text);
  await page.reload();
};
