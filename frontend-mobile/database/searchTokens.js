// What a row of bowl_text holds, and the FTS5 expressions that find it.
import { SOUP_TYPES } from "@ramen-log/domain/records/fields";
import { dateOfDay } from "@ramen-log/domain/search/kinds/dates";

// A trigram index cannot find a word of one or two characters, so a separator stands on both
// sides of each character. 味噌 is indexed as T味T噌T, whose trigrams are its characters, T味T and
// T噌T, and its pair, 味T噌. Folded text has no capitals to confuse with a separator.
// Each scope has its own, so hits in shop names are read without touching memos.
const SEPARATORS = { shop: "S", label: "N", prose: "T" };

const separated = (text, separator) =>
  text && `${separator}${Array.from(text).join(separator)}${separator}`;

// A text's part of each column. Two separators meet between texts, so no match spans two.
export const columnsOf = ({ folded, loosened, respelled }, scope) =>
  [folded, loosened, respelled].map((form) => separated(form, SEPARATORS[scope]));

// A mark is one trigram that stands for a soup, a part of a date or an area.
const MARK_LETTERS = { soup: "U", year: "Y", month: "M", day: "D" };
const numberMark = (kind, number) =>
  MARK_LETTERS[kind] + String.fromCharCode(0x100 + number) + MARK_LETTERS[kind];

const soupMark = (soupType) => numberMark("soup", SOUP_TYPES.indexOf(soupType));
const dateMarks = (date) => Object.entries(date).map(([unit, number]) => numberMark(unit, number));

// Twenty bits of an FNV-1a hash, as one character.
const hashCharacter = (text, prime) => {
  let hash = 0x811c9dc5;
  for (let at = 0; at < text.length; at++) hash = Math.imul(hash ^ text.charCodeAt(at), prime);
  return String.fromCodePoint(0x10000 + (hash >>> 12));
};

export const areaMark = ({ en, ja }) =>
  `A${[0x01000193, 0x9e3779b1].map((prime) => hashCharacter(`${en}|${ja}|`, prime)).join("")}`;

export const marksOf = ({ soupType, localDay, areaMarks }) => {
  const { year, month, day } = dateOfDay(localDay);
  const date = numberMark("year", year) + numberMark("month", month) + numberMark("day", day);
  return soupMark(soupType) + date + areaMarks;
};

const quoted = (text) => `"${text.replaceAll('"', '""')}"`;

const joined = (expressions, operator) =>
  expressions.length > 1 ? `(${expressions.join(operator)})` : (expressions[0] ?? "");

// An empty expression matches nothing.
export const anyOf = (expressions) => joined(expressions.filter(Boolean), " OR ");

export const allOf = (expressions) =>
  expressions.every(Boolean) ? joined(expressions, " AND ") : "";

export const butNot = (wanted, unwanted) => {
  if (wanted === unwanted) return "";
  return wanted && unwanted ? `${wanted} NOT ${unwanted}` : wanted;
};

// Single characters have the longest lists in the index, so longer text is sought by its pairs.
// Pairs that lie as close together as they can must spell the text, unless they also fit together
// in another order. That takes two repeats, or the same character at both ends.
const matchText = (text, scope) => {
  const [characters, separator] = [Array.from(text), SEPARATORS[scope]];
  if (characters.length === 1) return quoted(separated(text, separator));
  const repeats = characters.length - new Set(characters).size;
  if (characters.length === 2 || repeats > 1 || text.endsWith(characters[0])) {
    return quoted(characters.join(separator));
  }
  const pairs = characters.slice(1).map((next, at) => quoted(characters[at] + separator + next));
  return `NEAR(${pairs.join(" ")}, ${2 * pairs.length - 3})`;
};

// The ways in which a word can match a bowl, each as an expression.
export const waysToMatch = ({ spellings, readings, soups, places, dates }) => {
  const ways = {
    shop: "",
    details: "",
    place: "",
    shopReading: "",
    labelReading: "",
    placeBegun: "",
  };
  const add = (way, expression) => (ways[way] += ways[way] ? ` OR ${expression}` : expression);
  for (const { text, isRespelled, scopes } of spellings) {
    const columns = isRespelled ? "" : "-respelled:";
    for (const scope of scopes) {
      add(scope === "shop" ? "shop" : "details", columns + matchText(text, scope));
    }
  }
  for (const { text, scope } of readings)
    add(`${scope}Reading`, `folded:${matchText(text, scope)}`);
  for (const soup of soups) add("details", quoted(soupMark(soup)));
  for (const date of dates) add("details", allOf(dateMarks(date).map(quoted)));
  for (const { areas, isWhole } of places) {
    add(isWhole ? "place" : "placeBegun", allOf(areas.map(areaMark).map(quoted)));
  }
  for (const way in ways) ways[way] &&= `(${ways[way]})`;
  return ways;
};
