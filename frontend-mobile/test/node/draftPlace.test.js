import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";
import pick from "lodash/pick";

import { changeBowl } from "@/database/bowls";
import { listDraftsOfBowl } from "@/database/drafts";
import { beginEdit } from "@/database/draftSteps";
import { findingShop, isDateGuessed, pickingShop, typingShop } from "@/utils/draftEvidence";
import { NO_PLACE, placeFrom, rivalPlacesOf } from "@/utils/draftPlace";

import {
  editOfBowl,
  HARAJUKU,
  IMPORTED_LISTING,
  journal,
  NAGOYA,
  newDraft,
  OSAKA,
  OWN_SHOP,
  run,
  SHIBUYA,
  STARTER_LISTING,
  TOKYO,
  YOKOHAMA,
} from "./draftSupport.js";

const IN_2025 = { eatenAt: "2025-03-05T03:10:00.000Z", eatenOffset: 540 };

const roughly = (place) => ({ ...place, placeIsApproximate: true });
const hoursAgo = (hours) => ({ eatenAt: new Date(Date.now() - hours * 3_600_000).toISOString() });
const assertHolds = (actual, expected) =>
  assert.deepEqual(pick(actual, Object.keys(expected)), expected);

const shotAt = async (place, accuracy) => {
  const draft = await newDraft();
  const deliver = await draft.shoot();
  if (place) await deliver(place, accuracy);
  return { ...draft, deliver };
};

test("a saved pin stays when a starter shop is picked", async () => {
  const edit = await editOfBowl(TOKYO);
  await edit.change(pickingShop(STARTER_LISTING));
  assertHolds(await edit.save(), { ...TOKYO, shopReading: "いちらん しぶやてん" });
});

test("a saved place stays when its own shop is picked and the name grows", async () => {
  const edit = await editOfBowl({ shopName: "Nagi", ...TOKYO });
  await edit.change(pickingShop(OWN_SHOP));
  await edit.change(typingShop("Nagi Honten"));
  assertHolds(await edit.save(), { shopName: "Nagi Honten", ...TOKYO });
});

test("a starter shop pins the bowl roughly, until a fix near it does better", async () => {
  const draft = await shotAt(null);
  await draft.change(pickingShop(STARTER_LISTING));
  assert.deepEqual(await draft.place(), { ...roughly(SHIBUYA), placeId: "starter" });
  await draft.deliver(HARAJUKU);
  assert.deepEqual(await draft.place(), HARAJUKU);
  assert.deepEqual(rivalPlacesOf(await draft.values()), []);
});

test("a listing far from the shot wins, and the shot's place stays on offer", async () => {
  const draft = await shotAt(YOKOHAMA);
  await draft.change(pickingShop(STARTER_LISTING));
  const rivals = [
    { source: "shop", place: placeFrom(STARTER_LISTING) },
    { source: "photo", place: YOKOHAMA },
  ];
  assert.deepEqual(await draft.place(), rivals[0].place);
  await draft.change(rivals[1].place);
  assert.deepEqual(await draft.place(), YOKOHAMA);
  assert.deepEqual(rivalPlacesOf(await draft.values()), rivals);
});

test("a pick holds while either name contains the other, and not past an empty field", async () => {
  const draft = await shotAt(TOKYO);
  await draft.change(pickingShop(IMPORTED_LISTING));
  const lats = [];
  for (const name of ["麺屋 はな", "麺屋ハナビ 本店", "麺屋 はなb", "麺屋 はなび", "", "麺"]) {
    await draft.change(typingShop(name));
    lats.push((await draft.place()).lat);
  }
  const [there, here] = [NAGOYA.lat, TOKYO.lat];
  assert.deepEqual(lats, [there, there, here, there, here, here]);
});

