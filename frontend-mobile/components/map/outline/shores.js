import once from "lodash/once";
import { bbox, feature } from "topojson-client";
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
  const shore = { points: [], left: Infinity, right: -Infinity };
  let lastX = worldX(ring[0][0]);
  for (const [lng, lat] of ring) {
    // A ring that crosses the antimeridian carries on past the edge, not back across the world.
    const x = worldX(lng) + Math.round(lastX - worldX(lng));
    shore.points.push(x, worldY(lat));
    shore.left = Math.min(shore.left, x);
    shore.right = Math.max(shore.right, x);
    lastX = x;
  }
  return shore;
};

// Outer rings only: an enclave is drawn as a country of its own.
// Most of the world is never looked at, so a shore is worked out when a tile first touches its box.
const landsOf = (topology, { type, arcs }) =>
  (type === "Polygon" ? [arcs] : arcs).map(([outer]) => {
    const [west, south, east, north] = bbox({
      transform: topology.transform,
      arcs: outer.map((index) => topology.arcs[index < 0 ? ~index : index]),
    });
    const ring = () =>
      feature(topology, { type: "Polygon", arcs: [outer] }).geometry.coordinates[0];
    return {
      left: worldX(west),
      right: worldX(east),
      top: worldY(north),
      bottom: worldY(south),
      shore: once(() => shoreOf(ring())),
    };
  });

const ANTARCTICA_ID = "010";
const { japan } = japanCoast.objects;

const LANDS = [
  ...world.objects.countries.geometries
    .filter(({ id }) => id !== japan.id && id !== ANTARCTICA_ID)
    .flatMap((country) => landsOf(world, country)),
  ...landsOf(japanCoast, japan),
];

// Adds to the canvas's path the land that touches a tile, given in world units, `size` pixels wide.
export const traceLand = (canvas, tile, size) => {
  const pixels = size / tile.side;
  const spans = (box, left) => box.right >= left && box.left <= left + tile.side;
  for (const land of LANDS) {
    if (land.bottom < tile.top || land.top > tile.top + tile.side) continue;
    if (!spans(land, tile.left)) continue;
    const { points, ...box } = land.shore();
    for (const left of [tile.left - 1, tile.left, tile.left + 1]) {
      if (!spans(box, left)) continue;
      canvas.moveTo((points[0] - left) * pixels, (points[1] - tile.top) * pixels);
      for (let index = 2; index < points.length; index += 2) {
        canvas.lineTo((points[index] - left) * pixels, (points[index + 1] - tile.top) * pixels);
      }
    }
  }
};
