import { pickFields } from "@ramen-log/domain/tables/headings";
import { OperatorError } from "../../errors/errors.js";
import { findColumns } from "./columns.js";

const parseJson = (text) => {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new OperatorError(`The file is not valid JSON: ${error.message}`);
  }
};

const middleOf = (values) => {
  const sorted = values.toSorted((a, b) => a - b);
  return (sorted[0] + sorted.at(-1)) / 2;
};

const centreOf = (outline) =>
  Array.isArray(outline) && [0, 1].map((axis) => middleOf(outline.map((corner) => corner?.[axis])));

// A shop that is drawn as a building stands at the centre of its outline.
const pointOf = ({ type, coordinates }) => {
  if (type === "Polygon") return centreOf(coordinates?.[0]);
  if (type === "MultiPolygon") return centreOf(coordinates?.[0]?.[0]);
  return type === "Point" && coordinates;
};

const isNested = ([, value]) => typeof value === "object";

// Google Takeout keeps a place's name and address one level down, under "location".
const flatEntriesOf = (properties) => {
  const own = Object.entries(properties ?? {});
  const nested = own.filter(isNested).flatMap(([, value]) => Object.entries(value ?? {}));
  return [...own, ...nested].filter((entry) => !isNested(entry));
};

const readFeature = (feature, index) => {
  const where = `feature ${index + 1}`;
  const point = pointOf(feature?.geometry ?? {});
  if (!Array.isArray(point)) return { where, cause: "it is not a point" };
  const properties = flatEntriesOf(feature.properties);
  const columns = findColumns(properties.map(([key]) => key));
  const values = properties.map(([, value]) => value);
  const [lng, lat] = point.map((value) => (typeof value === "object" ? "" : value));
  return { where, fields: { ...pickFields(columns, values), lat, lng } };
};

// Gives rows as csvRows does, and the credit that the file itself carries, as Overpass's do.
export const geoJsonRows = (text) => {
  const json = parseJson(text);
  const features = json.type === "Feature" ? [json] : json.features;
  if (!Array.isArray(features)) {
    throw new OperatorError('The file is JSON but not GeoJSON: it has no "features" list');
  }
  const credit = [json.attribution, json.copyright].find((value) => typeof value === "string");
  return { rows: features.map(readFeature), credit };
};
