import { FIELDS, LIMITS, SOUP_TYPES } from "@ramen-log/domain/records/fields";
import { deviceOffsetAt, eatenAtWallClock } from "@ramen-log/domain/records/localTime";
import { decimalOf } from "@ramen-log/domain/tables/table";
import { foldText, nameKey } from "@ramen-log/domain/text/fold";
import { cutToLength, isLongerThan } from "@ramen-log/domain/text/length";
import { respell } from "@ramen-log/domain/text/terms";
import minBy from "lodash/minBy";
import uniqBy from "lodash/uniqBy";

import { hasNote, readTime } from "@/transfer/sheet/dates";

// Each reader below gives some fields of a bowl. Its `unused` names the cells that those fields do
// not hold in full, and which therefore also go into the memo.

const NOON = "12:00";
const YES = /^(y|yes|true|1|はい|[○〇◯◎●★☆⭐♥♡❤✓✔✅☑])\ufe0f?$/iu;
const NO = /^(|n|no|false|0|いいえ|[×✕☐])$/i;
const BOTH_DEGREES = /^([^,.]+\.[^,.]+), ?([^,]+)$/;
const BETWEEN_TAGS = /[,;/|\n、，；／]|(?:^|\s)[#＃]/;

const usualSpelling = (text) => respell(foldText(text));
const SOUP_WORDS = SOUP_TYPES.map((soupType) => ({ soupType, word: usualSpelling(soupType) }));
const SAYS_NO_MORE = new RegExp(
  `\\s|${["ramen", "soup"].map(usualSpelling).join("|")}|[味系]$`,
  "g",
);

const readMoment = (cells, date) => {
  const clock = readTime(cells.time);
  const minutes = decimalOf(cells.eatenOffset);
  const isOffset = (value) => FIELDS.eatenOffset.check(value) === null;
  // An offset counts only in a date's own cell.
  const isClockWhole = clock.rest === "" && clock.offset === undefined && !clock.isSpan;
  const time = clock.time ?? date.time;
  const moment = eatenAtWallClock(
    `${date.day}T${time ?? NOON}`,
    [date.offset, minutes].find(isOffset),
  );
  // Programs write UTC wherever the bowl was eaten.
  if (date.offset === 0) moment.eatenOffset = deviceOffsetAt(moment.eatenAt);
  return {
    ...moment,
    hasTime: Boolean(time),
    unused: [
      (hasNote(cells.date) || date.isSpan) && "date",
      !isClockWhole && "time",
      !isOffset(minutes) && "eatenOffset",
    ],
  };
};

const readLine = (cells, field) => {
  const text = cells[field].replace(/[\n\t]+/g, " ");
  return isLongerThan(text, LIMITS[field])
    ? { [field]: cutToLength(text, LIMITS[field]), unused: [field] }
    : { [field]: text };
};

const readFlag = (cells, field) =>
  YES.test(cells[field]) ? { [field]: true } : { unused: [!NO.test(cells[field]) && field] };

const readPlace = (cells) => {
  // A map's "copy coordinates" gives both in one cell.
  const texts = cells.lng ? [cells.lat, cells.lng] : (BOTH_DEGREES.exec(cells.lat)?.slice(1) ?? []);
  const [lat, lng] = texts.map(decimalOf);
  const isUsable = !FIELDS.lat.check(lat) && !FIELDS.lng.check(lng) && (lat !== 0 || lng !== 0);
  return isUsable
    ? { lat, lng, ...readFlag(cells, "placeIsApproximate") }
    : { unused: ["lat", "lng", "placeIsApproximate"] };
};

// The first soup that a text names, so 豚骨醤油 is tonkotsu. Tsukemen beats its broth.
const soupNamedIn = (text) => {
  const usual = usualSpelling(text);
  const named = SOUP_WORDS.filter(({ word }) => usual.includes(word));
  const tsukemen = named.find(({ soupType }) => soupType === "tsukemen");
  return (tsukemen ?? minBy(named, ({ word }) => usual.indexOf(word)))?.soupType;
};

const tagsIn = (cell) =>
  cell
    .split(BETWEEN_TAGS)
    .map((tag) => tag.trim())
    .filter(Boolean);

const readSoupAndTags = (cells, firstTags) => {
  const soupType = soupNamedIn(cells.soup) ?? soupNamedIn(cells.dish) ?? FIELDS.soupType.default;
  const { word } = SOUP_WORDS.find((soup) => soup.soupType === soupType);
  const saysMore = (text) => usualSpelling(text).replace(SAYS_NO_MORE, "") !== word;
  const wanted = { soup: tagsIn(cells.soup).filter(saysMore), tags: tagsIn(cells.tags) };
  const all = uniqBy([...firstTags, ...wanted.soup, ...wanted.tags], nameKey);
  const soupTags = all.filter((tag) => !isLongerThan(tag, LIMITS.tag)).slice(0, LIMITS.tagCount);
  const isLeftOut = (tag) => all.includes(tag) && !soupTags.includes(tag);
  return {
    soupType,
    soupTags,
    unused: Object.keys(wanted).filter((field) => wanted[field].some(isLeftOut)),
  };
};

// `cells` has a text for every field of a sheet, `date` is {day, time?, offset?}, and `rating` is
// what starsOf gave. Gives a bowl's fields but for its memo, with `hasTime` and `unused`.
export const readRowContent = ({ cells, date, rating }, { unratedStars, unratedTag }) => {
  const parts = [
    readMoment(cells, date),
    ...["shopName", "dish", "shopReading"].map((field) => readLine(cells, field)),
    ...["isFavorite", "atHome"].map((field) => readFlag(cells, field)),
    readPlace(cells),
    readSoupAndTags(cells, rating ? [] : [unratedTag]),
    { stars: rating?.stars ?? unratedStars, unused: [!rating?.isExact && "stars"] },
  ];
  return Object.assign({}, ...parts, {
    unused: parts.flatMap(({ unused }) => unused).filter(Boolean),
  });
};
