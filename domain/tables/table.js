import { cellsOfLine, delimitedRows, guessSeparator, SEPARATORS } from "./delimited.js";
import { headingKey } from "./headings.js";
import { markdownTables } from "./markdown.js";

// A table is {headerLine, headings, rows}, and a row is {line, sheet?, cells, problem?}.
// A row has one cell of text for each heading, unless it has a `problem`:
//   "extra_cells"  a stray separator has shifted its cells
//   "other_table"  it belongs to a table of the same file that has other headings
// `findColumns` comes from createColumnFinder. It tells a header from the titles above it.

const ROWS_TO_SEARCH = 30;
const CODE_FENCE = /^```\w*|(?<=\n)```\s*$/g;

const isFilled = (cell) => cell.trim() !== "";

const firstWithMost = (items, count) => {
  const counts = items.map(count);
  return items[counts.indexOf(Math.max(...counts))];
};

// A title may hold one known heading by chance.
const countKnown = (cells, findColumns) => {
  const count = Object.keys(findColumns(cells)).length;
  return count > 1 ? count : 0;
};

const findKnownHeader = (candidates, findColumns) => {
  const best = firstWithMost(candidates, ({ cells }) => countKnown(cells, findColumns));
  return best && countKnown(best.cells, findColumns) > 0 ? best : null;
};

// With no known headings, the header is the first row that is not much narrower than the rest.
const findWideRow = (rows) => {
  const widths = rows.map(({ cells }) => cells.filter(isFilled).length);
  return rows[widths.findIndex((width) => width > Math.max(...widths) / 2)];
};

const tableOf = (allRows, findColumns) => {
  const rows = allRows.filter(({ cells }) => cells.some(isFilled));
  if (rows.length === 0) return null;
  const top = rows.slice(0, ROWS_TO_SEARCH);
  const header = findKnownHeader(top, findColumns) ?? findWideRow(top);
  const headings = header.cells.map((cell) => cell.trim());
  const repeatsHeader = ({ cells }) => headings.every((text, at) => text === cells[at]?.trim());
  const fitToHeader = (row) =>
    row.cells.slice(headings.length).some(isFilled)
      ? { ...row, problem: "extra_cells" }
      : { ...row, cells: headings.map((_, at) => row.cells[at] ?? "") };
  return {
    headerLine: header.line,
    headings,
    rows: rows.filter((row) => row.line > header.line && !repeatsHeader(row)).map(fitToHeader),
  };
};

// Two columns may have one heading, or none.
const columnKeysOf = ({ headings }) =>
  headings
    .map(headingKey)
    .map((key, at, keys) => `${key} ${keys.slice(0, at).filter((other) => other === key).length}`);

// People keep a table or a sheet for each year. Those that share most headings become one table.
const joinTables = (rowsOfEach, findColumns) => {
  const tables = rowsOfEach.map((rows) => tableOf(rows, findColumns)).filter(Boolean);
  if (tables.length < 2) return tables[0] ?? null;
  const main = firstWithMost(tables, ({ headings }) => countKnown(headings, findColumns));
  const mainKeys = columnKeysOf(main);
  const alike = tables.filter(
    (table) =>
      columnKeysOf(table).filter((key) => mainKeys.includes(key)).length >
      Math.min(mainKeys.length, table.headings.length) / 2,
  );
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
const rowsFromHeader = (lines, findColumns) => {
  const top = lines.slice(0, ROWS_TO_SEARCH);
  const candidates = top.flatMap((line, index) =>
    SEPARATORS.map((separator) => ({ index, separator, cells: cellsOfLine(line, separator) })),
  );
  const { index = 0, separator = guessSeparator(top) } =
    findKnownHeader(candidates, findColumns) ?? {};
  return delimitedRows(lines.slice(index), separator, index + 1);
};

// Reads CSV, TSV or Markdown. Gives null for an empty text, and throws an UnclosedQuoteError.
export const readTextTable = (text, findColumns) => {
  const lines = text.replace(CODE_FENCE, "").split(/\r{0,2}\n|\r/);
  const tables = markdownTables(lines);
  return joinTables(tables.length > 0 ? tables : [rowsFromHeader(lines, findColumns)], findColumns);
};

// `sheets` is a list of {name, rows}, where a row is a list of texts. Gives null if all are empty.
export const readSheetsTable = (sheets, findColumns) =>
  joinTables(
    sheets.map(({ name, rows }) =>
      rows.map((cells, index) => ({
        line: index + 1,
        cells,
        ...(sheets.length > 1 && { sheet: name }),
      })),
    ),
    findColumns,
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
