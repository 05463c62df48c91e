import Papa from "papaparse";

export const SEPARATORS = [",", "\t", ";", "|"];

export class UnclosedQuoteError extends Error {
  constructor(line) {
    super(`The row at line ${line} has a quote that is not closed properly`);
    this.line = line;
  }
}

const countOf = (text, character) => text.split(character).length - 1;

// People pad a quoted cell, or start a cell with a quoted word. Strict CSV allows neither.
const withStrictQuotes = (text, separator) =>
  text.replace(
    new RegExp(`(^|[${separator}\n]) *("[^"]*(?:""[^"]*)*")([^${separator}\n]*)`, "g"),
    (cell, before, quoted, rest) => {
      if (rest.trim() === "") return before + quoted;
      const isUnclosed = quoted.includes("\n") || countOf(rest, '"') % 2 === 1;
      return isUnclosed ? cell : `${before}"${(quoted + rest).replaceAll('"', '""')}"`;
    },
  );

const parse = (text, delimiter) =>
  Papa.parse(withStrictQuotes(text, delimiter), { delimiter, newline: "\n" });

export const withoutQuotedCells = (text) =>
  text.replace(/(^|[,;\t\n]) *"[^"]*(?:""[^"]*)*"(?= *(?:[,;\t\n]|$))/g, "$1");

export const cellsOfLine = (line, separator) => parse(line, separator).data[0] ?? [];

export const guessSeparator = (lines) =>
  Papa.parse(lines.join("\n"), { delimitersToGuess: SEPARATORS, skipEmptyLines: true }).meta
    .delimiter;

// The same for 6-Nov-2017 and 12-Dec-2017, or for two latitudes. Empty with fewer than two numbers.
const patternOf = (cell = "") =>
  /\d\D+\d/.test(cell)
    ? cell
        .trim()
        .replace(/\p{L}+/gu, "a")
        .replace(/\d+/g, "0")
    : "";

// Two stray quotes pass for one quoted cell. Ditto marks show by each filling a cell. Others, such
// as an inch mark, show by the lines that they join being whole rows with a column alike.
const hasStrayQuotes = (cells, separator, width) =>
  cells.some((cell, at) => {
    if (!cell.includes(separator)) return false;
    const lines = cell.split("\n").map((line) => line.split(separator));
    const [first, last] = [lines[0], lines.at(-1)];
    if (!(first[0] + last.at(-1)).trim() && first.length + last.length > 2) return true;

    first.unshift(...cells.slice(0, at));
    last.push(...cells.slice(at + 1));
    const isLikeFirst = (text, column) =>
      patternOf(text) && patternOf(text) === patternOf(first[column]);
    const isRow = (line) => line.length >= width && line.some(isLikeFirst);
    return lines.slice(1).some(isRow) && isRow(first);
  });

// Gives {line, cells} for each row, counting lines from `firstLine`.
export const delimitedRows = (lines, separator, firstLine) => {
  const { data, errors } = parse(lines.join("\n"), separator);
  let nextLine = firstLine;
  const rows = data.map((cells) => {
    const line = nextLine;
    nextLine += 1 + countOf(cells.join(""), "\n");
    return { line, cells };
  });
  // Such a quote swallows the rows after it, so none of the file is used.
  if (errors.length > 0) throw new UnclosedQuoteError(rows[errors[0].row].line);
  const widthFor = (cells) => (data[0].length > 1 ? data[0] : cells).length;
  const joined = rows.find(({ cells }) => hasStrayQuotes(cells, separator, widthFor(cells)));
  if (joined) throw new UnclosedQuoteError(joined.line);
  return rows;
};

// A spreadsheet runs a cell that starts like this. Papa's own pattern misses text of several lines.
const FORMULA = /^[=+\-@\t\r＝＋－＠]/;

// One row of CSV. A text that could run gets an apostrophe in front.
export const csvLine = (cells) => {
  // Where Excel splits at semicolons or tabs, what follows one must not become a cell either.
  const quotes = (cell) => /[;\t]/.test(cell);
  return `${Papa.unparse([cells], { escapeFormulae: FORMULA, quotes })}\r\n`;
};

export const withoutFormulaGuard = (cell) =>
  cell.startsWith("'") && FORMULA.test(cell.slice(1)) ? cell.slice(1) : cell;
