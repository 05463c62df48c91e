import assert from "node:assert/strict";
import { test } from "node:test";

import { stampOf } from "@ramen-log/domain/records/versions";

import { findBowl } from "@/database/bowls";
import { listDrafts } from "@/database/drafts";
import { openJournal } from "@/database/journal";
import { addLineages } from "@/database/lineages";
import { listUnsent } from "@/database/outbox";
import { listRecentSearches } from "@/database/recentSearches";
import { countBowls } from "@/database/search";
import { readSyncState } from "@/database/syncState";
import { findCriteria } from "@/search/criteria";

import { listBowls } from "./memoryJournal.js";
import { idOf, openStoredJournal } from "./syncSupport/releases.js";

const ADDED_IN_1_1 = {
  dish: "特製醤油",
  shopReading: "つきかげ",
  atHome: true,
  placeIsApproximate: true,
};

// The journals that test/fixtures/writeFixture.js wrote, which prints the entry to add here.
// `firstBowl` has what that release added to the first bowl.
const RELEASES = {
  "1.0.1": {
    firstBowl: {},
    times: {
      created: {
        1: "2027-01-09T13:29:32.909Z",
        2: "2027-01-09T13:29:32.932Z",
        3: "2027-01-09T13:29:32.942Z",
        6: "2027-01-09T13:29:33.329Z",
      },
      stars: "2027-01-09T13:29:33.212Z",
      memo: "2027-01-09T13:29:33.305Z",
    },
  },
  1.1: {
    firstBowl: ADDED_IN_1_1,
    times: {
      created: {
        1: "2027-01-09T14:49:27.341Z",
        2: "2027-01-09T14:49:27.374Z",
        3: "2027-01-09T14:49:27.379Z",
        6: "2027-01-09T14:49:27.941Z",
      },
      stars: "2027-01-09T14:49:27.787Z",
      memo: "2027-01-09T14:49:27.925Z",
    },
  },
  "1.1-journal-14": {
    firstBowl: ADDED_IN_1_1,
    times: {
      created: {
        1: "2027-01-09T17:30:39.731Z",
        2: "2027-01-09T17:30:39.744Z",
        3: "2027-01-09T17:30:39.759Z",
        6: "2027-01-09T17:30:40.245Z",
      },
      stars: "2027-01-09T17:30:40.095Z",
      memo: "2027-01-09T17:30:40.229Z",
    },
  },
};

const readBowls = async (journal) =>
  (await listBowls(journal)).map(({ rowId, town, editedAt, ...bowl }) => bowl);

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
  dish: "",
  shopReading: "",
  atHome: false,
  placeIsApproximate: false,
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
  const journal = await openJournal(openStoredJournal("1.0"));
  const writtenAt = "2027-01-06T09:26:29.839Z";
  assert.deepEqual(await readBowls(journal), [
    {
      ...TSUKIKAGE,
      ...{ soupTags: ["細麺"], photoKey: idOf(2), syncState: "pending" },
      ...{ createdAt: writtenAt, updatedAt: writtenAt },
    },
  ]);
  assert.equal(stampOf(await findBowl(journal, idOf(1)), "memo"), writtenAt);
  assert.deepEqual(
    (await listDrafts(journal)).map(({ content }) => content.memo),
    ["書きかけ"],
  );
});

for (const [release, { firstBowl, times }] of Object.entries(RELEASES)) {
  test(`a journal as ${release} wrote it opens whole`, async () => {
    const journal = await openJournal(openStoredJournal(release));
    const written = (digit, syncState) => {
      const createdAt = times.created[digit];
      return { id: idOf(digit), syncState, createdAt, updatedAt: createdAt };
    };
    const plain = { ...NOTHING_OPTIONAL, stars: 4, eatenAt: "2026-03-01T03:00:00.000Z" };
    assert.deepEqual(await readBowls(journal), [
      {
        ...{ ...TSUKIKAGE, ...written(1, "synced"), ...firstBowl },
        ...{ soupTags: ["細麺", "👨‍👩‍👧"], placeId: "listing", photoKey: idOf("a") },
      },
      { ...plain, ...written(6, "pending"), shopName: "Joe’s tan-tan", soupType: "miso" },
      { ...plain, ...written(3, "synced"), shopName: "自宅", lat: 35.61234, lng: 139.65432 },
      {
        ...{ ...plain, ...written(2, "pending"), updatedAt: times.memo },
        ...{ shopName: "夕凪", stars: 3, memo: "未送信のメモ", lat: 43.055, lng: 141.353 },
      },
    ]);

    const edited = await findBowl(journal, idOf(2));
    assert.deepEqual(
      ["shopName", "dish", "stars", "memo"].map((field) => stampOf(edited, field)),
      [times.created[2], times.created[2], times.stars, times.memo],
    );
    assert.deepEqual(
      (await listUnsent(journal, { includesFailed: true })).map(({ id }) => id),
      [6, 5, 2].map(idOf),
    );
    assert.deepEqual(
      (await listDrafts(journal)).map(({ origin, content }) => [origin, content.memo, content.lat]),
      [
        ["edit", "直しかけ", 35.68],
        ["camera", "書きかけ", 34.7],
      ],
    );
    assert.deepEqual(await listRecentSearches(journal), ["にぼし"]);
    assert.equal((await readSyncState(journal)).hasPulledAll, true);
  });
}

test("a stored journal still knows which memo its edit replaced", async () => {
  const journal = await openJournal(openStoredJournal("1.1-journal-14"));
  const [{ replaced, createdAt }] = await addLineages(journal, [await findBowl(journal, idOf(2))]);
  assert.deepEqual(replaced, { memo: [{ stamp: createdAt }] });
});

for (const release of ["1.0", ...Object.keys(RELEASES)]) {
  test(`a bowl that ${release} wrote is found by every field`, async () => {
    const journal = await openJournal(openStoredJournal(release));
    const criteria = await findCriteria(journal, "ramen 月影 醤油 細麺 niboshi");
    assert.equal(await countBowls(journal, criteria), 1);
  });
}

for (const [sign, sql] of [
  ["a newer format", "PRAGMA user_version = 1000"],
  ["a field that this version lacks", "INSERT INTO added_fields VALUES ('noodles')"],
]) {
  test(`a journal with ${sign} is refused and left untouched`, async () => {
    const driver = openStoredJournal("1.0.1");
    await (await openJournal(driver)).query(sql);
    const readState = () =>
      driver.query("SELECT user_version, total_changes() FROM pragma_user_version", []);
    const before = await readState();
    await assert.rejects(openJournal(driver), { code: "newer_data" });
    assert.deepEqual(await readState(), before);
  });
}
