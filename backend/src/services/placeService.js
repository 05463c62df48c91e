import { setImmediate as letOthersRun } from "node:timers/promises";
import { metresBetween } from "@ramen-log/domain/geo/distance";
import { loadTowns } from "@ramen-log/domain/geo/towns";
import { createNameMatcher } from "@ramen-log/domain/search/nameMatcher";
import { NEARBY_METRES } from "@ramen-log/domain/shops/sameShop";
import {
  countImports,
  readPlacesInPages,
  readStarterList,
  selectCredits,
} from "../repositories/placeRepository.js";
import { readPlaceList } from "./placeLists/placeList.js";

const MOST_RESULTS = 10;
const RADIANS_PER_DEGREE = Math.PI / 180;

// The straight line through the globe orders places as the way over it does, and costs less.
const pointOnGlobe = ({ lat, lng }) => {
  const [north, east] = [lat * RADIANS_PER_DEGREE, lng * RADIANS_PER_DEGREE];
  const radius = Math.cos(north);
  return { x: radius * Math.cos(east), y: radius * Math.sin(east), z: Math.sin(north) };
};

const loadPlaces = async (db) => {
  const towns = await loadTowns();
  const matcher = createNameMatcher();
  const entries = [];
  const add = (place) => {
    const { x, y, z } = pointOnGlobe(place);
    const entry = { place, x, y, z };
    const { name, reading, district } = place;
    entries.push(entry);
    matcher.add(entry, { name, reading, district, towns: towns.around(place) });
  };
  const { places: starters } = readPlaceList(await readStarterList());
  starters.forEach((place) => add({ ...place, approximate: true }));
  for await (const page of readPlacesInPages(db)) {
    page.forEach(add);
    await letOthersRun();
  }
  return { entries, matcher };
};

// Each process searches its own copy in memory, and reads it again after any import.
const loaded = new WeakMap();

const currentPlaces = async (db) => {
  const imports = await countImports(db);
  if (loaded.get(db)?.imports !== imports) {
    const places = loadPlaces(db);
    loaded.set(db, { imports, places });
    places.catch(() => loaded.delete(db));
  }
  return loaded.get(db).places;
};

const distanceFrom = (near) => {
  const { x, y, z } = pointOnGlobe(near);
  return (entry) => (entry.x - x) ** 2 + (entry.y - y) ** 2 + (entry.z - z) ** 2;
};

// The places of the entries with the lowest ranks, in order.
const bestOf = (entries, rankOf) => {
  const best = [];
  let rankToBeat = Infinity;
  for (const entry of entries) {
    const rank = rankOf(entry);
    if (rank >= rankToBeat) continue;
    best.push({ rank, place: entry.place });
    best.sort((a, b) => a.rank - b.rank).splice(MOST_RESULTS);
    if (best.length === MOST_RESULTS) rankToBeat = best.at(-1).rank;
  }
  return best.map(({ place }) => place);
};

// With no position, the shortest names are the closest to what was typed.
const nameLengthOf = ({ place }) => place.name.length;

export const searchPlaces = async ({ db }, { q, lat, lng }) => {
  const { entries, matcher } = await currentPlaces(db);
  const near = lat === undefined ? null : { lat, lng };
  const rankOf = near ? distanceFrom(near) : nameLengthOf;
  const isNearby = (place) => near && metresBetween(near, place) <= NEARBY_METRES;
  if (!q) return bestOf(entries, rankOf).filter(isNearby);

  const [plain, guessed, byPlace] = (await matcher.find(q)).map((found) => bestOf(found, rankOf));
  // The shop next door is likelier than a plain match in another city, even by a guessed reading.
  const byName = [...plain, ...guessed];
  return [...new Set([...byName.filter(isNearby), ...byName, ...byPlace])].slice(0, MOST_RESULTS);
};

export const listPlaceCredits = ({ db }) => selectCredits(db);
