import { localDayOf } from "@ramen-log/domain/records/localTime";
import { excerptOf, markMatches } from "@ramen-log/domain/search/excerpt";
import { findMatches } from "@ramen-log/domain/search/highlight";
import { isOnDate } from "@ramen-log/domain/search/kinds/dates";
import { TEXT_FIELDS } from "@ramen-log/domain/search/textForms";
import partition from "lodash/partition";

import { areaMark } from "@/database/searchTokens";

const GAP = { text: " · ", isMatch: false };
// A row shows these only to say why it matched.
const UNSHOWN_FIELDS = TEXT_FIELDS.filter(
  ({ field }) => !["shopName", "dish", "soupTags", "memo"].includes(field),
);
// More than a line holds.
const MEMO_OPENING = /^[^\n]{0,80}/u;

const whole = (text, isMatch = false) => (text ? [{ text, isMatch }] : []);

const joined = (texts) =>
  texts.filter((runs) => runs.length > 0).flatMap((runs, at) => (at > 0 ? [GAP, ...runs] : runs));

const isMatched = (matchesByWord) => matchesByWord.some((matches) => matches.length > 0);

// The names of the bowl's areas that the word matches.
const areasNamedBy = ({ places }, { areaMarks }, language) => {
  const own = places.filter(({ areas }) =>
    areas.every((area) => areaMarks?.includes(areaMark(area))),
  );
  return (own.find(({ isWhole }) => isWhole) ?? own[0])?.areas.map((area) => area[language]) ?? [];
};

// An area that the town's label does not name, such as its country or a neighbour, follows it.
const markTown = (town, names) => {
  const matches = [];
  const others = [];
  for (const name of new Set(names)) {
    const shown = [name, name.replace(/[都府県]$/, "")].find((text) => town.includes(text));
    if (!shown) others.push(whole(name, true));
    else matches.push({ start: town.indexOf(shown), end: town.indexOf(shown) + shown.length });
  }
  return [markMatches(town, [matches]), ...others];
};

// The texts of a bowl's row, each as runs of {text, isMatch}. Each of the `words` is marked
// somewhere in them. `day`, `town` and `tags` are as the reader sees them.
export const rowTextsOf = (bowl, words, { day, town, tags, language }) => {
  const explained = new Set();
  const explaining = (test) => words.filter(test).map((word) => explained.add(word)).length > 0;
  const match = (text, scope, among = words) => {
    if (!text || among.length === 0) return [];
    const matches = findMatches(text, among, scope);
    among.forEach((word, at) => matches[at].length > 0 && explained.add(word));
    return matches;
  };
  const mark = (text = "", scope) => markMatches(text, match(text, scope));

  const areas = words.map((word) => areasNamedBy(word, bowl, language));
  explaining((_, at) => areas[at].length > 0);
  const isDayMatch = explaining(({ dates }) =>
    dates.some((date) => isOnDate(localDayOf(bowl), date)),
  );
  // Those that match come first.
  const [matchedTags, otherTags] = partition(
    tags.map((tag) => mark(tag, "label")),
    (runs) => runs.some(({ isMatch }) => isMatch),
  );
  const inMemo = match(bowl.memo, "prose");
  const texts = {
    dateline: joined([whole(day, isDayMatch), ...markTown(town, areas.flat())]),
    shopName: mark(bowl.shopName, "shop"),
    dish: mark(bowl.dish, "label"),
    isSoupMatch: explaining(({ soups }) => soups.includes(bowl.soupType)),
    tags: joined([...matchedTags, ...otherTags]),
    memo: isMatched(inMemo) ? [] : whole(MEMO_OPENING.exec(bowl.memo)[0]),
  };

  const excerpts = [excerptOf(bowl.memo, inMemo)];
  for (const { field, scope } of UNSHOWN_FIELDS) {
    const text = [bowl[field]].flat().join(" ");
    const unexplained = words.filter((word) => !explained.has(word));
    excerpts.push(excerptOf(text, match(text, scope, unexplained)));
  }
  return { ...texts, excerpt: joined(excerpts) };
};
