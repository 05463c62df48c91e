import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import fc from "fast-check";

import { eraseBowls } from "@/database/bowlRows";
import { changeBowl, findBowl } from "@/database/bowls";
import { addDraft, changeDraft, findDraft, listDrafts } from "@/database/drafts";
import { beginEdit, beginRepeatVisit, placeLateFix, saveDraft } from "@/database/draftSteps";
import {
  withChosenPlace,
  withFix,
  withoutShopFill,
  withPickedPhoto,
  withShop,
} from "@/utils/draftRules";

import { listBowls, openMemoryJournal } from "./memoryJournal.js";

const FIX = { lat: 35.68, lng: 139.76, accuracy: 10 };
const SHOP = {
  shopName: "凪",
  soupType: "shoyu",
  soupTags: ["煮干し"],
  lat: 35.6801,
  lng: 139.76,
  visits: 2,
};
const BLANK = { shopName: "", soupType: null, soupTags: [], lat: null, lng: null };
const after = (values, ...rules) => rules.reduce((now, rule) => ({ ...now, ...rule(now) }), values);

const withSavedBowl = async (values) => {
  const journal = await openMemoryJournal();
  const [id, photoKey] = [randomUUID(), randomUUID()];
  await journal.transaction(async (tx) => {
    await addDraft(tx, { id, origin: "camera", content: { photoKey } });
    await saveDraft(tx, id, { values: { shopName: "凪", stars: 3, ...values } });
  });
  const run = (step, ...rest) => journal.transaction((tx) => step(tx, ...rest));
  return { journal, run, id, bowl: await findBowl(journal, id) };
};

test("saving a draft twice gives one bowl and leaves no draft", async () => {
  const { journal, run, id } = await withSavedBowl();
  await run(saveDraft, id, { values: { shopName: "again", stars: 1 } });
  assert.deepEqual(
    (await listBowls(journal)).map(({ shopName }) => shopName),
    ["凪"],
  );
  assert.deepEqual(await listDrafts(journal), []);
});

test("a draft that cannot be saved stays", async () => {
  const { journal, run } = await withSavedBowl();
  const id = randomUUID();
  await run(addDraft, { id, origin: "camera", content: { memo: "half" } });
  await assert.rejects(run(saveDraft, id, { values: {} }), { code: "invalid_bowl" });
  assert.equal((await findDraft(journal, id)).content.memo, "half");
});

test("an edit saves only what the user changed, and resumes if it was left", async () => {
  const { journal, run, id, bowl } = await withSavedBowl();
  await run(beginEdit, bowl);
  assert.deepEqual(await listDrafts(journal), []);
  await run(changeDraft, id, { memo: "typed here" });
  await run(changeBowl, id, { stars: 5 });
  await run(beginEdit, await findBowl(journal, id));
  await run(saveDraft, id, { values: {} });
  const { memo, stars } = await findBowl(journal, id);
  assert.deepEqual([memo, stars], ["typed here", 5]);
});

test("an edit of a bowl that another device deleted is saved as a new bowl", async () => {
  const { journal, run, id, bowl } = await withSavedBowl();
  const spareId = randomUUID();
  await run(beginEdit, bowl);
  await run(eraseBowls, [id]);
  await run(saveDraft, id, { values: { memo: "kept" }, spareId });
  assert.equal((await findBowl(journal, spareId)).memo, "kept");
});

test("logging again repeats the shop, soup, tags and place, and nothing else", async () => {
  const { journal, run, bowl } = await withSavedBowl({ ...SHOP, memo: "old", isFavorite: true });
  const id = randomUUID();
  await run(beginRepeatVisit, id, bowl);
  const { content } = await findDraft(journal, id);
  const { visits, ...repeated } = SHOP;
  assert.deepEqual(content, {
    ...content,
    ...repeated,
    memo: "",
    stars: null,
    photoKey: null,
    isFavorite: false,
  });
});

test("a fix that arrives after Save places only a bowl that has no place", async () => {
  for (const [values, lat] of [
    [{}, FIX.lat],
    [{ lat: 1, lng: 2 }, 1],
  ]) {
    const { journal, run, id } = await withSavedBowl(values);
    await run(placeLateFix, id, FIX);
    assert.equal((await findBowl(journal, id)).lat, lat);
  }
});

test("a fix that arrives while the saved bowl is being edited places the bowl", async () => {
  const { journal, run, id, bowl } = await withSavedBowl();
  await run(beginEdit, bowl);
  await run(placeLateFix, id, FIX);
  assert.deepEqual(await listDrafts(journal), []);
  await run(saveDraft, id, { values: { memo: "edited", lat: null, lng: null } });
  assert.equal((await findBowl(journal, id)).lat, FIX.lat);
});

test("correcting a bowl's shop replaces a place that the wrong shop lent, and no other", async () => {
  const { journal, run, bowl } = await withSavedBowl(SHOP);
  const repeatId = randomUUID();
  await run(beginRepeatVisit, repeatId, bowl);
  const latOnceCorrected = async (id) => {
    await run(beginEdit, await findBowl(journal, id));
    const { content } = await findDraft(journal, id);
    return after(content, (now) => withShop(now, { ...SHOP, shopName: "月影", lat: 43 })).lat;
  };
  assert.equal(await latOnceCorrected(bowl.id), SHOP.lat);
  await run(saveDraft, repeatId, { values: { stars: 4 } });
  assert.equal(await latOnceCorrected(repeatId), 43);
});

test("a rough fix and an approximate listing never become the place", () => {
  const listed = { shopName: "凪", lat: 35, lng: 139, placeId: "p", approximate: true };
  const values = after(
    BLANK,
    (now) => withFix(now, { ...FIX, accuracy: 2000 }),
    (now) => withShop(now, listed),
  );
  assert.deepEqual([values.shopName, values.lat, values.mapCentre.lat], ["凪", null, 35]);
});

test("a known name chosen far from its place is a new branch", () => {
  const values = after(
    BLANK,
    (now) => withFix(now, { ...FIX, lat: 43 }),
    (now) => withShop(now, SHOP),
  );
  assert.deepEqual([values.lat, values.soupType], [43, "shoyu"]);
});

test("clearing a shop takes back only what it filled in", () => {
  const values = after(
    BLANK,
    (now) => withFix(now, FIX),
    (now) => withShop(now, SHOP),
    () => ({ soupType: "miso" }),
    withoutShopFill,
  );
  assert.deepEqual([values.soupType, values.soupTags, values.lat], ["miso", [], FIX.lat]);
});

test("an old photo with no place takes the current position away", () => {
  const shot = { eatenAt: "2022-03-05T03:10:00.000Z", eatenOffset: 540, lat: null, lng: null };
  const values = after(
    BLANK,
    (now) => withFix(now, FIX),
    (now) => withPickedPhoto(now, shot),
  );
  assert.deepEqual([values.eatenAt, values.lat], [shot.eatenAt, null]);
});

test("nothing but the user moves a place that the user chose", () => {
  const rule = fc.constantFrom(
    (now) => withFix(now, FIX),
    (now) => withShop(now, SHOP),
    (now) => withPickedPhoto(now, { lat: 3, lng: 4 }),
    withoutShopFill,
  );
  fc.assert(
    fc.property(
      fc.array(rule),
      fc.array(rule),
      fc.constantFrom({ lat: 1, lng: 2 }, null),
      (before, since, place) => {
        const values = after(BLANK, ...before, () => withChosenPlace(place), ...since);
        assert.equal(values.lat, place?.lat ?? null);
      },
    ),
    { seed: 1 },
  );
});
