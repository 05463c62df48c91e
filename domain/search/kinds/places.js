import { toRomaji } from "wanakana";

import { foldText } from "../../text/fold.js";
import { loosenName } from "../../text/loosen.js";
import { respell } from "../../text/terms.js";

// How much of a name must be typed before its start is enough.
const FEWEST_LETTERS = 3;
const FEWEST_CHARACTERS = 2;

// Model-written, by each country's name in the table of towns.
const OTHER_NAMES = new Map([
  ["United Kingdom", ["UK", "Britain", "英国"]],
  ["United States", ["US", "USA", "America", "アメリカ", "米国"]],
  ["South Korea", ["Korea"]],
  ["Japan", ["Nihon", "Nippon"]],
]);
const LEVELS = ["town", "city", "region", "country"];

const KIND_OF_PLACE = /(?:[都府県州郡市区町村]|city)$/;
const KINDS_IN_ROMAJI = {
  都: ["to"],
  府: ["fu", "prefecture"],
  県: ["ken", "prefecture"],
  郡: ["gun"],
  市: ["shi", "city"],
  区: ["ku", "ward", "city"],
  町: ["machi", "cho", "town"],
  村: ["mura", "son", "village"],
};
const PART_OF_ADDRESS = /北海道|東京都|[^\s,]{2,3}?[府県]|[^\s,]+?[郡市区]+|[^\s,]+/g;

// Romaji marks long vowels and ん in many ways: Ōsaka, Oosaka; Namba, Nanba.
const keyOf = (folded) =>
  loosenName(folded)
    .replace(/[,、]$/, "")
    .replace(/o[ou]|uu/g, (long) => long[0])
    .replace(/m(?=[bmp])/g, "n");

const keysOf = (names) => {
  const keys = names.map((name) => keyOf(foldText(name)));
  return [...new Set(keys.flatMap((key) => [key, key.replace(KIND_OF_PLACE, "")]))].filter(Boolean);
};

// A town of domain/geo as the areas that it lies in, smallest first, each as {en, ja, keys}.
export const areasOfTown = ({ en, ja }) =>
  LEVELS.filter((level) => en[level]).map((level) => ({
    en: en[level],
    ja: ja[level],
    keys: keysOf([en[level], ja[level], ...(OTHER_NAMES.get(en[level]) ?? [])]),
  }));

// A listing's district is named from the start of any of its parts: 東京都港区 by 港区, not by 京都.
export const areaOfDistrict = (district) => {
  const parts = district.match(PART_OF_ADDRESS) ?? [];
  return { keys: keysOf([...parts, ...parts.map((_, at) => parts.slice(at).join(""))]) };
};

const isLatin = (text) => text < "\u3000";

const isLongEnough = (key) => key.length >= (isLatin(key) ? FEWEST_LETTERS : FEWEST_CHARACTERS);

const areasNamed = (lexicon, start) => {
  const begun = lexicon.areasOpeningLike(start).filter(({ key }) => key.startsWith(start));
  return [...new Set(begun.map(({ area }) => area))]
    .map((area) => ({ areas: [area], isWhole: area.keys.includes(start) }))
    .filter(({ isWhole }) => isWhole || isLongEnough(start));
};

// The table's romaji names lack the kind of place that the Japanese ones end in: Shinjuku, 新宿区.
const areasNamedWithKind = (lexicon, start) =>
  lexicon
    .areasOpeningLike(start)
    .filter(({ key }) => start !== key && start.startsWith(key))
    .flatMap(({ key, area }) => {
      const names = (KINDS_IN_ROMAJI[area.ja?.at(-1)] ?? []).map((kind) => key + kind);
      const isNamed = names.some((name) => name.startsWith(start));
      return isNamed ? { areas: [area], isWhole: names.includes(start) } : [];
    });

// Japanese runs two names together: 東京都豊島区, 東京・池袋.
const pairsNamed = (lexicon, key) =>
  lexicon
    .areasOpeningLike(key)
    .filter((wider) => key !== wider.key && key.startsWith(wider.key))
    .flatMap((wider) =>
      areasNamed(lexicon, key.slice(wider.key.length)).map(({ areas, isWhole }) => ({
        areas: [wider.area, ...areas],
        isWhole,
      })),
    );

// The known places whose names the word begins, as {areas, isWhole}. A bowl must lie in each area.
export const findPlaces = ({ typed, phrases }, { lexicon }) => {
  const inRomaji = /^[あ-ゖ]{2,}$/.test(typed) ? [toRomaji(typed)] : [];
  const spelled = [...new Set([typed, respell(typed), ...inRomaji, ...phrases])].map(keyOf);
  const keys = spelled.filter(
    (key, at) => lexicon.areasOpeningLike(key).length > 0 && spelled.indexOf(key) === at,
  );
  if (keys.length === 0) return [];
  return [
    ...keys.flatMap((key) => areasNamed(lexicon, key)),
    ...keys.flatMap((key) => areasNamedWithKind(lexicon, key)),
    ...(isLatin(typed) ? [] : pairsNamed(lexicon, spelled[0])),
  ];
};
