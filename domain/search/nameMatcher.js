import { areaOfDistrict, areasOfTown } from "./kinds/places.js";
import { createLexicon, loadReadings } from "./lexicon.js";
import { parseCorrectedQuery } from "./slips.js";
import { nameForms } from "./textForms.js";

// How a word matches a shop, as bits.
const [AT_ALL, PLAINLY, BY_NAME] = [1, 2, 4];

// A shop matches by name if any word does. It matches at all, or plainly, if every word does.
const together = (ways, more) => {
  for (let at = 0; at < ways.length; at++) {
    ways[at] = (ways[at] & more[at]) | ((ways[at] | more[at]) & BY_NAME);
  }
  return ways;
};

const inRanks = (items, ways) => {
  const [plain, guessed, placed] = [[], [], []];
  for (let at = 0; at < items.length; at++) {
    if (!(ways[at] & AT_ALL)) continue;
    if (ways[at] & BY_NAME) (ways[at] & PLAINLY ? plain : guessed).push(items[at]);
    else placed.push(items[at]);
  }
  return [plain, guessed, placed];
};

const intersection = (some, others) => {
  const known = new Set(others);
  return some.filter((one) => known.has(one));
};

// Matches shops that are held in memory by the rules of the journal's search.
export const createNameMatcher = () => {
  const items = [];
  // Each name or reading once, however many branches share it, and each item's numbers in that list.
  const names = [];
  const numbers = new Map();
  const [nameOfItem, readingOfItem] = [[], []];
  // Each area once, with the `indexes` of the items in it.
  const areas = new Map();
  const areasByPlace = new Map();
  let lexicon;

  const numberOf = (text) => {
    if (!numbers.has(text)) numbers.set(text, names.push(nameForms(text)) - 1);
    return numbers.get(text);
  };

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
    const ofName = new Uint8Array(names.length);
    const note = (inTree, { text }, way) =>
      inTree.forEachHolding(text, (name) => (ofName[name] |= way | BY_NAME));
    for (const spelling of word.spellings) {
      for (const form of treesFor(spelling)) note(form, spelling, AT_ALL | PLAINLY);
    }
    for (const reading of word.readings) note(tree, reading, AT_ALL);

    const ways = new Uint8Array(items.length);
    for (let at = 0; at < ways.length; at++) {
      ways[at] = ofName[nameOfItem[at]] | ofName[readingOfItem[at]];
    }
    for (const place of word.places) {
      const inEach = place.areas.map(({ indexes }) => indexes).reduce(intersection);
      for (const at of inEach) ways[at] |= place.isWhole ? AT_ALL | PLAINLY : AT_ALL;
    }
    return ways;
  };

  return {
    // `towns` are those of domain/geo.
    add: (item, { name, reading = "", district = "", towns = [] }) => {
      nameOfItem.push(numberOf(name));
      readingOfItem.push(numberOf(reading));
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
      return inRanks(items, words.map(match).reduce(together));
    },
  };
};
