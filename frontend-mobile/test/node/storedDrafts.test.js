import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";

import Database from "better-sqlite3";
import pick from "lodash/pick";

import { changeDraft, findDraft, listDraftIds, valuesOf } from "@/database/drafts";
import { openJournal } from "@/database/journal";
import { isDateGuessed, pickingPhoto } from "@/utils/draftEvidence";

import { driverFor } from "./memoryJournal.js";

const CREATED_AT = "2026-05-01T03:00:00.010Z";
// A draft's content as 1.0.0 and 1.0.1 began it.
const BEGUN = {
  shopName: "",
  stars: null,
  soupType: null,
  soupTags: [],
  memo: "",
  isFavorite: false,
  eatenAt: "2026-05-01T03:00:00.000Z",
  eatenOffset: 540,
  lat: null,
  lng: null,
  placeId: null,
  photoKey: "aaaaaaaa-aaaa-4aaa-8aaa-aaaaaaaaaaaa",
  filter: "warm",
};
const HERE = { lat: 35.68123456789012, lng: 139.7671 };
const THERE = { lat: 34.7, lng: 135.5 };
const NOWHERE = { lat: null, lng: null };
const fix = { ...HERE, accuracy: 12 };
const OLD = { eatenAt: "2022-03-05T03:10:00.000Z", eatenOffset: -480 };
const TYPED = {
  shopName: "凪",
  stars: 4,
  soupType: "shio",
  soupTags: ["細麺"],
  memo: "🍜",
  newTag: "半",
};
const SAVED = { ...BEGUN, ...TYPED, newTag: undefined, ...THERE, placeSource: "shop" };

const KINDS = {
  "a shot with a fix": ["camera", { ...TYPED, ...HERE, fix, placeSource: "fix" }],
  "a pin and a chosen time": [
    "camera",
    { ...THERE, ...OLD, fix, placeSource: "user", isTimeChosen: true },
  ],
  "a removed place": ["camera", { fix, placeSource: "user" }],
  "a picked shop": [
    "camera",
    { ...TYPED, ...THERE, placeId: "p", fix, placeSource: "shop", filled: {}, mapCentre: THERE },
  ],
  "a swapped photo": [
    "camera",
    { ...OLD, ...THERE, fix: { ...THERE, accuracy: 0 }, placeSource: "fix", pickedAt: CREATED_AT },
  ],
  "an unopened library photo": ["library", { ...OLD, ...HERE }],
  "an undated library photo": ["library", {}],
  "a library draft with no photo": ["library", { ...OLD, ...HERE, photoKey: null }],
  "a repeat visit": ["again", { ...SAVED, photoKey: null }, { ...SAVED, stars: null }],
  "a moved edit": [
    "edit",
    { ...SAVED, ...OLD, ...HERE, shopName: "月", placeSource: "user" },
    SAVED,
  ],
  "an edit with Remove": ["edit", { ...SAVED, ...NOWHERE, placeSource: "user" }, SAVED],
};
const OTHERS = {
  untouched: ["edit", SAVED, SAVED],
  "lost its place": ["edit", { ...SAVED, ...NOWHERE, placeSource: null }, SAVED],
};

for (const release of ["1.0", "1.0.1"]) {
  test(`every kind of draft that ${release} stored keeps its values`, async () => {
    const file = new URL(`../fixtures/${release}/journal.db`, import.meta.url);
    const stored = new Database(readFileSync(file));
    for (const [id, [origin, content, base]] of Object.entries({ ...KINDS, ...OTHERS })) {
      const texts = [{ ...BEGUN, ...content }, base].map((value) => JSON.stringify(value) ?? null);
      stored
        .prepare("INSERT INTO drafts VALUES (?, ?, ?, ?, ?)")
        .run(id, origin, ...texts, CREATED_AT);
    }
    const journal = await openJournal(driverFor(stored));
    const change = (id, changes) => journal.transaction((tx) => changeDraft(tx, id, changes));
    const listed = await listDraftIds(journal);

    for (const [id, [, content]] of Object.entries(KINDS)) {
      const fields = [...Object.keys(BEGUN), "newTag"];
      const draft = await change(id, { dish: "特製" });
      assert.deepEqual(
        pick(draft.content, fields),
        JSON.parse(JSON.stringify(pick({ ...BEGUN, ...content }, fields))),
        id,
      );
      assert.equal(isDateGuessed(valuesOf(draft)), id === "an undated library photo", id);
      assert.ok(listed.includes(id), id);
    }
    assert.ok(!listed.includes("untouched"));
    assert.equal((await findDraft(journal, "a moved edit")).bowlId, "a moved edit");
    assert.equal((await change("lost its place", {})).content.lat, THERE.lat);

    const otherPhoto = pickingPhoto({ eatenAt: CREATED_AT, lat: 1, lng: 2 });
    assert.equal((await change("a shot with a fix", otherPhoto)).content.lat, 1);
    const { content } = await change("a pin and a chosen time", otherPhoto);
    assert.deepEqual([content.lat, content.eatenAt], [THERE.lat, OLD.eatenAt]);
  });
}
