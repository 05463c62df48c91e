import { areaOfDistrict, areasOfTown } from "./kinds/places.js";
import { createLexicon, loadReadings } from "./lexicon.js";
import { parseCorrectedQuery } from "./slips.js";
import { nameForms } from "./textForms.js";
import { createTextTree } from "./textTree.js";

// How a word matches a shop, as bits.
const [SPELLED, READ, PLACE, PLACE_BEGUN] = [1, 2, 4, 8];

// Gives a function that calls `visit` with the index of each text that holds a stretch.
const createFinder = (tree, texts) => {
  const textAt = new Uint32Array(tree.joined.length);
  let start = 0;
  texts.forEach(({ length }, index) => textAt.fill(index, start, (start += length + 1)));
  return (stretch, visit) =>
    tree.follow(tree.root, stretch)?.starts.forEach((at) => visit(textAt[at]));
};

// Matches shops that are held in memory by the rules of the journal's search.
export const createNameMatcher = () => {
  const items = [];
  const forms = { folded: [], loosened: [], respelled: [] };
  const itemOfName = [];
  // A town or a district, to {areas, indexes}.
  const places = new Map();
  let index;

  const addPlace = (place, areasOf) => {
    if (!places.has(place)) places.set(place, { areas: [areasOf(place)].flat(), indexes: [] });
    places.get(place).indexes.push(items.length);
  };

  const buildIndex = (readings) => {
    const areas = [...places.values()].flatMap(({ areas, indexes }) =>
      areas.map((area) => ({ ...area, indexes })),
    );
    const lexicon = createLexicon({ names: forms.folded, areas, readings });
    return {
      lexicon,
      inFolded: createFinder(lexicon.tree, forms.folded),
      inLoosened: createFinder(createTextTree(forms.loosened), forms.loosened),
      inRespelled: createFinder(createTextTree(forms.respelled), forms.respelled),
    };
  };

  const matchWord = ({ inFolded, inLoosened, inRespelled }, word) => {
    const ways = new Uint8Array(items.length);
    const noting = (way) => (name) => (ways[itemOfName[name]] |= way);
    for (const { text, isRespelled } of word.spellings) {
      inFolded(text, noting(SPELLED));
      inLoosened(text, noting(SPELLED));
      if (isRespelled) inRespelled(text, noting(SPELLED));
    }
    for (const { text } of word.readings) inFolded(text, noting(READ));
    for (const { area, isWhole } of word.places) {
      for (const at of area.indexes) ways[at] |= isWhole ? PLACE : PLACE_BEGUN;
    }
    return ways;
  };

  return {
    // `towns` are those of domain/geo.
    add: (item, { name, reading = "", district = "", towns = [] }) => {
      for (const { folded, loosened, respelled } of [name, reading]
        .filter(Boolean)
        .map(nameForms)) {
        forms.folded.push(folded);
        forms.loosened.push(loosened);
        forms.respelled.push(respelled);
        itemOfName.push(items.length);
      }
      addPlace(district, areaOfDistrict);
      for (const town of towns) addPlace(town, areasOfTown);
      items.push(item);
      index = undefined;
    },

    // The items that match every word, in the order added and in three ranks: by names that
    // plainly match, by guesses, and by place alone.
    find: async (query) => {
      const readings = await loadReadings();
      if (index?.lexicon.hasReadings !== Boolean(readings)) index = buildIndex(readings);
      const current = index;
      const match = (word) => matchWord(current, word);
      const words = await parseCorrectedQuery(query, current, (word) => match(word).some(Boolean));
      if (words.length === 0) return [[...items], [], []];

      const waysByWord = words.map(match);
      const [plain, guessed, placed] = [[], [], []];
      const has = (at, way) => (ways) => ways[at] & way;
      items.forEach((item, at) => {
        if (!waysByWord[0][at] || !waysByWord.every((ways) => ways[at])) return;
        if (!waysByWord.some(has(at, SPELLED | READ))) placed.push(item);
        else (waysByWord.every(has(at, SPELLED | PLACE)) ? plain : guessed).push(item);
      });
      return [plain, guessed, placed];
    },
  };
};
