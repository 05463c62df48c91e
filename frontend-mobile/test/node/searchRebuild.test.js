import assert from "node:assert/strict";
import { register } from "node:module";
import { test } from "node:test";

import { selectBowls } from "@/database/bowlRows";
import { changeBowl, deleteBowl } from "@/database/bowls";
import { openJournal } from "@/database/journal";
import { countBowls } from "@/database/search";
import { completeIndex, keepIndexComplete } from "@/database/searchRebuild";
import { TOPICS } from "@/database/topics";
import { findCriteria } from "@/search/criteria";

import { openMemoryDriver, openMemoryJournal } from "./memoryJournal.js";
import { daysBack, saveBowl } from "./searchSupport.js";

const SAPPORO = { lat: 43.055, lng: 141.353 };

// While this holds 0, the two tables cannot be imported, as in a browser that is offline.
const isOnline = new Int32Array(new SharedArrayBuffer(4));
const HOOKS = `let isOnline;
  export const initialize = (data) => void (isOnline = data);
  export const resolve = (name, context, next) => {
    if (!isOnline[0] && /generated.(towns|readings)/.test(name)) throw new Error("offline");
    return next(name, context);
  };`;
register(`data:text/javascript,${encodeURIComponent(HOOKS)}`, { data: isOnline });

const count = async (journal, query) => countBowls(journal, await findCriteria(journal, query));
const counts = (journal, queries) => Promise.all(queries.map((query) => count(journal, query)));

const townOf = async (journal, id) =>
  JSON.parse((await journal.query("SELECT town FROM bowls WHERE id = ?", [id]))[0].town);

const countWaiting = async (db) =>
  (await db.query("SELECT count(*) AS count FROM bowls WHERE area_marks IS NULL"))[0].count;

// Runs first, since a table stays once it has loaded.
test("without the tables a bowl is saved and found by its text, and the rest follows", async () => {
  const journal = await openMemoryJournal();
  const stop = keepIndexComplete(journal, assert.ifError);
  const save = (shopName) => journal.transaction((tx) => saveBowl(tx, { shopName, ...SAPPORO }));
  const [id, older] = [await save("麺屋武蔵"), await save("月影")];
  await journal.query("UPDATE bowls SET town = ? WHERE id = ?", ['{"en":"Known"}', older]);

  await journal.transaction((tx) => changeBowl(tx, older, { stars: 5 }));
  assert.deepEqual(await townOf(journal, older), { en: "Known" });
  await journal.transaction((tx) => changeBowl(tx, older, { lat: 51.513, lng: -0.134 }));
  assert.equal(await townOf(journal, older), null);
  assert.deepEqual(await counts(journal, ["武蔵", "2026", "musashi", "札幌"]), [1, 2, 0, 0]);
  assert.equal((await findCriteria(journal, "札幌")).lacksTables, true);

  isOnline[0] = 1;
  const refreshed = new Promise((resolve) => {
    let seen = 0;
    journal.subscribe((topic) => topic === TOPICS.bowls && ++seen === 2 && resolve());
  });
  await save("すみれ");
  await refreshed;
  assert.match((await townOf(journal, id)).ja, /札幌/);
  assert.deepEqual(await counts(journal, ["武蔵", "musashi", "札幌", "london"]), [1, 1, 2, 1]);
  assert.equal((await findCriteria(journal, "札幌")).lacksTables, false);
  stop();
});

const outdatedDriver = async () => {
  const driver = openMemoryDriver();
  const old = await openJournal(driver);
  const id = await old.transaction(async (tx) => {
    for (let age = 1; age <= 1001; age++) await saveBowl(tx, { eatenAt: daysBack(age) });
    await deleteBowl(tx, await saveBowl(tx, { shopName: "ツキカゲ" }));
    return saveBowl(tx, { shopName: "月", eatenAt: daysBack(0), ...SAPPORO });
  });
  await old.query("UPDATE bowls SET shop_name = '横濱軒', shop_key = 'old' WHERE id = ?", [id]);
  await old.query("UPDATE index_rules SET rules = 'older'");
  return { driver, id };
};

test("after a change of rules, shop keys are remade at once and a search waits for every bowl", async () => {
  const { driver, id } = await outdatedDriver();
  const journal = await openJournal(driver);
  const [keyed, ...others] = await selectBowls(journal, "WHERE shop_key = '横浜軒'");
  assert.deepEqual([keyed.id, others], [id, []]);
  assert.deepEqual(
    await counts(journal, ["横浜", "つきかげ", "月", "店", "sapporo"]),
    [1, 0, 0, 1001, 1],
  );
});

test("a rebuild lets saves in, and goes on where it was cut short", async () => {
  const { driver, id } = await outdatedDriver();
  let isKilled = false;
  const first = await openJournal({
    query: (sql, params) =>
      isKilled && sql !== "ROLLBACK"
        ? Promise.reject(new Error("killed"))
        : driver.query(sql, params),
  });
  const all = await countWaiting(first);
  const rebuilding = assert.rejects(completeIndex(first), /killed/);
  while ((await countWaiting(first)) === all);
  const left = await first.transaction(async (tx) => {
    await saveBowl(tx, { shopName: "風雲児" });
    await changeBowl(tx, id, { memo: "替え玉" });
    return countWaiting(tx);
  });
  isKilled = true;
  await rebuilding;
  assert.ok(left > 0 && left < all - 1, `${left} of ${all} bowls were left`);

  const journal = await openJournal(driver);
  assert.deepEqual(await counts(journal, ["fuunji", "kaedama", "店", "豚骨"]), [1, 1, 1001, 1003]);
});
