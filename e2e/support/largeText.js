// Runs in the page, and gives the function that undoes it. A browser has no setting that scales
// text given in pixels, so this does what a phone's does: each text doubles, unless its props limit
// that. The browser build drops those props, so they are read from React's tree.
export const doubleText = () => {
  const scaleOf = (fiber) => {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return Math.min(maxFontSizeMultiplier, 2);
    const isAnotherElement = typeof fiber.return.type === "string";
    return isAnotherElement ? 2 : scaleOf(fiber.return);
  };
  const fiberOf = (element) =>
    element[Object.keys(element).find((key) => key.startsWith("__reactFiber"))];

  const rules = [...document.querySelectorAll("[dir=auto], input, textarea")]
    .filter(fiberOf)
    .map((element, index) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const scale = scaleOf(fiberOf(element));
      const line = lineHeight === "normal" ? lineHeight : `calc(${scale} * ${lineHeight})`;
      element.dataset.scaled = index;
      return `[data-scaled="${index}"] { font-size: calc(${scale} * ${fontSize}) !important; line-height: ${line} !important }`;
    });
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(rules.join("\n"));
  document.adoptedStyleSheets = [sheet];
  return () => (document.adoptedStyleSheets = []);
};
