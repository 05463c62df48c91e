// The cities outside Japan, and smaller towns where there is no city.
import { METRES_PER_DEGREE, metresBetween } from "@ramen-log/domain/geo/distance";
import groupBy from "lodash/groupBy.js";

import { POPULATED_PLACES } from "./geoNames.js";
import { JAPANESE_NAMES } from "./japaneseNames.js";

const CITY_POPULATION = 60_000;
const TOWN_POPULATION = 15_000;
const LONE_TOWN_METRES = 40_000;
const LARGE_CITY_POPULATION = 500_000;
// Dense, so that a large city's circle seldom takes in its neighbours.
const PEOPLE_PER_SQUARE_METRE = 0.01;

const isWithin = (a, b, metres) =>
  Math.abs(a.lat - b.lat) * METRES_PER_DEGREE <= metres && metresBetween(a, b) <= metres;

// GeoNames does not say that Brooklyn is part of New York, so size and distance have to.
const isPartOf = (place, city) =>
  place.region === city.region &&
  city.population >= 2 * place.population &&
  isWithin(place, city, Math.sqrt(city.population / PEOPLE_PER_SQUARE_METRE / Math.PI));

// Nobody says アメリカ合衆国 or "Hong Kong SAR China".
const SHORTENED = ["ja US", "ja HK", "ja MO", "en HK", "en MO"];

const countryNameOf = (code, language) => {
  const style = SHORTENED.includes(`${language} ${code}`) ? "short" : "long";
  return new Intl.DisplayNames(language, { type: "region", style }).of(code);
};

const townsOf = ([code, places]) => {
  const kept = [];
  for (const place of places.sort((a, b) => b.population - a.population)) {
    if (place.population < TOWN_POPULATION && kept.length > 0) break;
    const isAlone = () => !kept.some((other) => isWithin(place, other, LONE_TOWN_METRES));
    if (place.population >= CITY_POPULATION || isAlone()) kept.push(place);
  }
  const large = kept.filter(({ population }) => population >= LARGE_CITY_POPULATION);
  const country = ["en", "ja"].map((language) => countryNameOf(code, language));
  const named = (fullName) => {
    const name = fullName.replace(/,.*/, "");
    return [name, JAPANESE_NAMES.get(`${code} ${name}`) ?? name];
  };
  return kept.map((place) => {
    const city = large.find((other) => isPartOf(place, other)) ?? place;
    return {
      lat: place.lat,
      lng: place.lng,
      population: place.population,
      cityPopulation: city.population,
      town: named(place.name),
      city: named(city.name),
      region: named(place.region),
      country,
    };
  });
};

const { JP: _japan, ...byCountry } = groupBy(POPULATED_PLACES, "countryCode");

export const TOWNS_ABROAD = Object.entries(byCountry).flatMap(townsOf);
