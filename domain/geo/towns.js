import { hasPosition, METRES_PER_DEGREE, metresBetween } from "./distance.js";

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

const firstRowNorthOf = (rows, lat) => {
  let [low, high] = [0, rows.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (rows[middle][0] < lat) low = middle + 1;
    else high = middle;
  }
  return low;
};

// Rows are [lat, lng, reach, ...], from south to north. A town's distance is divided by its reach,
// so that a large city with one point keeps its outskirts.
const createLookUp = ({ version, rows, regions }) => {
  const widestReach = rows.reduce((widest, row) => Math.max(widest, row[2]), 0);

  const rowsAround = (position) => {
    const found = [];
    const start = firstRowNorthOf(rows, position.lat);
    const metresPerLng = METRES_PER_DEGREE * Math.cos((position.lat * Math.PI) / 180);
    let limit = FARTHEST_METRES;
    for (const step of [1, -1]) {
      for (let at = step === 1 ? start : start - 1; rows[at]; at += step) {
        const row = rows[at];
        if (Math.abs(row[0] - position.lat) * METRES_PER_DEGREE > limit) break;
        const lngApart = Math.abs(row[1] - position.lng);
        if (Math.min(lngApart, 360 - lngApart) * metresPerLng > limit) continue;
        const metres = metresBetween(position, { lat: row[0], lng: row[1] });
        if (metres > limit) continue;
        found.push({ row, metres, distance: metres / row[2] });
        const farthestRival = (metres / row[2]) * BORDER_RATIO * widestReach;
        limit = Math.min(limit, Math.max(farthestRival, BORDER_METRES));
      }
    }
    const [nearest] = found.sort((a, b) => a.distance - b.distance);
    return found
      .filter(
        (one) => one.distance <= nearest.distance * BORDER_RATIO || one.metres <= BORDER_METRES,
      )
      .slice(0, MOST_TOWNS);
  };

  const towns = new Map();
  const around = (position) =>
    (hasPosition(position) ? rowsAround(position) : []).map(({ row }) => {
      if (!towns.has(row)) towns.set(row, townOf(row, regions));
      return towns.get(row);
    });

  return { version, around, nearest: (position) => around(position)[0] ?? null };
};

let loading;

// Gives {nearest(position), around(position), version}. `around` adds the towns across a border.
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
