import { feature } from "topojson-client";
import world from "world-atlas/countries-50m.json";

import japanCoast from "@/assets/japanCoast.json";
import { LAST_LATITUDE } from "@/utils/mapAreas";

// Mercator, with the world as a square of side 1.
export const worldX = (lng) => lng / 360 + 0.5;
export const worldY = (lat) => {
  const radians = (Math.max(-LAST_LATITUDE, Math.min(LAST_LATITUDE, lat)) * Math.PI) / 180;
  return 0.5 - Math.atanh(Math.sin(radians)) / (2 * Math.PI);
};

const shoreOf = (ring) => {
  const shore = { points: [], left: Infinity, right: -Infinity, top: 1, bottom: 0 };
  let lastX = worldX(ring[0][0]);
  for (const [lng, lat] of ring) {
    // A ring that crosses the antimeridian carries on past the edge, not back across the world.
    const x = worldX(lng) + Math.round(lastX - worldX(lng));
    const y = worldY(lat);
    shore.points.push(x, y);
    shore.left = Math.min(shore.left, x);
    shore.right = Math.max(shore.right, x);
    shore.top = Math.min(shore.top, y);
    shore.bottom = Math.max(shore.bottom, y);
    lastX = x;
  }
  return shore;
};

// Outer rings only: an enclave is drawn as a country of its own.
const shoresOf = (topology, country) => {
  const { type, coordinates } = feature(topology, country).geometry;
  return (type === "Polygon" ? [coordinates] : coordinates).map(([outer]) => shoreOf(outer));
};

const ANTARCTICA_ID = "010";
const { japan } = japanCoast.objects;

const SHORES = [
  ...world.objects.countries.geometries
    .filter(({ id }) => id !== japan.id && id !== ANTARCTICA_ID)
    .flatMap((country) => shoresOf(world, country)),
  ...shoresOf(japanCoast, japan),
];

// Adds to the canvas's path the land that touches a tile, given in world units, `size` pixels wide.
export const traceLand = (canvas, tile, size) => {
  const pixels = size / tile.side;
  for (const left of [tile.left - 1, tile.left, tile.left + 1]) {
    for (const shore of SHORES) {
      if (shore.right < left || shore.left > left + tile.side) continue;
      if (shore.bottom < tile.top || shore.top > tile.top + tile.side) continue;
      const { points } = shore;
      canvas.moveTo((points[0] - left) * pixels, (points[1] - tile.top) * pixels);
      for (let index = 2; index < points.length; index += 2) {
        canvas.lineTo((points[index] - left) * pixels, (points[index + 1] - tile.top) * pixels);
      }
    }
  }
};
