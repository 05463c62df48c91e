import assert from "node:assert/strict";
import { test } from "node:test";

import { isOnDate } from "../search/kinds/dates.js";
import { createLexicon } from "../search/lexicon.js";
import { parseQuery } from "../search/parseQuery.js";

const DAYS = Array.from({ length: 1461 }, (_, at) =>
  new Date(Date.UTC(2023, 0, 1 + at)).toISOString().slice(0, 10),
);

// The days from 2023 to 2026 that every word names, as "first last count".
const daysNamed = (query, today) => {
  const words = parseQuery(query, { lexicon: createLexicon({}), now: new Date(`${today}T00:30`) });
  const days = DAYS.filter((day) =>
    words.every(({ dates }) => dates.some((date) => isOnDate(day, date))),
  );
  return days.length === 1 ? days[0] : [days[0], days.at(-1), days.length].join(" ").trim();
};

const check = (name, today, cases) =>
  test(name, () => {
    for (const [expected, queries] of Object.entries(cases)) {
      for (const query of queries.split("|"))
        assert.equal(daysNamed(query, today), expected, query);
    }
  });

check("years, months, days and seasons", "2026-01-09", {
  "2024-01-01 2024-12-31 366": "2024|2024年|２０２４|令和6年|二〇二四年|2024-|2024年1",
  "2023-12-01 2026-12-31 124": "12月|十二月|dec|Dec.|decem|December",
  "2023-02-01 2026-02-28 113": "2月|feb",
  "2024-12-01 2024-12-31 31": "2024年12月|2024年の12月|dec 2024|2024 12月|2024-12|2024/12|12/2024",
  "2024-12-14":
    "2024年12月14日|2024-12-14|2024/12/14|2024.12.14|14 dec 2024|Dec 14, 2024|december 14th 2024|12/14/2024|14/12/2024",
  "2023-12-14 2026-12-14 4": "12月14日|12/14|dec 14",
  "2024-03-04 2024-04-03 2": "3/4/2024",
  "2024-01-01 2024-12-31 91": "2024 冬|2024年冬|winter 2024",
  "2024-09-01 2024-11-30 91": "2024年の秋|autumn 2024|fall 2024",
  "2023-03-01 2026-05-31 368": "春|spring",
  "2023-06-01 2026-08-31 368": "夏|summer",
});

check("dates counted from a Friday in January", "2026-01-09", {
  "2025-01-01 2025-12-31 365": "last year|去年|昨年|きょねん|1年前",
  "2026-01-01 2026-12-31 365": "this year|今年",
  "2024-01-01 2024-12-31 366": "一昨年|おととし|2年前|二年前|two years ago|2 years ago",
  "2025-12-01 2025-12-31 31": "last month|先月|1ヶ月前|一か月前|去年の12月|last december",
  "2024-12-01 2024-12-31 31": "一昨年の十二月",
  "2025-01-01 2025-01-31 31": "last january",
  "2025-06-01 2025-08-31 92": "last summer|去年の夏",
  "2025-12-01 2026-02-28 90": "this winter",
  "2024-12-01 2025-02-28 90": "last winter",
  "2023-12-01 2024-02-29 91": "two winters ago",
  "2025-12-29 2026-01-04 7": "last week|先週",
  "2026-01-09": "today|今日",
  "2026-01-08": "yesterday|昨日",
  "2026-01-07": "一昨日|2日前|two days ago",
});

check("seasons counted from October", "2025-10-31", {
  "2025-06-01 2025-08-31 92": "this summer|last summer",
  "2025-09-01 2025-11-30 91": "this autumn",
  "2024-09-01 2024-11-30 91": "last autumn",
  "2025-09-01 2025-09-30 30": "last month",
});

check("words that only look like dates", "2026-01-09", {
  0: "13月|32日|12|300|1000|de|ember|last|year|春木屋|三日月|冬瓜|marchen|mayo|2024-13|1月2月|last ramen",
});
