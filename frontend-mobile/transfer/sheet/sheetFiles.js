// In a browser this is the browser's own decoder. The one that phones have knows only UTF-8.
import { TextDecoder } from "@exodus/bytes/encoding-browser.js";
import { UnclosedQuoteError } from "@ramen-log/domain/tables/delimited";
import { readSheetsTable, readTextTable } from "@ramen-log/domain/tables/table";
import { strFromU8, strToU8, zipSync } from "fflate";
import attempt from "lodash/attempt";
import readWorkbook from "read-excel-file/universal";

import { FILE_LIMITS, FileError } from "@/transfer/refusals";
import { DIARY_TABLE } from "@/transfer/sheet/columns";
import { excelDateText } from "@/transfer/sheet/dates";

const WORKBOOK_PART = "xl/workbook.xml";
// The library pads every row to the last filled column, so one far cell would fill the memory.
const FAR_CELL = /<(\w+:)?(c r="([D-Z][A-Z]\d|[A-Z]{3}|[A-Z]+\d{6})[^<>]*[^/<>]>|row r="\d{8})/;

const tooManyCells = () => new FileError("sheet_too_long", FILE_LIMITS);

const usableTable = (table) => {
  if (!table?.rows.length) throw new FileError("sheet_empty");
  if (table.rows.length > FILE_LIMITS.rows || table.headings.length > FILE_LIMITS.columns) {
    throw tooManyCells();
  }
  return table;
};

// Counted roughly, before parsing could fill the memory. Memos hold line breaks and commas too.
const isFarTooLarge = (text) => {
  const [mostLines, mostSeparators] = [FILE_LIMITS.rows * 5, FILE_LIMITS.columns * 5];
  const lines = text.split(/[\r\n]+/, mostLines);
  const isWide = (line) => line.split(/[,;|\t]/, mostSeparators).length === mostSeparators;
  return lines.length === mostLines || lines.some(isWide);
};

export const readTextFile = (bytes, encoding) => {
  const text = attempt(() => new TextDecoder(encoding, { fatal: true }).decode(bytes));
  // UTF-16 passes for any other encoding, but has NULs in its first line.
  if (typeof text !== "string" || /^.*\0/.test(text)) {
    throw new FileError("wrong_encoding", { encoding });
  }
  if (isFarTooLarge(text)) throw tooManyCells();
  try {
    return usableTable(readTextTable(text, DIARY_TABLE));
  } catch (error) {
    if (!(error instanceof UnclosedQuoteError)) throw error;
    throw new FileError("unclosed_quote", { line: error.line });
  }
};

const textOfCell = (value) => {
  if (typeof value === "number") return String(Number(value.toPrecision(15)));
  return value instanceof Date ? excelDateText(value.getTime()) : String(value ?? "");
};

export const isWorkbook = (zip) => zip.has(WORKBOOK_PART);

export const readWorkbookFile = async (zip) => {
  const parts = {};
  for (const { name, read } of zip.values()) {
    if (!/\.(xml|rels)$/.test(name)) continue;
    const xml = strFromU8(await read());
    if (FAR_CELL.test(xml)) throw tooManyCells();
    // The library misses LibreOffice's spelling of this, and every date would be four years early.
    parts[name] = strToU8(xml.replace('date1904="true"', 'date1904="1"'));
  }
  // The library unpacks a large part in a worker, which phones lack, so it gets them unpacked.
  const sheets = await readWorkbook(zipSync(parts, { level: 0 })).catch(() => {
    throw new FileError("zip_damaged");
  });
  const asText = ({ sheet, data }) => ({
    name: sheet,
    rows: data.map((row) => row.map(textOfCell)),
  });
  const dateSystem = strFromU8(parts[WORKBOOK_PART]).includes('date1904="1"') ? 1904 : 1900;
  return { ...usableTable(readSheetsTable(sheets.map(asText), DIARY_TABLE)), dateSystem };
};
