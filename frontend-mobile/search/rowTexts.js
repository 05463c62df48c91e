import { localDayOf } from "@ramen-log/domain/records/localTime";
import { excerptOf, markMatches } from "@ramen-log/domain/search/excerpt";
import { findMatches } from "@ramen-log/domain/search/highlight";
import { isOnDate } from "@ramen-log/domain/search/kinds/dates";
import { TEXT_FIELDS } from "@ramen-log/domain/search/textForms";
import partition from "lodash/partition";

import { areaMark } from "@/database/searchTokens";

const GAP = { text: " · " };
// A row shows these only to say why it matched.
const UNSHOWN_FIELDS = TEXT_FIELDS.filter(
  ({ field }) => !["shopName", "dish", "soupTags", "memo"].includes(field),
);
// More than a line holds.
const MEMO_OPENING = /^[^\n]{0,80}/u;

const whole = (text, isMatch = false) => (text ? [{ text, isMatch }] : []);

export const joined = (texts, gap = GAP) =>
  texts.filter((runs) => runs.length > 0).flatMap((runs, at) => (at > 0 ? [gap, ...runs] : runs));

export const hasMatch = (runs) => runs.some(({ isMatch }) => isMatch);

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
  const areas = words.map((word) => areasNamedBy(word, bowl, language));
  const onDay = words.map(({ dates }) => dates.some((date) => isOnDate(localDayOf(bowl), date)));
  const inSoup = words.map(({ soups }) => soups.includes(bowl.soupType));
  const unexplained = new Set(words.filter((_, at) => !(areas[at][0] || onDay[at] || inSoup[at])));

  const match = (text, scope, among = words) => {
    const matches = text ? findMatches(text, among, scope) : [];
    matches.forEach(({ length }, at) => length > 0 && unexplained.delete(among[at]));
    return matches;
  };
  const mark = (text = "", scope) => markMatches(text, match(text, scope));

  const shopName = mark(bowl.shopName, "shop");
  const dish = mark(bowl.dish, "label");
  const markedTags = tags.map((tag) => mark(tag, "label"));
  const inMemo = excerptOf(bowl.memo, match(bowl.memo, "prose"));
  const inOthers = UNSHOWN_FIELDS.map(({ field, scope }) => {
    const text = [bowl[field]].flat().join(" ");
    return excerptOf(text, match(text, scope, [...unexplained]));
  });

  // A Japanese town has a dot of its own: 東京・池袋.
  const gap = language === "ja" ? { text: "\u2002" } : GAP;
  return {
    dateline: joined([whole(day, onDay.includes(true)), ...markTown(town, areas.flat())], gap),
    shopName,
    dish,
    isSoupMatch: inSoup.includes(true),
    // Those that match come first.
    tags: joined(partition(markedTags, hasMatch).flat()),
    memo: inMemo.length > 0 ? [] : whole(bowl.memo?.match(MEMO_OPENING)[0]),
    excerpt: joined([inMemo, ...inOthers]),
  };
};
