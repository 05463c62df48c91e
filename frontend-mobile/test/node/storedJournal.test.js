import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";

import Database from "better-sqlite3";

import { findBowl } from "@/database/bowls";
import { listDrafts } from "@/database/drafts";
import { openJournal } from "@/database/journal";
import { listUnsent } from "@/database/outbox";
import { listRecentSearches } from "@/database/recentSearches";
import { countBowls } from "@/database/search";
import { criteriaFor } from "@/search/criteria";

import { driverFor, listBowls } from "./memoryJournal.js";

const idOf = (digit) => "xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx".replaceAll("x", digit);

// In memory, so the fixture never changes. It stays open to be looked at after a refusal.
const openCopy = (release) => {
  const bytes = readFileSync(new URL(`../fixtures/${release}/journal.db`, import.meta.url));
  return { ...driverFor(new Database(bytes)), close: async () => {} };
};

const readBowls = async (journal) =>
  (await listBowls(journal)).map(({ rowId, editedAt, ...bowl }) => bowl);

const NOTHING_OPTIONAL = {
  soupType: "other",
  soupTags: [],
  memo: "",
  isFavorite: false,
  eatenOffset: null,
  lat: null,
  lng: null,
  placeId: null,
  photoKey: null,
  filter: "none",
  deletedAt: null,
};
const TSUKIKAGE = {
  ...NOTHING_OPTIONAL,
  id: idOf(1),
  shopName: "らぁ麺 月影",
  soupType: "shoyu",
  stars: 5,
  memo: "煮干しの香り🍜",
  isFavorite: true,
  eatenAt: "2026-03-31T15:30:00.000Z",
  eatenOffset: 540,
  lat: 35.68,
  lng: 139.76,
  filter: "warm",
};

test("a journal as 1.0 wrote it opens whole", async () => {
  const journal = await openJournal(openCopy("1.0"));
  const writtenAt = "2027-01-06T09:26:29.839Z";
  assert.deepEqual(await readBowls(journal), [
    {
      ...TSUKIKAGE,
      ...{ soupTags: ["細麺"], photoKey: idOf(2), syncState: "pending" },
      ...{ createdAt: writtenAt, updatedAt: writtenAt },
    },
  ]);
  assert.equal((await findBowl(journal, idOf(1))).editedAt.memo, writtenAt);
  assert.deepEqual(
    (await listDrafts(journal)).map(({ content }) => content.memo),
    ["書きかけ"],
  );
});

test("a journal as 1.0.1 wrote it opens whole", async () => {
  const journal = await openJournal(openCopy("1.0.1"));
  const second = (text) => `2027-01-09T13:29:${text}Z`;
  const written = (created, updated = created) => ({
    createdAt: second(created),
    updatedAt: second(updated),
  });
  const plain = { ...NOTHING_OPTIONAL, stars: 4, eatenAt: "2026-03-01T03:00:00.000Z" };
  assert.deepEqual(await readBowls(journal), [
    {
      ...TSUKIKAGE,
      ...{ soupTags: ["細麺", "👨‍👩‍👧"], placeId: "listing", photoKey: idOf("a") },
      ...{ syncState: "synced", ...written("32.909") },
    },
    {
      ...{ ...plain, id: idOf(6), shopName: "Joe’s tan-tan", soupType: "miso" },
      ...{ syncState: "pending", ...written("33.329") },
    },
    {
      ...{ ...plain, id: idOf(3), shopName: "自宅", lat: 35.61234, lng: 139.65432 },
      ...{ syncState: "synced", ...written("32.942") },
    },
    {
      ...{ ...plain, id: idOf(2), shopName: "夕凪", stars: 3, memo: "未送信のメモ" },
      ...{ lat: 43.055, lng: 141.353, syncState: "pending", ...written("32.932", "33.305") },
    },
  ]);

  const { editedAt } = await findBowl(journal, idOf(2));
  assert.deepEqual(
    [editedAt.shopName, editedAt.stars, editedAt.memo],
    ["32.932", "33.212", "33.305"].map(second),
  );
  assert.deepEqual(
    (await listUnsent(journal, { includesFailed: true })).map(({ id }) => id),
    [6, 5, 2].map(idOf),
  );
  assert.deepEqual(
    (await listDrafts(journal)).map(({ origin, content }) => [origin, content.memo, content.lat]),
    [
      ["camera", "書きかけ", 34.7],
      ["edit", "直しかけ", 35.68],
    ],
  );
  assert.deepEqual(await listRecentSearches(journal), ["にぼし"]);
});

for (const release of ["1.0", "1.0.1"]) {
  test(`a bowl that ${release} wrote is found by every field`, async () => {
    const journal = await openJournal(openCopy(release));
    assert.equal(await countBowls(journal, criteriaFor("ramen 月影 醤油 細麺 niboshi")), 1);
  });
}

test("a journal from a newer version is refused and left untouched", async () => {
  const driver = openCopy("1.0.1");
  await driver.query("PRAGMA user_version = 1000", []);
  await assert.rejects(openJournal(driver), { code: "newer_data" });
  const [state] = await driver.query(
    "SELECT user_version, total_changes() AS changes FROM pragma_user_version",
    [],
  );
  assert.deepEqual({ ...state }, { user_version: 1000, changes: 0 });
});
