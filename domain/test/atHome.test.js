import assert from "node:assert/strict";
import { test } from "node:test";

import { METRES_PER_DEGREE } from "../geo/distance.js";
import { isAtHome, saysAtHome } from "../records/atHome.js";

const HOME = { lat: 35.71, lng: 139.709 };
const northOfHome = (metres) => ({ ...HOME, lat: HOME.lat + metres / METRES_PER_DEGREE });

test("a whole name for home, or a brand of instant ramen at its start, says home", () => {
  // prettier-ignore
  const atHome = [
    "自宅", " 自宅 ", "🏠自宅", "（自宅）", "家", "ｵｳﾁ", "おうちラーメン", "HOME", "At Home", "Home-made!",
    "日清ラ王 醤油", "サッポロ一番 みそラーメン", "Cup Noodles Seafood", "Shin Ramyun Black",
  ];
  // prettier-ignore
  const shops = [
    "家系", "吉村家", "自家製麺", "自家製麺 伊藤", "横浜家系ラーメン", "うちだ", "ホープ軒",
    "Home Run Ramen", "Ramen House", "札幌 一番亭", "麺屋 日清", "국물", "🍜", "",
  ];
  const said = [...atHome, ...shops].filter((shopName) => saysAtHome({ shopName }));
  assert.deepEqual(said, atHome);
});

test("a whole tag for home, instant or delivery says home", () => {
  const atHome = ["自宅", "カップ麺", "インスタント", "出前", "#Instant", "delivery", "home"];
  const others = ["家系", "iekei", "自家製麺", "自家製", "homemade noodles", "homemade", "手作り"];
  const said = [...atHome, ...others].filter((tag) =>
    saysAtHome({ shopName: "月影", soupTags: ["rich", tag] }),
  );
  assert.deepEqual(said, atHome);
});

test("a bowl within 100 m of a home is at home too, unless its place is a listing's", () => {
  const check = (fields) => isAtHome({ shopName: "月影", placeId: null, ...fields }, [HOME]);
  assert.equal(check(northOfHome(99)), true);
  assert.equal(check(northOfHome(101)), false);
  assert.equal(check({ ...HOME, lng: HOME.lng + 0.002 }), false);
  assert.equal(check({ ...HOME, placeId: "a listing" }), false);
  assert.equal(check({ lat: null, lng: null }), false);
  assert.equal(check({ ...northOfHome(5000), placeId: "a listing", atHome: true }), true);
});
