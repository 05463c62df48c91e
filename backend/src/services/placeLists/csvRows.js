import { UnclosedQuoteError } from "@ramen-log/domain/tables/delimited";
import { pickFields } from "@ramen-log/domain/tables/headings";
import { readTextTable } from "@ramen-log/domain/tables/table";
import { OperatorError } from "../../errors/errors.js";
import { findColumns } from "./columns.js";

const REQUIRED = { name: "店名", lat: "緯度", lng: "経度" };

const readTable = (text) => {
  try {
    return readTextTable(text, { findColumns });
  } catch (error) {
    throw error instanceof UnclosedQuoteError ? new OperatorError(error.message) : error;
  }
};

const requireColumns = (columns, headerLine) => {
  const missing = Object.keys(REQUIRED).filter((field) => !(field in columns));
  if (missing.length === 0) return;
  const wanted = missing.map((field) => `${field} (or ${REQUIRED[field]})`).join(" and ");
  throw new OperatorError(
    missing.length < Object.keys(REQUIRED).length
      ? `The header at line ${headerLine} has no column for ${wanted}`
      : "The file is not GeoJSON, and no header row names the columns name, lat and lng " +
          "(or 店名, 緯度 and 経度). If it has such a row, check --encoding",
  );
};

// Gives {where, fields} for each row, or {where, cause} for one that cannot be read.
export const csvRows = (text) => {
  const { headerLine, headings = [], rows } = readTable(text) ?? {};
  const columns = findColumns(headings);
  requireColumns(columns, headerLine);
  return rows.map(({ line, cells, problem }) => {
    const where = `line ${line}`;
    if (!problem) return { where, fields: pickFields(columns, cells) };
    return problem === "extra_cells"
      ? { where, cause: `it has ${cells.length} cells and the header has ${headings.length}` }
      : { where, cause: "it is in a table with other headings" };
  });
};