test("a wrong pin stays beside the picked listing, but another listing's place goes", async () => {
  const pinned = await editOfBowl(TOKYO);
  await pinned.change(pickingShop(IMPORTED_LISTING));
  assert.deepEqual(await pinned.place(), TOKYO);
  assert.deepEqual(rivalPlacesOf(await pinned.values()), [
    { source: "shop", place: placeFrom(IMPORTED_LISTING) },
    { source: "saved", place: TOKYO },
  ]);

  const listed = await editOfBowl(STARTER_LISTING);
  await listed.change(pickingShop({ ...OWN_SHOP, ...NO_PLACE }));
  assert.deepEqual(await listed.place(), placeFrom(STARTER_LISTING));
  await listed.change(pickingShop(IMPORTED_LISTING));
  assertHolds(await listed.save(), { ...placeFrom(IMPORTED_LISTING), shopReading: "" });
});

test("a chain picked far from its known branch is a new branch, however late the fix", async () => {
  const draft = await shotAt(null);
  await draft.change(pickingShop(OWN_SHOP));
  assert.deepEqual(await draft.place(), TOKYO);
  await draft.deliver(OSAKA);
  assertHolds(await draft.values(), { ...OSAKA, soupType: "shoyu" });
});

test("logging again takes the place of a fresh shot, and with no photo the shop's", async () => {
  const draft = await newDraft("blank", pickingShop(OWN_SHOP));
  const deliverHere = await draft.locate();
  await deliverHere(YOKOHAMA);
  assert.deepEqual(await draft.place(), TOKYO);
  const deliver = await draft.shoot();
  await deliver(YOKOHAMA);
  assert.deepEqual(await draft.place(), YOKOHAMA);
});

test("a retake replaces an old photo's time and place with now and here", async () => {
  const draft = await newDraft("library");
  await draft.pickPhoto({ ...IN_2025, ...OSAKA });
  assertHolds(await draft.values(), { ...IN_2025, ...OSAKA });
  const before = new Date().toISOString();
  const deliver = await draft.shoot();
  assert.deepEqual(await draft.place(), NO_PLACE);
  await deliver(TOKYO);
  assert.deepEqual(await draft.place(), TOKYO);
  assert.ok((await draft.values()).eatenAt >= before);
});

test("a retake with no fix, or a rough one, keeps the fix of the first shot", async () => {
  const draft = await shotAt(SHIBUYA);
  const deliver = await draft.shoot();
  assert.deepEqual(await draft.place(), SHIBUYA);
  await deliver(HARAJUKU, 1400);
  assert.deepEqual(await draft.place(), SHIBUYA);
});

test("a shop that filled itself in goes with the photo", async () => {
  const draft = await shotAt(TOKYO);
  await draft.change(findingShop(OWN_SHOP));
  assertHolds(await draft.values(), { shopName: "Nagi", soupType: "shoyu", soupTags: ["煮干し"] });
  await draft.pickPhoto({ ...IN_2025, ...YOKOHAMA });
  const nothingFilled = { shopName: "", soupType: null, soupTags: [] };
  assertHolds(await draft.values(), { ...nothingFilled, ...IN_2025, ...YOKOHAMA });
});

test("a shop never fills itself in once the user has typed or cleared the name", async () => {
  for (const name of ["月", ""]) {
    const draft = await shotAt(TOKYO);
    await draft.change(typingShop(name));
    await draft.change(findingShop(OWN_SHOP));
    assertHolds(await draft.values(), { shopName: name, soupType: null });
  }
});

test("clearing a shop takes back only what it filled in", async () => {
  const draft = await shotAt(OSAKA);
  for (const changes of [pickingShop(OWN_SHOP), { soupType: "miso" }, typingShop("")]) {
    await draft.change(changes);
  }
  assertHolds(await draft.values(), { soupType: "miso", soupTags: [], ...OSAKA });
});

test("an undated file inherits nothing from another file, and its date is a guess", async () => {
  const draft = await newDraft("library");
  await draft.pickPhoto({ ...IN_2025, ...OSAKA });
  assert.equal(isDateGuessed(await draft.values()), false);
  await draft.pickPhoto({});
  const values = await draft.values();
  assertHolds(values, { ...values.evidence.begun, ...NO_PLACE });
  assert.equal(isDateGuessed(values), true);
});

