import { areaOfDistrict, areasOfTown } from "./kinds/places.js";
import { createLexicon, loadReadings } from "./lexicon.js";
import { parseCorrectedQuery } from "./slips.js";
import { nameForms } from "./textForms.js";

// How a word matches a shop, as bits.
const [SPELLED, READ, PLACE, PLACE_BEGUN] = [1, 2, 4, 8];

const intersection = (some, others) => {
  const known = new Set(others);
  return some.filter((one) => known.has(one));
};

// Matches shops that are held in memory by the rules of the journal's search.
export const createNameMatcher = () => {
  const items = [];
  const names = [];
  const itemOfName = [];
  // Each area once, with the `indexes` of the items in it.
  const areas = new Map();
  const areasByPlace = new Map();
  let lexicon;

  const knownArea = (area) => {
    const id = area.keys.join();
    if (!areas.has(id)) areas.set(id, { ...area, indexes: [] });
    return areas.get(id);
  };

  const addPlace = (place, areasOf) => {
    if (!areasByPlace.has(place)) areasByPlace.set(place, [areasOf(place)].flat().map(knownArea));
    for (const { indexes } of areasByPlace.get(place)) {
      if (indexes[indexes.length - 1] !== items.length) indexes.push(items.length);
    }
  };

  const matchWord = ({ tree, treesFor }, word) => {
    const ways = new Uint8Array(items.length);
    const note = (inTree, { text }, way) =>
      inTree.forEachHolding(text, (name) => (ways[itemOfName[name]] |= way));
    for (const spelling of word.spellings) {
      for (const form of treesFor(spelling)) note(form, spelling, SPELLED);
    }
    for (const reading of word.readings) note(tree, reading, READ);
    for (const place of word.places) {
      const inEach = place.areas.map(({ indexes }) => indexes).reduce(intersection);
      for (const at of inEach) ways[at] |= place.isWhole ? PLACE : PLACE_BEGUN;
    }
    return ways;
  };

  return {
    // `towns` are those of domain/geo.
    add: (item, { name, reading = "", district = "", towns = [] }) => {
      for (const text of [name, reading].filter(Boolean)) {
        names.push(nameForms(text));
        itemOfName.push(items.length);
      }
      addPlace(district, areaOfDistrict);
      for (const town of towns) addPlace(town, areasOfTown);
      items.push(item);
      lexicon = undefined;
    },

    // The items that match every word, in the order added and in three ranks: by names that
    // plainly match, by guesses, and by place alone.
    find: async (query) => {
      const readings = await loadReadings();
      if (lexicon?.hasReadings !== Boolean(readings)) {
        lexicon = createLexicon({ shops: names, areas: [...areas.values()], readings });
      }
      const [shops] = lexicon.nameSets;
      const match = (word) => matchWord(shops, word);
      const words = await parseCorrectedQuery(query, { lexicon }, (word) =>
        match(word).some(Boolean),
      );
      if (words.length === 0) return [[...items], [], []];

      const waysByWord = words.map(match);
      const [plain, guessed, placed] = [[], [], []];
      const rankOf = (at) => {
        if (!waysByWord.every((ways) => ways[at])) return null;
        if (!waysByWord.some((ways) => ways[at] & (SPELLED | READ))) return placed;
        return waysByWord.every((ways) => ways[at] & (SPELLED | PLACE)) ? plain : guessed;
      };
      for (let at = 0; at < items.length; at++) if (waysByWord[0][at]) rankOf(at)?.push(items[at]);
      return [plain, guessed, placed];
    },
  };
};
