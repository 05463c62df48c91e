import { expect, expectAccessible, screenshot, test } from "./fixtures.js";

const TOUCH_TARGET = 44;

// Runs in the page. Only the top dialog, or else the uncovered screen, can be used.
const findLayoutFaults = (touchTarget) => {
  const CONTROLS =
    "button, a[href], input, textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]";
  const root = [...document.querySelectorAll("[aria-modal=true]")].at(-1) ?? document.body;
  const shown = (selector) =>
    [...root.querySelectorAll(selector)].filter(
      (element) => element.checkVisibility() && !element.closest("[aria-hidden=true]"),
    );
  const nameOf = (element) => (element.ariaLabel || element.textContent).slice(0, 40);
  const pansSideways = (element) =>
    element !== root &&
    (element.matches(".leaflet-container") ||
      getComputedStyle(element).overflowX === "auto" ||
      pansSideways(element.parentElement));

  const small = shown(CONTROLS).filter((element) => {
    const { width, height } = element.getBoundingClientRect();
    return Math.round(Math.min(width, height)) < touchTarget;
  });
  const outside = shown(`${CONTROLS}, [dir=auto]`).filter((element) => {
    const { left, right } = element.getBoundingClientRect();
    return (left < -1 || right > innerWidth + 1) && !pansSideways(element);
  });
  return [
    ...small.map((element) => `Smaller than a thumb: ${nameOf(element)}`),
    ...outside.map((element) => `Past the screen's edge: ${nameOf(element)}`),
    ...(document.documentElement.scrollWidth > innerWidth ? ["The page scrolls sideways"] : []),
  ];
};

// Runs in the page, and gives the function that undoes it. A browser has no setting that scales
// text given in pixels, so this does what a phone's does: text grows and icons stay.
const doubleText = () => {
  const rules = [...document.querySelectorAll("[dir=auto], input, textarea")]
    .map((element, index) => ({ element, index, style: getComputedStyle(element) }))
    .filter(({ style }) => !/material/i.test(style.fontFamily))
    .map(({ element, index, style: { fontSize, lineHeight } }) => {
      element.dataset.scaled = index;
      const line = lineHeight === "normal" ? lineHeight : `calc(2 * ${lineHeight})`;
      return `[data-scaled="${index}"] { font-size: calc(2 * ${fontSize}) !important; line-height: ${line} !important }`;
    });
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(rules.join("\n"));
  document.adoptedStyleSheets = [sheet];
  return () => (document.adoptedStyleSheets = []);
};

const expectSoundLayout = (page) =>
  expect.poll(() => page.evaluate(findLayoutFaults, TOUCH_TARGET)).toEqual([]);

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
    await screenshot(page, `large-${name}`);
    await undo.evaluate((restore) => restore());
  });
