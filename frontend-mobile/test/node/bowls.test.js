import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import fc from "fast-check";
import pick from "lodash/pick";

import {
  addBowl,
  addBowls,
  changeBowl,
  changeBowls,
  deleteBowl,
  deleteBowls,
  findBowl,
  restoreBowl,
  restoreBowls,
} from "@/database/bowls";
import { readRows } from "@/database/jsonRows";

import { listBowls, openMemoryJournal } from "./memoryJournal.js";

const log = async (journal, content) => {
  const id = randomUUID();
  await journal.transaction((tx) =>
    addBowl(tx, id, { shopName: "凪", stars: 4, eatenAt: "2026-03-01T03:00:00.000Z", ...content }),
  );
  return id;
};
const shopsOf = async (journal) => (await listBowls(journal)).map((bowl) => bowl.shopName);

test("a saved bowl reads back whole, trimmed and pending", async () => {
  const journal = await openMemoryJournal();
  const content = { memo: "煮干し🍜 <b>&", soupTags: ["家系"], lat: 35.689487, lng: 139.691706 };
  await log(journal, { ...content, shopName: "　凪 ", isFavorite: true });
  const [bowl] = await listBowls(journal);
  const expected = { ...content, shopName: "凪", soupType: "other", isFavorite: true };
  assert.deepEqual([pick(bowl, Object.keys(expected)), bowl.syncState], [expected, "pending"]);
});

test("a position reads back to its last digit", async () => {
  const journal = await openMemoryJournal();
  const share = fc.integer({ min: -999_999_937, max: 999_999_937 }).map((n) => n / 999_999_937);
  await fc.assert(
    fc.asyncProperty(share, share, async (north, east) => {
      const place = { lat: north * 90, lng: east * 180 };
      const { lat, lng } = await findBowl(journal, await log(journal, place));
      assert.deepEqual({ lat, lng }, place);
    }),
    { seed: 2, numRuns: 300 },
  );
});

test("bowls stand newest first, and a new date moves a bowl", async () => {
  const journal = await openMemoryJournal();
  const first = await log(journal, { shopName: "a" });
  await log(journal, { shopName: "b" });
  await log(journal, { shopName: "old", eatenAt: "1965-01-01T00:00:00.000Z" });
  await journal.transaction((tx) => changeBowl(tx, first, { memo: "edited" }));
  assert.deepEqual(await shopsOf(journal), ["b", "a", "old"]);

  await journal.transaction((tx) => changeBowl(tx, first, { eatenAt: "2026-04-01T00:00:00.000Z" }));
  assert.deepEqual(await shopsOf(journal), ["a", "b", "old"]);
});

test("a deleted bowl leaves the list and can be restored", async () => {
  const journal = await openMemoryJournal();
  const id = await log(journal);
  await journal.transaction((tx) => deleteBowl(tx, id));
  assert.deepEqual(await shopsOf(journal), []);
  await journal.transaction((tx) => restoreBowl(tx, id));
  assert.deepEqual(await shopsOf(journal), ["凪"]);
});

test("an invalid bowl names its faults and stores nothing", async () => {
  const journal = await openMemoryJournal();
  await assert.rejects(log(journal, { shopName: " ", stars: null }), {
    problems: [
      { field: "shopName", code: "required" },
      { field: "stars", code: "required" },
    ],
  });
  assert.deepEqual(await shopsOf(journal), []);
});

test("many bowls are added, changed, deleted and restored at once, or not at all", async () => {
  const journal = await openMemoryJournal();
  const run = (step, entries) => journal.transaction((tx) => step(tx, entries));
  const ids = [randomUUID(), randomUUID(), randomUUID()];
  const content = { shopName: "凪", stars: 4, eatenAt: "2026-03-01T03:00:00.000Z" };
  const renaming = (names) => names.map((shopName, at) => ({ id: ids[at], changes: { shopName } }));
  await run(
    addBowls,
    ids.map((id) => ({ id, content })),
  );
  await run(changeBowls, renaming(["a", "b"]));
  await assert.rejects(run(changeBowls, renaming(["c", ""])), { code: "invalid_bowl" });
  assert.deepEqual(await shopsOf(journal), ["凪", "b", "a"]);

  await run(deleteBowls, ids.slice(1));
  await assert.rejects(run(changeBowls, renaming(["c", "d"])), { code: "bowl_gone" });
  assert.deepEqual(await shopsOf(journal), ["a"]);
  await run(restoreBowls, ids.slice(1));
  assert.deepEqual(await shopsOf(journal), ["凪", "b", "a"]);
});

test("readRows gives fields their own types, and other cells as they are", async () => {
  const journal = await openMemoryJournal();
  const fields = { soupTags: ["家系"], atHome: true, lat: 1 / 3, lng: 139, memo: "[1]" };
  await log(journal, fields);
  const names = [...Object.keys(fields), "visitCount"];
  assert.deepEqual(await readRows(journal, names, "SELECT *, ? AS visit_count FROM bowls", [7]), [
    { ...fields, visitCount: 7 },
  ]);
});
