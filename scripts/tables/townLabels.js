// The towns as the outline map labels them: [latitude, longitude, first zoom, English, Japanese].
import round from "lodash/round.js";
import uniqBy from "lodash/uniqBy.js";

import { DISTRICTS } from "./towns/districts.js";
import { TOWNS_IN_JAPAN } from "./towns/japan.js";
import { TOWNS_ABROAD } from "./towns/world.js";

const [FIRST_ZOOM, LAST_ZOOM] = [3, 15];
const FIRST_NEIGHBOURHOOD_ZOOM = 11;
const TILE_SIZE = 256;
// The room that a label keeps to itself, in pixels.
const [LEAST_WIDTH, LETTER_WIDTH, HEIGHT] = [80, 8, 48];
const LEAST_POPULATION_ABROAD = 200_000;

// Tokyo is a prefecture, and so no town of the table.
const TOKYO = { lat: 35.681, lng: 139.767, population: Infinity, town: ["Tokyo", "東京"] };

const pixelOf = ({ lat, lng }, zoom) => {
  const side = TILE_SIZE * 2 ** zoom;
  const north = Math.atanh(Math.sin((lat * Math.PI) / 180)) / (2 * Math.PI);
  return { x: (lng / 360) * side, y: north * side };
};

// Otherwise a village in a gap would take the room that a city needs at the next zoom.
const leastPopulationAt = (zoom) => 3_000_000 / 3 ** (zoom - FIRST_ZOOM);

const isNeighbourhood = ({ town, city = town }) => town[0] !== city[0];

// Larger towns go first, and a label that is shown stays when the map zooms in.
const firstZoomsOf = (towns) => {
  const firstZooms = new Map();
  for (let zoom = FIRST_ZOOM; zoom <= LAST_ZOOM; zoom++) {
    const byLine = {};
    for (const town of new Set([...firstZooms.keys(), ...towns])) {
      if (town.population < leastPopulationAt(zoom)) break;
      if (zoom < FIRST_NEIGHBOURHOOD_ZOOM && isNeighbourhood(town)) continue;
      const width = Math.max(LEAST_WIDTH, LETTER_WIDTH * town.town[0].length);
      const { x, y } = pixelOf(town, zoom);
      const line = Math.floor(y / HEIGHT);
      const covers = (other) =>
        Math.abs(other.x - x) < (width + other.width) / 2 && Math.abs(other.y - y) < HEIGHT;
      if ([line - 1, line, line + 1].some((near) => byLine[near]?.some(covers))) continue;
      (byLine[line] ??= []).push({ x, y, width });
      if (!firstZooms.has(town)) firstZooms.set(town, zoom);
    }
  }
  return firstZooms;
};

// A neighbourhood whose Japanese name is unknown would repeat its city's.
const hasOwnName = ({ town, city }) => (town[0] === city[0]) === (town[1] === city[1]);

export default () => {
  const inJapan = [...DISTRICTS, ...TOWNS_IN_JAPAN.filter(hasOwnName)];
  const towns = [
    TOKYO,
    ...uniqBy(inJapan, ({ region, city, town }) => region + city + town),
    ...TOWNS_ABROAD.filter(({ population }) => population >= LEAST_POPULATION_ABROAD),
  ].sort((a, b) => b.population - a.population);
  return [...firstZoomsOf(towns)].map(([{ lat, lng, town }, zoom]) => [
    round(lat, 3),
    round(lng, 3),
    zoom,
    ...new Set(town),
  ]);
};
