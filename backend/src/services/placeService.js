import { setImmediate as letOthersRun } from "node:timers/promises";
import { nameKey } from "@ramen-log/domain/text/fold";
import { nameAlternatives } from "@ramen-log/domain/text/nameMatch";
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

// Keys hold no white space, so no match spans the name and its reading.
const entryOf = (place) => {
  const { x, y, z } = pointOnGlobe(place);
  const key = [nameKey(place.name), nameKey(place.reading)].join(" ");
  return { place, key, x, y, z, nameLength: place.name.length };
};

const loadEntries = async (db) => {
  const { places: starters } = readPlaceList(await readStarterList());
  const entries = starters.map((place) => entryOf({ ...place, approximate: true }));
  for await (const page of readPlacesInPages(db)) {
    entries.push(...page.map(entryOf));
    await letOthersRun();
  }
  return entries;
};

// Each process searches its own copy in memory, and reads it again after any import.
const loaded = new WeakMap();

const currentEntries = async (db) => {
  const imports = await countImports(db);
  if (loaded.get(db)?.imports !== imports) {
    const entries = loadEntries(db);
    loaded.set(db, { imports, entries });
    entries.catch(() => loaded.delete(db));
  }
  return loaded.get(db).entries;
};

const escapeForPattern = (text) => text.replace(/[\\^$.*+?()[\]{}|]/g, "\\$&");

// One pattern for each word. That with the fewest spellings is the quickest to rule a place out.
const patternsFor = (query) =>
  nameAlternatives(query)
    .sort((a, b) => a.length - b.length)
    .map((spellings) => new RegExp(spellings.map(escapeForPattern).join("|")));

const distanceFrom = (near) => {
  const { x, y, z } = pointOnGlobe(near);
  return (entry) => (entry.x - x) ** 2 + (entry.y - y) ** 2 + (entry.z - z) ** 2;
};

// Nearest first. With no position, the shortest names are the closest to what was typed.
export const searchPlaces = async ({ db }, { q, lat, lng }) => {
  const patterns = patternsFor(q);
  const rankOf = lat === undefined ? (entry) => entry.nameLength : distanceFrom({ lat, lng });
  const best = [];
  let rankToBeat = Infinity;
  for (const entry of await currentEntries(db)) {
    const rank = rankOf(entry);
    if (rank >= rankToBeat || !patterns.every((pattern) => pattern.test(entry.key))) continue;
    best.push({ rank, place: entry.place });
    best.sort((a, b) => a.rank - b.rank).splice(MOST_RESULTS);
    if (best.length === MOST_RESULTS) rankToBeat = best.at(-1).rank;
  }
  return best.map(({ place: { reading, ...place } }) => place);
};

export const listPlaceCredits = ({ db }) => selectCredits(db);
