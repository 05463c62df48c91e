import { hasPosition } from "@ramen-log/domain/geo/distance";
import { loadTowns, townText } from "@ramen-log/domain/geo/towns";
import { areasOfTown } from "@ramen-log/domain/search/kinds/places";
import memoize from "lodash/memoize";
import uniqueId from "lodash/uniqueId";

import { AMONG_IDS, readRows } from "@/database/jsonRows";
import { areaMark } from "@/database/searchTokens";

// Announced when a bowl was written before its town could be looked up.
export const TOWN_MISSING = "townMissing";

const NO_TOWN = { town: "null", areaMarks: "", areaEntries: [] };
const NOT_LOOKED_UP = { ...NO_TOWN, town: null };

let towns;

// Whether the table of towns is at hand. A write never waits for it, so call this before a long run
// of writes, which would otherwise be indexed twice.
export const prepareTowns = async () => Boolean((towns ??= await loadTowns().catch(() => null)));

const idOf = memoize(() => uniqueId());

const areasOf = memoize((town) =>
  areasOfTown(town).map((area) => ({ mark: areaMark(area), entry: JSON.stringify(area) })),
);

// A bowl near a border has the towns of both sides, the nearest first.
const describe = memoize(
  (around) => {
    const areas = around.flatMap((town) => areasOf(town));
    return {
      town: JSON.stringify({ en: townText(around[0], "en"), ja: townText(around[0], "ja") }),
      areaMarks: [...new Set(areas.map(({ mark }) => mark))].join(""),
      areaEntries: areas.map(({ entry }) => entry),
    };
  },
  (around) => around.map((town) => idOf(town)).join(),
);

const lookUp = (bowl) => {
  const around = towns.around(bowl);
  return around.length > 0 ? describe(around) : NO_TOWN;
};

// Without the table, a bowl that has not moved keeps what is stored.
const recall = async (tx, bowls) => {
  const rows = await readRows(
    tx,
    ["id", "lat", "lng", "town", "areaMarks"],
    `SELECT * FROM bowls WHERE town IS NOT NULL AND ${AMONG_IDS}`,
    [JSON.stringify(bowls.map(({ id }) => id))],
  );
  const stored = new Map(rows.map((row) => [row.id, row]));
  return (bowl) => {
    if (!hasPosition(bowl)) return NO_TOWN;
    const { lat, lng, town, areaMarks } = stored.get(bowl.id) ?? {};
    if (lat === bowl.lat && lng === bowl.lng) return { ...NO_TOWN, town, areaMarks };
    tx.announce(TOWN_MISSING);
    return NOT_LOOKED_UP;
  };
};

// For each bowl, {town, areaMarks} as their columns hold them, and its areas' entries in the lexicon.
export const findTowns = async (tx, bowls) => bowls.map(towns ? lookUp : await recall(tx, bowls));
