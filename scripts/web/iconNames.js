const STRING = /"([a-z0-9-]+)"/g;
const TEMPLATE = /`([a-z0-9-]*)\$\{[^}`]+\}([a-z0-9-]*)`/g;

// The names of `iconNames` that `source` can make: its strings, and each of them put into each of
// its templates, such as `${icon}-outline`. A string that only happens to name an icon costs little.
export const iconsNamedIn = (source, iconNames) => {
  const strings = [...source.matchAll(STRING)].map(([, text]) => text);
  const filled = [...source.matchAll(TEMPLATE)].flatMap(([, before, after]) =>
    strings.map((text) => before + text + after),
  );
  const named = new Set([...strings, ...filled]);
  return iconNames.filter((name) => named.has(name));
};
