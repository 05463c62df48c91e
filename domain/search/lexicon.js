import { foldText } from "../text/fold.js";
import { createNameReader } from "./nameReader.js";
import { createTextTree } from "./textTree.js";

let readings;

// Gives null if the table cannot be fetched, as in a browser that is offline, and tries again at
// the next call.
export const loadReadings = async () =>
  (readings ??= await import("../generated/readings.js").then(
    (table) => table.default,
    () => null,
  ));

const openingOf = (text) => text.slice(0, 2);

const createNameSet = (scope, names, table) => {
  const trees = ["folded", "loosened", "respelled"].map((form) =>
    createTextTree(names.map((name) => name[form])),
  );
  const unrespelled = trees.slice(0, 2);
  return {
    scope,
    tree: trees[0],
    treesFor: ({ isRespelled }) => (isRespelled ? trees : unrespelled),
    stretchesReadAs: table ? createNameReader(trees[0], table) : () => [],
  };
};

// The distinct names and areas among which a search looks, so that a reading or a place is worked
// out once for a query, and not for each bowl. `shops` and `labels` are what nameForms gave.
export const createLexicon = ({ shops = [], labels = [], areas = [], readings: table }) => {
  const nameSets = [createNameSet("shop", shops, table), createNameSet("label", labels, table)];
  const areasByOpening = new Map();
  for (const area of areas) {
    for (const key of area.keys) {
      const opening = openingOf(key);
      if (!areasByOpening.has(opening)) areasByOpening.set(opening, []);
      areasByOpening.get(opening).push({ key, area });
    }
  }

  let latinWords;
  const findLatinWords = () => {
    const places = foldText(areas.map(({ en }) => en).join());
    return new Set([...nameSets.map(({ tree }) => tree.joined), places].join().match(/[a-z]+/g));
  };

  return {
    nameSets,
    hasReadings: Boolean(table),
    // Each {key, area} whose key has the same first two characters as the text.
    areasOpeningLike: (text) => areasByOpening.get(openingOf(text)) ?? [],
    hasLatinWord: (word) => (latinWords ??= findLatinWords()).has(word),
  };
};
