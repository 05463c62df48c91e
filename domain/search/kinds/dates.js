import { withDigits } from "../../text/numerals.js";

const MONTHS =
  "january february march april may june july august september october november december".split(
    " ",
  );
const SEASONS = [
  { names: ["春", "spring"], months: [3, 4, 5] },
  { names: ["夏", "summer"], months: [6, 7, 8] },
  { names: ["秋", "autumn", "fall"], months: [9, 10, 11] },
  { names: ["冬", "winter"], months: [12, 1, 2] },
];
const PERIODS = [...MONTHS.map((name, at) => ({ names: [name], months: [at + 1] })), ...SEASONS];
const COUNTS = "one two three four five six seven eight nine ten".split(" ");
const YEAR_BEFORE_ERA = { 平成: 1988, 令和: 2018 };
const COUNTERS = { year: "年", month: "[かけ]月", week: "週間", day: "日" };
// For each unit, the words for this one, the last one and the one before.
const WORDS_BACK = {
  year: ["今年|ことし", "去年|昨年|きょねん", "一昨年|おととし"],
  month: ["今月|こんげつ", "先月|せんげつ", "先々月"],
  week: ["今週|こんしゅう", "先週|せんしゅう", "先々週"],
  day: ["今日|today$", "昨日|きのう|yesterday$", "一昨日|おととい"],
};

const dayAt = (now, shift) => {
  const date = new Date(now.getFullYear(), now.getMonth(), now.getDate() + shift);
  return { year: date.getFullYear(), month: date.getMonth() + 1, day: date.getDate() };
};

const monthAt = (now, shift) => {
  const date = new Date(now.getFullYear(), now.getMonth() + shift);
  return { year: date.getFullYear(), month: date.getMonth() + 1 };
};

const UNITS_BACK = {
  year: (now, count) => [{ year: now.getFullYear() - count }],
  month: (now, count) => [monthAt(now, -count)],
  // From Monday.
  week: (now, count) =>
    Array.from({ length: 7 }, (_, day) => dayAt(now, day - ((now.getDay() + 6) % 7) - 7 * count)),
  day: (now, count) => [dayAt(now, -count)],
};

const monthsNamed = (start) =>
  PERIODS.find(({ names }) => names.some((name) => name.startsWith(start)))?.months ?? [];

// A month or a season by its name. One back is the latest that is over.
const periodBack = (now, count, name) => {
  const months = monthsNamed(name);
  const sinceEnd = ((now.getMonth() + 12 - months[months.length - 1]) % 12) + 1;
  const endedThisYear = sinceEnd <= now.getMonth() && !months.includes(now.getMonth() + 1);
  const years = count === 0 && endedThisYear ? 0 : count - 1;
  return months.map((_, before) => monthAt(now, -sinceEnd - before - 12 * years));
};

const back = (now, count, name) =>
  Object.keys(UNITS_BACK).includes(name)
    ? UNITS_BACK[name](now, count)
    : periodBack(now, count, name);

const dateOf = (year, month, day) => ({
  ...(year && { year: Number(year) }),
  ...(month && { month: Number(month) }),
  ...(day && { day: Number(day) }),
});

const dayOfMonthNamed = (name, day) => monthsNamed(name).map((month) => dateOf("", month, day));

// A folded hyphen is ー.
const [YEAR, NUMBER, MARK, NAME] = [
  "((?:19|2[01])\\d\\d)",
  "(\\d\\d?)",
  "[ー/.]",
  "([a-z]{3,})\\.?",
];
const NTH = "(?:st|nd|rd|th)";

// What a date may begin with. Japanese parts run on, as in 去年の12月; the others end with $.
const PARTS = [
  [`${YEAR}(?:年|${MARK}?$)`, ([year]) => [dateOf(year)]],
  [
    `(平成|令和)(\\d\\d?|元)年`,
    ([era, year]) => [dateOf(YEAR_BEFORE_ERA[era] + (Number(year) || 1))],
  ],
  [`${NUMBER}月`, ([month]) => [dateOf("", month)]],
  [`${NUMBER}(?:日|${NTH}$)`, ([day]) => [dateOf("", "", day)]],
  [`([春夏秋冬])|${NAME}$`, ([season, name]) => dayOfMonthNamed(season ?? name)],
  [`${YEAR}${MARK}${NUMBER}(?:${MARK}${NUMBER}?)?$`, (numbers) => [dateOf(...numbers)]],
  [`${NUMBER}${MARK}${YEAR}$`, ([month, year]) => [dateOf(year, month)]],
  // 3/4 is in March for some people and in April for others.
  [
    `${NUMBER}/${NUMBER}(?:/${YEAR}?)?$`,
    ([a, b, year]) => [dateOf(year, a, b), dateOf(year, b, a)],
  ],
  [`${NAME} ${NUMBER}${NTH}?$`, ([name, day]) => dayOfMonthNamed(name, day)],
  [`${NUMBER}${NTH}? ${NAME}$`, ([day, name]) => dayOfMonthNamed(name, day)],
  [`(this|last) ${NAME}$`, ([which, name], now) => back(now, Number(which === "last"), name)],
  [
    `(\\d\\d?|${COUNTS.join("|")}) ([a-z]{3,}?)s? ago$`,
    ([count, name], now) => back(now, COUNTS.indexOf(count) + 1 || Number(count), name),
  ],
  ...Object.entries(COUNTERS).map(([unit, counter]) => [
    `${NUMBER}${counter}前`,
    ([count], now) => back(now, Number(count), unit),
  ]),
  ...Object.entries(WORDS_BACK).flatMap(([unit, words]) =>
    words.map((word, count) => [word, (_, now) => back(now, count, unit)]),
  ),
].map(([pattern, read]) => ({ pattern: new RegExp(`^(?:${pattern})の?`), read }));

// Rules most words out in one step.
const ANY_PART = new RegExp(PARTS.map(({ pattern }) => pattern.source).join("|"));

// The number of a part whose 月 or 日 has not been typed yet.
const UNFINISHED = /^\d{0,2}$/;

const readDates = (text, now) =>
  PARTS.flatMap(({ pattern, read }) => {
    const found = pattern.exec(text);
    if (!found) return [];
    const rest = text.slice(found[0].length);
    const endings = UNFINISHED.test(rest) ? [{}] : readDates(rest, now);
    return read(found.slice(1), now).flatMap((date) =>
      endings
        .filter((ending) => Object.keys(ending).every((unit) => !(unit in date)))
        .map((ending) => ({ ...date, ...ending })),
    );
  });

const isPossible = ({ month = 1, day = 1 }) => month >= 1 && month <= 12 && day >= 1 && day <= 31;

const tidied = (text) => text.replace(/,$/, "").replace(/[^昨]+[年月週日]/g, withDigits);

// The dates that the word may name, each with some of {year, month, day}.
export const findDates = ({ typed, phrases }, { now }) =>
  [typed, ...phrases]
    .map(tidied)
    .filter((text) => ANY_PART.test(text))
    .flatMap((text) => readDates(text, now))
    .filter(isPossible);

// `localDay` is as "2024-12-14".
export const dateOfDay = (localDay) => ({
  year: Number(localDay.slice(0, 4)),
  month: Number(localDay.slice(5, 7)),
  day: Number(localDay.slice(8)),
});

export const isOnDate = (localDay, date) =>
  Object.entries(dateOfDay(localDay)).every(([unit, value]) => (date[unit] ?? value) === value);
