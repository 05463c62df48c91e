import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";

import Database from "better-sqlite3";

import { findBowl } from "@/database/bowls";
import { listDrafts } from "@/database/drafts";
import { openJournal } from "@/database/journal";
import { countBowls } from "@/database/search";
import { criteriaFor } from "@/search/criteria";

const JOURNAL_1_0 = readFileSync(new URL("../fixtures/1.0/journal.db", import.meta.url));

// In memory, so the fixture never changes. It stays open to be looked at after a refusal.
const openCopy = () => {
  const database = new Database(JOURNAL_1_0);
  const query = async (sql, params) => {
    const statement = database.prepare(sql);
    if (statement.reader) return statement.all(params);
    statement.run(params);
    return [];
  };
  return { query, close: async () => {} };
};

test("a journal as 1.0 wrote it opens whole", async () => {
  const journal = await openJournal(openCopy());
  const bowl = await findBowl(journal, "11111111-1111-4111-8111-111111111111");
  assert.deepEqual(bowl, {
    ...bowl,
    shopName: "らぁ麺 月影",
    soupType: "shoyu",
    soupTags: ["細麺"],
    stars: 5,
    memo: "煮干しの香り🍜",
    isFavorite: true,
    eatenAt: "2026-03-31T15:30:00.000Z",
    eatenOffset: 540,
    lat: 35.68,
    lng: 139.76,
    photoKey: "22222222-2222-4222-8222-222222222222",
    filter: "warm",
    syncState: "pending",
  });
  assert.deepEqual(
    (await listDrafts(journal)).map(({ content }) => content.memo),
    ["書きかけ"],
  );
});

test("a journal as 1.0 wrote it keeps its stamps, and is found by every field", async () => {
  const { edited_at: stamps, id } = new Database(JOURNAL_1_0).prepare("SELECT * FROM bowls").get();
  const journal = await openJournal(openCopy());
  assert.deepEqual((await findBowl(journal, id)).editedAt, JSON.parse(stamps));
  assert.equal(await countBowls(journal, criteriaFor("ramen 月影 醤油 細麺 niboshi")), 1);
});

test("a journal from a newer version is refused and left untouched", async () => {
  const driver = openCopy();
  await driver.query("PRAGMA user_version = 1000", []);
  await assert.rejects(openJournal(driver), { code: "newer_data" });
  const [state] = await driver.query(
    "SELECT user_version, total_changes() AS changes FROM pragma_user_version",
    [],
  );
  assert.deepEqual({ ...state }, { user_version: 1000, changes: 0 });
});
