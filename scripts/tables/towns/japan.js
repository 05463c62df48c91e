// GeoNames' places in Japan, joined to Japan Post's names for them.
import memoize from "lodash/memoize.js";

import { PLACES_IN_JAPAN, POPULATED_PLACES } from "./geoNames.js";
import { PREFECTURES } from "./municipalities.js";
import { canBeReadAs, romanKey } from "./romanised.js";

const KIND_OF_PLACE = /[ -](?:shi|ku|gun|cho|machi|mura|shicho|city|town)$/i;
// GeoNames gives no population for neighbourhoods and for many small towns.
const UNKNOWN_POPULATION = 15_000;
const LONG_NAME_LETTERS = 10;

const isCounty = (district) => /gun\b/i.test(district);

const isTokyoWard = ({ name }) => name.endsWith("区");

const capitalised = (text) => text[0].toUpperCase() + text.slice(1).toLowerCase();

// As on signs and timetables: with no macrons, and without "-shi".
const englishOf = (name) =>
  name
    .normalize("NFD")
    .replace(/\p{Mark}|,.*| \(.*/gu, "")
    .replace(KIND_OF_PLACE, "")
    .replace(/^[A-Z]+/, capitalised);

const keyOf = memoize((name) => romanKey(englishOf(name)));

const populations = new Map(
  POPULATED_PLACES.filter(({ countryCode }) => countryCode === "JP")
    .sort((a, b) => a.population - b.population)
    .map(({ region, name, population }) => [`${region} ${keyOf(name)}`, population]),
);
const populationOf = (region, name) =>
  populations.get(`${region} ${keyOf(name)}`) || UNKNOWN_POPULATION;

// The start of a longer name will do: Arashiyama is listed only as 嵐山上海道町 and the like.
// By its rare readings almost any short name sounds like some other. They are safe in Tokyo's
// wards, where the right name is listed.
const findPart = (city, key) => {
  const { parts } = city;
  const starts = (length) => parts.map((part) => part.slice(0, length));
  const names = [...new Set([...parts, ...[2, 3, 4].flatMap(starts)])];
  const findBy = (readings) => names.find((part) => canBeReadAs(part, key, readings));
  const isSafe = key.length >= LONG_NAME_LETTERS || isTokyoWard(city);
  return findBy("usual") ?? (isSafe ? findBy("any") : undefined);
};

// Gives {city, name}. A place that is the municipality itself, or is not listed, has no `name`.
// GeoNames files some municipalities, the `unfiled`, under a neighbour's district or under none.
// Where the municipality cannot be told, its county stands in.
const locate = (place, municipalities, unfiled) => {
  const [key, districtKey] = [keyOf(place.name), keyOf(place.district)];
  const inDistrict = municipalities.filter((city) =>
    isCounty(place.district)
      ? city.countyKey === districtKey
      : !city.county && city.isNamed(districtKey),
  );
  const isItself = (city) => city.isNamed(key) || city.isNamed(key.replace(/(?:cho|machi)$/, ""));
  const itself = [...inDistrict, ...unfiled].find(isItself);
  if (itself) return { city: itself };

  const parts = inDistrict.map((city) => ({ city, name: findPart(city, key) }));
  const listed = parts.filter(({ name }) => name);
  if (listed.length === 1) return listed[0];
  if (inDistrict.some(isTokyoWard)) {
    // Akihabara station stands just outside the ward that lists 秋葉原.
    const names = municipalities.filter(isTokyoWard).flatMap((ward) => ward.parts);
    return { city: inDistrict[0], name: names.find((name) => canBeReadAs(name, key, "usual")) };
  }
  const isLikely = (city) => inDistrict.length === 1 || key.endsWith(city.key);
  const county = inDistrict[0] && { name: inDistrict[0].county, key: districtKey };
  return { city: municipalities.find(isItself) ?? inDistrict.find(isLikely) ?? county };
};

const townsOf = ({ name: prefecture, key, municipalities }) => {
  const places = PLACES_IN_JAPAN.filter(({ region }) => keyOf(region) === key);
  const districts = places.map(({ district }) => district).filter((name) => !isCounty(name));
  const spellingOf = (city, names) => names.find((name) => city.isNamed?.(keyOf(name)));
  const unfiled = municipalities.filter((city) => !spellingOf(city, districts));
  const spellings = [...places.map(({ name }) => name), ...districts];

  return places.flatMap((place) => {
    const { city, name } = locate(place, municipalities, unfiled);
    if (!city) return [];
    const cityName = englishOf(spellingOf(city, spellings) ?? capitalised(city.key));
    const isCity = !name && keyOf(place.name).includes(keyOf(cityName));
    return {
      lat: place.lat,
      lng: place.lng,
      population: populationOf(place.region, place.name),
      cityPopulation: populationOf(place.region, cityName),
      town: [isCity ? cityName : englishOf(place.name), name ?? city.name],
      city: [cityName, city.name],
      region: [englishOf(place.region), prefecture],
      country: ["Japan", "日本"],
    };
  });
};

export const TOWNS_IN_JAPAN = PREFECTURES.flatMap(townsOf);
