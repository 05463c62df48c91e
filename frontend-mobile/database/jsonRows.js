// Rows cross between SQLite and JavaScript as one JSON text, which costs far less than a value
// for each cell.
import { FIELDS } from "@ramen-log/domain/records/fields";
import memoize from "lodash/memoize";
import snakeCase from "lodash/snakeCase";

export const columnOf = memoize(snakeCase);

// A condition whose parameter is a JSON list of ids.
export const AMONG_IDS = "id IN (SELECT value FROM json_each(?))";

const DECODERS = { boolean: (cell) => cell === 1, list: (cell) => JSON.parse(cell) };

// JSON would keep only 15 digits of a real number.
const cellOf = (name) =>
  FIELDS[name]?.type === "real" ? `json(lower(quote(${columnOf(name)})))` : columnOf(name);

// Gives a function that reads the rows of `select`, in its order, as objects with these `names`.
// Each is read from the column of that name in snake_case. A bowl's fields get their own types, and
// other cells stay as they are.
export const rowReader = (names) => {
  const asJson = `SELECT json_group_array(json_array(${names.map(cellOf).join(", ")})) AS rows`;
  const decoders = names.map((name) => DECODERS[FIELDS[name]?.type]);
  const blank = Object.fromEntries(names.map((name) => [name, null]));
  const rowOf = (cells) => {
    const row = { ...blank };
    names.forEach((name, at) => (row[name] = decoders[at] ? decoders[at](cells[at]) : cells[at]));
    return row;
  };
  return async (db, select, params) => {
    const [{ rows }] = await db.query(`${asJson} FROM (${select})`, params);
    return JSON.parse(rows).map(rowOf);
  };
};

export const readRows = (db, names, select, params) => rowReader(names)(db, select, params);

// A SELECT over one JSON parameter that holds rows of `width` cells each. Every row is parsed
// once, into JSONB: reading cells straight from json_each would parse it again for each cell.
export const selectJsonRows = (width) =>
  `WITH sent (cells) AS MATERIALIZED (SELECT jsonb(value) FROM json_each(?))
   SELECT ${Array.from({ length: width }, (_, index) => `cells ->> '$[${index}]'`).join(", ")} FROM sent`;