test("a time that the user chose, or that was saved, stays with any photo", async () => {
  const draft = await newDraft();
  await draft.change(IN_2025);
  for (const kept of [draft, await editOfBowl(IN_2025)]) {
    for (const addPhoto of [
      kept.shoot,
      () => kept.pickPhoto(hoursAgo(9)),
      () => kept.pickPhoto({}),
    ]) {
      await addPhoto();
      assertHolds(await kept.values(), IN_2025);
      assert.equal(isDateGuessed(await kept.values()), false);
    }
  }
});

test("a file with no position keeps the shot's fix only if it is undated or of that meal", async () => {
  const draft = await shotAt(TOKYO);
  for (const [details, place] of [
    [hoursAgo(2.9), TOKYO],
    [hoursAgo(3.1), NO_PLACE],
    [{ ...hoursAgo(7), isDayOnly: true }, TOKYO],
    [IN_2025, NO_PLACE],
    [{}, TOKYO],
  ]) {
    await draft.pickPhoto(details);
    assert.deepEqual(await draft.place(), place);
  }
});

test("a rough fix pins the bowl roughly, and the best fix stays", async () => {
  const draft = await shotAt(HARAJUKU, 1400);
  assert.deepEqual(await draft.place(), roughly(HARAJUKU));
  await draft.deliver(SHIBUYA, 5);
  await draft.deliver(HARAJUKU, 60);
  assert.deepEqual(await draft.place(), SHIBUYA);
});

test("a rough fix beats an own shop only far outside its error", async () => {
  for (const [accuracy, place] of [
    [5000, TOKYO],
    [1400, roughly(SHIBUYA)],
  ]) {
    const draft = await shotAt(SHIBUYA, accuracy);
    await draft.change(pickingShop(OWN_SHOP));
    assert.deepEqual(await draft.place(), place);
  }
});

test("the fix for Where I am moves a bowl after Save, which kept its place until then", async () => {
  const edit = await editOfBowl(TOKYO);
  const deliver = await edit.askWhereIAm();
  assertHolds(await edit.save(), TOKYO);
  await deliver(OSAKA);
  assertHolds(await edit.bowl(), OSAKA);
});

test("a bowl with no photo takes the current fix and its shop, while it is dated now", async () => {
  const draft = await newDraft("blank");
  const deliver = await draft.locate();
  await deliver(TOKYO);
  await draft.change(findingShop(OWN_SHOP));
  assertHolds(await draft.values(), { shopName: "Nagi", ...TOKYO });
  await draft.change({ ...hoursAgo(2), eatenOffset: 540 });
  assertHolds(await draft.values(), { shopName: "", ...NO_PLACE });
});

test("correcting a saved bowl's shop changes only the shop", async () => {
  const edit = await editOfBowl({ ...OSAKA, atHome: true });
  await edit.change(pickingShop(OWN_SHOP));
  const unchanged = { soupType: "other", soupTags: [], atHome: true, ...OSAKA };
  assertHolds(await edit.save(), { shopName: "Nagi", ...unchanged });
});

test("a spot that is remembered as home stays home under any name", async () => {
  const draft = await shotAt(TOKYO);
  await draft.change(findingShop({ ...TOKYO, shopName: "自宅", atHome: true }));
  await draft.change(typingShop("夜食"));
  assertHolds(await draft.save(), { shopName: "夜食", atHome: true });
});

test("a late fix places a bowl that is being edited, but not one that has been moved", async () => {
  const edited = await shotAt(null);
  await run(beginEdit, await edited.save());
  await edited.deliver(TOKYO);
  assert.deepEqual(await listDraftsOfBowl(journal, edited.id), []);
  await edited.change({ memo: "edited" });
  assertHolds(await edited.save(), { memo: "edited", ...TOKYO });

  const moved = await shotAt(null);
  await moved.save();
  await run(changeBowl, moved.id, OSAKA);
  assert.equal(await moved.deliver(TOKYO), false);
  assertHolds(await moved.bowl(), OSAKA);
});

