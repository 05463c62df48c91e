import { OperatorError } from "../../errors/errors.js";
import { findColumns, pickFields } from "./columns.js";

const parseJson = (text) => {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new OperatorError(`The file is not valid JSON: ${error.message}`);
  }
};

const readFeature = (feature, index) => {
  const where = `feature ${index + 1}`;
  const { type, coordinates } = feature?.geometry ?? {};
  if (type !== "Point" || !Array.isArray(coordinates)) return { where, cause: "it is not a point" };
  const properties = Object.entries(feature.properties ?? {}).filter(
    ([, value]) => typeof value !== "object",
  );
  const columns = findColumns(properties.map(([key]) => key));
  const values = properties.map(([, value]) => value);
  const [lng, lat] = coordinates.map((value) => (typeof value === "object" ? "" : value));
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
