import {
  cellsOfLine,
  delimitedRows,
  guessSeparator,
  SEPARATORS,
  withoutQuotedCells,
} from "./delimited.js";
import { headingKey } from "./headings.js";
import { isRule, markdownTables } from "./markdown.js";

// A table is {headerLine, headings, rows}, and a row is {line, sheet?, cells, problem?}.
// A row has one cell of text for each heading, unless it has a `problem`:
//   "extra_cells"  a stray separator has shifted its cells
//   "other_table"  it belongs to a table of the same file that has other headings, or none
// `kind` tells a header from other rows:
//   findColumns     comes from createColumnFinder
//   isEntry(cells)  optional. Such a row is never taken for a header or a title. With one where
//                   the header would be, the headings are empty

const ROWS_TO_SEARCH = 30;
const CODE_FENCE = /^```\w*|(?<=\n)```\s*$/g;

const isFilled = (cell) => cell.trim() !== "";

const firstWithMost = (items, count) => {
  const counts = items.map(count);
  return items[counts.indexOf(Math.max(...counts))];
};

// A title may hold one known heading by chance, and an entry more: 月 is "month" and Monday.
const countKnown = (cells, { findColumns, isEntry }) => {
  const count = Object.keys(findColumns(cells)).length;
  return count > 1 && !isEntry?.(cells) ? count : 0;
};

const findKnownHeader = (candidates, kind) => {
  const best = firstWithMost(candidates, ({ cells }) => countKnown(cells, kind));
  return best && countKnown(best.cells, kind) > 0 ? best : null;
};

// With no known headings, the header is the first row that is not much narrower than the rest.
const findWideRow = (rows) => {
  const widths = rows.map(({ cells }) => cells.filter(isFilled).length);
  return rows[widths.findIndex((width) => width > Math.max(...widths) / 2)];
};

const sharesMost = (texts, others) =>
  texts.filter((text) => others.has(text)).length > Math.min(texts.length, others.size) / 2;

const trimmedCellsOf = ({ cells }) => cells.map((cell) => cell.trim());

const fitTo = ({ headings }, row) =>
  row.cells.slice(headings.length).some(isFilled)
    ? { ...row, problem: "extra_cells" }
    : { ...row, cells: headings.map((_, at) => row.cells[at] ?? "") };

// A header may come again, with its columns changed. Each one starts a table.
const tablesOf = (allRows, kind) => {
  const rows = allRows.filter(({ cells }) => cells.some(isFilled));
  if (rows.length === 0) return [];
  const top = rows.slice(0, ROWS_TO_SEARCH);
  const header = findKnownHeader(top, kind) ?? findWideRow(top);
  const names = new Set(trimmedCellsOf(header).filter(Boolean));
  const isHeader = (row) =>
    row === header
      ? !kind.isEntry?.(row.cells)
      : sharesMost(trimmedCellsOf(row).filter(Boolean), names) && countKnown(row.cells, kind) > 0;
  const tableUnder = (row) => ({ headerLine: row.line, headings: trimmedCellsOf(row), rows: [] });

  const first = top.find(isHeader) ?? { line: 0, cells: header.cells.map(() => "") };
  const tables = [tableUnder(first)];
  for (const row of rows) {
    const table = tables.at(-1);
    if (row.line > first.line && isHeader(row)) tables.push(tableUnder(row));
    else if (row.line > first.line) table.rows.push(fitTo(table, row));
    else if (kind.isEntry?.(row.cells)) table.rows.push({ ...row, problem: "other_table" });
  }
  return tables;
};

// Two columns may have one heading, or none.
const columnKeysOf = ({ headings }) =>
  headings
    .map(headingKey)
    .map((key, at, keys) => `${key} ${keys.slice(0, at).filter((other) => other === key).length}`);

// People keep a table or a sheet for each year. Those that share most headings become one table.
const joinTables = (rowsOfEach, kind) => {
  const tables = rowsOfEach.flatMap((rows) => tablesOf(rows, kind));
  if (tables.length < 2) return tables[0] ?? null;
  const main = firstWithMost(tables, ({ headings }) => countKnown(headings, kind));
  const mainKeys = new Set(columnKeysOf(main));
  const alike = tables.filter((table) => sharesMost(columnKeysOf(table), mainKeys));
  const headingByKey = new Map(
    [main, ...alike].flatMap((table) =>
      columnKeysOf(table).map((key, at) => [key, table.headings[at]]),
    ),
  );
  const joinedRowsOf = (table) => {
    if (!alike.includes(table))
      return table.rows.map((row) => ({ ...row, problem: "other_table" }));
    const keys = columnKeysOf(table);
    const sources = [...headingByKey.keys()].map((key) => keys.indexOf(key));
    return table.rows.map((row) =>
      row.problem ? row : { ...row, cells: sources.map((at) => row.cells[at] ?? "") },
    );
  };
  return { ...main, headings: [...headingByKey.values()], rows: tables.flatMap(joinedRowsOf) };
};

// The header shows what the separator is. Titles above it are not parsed, as they need not be CSV.
const rowsFromHeader = (lines, kind) => {
  const top = lines.slice(0, ROWS_TO_SEARCH);
  const candidates = top.flatMap((line, index) =>
    SEPARATORS.map((separator) => ({ index, separator, cells: cellsOfLine(line, separator) })),
  );
  const header = findKnownHeader(candidates, kind);
  if (!header) return delimitedRows(lines, guessSeparator(top), 1);
  const { index, separator } = candidates
    .filter((candidate) => candidate.separator === header.separator)
    .find(({ cells }) => countKnown(cells, kind) > 0 || kind.isEntry?.(cells));
  return delimitedRows(lines.slice(index), separator, index + 1);
};

// Reads CSV, TSV or Markdown. Gives null for an empty text, and throws an UnclosedQuoteError.
export const readTextTable = (text, kind) => {
  const lines = text.replace(CODE_FENCE, "").split(/\r{0,2}\n|\r/);
  // A table inside a quoted cell is part of a memo.
  const mayBeMarkdown = withoutQuotedCells(lines.join("\n")).split("\n").some(isRule);
  const tables = mayBeMarkdown ? markdownTables(lines) : [];
  return joinTables(tables.length > 0 ? tables : [rowsFromHeader(lines, kind)], kind);
};

// `sheets` is a list of {name, rows}, where a row is a list of texts. Gives null if all are empty.
export const readSheetsTable = (sheets, kind) =>
  joinTables(
    sheets.map(({ name, rows }) =>
      rows.map((cells, index) => ({
        line: index + 1,
        cells,
        ...(sheets.length > 1 && { sheet: name }),
      })),
    ),
    kind,
  );

// No coordinate or rating reaches a thousand, so a comma can only be a decimal one.
const DECIMAL = /^([+-]?(?:\d+|\d*[.,]\d+)(?:e[+-]?\d+)?)°? ?[NE]?$/i;
// An accounting format's (73.9) and 73.9-, and a map's 73.9° W.
const NEGATIVE = /^\((.+)\)$|^(.+)[-SW]$/i;

// NaN unless the whole cell is one number.
export const decimalOf = (cell) => {
  const parts = DECIMAL.exec(cell.normalize("NFKC").replace("−", "-").replace(NEGATIVE, "-$1$2"));
  return parts ? Number(parts[1].replace(",", ".")) : NaN;
};