const anyPlace = fc.constantFrom(SHIBUYA, HARAJUKU, TOKYO, YOKOHAMA, OSAKA);
const anyFixes = fc.array(fc.tuple(anyPlace, fc.constantFrom(5, 60, 1400, 9000)), { maxLength: 2 });
const anyStep = fc.oneof(
  fc.record({ search: fc.constantFrom("shoot", "askWhereIAm"), fixes: anyFixes }),
  fc.record({
    photo: fc.constantFrom({}, IN_2025, hoursAgo(1), OSAKA, { ...IN_2025, ...YOKOHAMA }),
  }),
  fc.record({ changes: fc.constantFrom(NO_PLACE, NAGOYA, IN_2025, { photoKey: null }) }),
  fc.record({
    changes: fc.constantFrom(
      ...[STARTER_LISTING, IMPORTED_LISTING, OWN_SHOP, { ...OWN_SHOP, ...NO_PLACE }].map(
        pickingShop,
      ),
      ...["", "一蘭", "Nagi Honten", "月影"].map(typingShop),
    ),
  }),
);
const anySavedBowl = fc.constantFrom(null, null, {}, TOKYO, STARTER_LISTING);
const anySteps = fc.array(anyStep, { minLength: 1, maxLength: 8 });
const SEEDED = { seed: 12, numRuns: 200 };

// Gives the deliveries of the fixes that the step asked for.
const take = async (draft, { search, fixes, photo, changes }) => {
  if (photo) await draft.pickPhoto(photo);
  if (changes) await draft.change(changes);
  const deliver = search && (await draft[search]());
  return (fixes ?? []).map((fix) => () => deliver(...fix));
};

const draftOf = (saved) => (saved ? editOfBowl(saved) : newDraft());

test("the moment at which a fix arrives never changes the place", async () => {
  // Each search's fixes come `delays[at]` steps after the step that began it, or after Save.
  const savedPlace = async (saved, steps, delays) => {
    const draft = await draftOf(saved);
    const due = Array.from({ length: steps.length + 1 }, () => []);
    for (const [at, step] of steps.entries()) {
      due[Math.min(at + (delays[at] ?? 0), steps.length)].unshift(...(await take(draft, step)));
      for (const deliver of due[at]) await deliver();
    }
    await draft.save();
    for (const deliver of due.at(-1)) await deliver();
    return placeFrom(await draft.bowl());
  };
  const anyDelays = fc.array(fc.nat(8), { minLength: 8, maxLength: 8 });
  await fc.assert(
    fc.asyncProperty(anySavedBowl, anySteps, anyDelays, async (saved, steps, delays) =>
      assert.deepEqual(await savedPlace(saved, steps, delays), await savedPlace(saved, steps, [])),
    ),
    SEEDED,
  );
});

test("only Remove takes away a place that was saved or that the user set", async () => {
  await fc.assert(
    fc.asyncProperty(anySavedBowl, anySteps, async (saved, steps) => {
      const draft = await draftOf(saved);
      let usersPlace = null;
      for (const step of steps) {
        const deliveries = await take(draft, step);
        for (const deliver of deliveries) await deliver();
        const place = await draft.place();
        if (step.changes && "lat" in step.changes) usersPlace = step.changes;
        if (step.search === "askWhereIAm" && deliveries.length > 0) {
          assert.ok(step.fixes.some(([{ lat }]) => lat === place.lat));
          usersPlace = place;
        }
        if (usersPlace) assert.deepEqual(place, usersPlace);
        else if (saved?.lat) assert.notEqual(place.lat, null);
      }
      const shown = await draft.place();
      assert.deepEqual(placeFrom(await draft.save()), shown);
    }),
    SEEDED,
  );
});
