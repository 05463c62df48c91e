// Runs in the page. Only the top dialog, or else the uncovered screen, can be used.
export const findLayoutFaults = () => {
  const TOUCH_TARGET = 44;
  const CONTROLS =
    "button, a[href], input, textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]";
  const TEXTS = "[dir=auto]";
  const FIELDS = "input, textarea";
  const root = [...document.querySelectorAll("[aria-modal=true]")].at(-1) ?? document.body;
  const shown = (selector) =>
    [...root.querySelectorAll(selector)].filter(
      (element) => element.checkVisibility() && !element.closest("[aria-hidden=true]"),
    );
  const nameOf = (element) => (element.ariaLabel || element.textContent).slice(0, 40);
  const boxOf = (element) => element.getBoundingClientRect();
  const scrolls = (element, axis) =>
    element.matches(".leaflet-container") || getComputedStyle(element)[axis] === "auto";
  // The boxes that must hold all of an element: those around it, up to the first that scrolls.
  const framesOf = ({ parentElement: frame }, axis) => {
    if (scrolls(frame, axis)) return [];
    return frame === root ? [root] : [frame, ...framesOf(frame, axis)];
  };

  const isSmall = (element) => {
    const { width, height } = boxOf(element);
    return Math.round(Math.min(width, height)) < TOUCH_TARGET;
  };
  // A field's floating label is moved onto its border on purpose.
  const spills = (axis, start, end) => (element) =>
    getComputedStyle(element).transform === "none" &&
    framesOf(element, axis)
      .map(boxOf)
      .filter(({ width, height }) => width * height > 0)
      .some(
        (frame) => boxOf(element)[start] < frame[start] - 1 || boxOf(element)[end] > frame[end] + 1,
      );
  // Glyphs may reach a little past their line. A text with an ellipsis or in a field needs one line.
  const losesLines = (element) => {
    const { webkitLineClamp, fontSize } = getComputedStyle(element);
    const showsAll = webkitLineClamp === "none" && !element.matches(FIELDS);
    const needed = showsAll
      ? element.scrollHeight - parseFloat(fontSize) / 2
      : parseFloat(fontSize);
    return needed > element.clientHeight;
  };
  const isSqueezed = (element) =>
    scrolls(element, "overflowY") &&
    element.clientHeight < Math.min(element.scrollHeight - 1, 2 * TOUCH_TARGET);

  const checks = [
    ["Smaller than a thumb", CONTROLS, isSmall],
    ["Wider than what holds it", `${CONTROLS}, ${TEXTS}`, spills("overflowX", "left", "right")],
    ["Taller than what holds it", `${CONTROLS}, ${TEXTS}`, spills("overflowY", "top", "bottom")],
    ["Too low for its lines", `${FIELDS}, ${TEXTS}`, losesLines],
    ["No room left to scroll in", "div", isSqueezed],
  ];
  return [
    ...checks.flatMap(([fault, selector, hasFault]) =>
      shown(selector)
        .filter(hasFault)
        .map((element) => `${fault}: ${nameOf(element)}`),
    ),
    ...(document.documentElement.scrollWidth > innerWidth ? ["The page scrolls sideways"] : []),
  ];
};
