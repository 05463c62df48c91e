import { createHash } from "node:crypto";
import { LIMITS } from "@ramen-log/domain/records/fields";
import { cutToLength, isLongerThan } from "@ramen-log/domain/text/length";
import { OperatorError } from "../../errors/errors.js";
import { csvRows } from "./csvRows.js";
import { geoJsonRows } from "./geoJsonRows.js";

const LONGEST_NAME = 300;
const COORDINATES = { lat: ["latitude", 90], lng: ["longitude", 180] };
// No coordinate reaches a thousand, so a comma can only be a decimal one.
const DECIMAL_DEGREES = /^([+-]?(?:\d+|\d*[.,]\d+)(?:e[+-]?\d+)?)°?$/i;
const DAMAGED = /[\p{Control}\p{Surrogate}\ufffd]/u;
const ROUGH = /neighbou?rhood|approx|district|town|city|町丁目|大字|市区町村|おおよそ|概算/i;

const textOf = (value) =>
  String(value ?? "")
    .normalize("NFC")
    .replace(/[\r\n\t]+/g, " ")
    .trim();

const degreesOf = (text) => {
  const parts = DECIMAL_DEGREES.exec(text.normalize("NFKC").replace("−", "-"));
  return parts ? Number(parts[1].replace(",", ".")) : NaN;
};

const findProblem = (cells) => {
  if (!cells.name) return "it has no name";
  if (isLongerThan(cells.name, LONGEST_NAME)) return `its name is over ${LONGEST_NAME} characters`;
  if (Object.values(cells).some((cell) => DAMAGED.test(cell))) {
    return "it holds damaged characters (is --encoding right?)";
  }
  for (const [field, [label, limit]] of Object.entries(COORDINATES)) {
    if (!cells[field]) return `it has no ${label}`;
    if (!(Math.abs(degreesOf(cells[field])) <= limit)) {
      return `its ${label} "${cutToLength(cells[field], 30)}" is not a number from -${limit} to ${limit}`;
    }
  }
  return degreesOf(cells.lat) === 0 && degreesOf(cells.lng) === 0 ? "its position is 0, 0" : null;
};

const districtOf = ({ district, prefecture, city, address }) =>
  district || (!city && address) || [prefecture, city].filter(Boolean).join(" ");

export const positionKey = ({ lat, lng }) => `${lat.toFixed(6)} ${lng.toFixed(6)}`;

// The same name at the same position is the same place, in whichever list or server it turns up.
const idOf = (name, lat, lng) =>
  createHash("sha256")
    .update(`${positionKey({ lat, lng })} ${name}`)
    .digest("hex")
    .slice(0, 24);

const placeOf = (cells) => {
  const [lat, lng] = [degreesOf(cells.lat), degreesOf(cells.lng)];
  return {
    id: idOf(cells.name, lat, lng),
    name: cells.name,
    reading: cutToLength(cells.reading ?? "", LONGEST_NAME),
    district: cutToLength(districtOf(cells), LIMITS.shopName),
    lat,
    lng,
    approximate: ROUGH.test(cells.precision ?? ""),
  };
};

// Reads CSV or GeoJSON. Gives its places, {where, cause} for each row left out, and any credit.
export const readPlaceList = (text) => {
  if (text.trim() === "") throw new OperatorError("The file is empty");
  const { rows, credit } = /^\s*\{/.test(text) ? geoJsonRows(text) : { rows: csvRows(text) };
  const places = [];
  const skipped = [];
  for (const { where, fields = {}, cause: unreadable } of rows) {
    const cells = Object.fromEntries(
      Object.entries(fields).map(([field, value]) => [field, textOf(value)]),
    );
    const cause = unreadable ?? findProblem(cells);
    if (cause) skipped.push({ where, cause });
    else places.push(placeOf(cells));
  }
  return { places, skipped, credit };
};
