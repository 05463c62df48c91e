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

// The distinct names and areas among which a search looks, so that a reading or a place is worked
// out once for a query, and not for each bowl. `names` are the `folded` of nameForms.
export const createLexicon = ({ names, areas, readings }) => {
  const tree = createTextTree(names);
  const areasByInitial = new Map();
  for (const area of areas) {
    for (const key of area.keys) {
      if (!areasByInitial.has(key[0])) areasByInitial.set(key[0], []);
      areasByInitial.get(key[0]).push({ key, area });
    }
  }
  let latinWords;
  const findLatinWords = () =>
    new Set(`${tree.joined} ${foldText(areas.map(({ en }) => en).join())}`.match(/[a-z]+/g));

  return {
    tree,
    hasReadings: Boolean(readings),
    stretchesReadAs: readings ? createNameReader(tree, readings) : () => [],
    areasStartingWith: (start) =>
      (areasByInitial.get(start[0]) ?? []).filter(({ key }) => key.startsWith(start)),
    hasLatinWord: (word) => (latinWords ??= findLatinWords()).has(word),
  };
};

export const EMPTY_LEXICON = createLexicon({ names: [], areas: [], readings: null });
