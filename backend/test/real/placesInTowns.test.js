import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import Papa from "papaparse";

import { loadTowns } from "@ramen-log/domain/geo/towns";

const SHOPS = path.join(process.env.REAL_DATA_DIR, "shops-japan-permits", "ramen_shops.csv");

test("the permit shops get their registered prefecture and city", async (t) => {
  const { data } = Papa.parse(readFileSync(SHOPS, "utf8"), { header: true, skipEmptyLines: true });
  const towns = await loadTowns();
  const shops = data.map((shop) => ({
    ...shop,
    around: towns.around({ lat: Number(shop.lat), lng: Number(shop.lng) }).map(({ ja }) => ja),
  }));
  assert.equal(shops.length, 6456);

  // A permit's city may name a county before it, or a ward after it.
  const isIn = (shop, { region, city }) =>
    shop.prefecture === region && shop.city.includes(city) && !city.endsWith("郡");
  const sharesOf = (some) => {
    const shareThat = (holds) => some.filter(holds).length / some.length;
    return {
      prefecture: shareThat((shop) => shop.prefecture === shop.around[0].region),
      city: shareThat((shop) => isIn(shop, shop.around[0])),
      cityAround: shareThat((shop) => shop.around.some((town) => isIn(shop, town))),
    };
  };
  const all = sharesOf(shops);
  // The look-up was tuned on the even rows.
  t.diagnostic(JSON.stringify({ all, oddRows: sharesOf(shops.filter((_, at) => at % 2)) }));
  assert.ok(all.prefecture >= 0.99);
  assert.ok(all.city >= 0.85);
  assert.ok(all.cityAround >= 0.94);
});
