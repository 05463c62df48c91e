import { createHash } from "node:crypto";
import { LIMITS } from "@ramen-log/domain/records/fields";
import { decimalOf } from "@ramen-log/domain/tables/table";
import { cutToLength, isLongerThan } from "@ramen-log/domain/text/length";
import { OperatorError } from "../../errors/errors.js";
import { csvRows } from "./csvRows.js";
import { geoJsonRows } from "./geoJsonRows.js";
import { servesRamen } from "./ramenShops.js";

const LONGEST_NAME = 300;
const COORDINATES = { lat: ["latitude", 90], lng: ["longitude", 180] };
const DAMAGED = /[\p{Control}\p{Surrogate}\ufffd]/u;
const ROUGH = /neighbou?rhood|approx|district|town|city|町丁目|大字|市区町村|おおよそ|概算/i;

const textOf = (value) =>
  String(value ?? "")
    .normalize("NFC")
    .replace(/[\r\n\t]+/g, " ")
    .trim();

const findProblem = (cells) => {
  if (!cells.name) return "it has no name";
  if (isLongerThan(cells.name, LONGEST_NAME)) return `its name is over ${LONGEST_NAME} characters`;
  if (Object.values(cells).some((cell) => DAMAGED.test(cell))) {
    return "it holds damaged characters (is --encoding right?)";
  }
  for (const [field, [label, limit]] of Object.entries(COORDINATES)) {
    if (!cells[field]) return `it has no ${label}`;
    if (!(Math.abs(decimalOf(cells[field])) <= limit)) {
      return `its ${label} "${cutToLength(cells[field], 30)}" is not a number from -${limit} to ${limit}`;
    }
  }
  return decimalOf(cells.lat) === 0 && decimalOf(cells.lng) === 0 ? "its position is 0, 0" : null;
};

const districtOf = ({ district, prefecture, city, address = "" }) => {
  // In Japan's national permit list, the city is that of the office which gave the permit.
  const isElsewhere = prefecture && address.startsWith(prefecture) && !address.includes(city);
  return (
    district || ((!city || isElsewhere) && address) || [prefecture, city].filter(Boolean).join(" ")
  );
};

export const positionKey = ({ lat, lng }) => `${lat.toFixed(6)} ${lng.toFixed(6)}`;

// The same name at the same position is the same place, in whichever list or server it turns up.
const idOf = (name, lat, lng) =>
  createHash("sha256")
    .update(`${positionKey({ lat, lng })} ${name}`)
    .digest("hex")
    .slice(0, 24);

const placeOf = (cells) => {
  const [lat, lng] = [decimalOf(cells.lat), decimalOf(cells.lng)];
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

// Reads CSV or GeoJSON. Gives its places, {where, cause} for each row that cannot be used, the
// numbers of shops that were left out on purpose, and any credit.
export const readPlaceList = (text, { ramenOnly = false } = {}) => {
  if (text.trim() === "") throw new OperatorError("The file is empty");
  const { rows, credit } = /^\s*\{/.test(text) ? geoJsonRows(text) : { rows: csvRows(text) };
  const list = { places: [], skipped: [], closed: 0, notRamen: 0, credit };
  for (const { where, fields = {}, cause: unreadable } of rows) {
    const cells = Object.fromEntries(
      Object.entries(fields).map(([field, value]) => [field, textOf(value)]),
    );
    const cause = unreadable ?? findProblem(cells);
    if (ramenOnly && !unreadable && !servesRamen(cells)) list.notRamen += 1;
    else if (/\p{Nd}/u.test(cells.closedOn ?? "")) list.closed += 1;
    else if (cause) list.skipped.push({ where, cause });
    else list.places.push(placeOf(cells));
  }
  return list;
};
