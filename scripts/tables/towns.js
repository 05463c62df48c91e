// domain/geo/towns.js reads this table.
import countBy from "lodash/countBy.js";
import round from "lodash/round.js";

import { DISTRICTS } from "./towns/districts.js";
import { TOWNS_IN_JAPAN } from "./towns/japan.js";
import { TOWNS_ABROAD } from "./towns/world.js";

// A point that stands for more people stands for more ground. The power was chosen on the
// even rows of the permit shops.
const REACH_POWER = 0.15;
// People know Shibuya better than Sakuragaokacho, so a neighbourhood has to be clearly nearer.
const NEIGHBOURHOOD_REACH = 0.75;
// That of a neighbourhood in central Tokyo, so that Tenjin does not take half of Fukuoka.
const DISTRICT_REACH = 2.4;

const cityKeyOf = ({ country, region, city }) => `${country} ${region} ${city}`;

const packName = ([english, japanese]) =>
  english === japanese ? english : `${english}|${japanese}`;

export default () => {
  const towns = [...TOWNS_IN_JAPAN, ...TOWNS_ABROAD];
  const pointsInCity = countBy(towns, cityKeyOf);
  const regions = new Map();

  const southToNorth = [...towns, ...DISTRICTS].sort((a, b) => a.lat - b.lat);
  const rows = southToNorth.map((town) => {
    const region = JSON.stringify([town.region, town.country].map(packName));
    if (!regions.has(region)) regions.set(region, regions.size);
    const names = new Set([town.town, town.city].map(packName));
    const people = town.cityPopulation / pointsInCity[cityKeyOf(town)] || 1;
    const reach = DISTRICTS.includes(town)
      ? DISTRICT_REACH
      : people ** REACH_POWER * (names.size > 1 ? NEIGHBOURHOOD_REACH : 1);
    return [round(town.lat, 3), round(town.lng, 3), round(reach, 1), regions.get(region), ...names];
  });

  return { rows, regions: [...regions.keys()].map((region) => JSON.parse(region)) };
};
