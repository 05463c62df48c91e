import { hasPosition, lngScaleAt, METRES_PER_DEGREE, metresBetween } from "./distance.js";

// Further than this from every town, a position has none.
const FARTHEST_METRES = 150_000;
// Another town counts as across a border while it is at most this many times as far off,
// or this close.
const BORDER_RATIO = 1.75;
const BORDER_METRES = 1500;
const MOST_TOWNS = 3;

// "English|Japanese", or one name for both.
const nameIn = (packed, at) => packed.split("|").at(at);

const townOf = ([, , , regionIndex, town, city = town], regions) => {
  const [region, country] = regions[regionIndex];
  const namesAt = (at) => ({
    town: nameIn(town, at),
    city: nameIn(city, at),
    region: nameIn(region, at),
    country: nameIn(country, at),
  });
  return { en: namesAt(0), ja: namesAt(-1) };
};

const firstNorthOf = (lats, lat) => {
  let [low, high] = [0, lats.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (lats[middle] < lat) low = middle + 1;
    else high = middle;
  }
  return low;
};

// Whether a town so far off counts, beside the `least` distance of any town.
const mayCount = (metres, reach, least) =>
  metres <= FARTHEST_METRES && (metres <= BORDER_METRES || metres <= least * BORDER_RATIO * reach);

// Rows are [lat, lng, reach, ...], from south to north. A town's distance is divided by its reach,
// so that a large city with one point keeps its outskirts.
const createLookUp = ({ rows, regions }) => {
  const widestReach = rows.reduce((widest, row) => Math.max(widest, row[2]), 0);
  const [lats, lngs, reaches] = [0, 1, 2].map((at) => Float64Array.from(rows, (row) => row[at]));

  // Rows are taken by how far north or south they lie, so that a near one soon rules out the rest.
  const rowsAround = (position) => {
    const { lat, lng } = position;
    const metresPerLng = METRES_PER_DEGREE * lngScaleAt(lat);
    const found = [];
    let least = Infinity;
    let north = firstNorthOf(lats, lat);
    let south = north - 1;
    while (south >= 0 || north < lats.length) {
      const goesNorth = south < 0 || (north < lats.length && lats[north] - lat < lat - lats[south]);
      const at = goesNorth ? north++ : south--;
      const metresNorth = Math.abs(lats[at] - lat) * METRES_PER_DEGREE;
      if (!mayCount(metresNorth, widestReach, least)) break;
      const lngApart = Math.abs(lngs[at] - lng);
      const metresEast = Math.min(lngApart, 360 - lngApart) * metresPerLng;
      if (!mayCount(Math.max(metresNorth, metresEast), reaches[at], least)) continue;
      const metres = metresBetween(position, { lat: lats[at], lng: lngs[at] });
      if (!mayCount(metres, reaches[at], least)) continue;
      found.push({ at, metres, distance: metres / reaches[at] });
      least = Math.min(least, metres / reaches[at]);
    }
    return found
      .filter(({ at, metres }) => mayCount(metres, reaches[at], least))
      .sort((a, b) => a.distance - b.distance)
      .slice(0, MOST_TOWNS)
      .map(({ at }) => rows[at]);
  };

  const towns = new Map();
  const around = (position) =>
    (hasPosition(position) ? rowsAround(position) : []).map((row) => {
      if (!towns.has(row)) towns.set(row, townOf(row, regions));
      return towns.get(row);
    });

  return { around, nearest: (position) => around(position)[0] ?? null };
};

let loading;

// Gives {nearest(position), around(position)}. `around` adds the towns across a border.
// A town is {en, ja}, each {town, city, region, country}.
// A browser fetches the table, so this can fail; the next call then tries again.
export const loadTowns = () =>
  (loading ??= import("../generated/towns.js").then(
    ({ default: table }) => createLookUp(table),
    (error) => {
      loading = undefined;
      throw error;
    },
  ));

// Their cities are known by state or province.
const NAMED_BY_REGION = ["Japan", "United States", "Canada"];

const widerPartOf = ({ town, city, region, country }) => {
  if (country !== "Japan" && town !== city) return "city";
  return region && NAMED_BY_REGION.includes(country) ? "region" : "country";
};

// "Ikebukuro, Tokyo" or "東京・池袋".
export const townText = ({ en, ja }, language) => {
  const part = widerPartOf(en);
  if (language !== "ja") return en.town.startsWith(en[part]) ? en.town : `${en.town}, ${en[part]}`;
  const wider = en.country === "Japan" ? ja.region.replace(/[都府県]$/, "") : ja[part];
  return ja.town.startsWith(wider) ? ja.town : `${wider}・${ja.town}`;
};
