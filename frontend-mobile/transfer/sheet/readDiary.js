import { LIMITS, tidyContent } from "@ramen-log/domain/records/fields";
import { findContentProblems } from "@ramen-log/domain/records/validation";
import { withoutFormulaGuard } from "@ramen-log/domain/tables/delimited";
import intersection from "lodash/intersection";
import partition from "lodash/partition";
import sortBy from "lodash/sortBy";

import { chooseColumns, SHEET_FIELDS } from "@/transfer/sheet/columns";
import { readDate, settleDateOrder } from "@/transfer/sheet/dates";
import { guessScale, readRatings, SCALES, starsOf } from "@/transfer/sheet/ratings";
import { readRowContent } from "@/transfer/sheet/rowContent";

const USUAL_UNRATED_STARS = 3;
// Today's bowl may be dated in a zone that is already in tomorrow.
const FUTURE_ALLOWANCE_MS = 2 * 24 * 60 * 60 * 1000;
const PLACEHOLDER = /^([-–—―ー－]|n\/a|null)$/i;
const DITTO = /^(〃|同上|ditto)$/i;

const tidyRows = (rows) => {
  let above = [];
  return rows.map((row) => {
    above = row.cells.map((cell, column) => {
      const text = withoutFormulaGuard(cell.trim());
      if (PLACEHOLDER.test(text)) return "";
      return DITTO.test(text) ? (above[column] ?? text) : text;
    });
    return { ...row, cells: above };
  });
};

// ☆ and ♡ mean no in a column that also has ★ or ♥.
const withoutHollowMarks = (fieldCells) =>
  fieldCells.some(({ isFavorite }) => /[★⭐♥❤]/.test(isFavorite))
    ? fieldCells.map((cells) => ({ ...cells, isFavorite: cells.isFavorite.replace(/^[☆♡]$/, "") }))
    : fieldCells;

// A year in a column of its own completes a date that has none.
const dateTextOf = ({ date, year, month, day }) => {
  if (!date) return month || day ? `${year}年${month}月${day}` : "";
  if (!year || readDate(date)) return date;
  return date.includes("月") ? `${year}年${date}` : `${date} ${year.replace("年", "")}`;
};

// Spreadsheets write midnight for a date that has no time.
const withoutEmptyTimes = (dates) =>
  dates.every((date) => (date?.time ?? "00:00") === "00:00")
    ? dates.map((date) => date && { ...date, time: undefined, offset: undefined })
    : dates;

// A column such as No. or 杯目, which only counts the rows.
const isRunningNumber = (rows, column) => {
  const [first, second, third] = rows.slice(0, 3).map(({ cells }) => parseInt(cells[column], 10));
  return Math.abs(second - first) === 1 && third - second === second - first;
};

const memoOf = (memo, { headings, cells, columns }) =>
  [
    memo,
    ...columns
      .filter((column) => cells[column])
      .map((column) =>
        headings[column] ? `${headings[column]}: ${cells[column]}` : cells[column],
      ),
  ]
    .filter(Boolean)
    .join("\n");

const findCause = ({ cells, dateText, date }) => {
  if (!cells.shopName) return { cause: "no_shop" };
  if (!dateText) return { cause: "no_date" };
  if (!date.day) return { cause: "bad_date", value: dateText };
  const isFuture = Date.parse(`${date.day}T12:00Z`) > Date.now() + FUTURE_ALLOWANCE_MS;
  return isFuture ? { cause: "future_date", value: dateText } : null;
};

const causeOfProblem = ({ field, code }) =>
  field === "memo" && code === "too_long"
    ? { cause: "long_memo", value: String(LIMITS.memo) }
    : { cause: "damaged" };

// Turns a table into bowls. `choices` holds `unratedTag`, and whatever the user has changed of
// {columns, omitted, dateOrder, scale, unratedStars}. It gives:
//   bowls    {line, content, hasTime, photoName} for each row that can be used
//   skipped  {line, sheet?, cause, value?} for each other row
//   sheet    what was guessed and what is asked. Nothing can be imported while `needs` is set.
export const readDiary = (table, choices) => {
  const { headings } = table;
  const { omitted = [], unratedStars = USUAL_UNRATED_STARS, unratedTag } = choices;
  const columns = chooseColumns(table, choices.columns);
  const rows = tidyRows(table.rows);
  const fieldCells = withoutHollowMarks(
    rows.map(({ cells, problem }) =>
      Object.fromEntries(
        SHEET_FIELDS.map((field) => [field, (!problem && cells[columns[field]]) || ""]),
      ),
    ),
  );

  const examples = headings.map(
    (_, column) => rows.find(({ cells, problem }) => !problem && cells[column])?.cells[column],
  );
  const others = [...headings.keys()].filter(
    (column) => examples[column] && !Object.values(columns).includes(column),
  );
  const inMemo = others.filter((column) => !omitted.includes(column));
  // A bowl's row shows the first line of its memo.
  const memoOrder = sortBy([...headings.keys()], (column) => isRunningNumber(rows, column));

  const dateTexts = fieldCells.map(dateTextOf);
  const dates = withoutEmptyTimes(dateTexts.map((text) => readDate(text, table.dateSystem)));
  const {
    orders,
    example,
    order = orders.find((one) => one === choices.dateOrder),
  } = settleDateOrder(dates);

  // A row of totals has no date, and must not widen the scale.
  const ratings = readRatings(fieldCells.map(({ stars }, at) => (dates[at] ? stars : "")));
  const guessedScale = guessScale(headings[columns.stars] ?? "", ratings);
  const scale = guessedScale && (choices.scale ?? guessedScale);

  const readRow = (row, at) => {
    if (row.problem) return { cause: row.problem };
    const cells = fieldCells[at];
    const date = { ...dates[at], day: dates[at]?.day ?? dates[at]?.dayByOrder[order] };
    const cause = findCause({ cells, dateText: dateTexts[at], date });
    if (cause) return cause;

    const rating = starsOf(ratings[at], scale);
    const read = readRowContent({ cells, date, rating }, { unratedStars, unratedTag });
    const noted = intersection(memoOrder, [
      ...inMemo,
      ...read.unused.map((field) => columns[field]),
    ]);
    const memo = memoOf(cells.memo, { headings, cells: row.cells, columns: noted });
    const content = tidyContent({ ...read, memo });
    const [problem] = findContentProblems(content);
    if (problem) return causeOfProblem(problem);
    return {
      content,
      hasTime: read.hasTime,
      photoName: cells.photo || null,
      isRated: Boolean(rating),
    };
  };

  const [bowls, skipped] = partition(
    rows.map((row, at) => ({ line: row.line, sheet: row.sheet, ...readRow(row, at) })),
    "content",
  );
  const needs = [
    !("shopName" in columns) && "shopName",
    !("date" in columns || "day" in columns) && "date",
    !order && "dateOrder",
  ].find(Boolean);

  return {
    bowls,
    skipped,
    sheet: {
      ...{ fields: SHEET_FIELDS, headings, examples, columns, others, inMemo, needs },
      dateOrder: orders && { options: orders, chosen: order, example },
      scale: scale && { options: SCALES, chosen: scale },
      unrated: { count: bowls.filter(({ isRated }) => !isRated).length, chosen: unratedStars },
    },
  };
};
