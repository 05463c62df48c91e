import { hasPosition, METRES_PER_DEGREE, metresBetween } from "@ramen-log/domain/geo/distance";
import { nameKey } from "@ramen-log/domain/text/fold";
import { nameAlternatives } from "@ramen-log/domain/text/nameMatch";
import sortBy from "lodash/sortBy";

import { selectBowls } from "@/database/bowlRows";
import { BRANCH_METRES, placeOf } from "@/utils/draftRules";

const NEARBY_METRES = 3000;
const NEARBY_COUNT = 5;
const SUGGESTION_COUNT = 10;

const nameCondition = (text) => {
  const words = nameAlternatives(text);
  const anyOf = (spellings) => spellings.map(() => "instr(shop_key, ?)").join(" OR ");
  return {
    sql: words.map((spellings) => `AND (${anyOf(spellings)})`).join(" "),
    params: words.flat(),
  };
};

const nearbyKeys = (db, named, { lat, lng }) => {
  const latReach = NEARBY_METRES / METRES_PER_DEGREE;
  const lngScale = Math.cos((lat * Math.PI) / 180);
  const lngReach = latReach / lngScale;
  return db.query(
    `SELECT shop_key AS key FROM bowls INDEXED BY bowls_by_place
     WHERE deleted_at IS NULL AND lat BETWEEN ?1 - ?4 AND ?1 + ?4 AND lng BETWEEN ?2 - ?5 AND ?2 + ?5
       ${named.sql}
     GROUP BY shop_key ORDER BY min((lat - ?1) * (lat - ?1) + (lng - ?2) * (lng - ?2) * ?3)
     LIMIT ${NEARBY_COUNT}`,
    [lat, lng, lngScale ** 2, latReach, lngReach, ...named.params],
  );
};

const recentKeys = (db, named) =>
  db.query(
    `SELECT DISTINCT shop_key AS key FROM bowls NOT INDEXED WHERE deleted_at IS NULL ${named.sql}
     ORDER BY row_id DESC LIMIT ${SUGGESTION_COUNT}`,
    named.params,
  );

// A spot is the visits to one name within about 100 m, with the values of the latest.
const selectSpots = (db, keys, before) =>
  db.query(
    `SELECT shop_key AS key, shop_name AS shopName, soup_type AS soupType, soup_tags AS soupTags,
       stars, lat, lng, place_id AS placeId, count(*) AS visits, max(row_id) AS rowId
     FROM bowls WHERE deleted_at IS NULL AND shop_key IN (SELECT value FROM json_each(?))
       AND eaten_at < ?
     GROUP BY shop_key, round(lat, 3), round(lng, 3) ORDER BY rowId DESC`,
    [JSON.stringify(keys), before],
  );

const isSameBranch = (a, b) =>
  !hasPosition(a) || !hasPosition(b) || metresBetween(a, b) <= BRANCH_METRES;

// Most recent first. Visits with no place count for the branch that was visited last.
const selectBranches = async (db, keys, before = "9999") => {
  const branches = [];
  for (const spot of await selectSpots(db, keys, before)) {
    const branch = branches.find((known) => known.key === spot.key && isSameBranch(known, spot));
    if (!branch) {
      branches.push({ ...spot, soupTags: JSON.parse(spot.soupTags) });
      continue;
    }
    branch.visits += spot.visits;
    if (!hasPosition(branch)) Object.assign(branch, placeOf(spot));
  }
  return branches;
};

// The user's own shops whose names match `text`: the nearest to `near`, then the most recent.
export const suggestShops = async (db, { text, near }) => {
  const named = nameCondition(text);
  const found = await Promise.all([near ? nearbyKeys(db, named, near) : [], recentKeys(db, named)]);
  const branches = await selectBranches(db, [...new Set(found.flat().map(({ key }) => key))]);
  const measured = branches.map((branch) => ({
    ...branch,
    metres: near && hasPosition(branch) ? metresBetween(near, branch) : null,
  }));
  const nearness = ({ metres }) => (metres !== null && metres <= NEARBY_METRES ? metres : Infinity);
  return sortBy(measured, nearness).slice(0, SUGGESTION_COUNT);
};

// {visits, stars} of this branch before the bowl was eaten, or null for a first visit.
export const findEarlierVisits = async (db, bowl) =>
  (await selectBranches(db, [nameKey(bowl.shopName)], bowl.eatenAt)).find((branch) =>
    isSameBranch(branch, bowl),
  ) ?? null;

export const listOtherVisits = (db, bowl, limit) =>
  selectBowls(
    db,
    "WHERE deleted_at IS NULL AND shop_key = ? AND id <> ? ORDER BY row_id DESC LIMIT ?",
    [nameKey(bowl.shopName), bowl.id, limit],
  );

export const sharesPlace = async (db, { id, lat, lng }) => {
  const sql = "SELECT 1 FROM bowls WHERE deleted_at IS NULL AND lat = ? AND lng = ? AND id <> ?";
  return (await db.query(`${sql} LIMIT 1`, [lat, lng, id])).length > 0;
};
