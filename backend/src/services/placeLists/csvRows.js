import { parse } from "csv-parse/sync";
import { OperatorError } from "../../errors/errors.js";
import { findColumns, pickFields } from "./columns.js";

const SEPARATORS = [",", "\t", ";", "|"];
const REQUIRED = { name: "店名", lat: "緯度", lng: "経度" };
const LINES_TO_SEARCH = 30;

const LENIENT = { relax_column_count: true, relax_quotes: true, ltrim: true };

const isFilled = (cell) => cell.trim() !== "";

const cellsOfLine = (line, delimiter) =>
  parse(line, { ...LENIENT, delimiter, skip_records_with_error: true })[0] ?? [];

// Titles and notes may stand above the header, which also shows what the separator is.
const findHeader = (lines) => {
  const candidates = lines.flatMap((line, index) =>
    SEPARATORS.map((delimiter) => {
      const headings = cellsOfLine(line, delimiter);
      const columns = findColumns(headings);
      const missing = Object.keys(REQUIRED).filter((field) => !(field in columns));
      return { index, delimiter, columns, width: headings.length, missing };
    }),
  );
  const [header] = candidates.sort((a, b) => a.missing.length - b.missing.length);
  if (header.missing.length === 0) return header;

  const wanted = header.missing.map((field) => `${field} (or ${REQUIRED[field]})`).join(" and ");
  throw new OperatorError(
    header.missing.length < Object.keys(REQUIRED).length
      ? `The header at line ${header.index + 1} has no column for ${wanted}`
      : "The file is not GeoJSON, and no header row names the columns name, lat and lng " +
          "(or 店名, 緯度 and 経度). If it has such a row, check --encoding",
  );
};

// Gives {where, fields} for each row, or {where, cause} for one that cannot be read.
export const csvRows = (text) => {
  const lines = text.split(/\r*\n|\r/);
  const { index, delimiter, columns, width } = findHeader(lines.slice(0, LINES_TO_SEARCH));
  const firstLine = index + 2;
  let line = firstLine;

  const readRow = (cells, { lines: linesRead }) => {
    const where = `line ${line}`;
    line = firstLine + linesRead;
    if (!cells.some(isFilled)) return null;
    // A stray separator has shifted the cells, so any of them may be under the wrong heading.
    if (cells.slice(width).some(isFilled)) {
      return { where, cause: `it has ${cells.length} cells and the header has ${width}` };
    }
    return { where, fields: pickFields(columns, cells) };
  };

  try {
    return parse(lines.slice(index + 1).join("\n"), { ...LENIENT, delimiter, on_record: readRow });
  } catch (error) {
    if (!error.code?.startsWith("CSV_")) throw error;
    throw new OperatorError(`The row at line ${line} has a quote that is not closed properly`);
  }
};
