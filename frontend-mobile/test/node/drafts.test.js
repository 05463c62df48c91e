import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { beforeEach, test } from "node:test";

import pick from "lodash/pick";

import { eraseBowls } from "@/database/bowlRows";
import { addBowl, changeBowl, findBowl } from "@/database/bowls";
import { derivedIdOf, keepDeletions } from "@/database/deletedBowls";
import {
  findDraft,
  findPileAround,
  listDraftIds,
  listDrafts,
  removeDrafts,
} from "@/database/drafts";
import { beginEdit, keepLostValues, resumeDraft, saveDraft } from "@/database/draftSteps";
import { findNumberInYear, listMostUsedTags } from "@/database/editorHints";
import { findingShop, pickingShop } from "@/utils/draftEvidence";
import { NO_PLACE } from "@/utils/draftPlace";
import { arrangeOffers } from "@/utils/shopOffers";
import { givingStars, tagLabel, tagsOnOffer } from "@/utils/tagRules";

import {
  editOfBowl,
  IMPORTED_LISTING,
  journal,
  newDraft,
  OSAKA,
  OWN_SHOP,
  run,
  SHIBUYA,
  STARTER_LISTING,
  TOKYO,
} from "./draftSupport.js";
import { openMemoryJournal } from "./memoryJournal.js";

const waiting = async (...fields) =>
  (await listDrafts(journal)).map(({ origin, content }) => ({ origin, ...pick(content, fields) }));

beforeEach(() => journal.query("DELETE FROM drafts"));

test("saving a draft twice gives one bowl and leaves no draft", async () => {
  const draft = await newDraft();
  await draft.save();
  const again = await run(saveDraft, draft.id, { shopName: "again", stars: 1 });
  assert.equal(again.bowlId, null);
  assert.equal((await draft.bowl()).shopName, "月影");
  assert.deepEqual(await waiting(), []);
});

test("a draft that cannot be saved stays", async () => {
  const { id } = await newDraft("camera", { memo: "half" });
  await assert.rejects(run(saveDraft, id, {}), { code: "invalid_bowl" });
  assert.equal((await findDraft(journal, id)).content.memo, "half");
});

test("an edit saves only what the user changed, and resumes if it was left", async () => {
  const edit = await editOfBowl();
  assert.deepEqual(await waiting(), []);
  await edit.change({ memo: "typed here" });
  await run(changeBowl, edit.id, { stars: 5 });
  await run(beginEdit, await edit.bowl());
  const { memo, stars } = await edit.save();
  assert.deepEqual([memo, stars], ["typed here", 5]);
});

test("a resumed edit shows what the bowl gained meanwhile, and Save stores what it shows", async () => {
  const edit = await editOfBowl({ soupTags: ["a", "b"], ...TOKYO });
  await edit.change({ memo: "typed", soupTags: ["b", "mine"] });
  await run(changeBowl, edit.id, { isFavorite: true, soupTags: ["a", "b", "theirs"], ...OSAKA });
  const { content } = await run(resumeDraft, edit.id);
  assert.deepEqual([content.isFavorite, content.lat, content.memo], [true, OSAKA.lat, "typed"]);
  assert.deepEqual([...content.soupTags].sort(), ["b", "mine", "theirs"]);

  await edit.change({ isFavorite: false });
  const shown = { ...content, isFavorite: false };
  assert.deepEqual(pick(await edit.save(), Object.keys(shown)), shown);
});

test("a resumed edit keeps the user's choice of the saved place, until that place changes", async () => {
  const listed = { ...TOKYO, placeId: "listed" };
  for (const place of [listed, NO_PLACE]) {
    const edit = await editOfBowl(place);
    await edit.change(pickingShop(IMPORTED_LISTING));
    await edit.change(place);
    const placeAfter = async (changes) => {
      await run(changeBowl, edit.id, changes);
      await run(resumeDraft, edit.id);
      await edit.change({});
      return edit.place();
    };
    assert.deepEqual(await placeAfter({ isFavorite: true }), place);
    assert.deepEqual(await placeAfter(OSAKA), OSAKA);
  }
});

test("a memo that a sync brought under an edit waits on Home once Save replaces it", async () => {
  const edit = await editOfBowl({ memo: "first" });
  await edit.change({ memo: "mine" });
  await run(changeBowl, edit.id, { memo: "theirs" });
  await run(resumeDraft, edit.id);
  assert.equal((await edit.save()).memo, "mine");
  assert.deepEqual(await waiting("memo"), [{ origin: "conflict", memo: "theirs" }]);
});

test("an edit of a bowl that another device deleted is saved as a new bowl", async () => {
  const { id } = await editOfBowl();
  await run(eraseBowls, [id]);
  await run(keepDeletions, [{ id, deletedAt: new Date().toISOString() }]);
  await run(saveDraft, id, { memo: "kept" });
  assert.equal((await findBowl(journal, derivedIdOf(id))).memo, "kept");
});

test("each value that lost a merge waits once, beside the user's own edit", async () => {
  const edit = await editOfBowl({ memo: "won", soupTags: [..."12345678"] });
  const [bowl, photoKey] = [await edit.bowl(), randomUUID()];
  await edit.change({ memo: "half typed" });
  const losses = [{ memo: "lost" }, { photoKey, filter: "warm" }, { soupTags: ["9"] }];
  for (const lost of [...losses, ...losses, { memo: "won" }]) await run(keepLostValues, bowl, lost);

  const drafts = await listDrafts(journal);
  assert.deepEqual(
    drafts.map(({ content }) => [content.memo, content.filter, content.soupTags.length]).sort(),
    [
      ["half typed", "none", 8],
      ["lost", "none", 8],
      ["won", "none", 9],
      ["won", "warm", 8],
    ],
  );
  await run(saveDraft, drafts.find(({ content }) => content.photoKey).id, {});
  assert.deepEqual(pick(await edit.bowl(), "memo", "photoKey"), { memo: "won", photoKey });
});

test("logging again repeats the shop, soup, tags and place, and nothing else", async () => {
  const bowl = { ...OWN_SHOP, dish: "特製", memo: "old", stars: 5, isFavorite: true };
  const values = await (await newDraft("blank", pickingShop(bowl))).values();
  const { isOwn, ...repeated } = OWN_SHOP;
  const fresh = { dish: "", memo: "", stars: null, photoKey: null, isFavorite: false };
  assert.deepEqual(values, { ...values, ...repeated, ...fresh });
});

test("a draft that holds only what filled itself in is not kept", async () => {
  const draft = await newDraft("blank");
  const deliver = await draft.locate();
  await deliver(TOKYO);
  await draft.change(findingShop(OWN_SHOP));
  assert.deepEqual(await waiting(), []);
  await draft.change({ stars: 4 });
  assert.deepEqual(await waiting("shopName"), [{ origin: "blank", shopName: "Nagi" }]);
});

test("a pile is walked in the list's order, which unsaved edits lead", async () => {
  const onDay = (origin, day) => newDraft(origin, { eatenAt: `2026-05-0${day}T03:00:00.000Z` });
  const edit = await editOfBowl();
  await edit.change({ memo: "typed" });
  const shot = await onDay("camera", 4);
  for (const day of [1, 5, 3, 3]) await onDay("library", day);
  const [first, ...ids] = await listDraftIds(journal);
  assert.deepEqual([first, ids[1]], [edit.id, shot.id]);

  for (const [origin, pile] of [
    [null, ids],
    ["library", ids.filter((id) => id !== shot.id)],
  ]) {
    for (const [at, id] of pile.entries()) {
      assert.deepEqual(
        { ...(await findPileAround(journal, await findDraft(journal, id), origin)) },
        { before: at, after: pile.length - at - 1, nextId: pile[at + 1] ?? null },
      );
    }
  }
  await run(removeDrafts, ids);
  assert.deepEqual(await listDraftIds(journal), [edit.id]);
});

test("the user's most used tags lead, and a ready-made tag is offered in one language", async () => {
  const tagged = await openMemoryJournal();
  for (const soupTags of [["こってり", "海苔増し"], ["海苔増し"]]) {
    const bowl = { shopName: "凪", stars: 3, eatenAt: "2026-03-01T03:00:00.000Z", soupTags };
    await tagged.transaction((tx) => addBowl(tx, randomUUID(), bowl));
  }
  const mostUsed = await listMostUsedTags(tagged);
  const offered = tagsOnOffer({ chosen: ["mine", "Rich"], mostUsed, language: "en" });
  assert.deepEqual(offered.slice(0, 4), ["mine", "海苔増し", "こってり", "light"]);
  assert.deepEqual([tagLabel("限定", "en"), tagLabel("mine", "ja")], ["limited", "mine"]);
});

test("nearby shops are offered by distance and each once, then only the user's own", () => {
  const north = (shopName, metres, rest) => ({
    ...TOKYO,
    lat: TOKYO.lat + metres / 111_195,
    shopName,
    ...rest,
  });
  const shops = {
    own: [north("recent", 9e5, { isOwn: true }), north("regular", 200, { isOwn: true })],
    ofFriends: [north("abroad", 9e5), north("favourite", 20)],
    listed: [north("listed", 100), north("Regular", 900, { placeIsApproximate: true })],
  };
  const names = (accuracy, isTyped) =>
    arrangeOffers({ ...shops, near: { ...TOKYO, accuracy }, isTyped }).map((shop) => shop.shopName);
  assert.deepEqual(names(10), ["favourite", "listed", "regular", "recent"]);
  assert.deepEqual(names(500), ["regular", "favourite", "listed", "recent"]);
  assert.deepEqual(names(10, true), ["recent", "regular", "favourite", "abroad", "listed"]);
});

test("rating an imported bowl ends its tag for unrated, which no other bowl is offered", async () => {
  const edit = await editOfBowl({ soupTags: ["未評価", "家系"] });
  await edit.change(givingStars(await edit.values(), 3));
  assert.deepEqual((await edit.save()).soupTags, ["家系"]);
  assert.deepEqual(givingStars({ soupTags: ["家系"] }, 4), { stars: 4 });
  const [first] = tagsOnOffer({ chosen: [], mostUsed: ["unrated", "家系"], language: "en" });
  assert.equal(first, "家系");
});

test("a friend's shop that is also listed is offered once, with the listing's reading", () => {
  const ofFriends = [{ ...SHIBUYA, shopName: "一蘭 渋谷店", shopReading: "", friendName: "Ben" }];
  const offers = arrangeOffers({ own: [], ofFriends, listed: [STARTER_LISTING], near: SHIBUYA });
  assert.deepEqual(offers, [{ ...ofFriends[0], shopReading: "いちらん しぶやてん", metres: 0 }]);
});

test("a bowl's number counts the earlier bowls of its own year", async () => {
  const ids = [];
  for (const eatenAt of [
    "1999-12-31T14:00Z",
    "1999-12-31T16:00Z",
    "2000-09-01T03:00Z",
    "2000-05-01T03:00Z",
  ]) {
    ids.push((await editOfBowl({ eatenAt, eatenOffset: 540 })).id);
  }
  const found = await Promise.all(ids.map((id) => findNumberInYear(journal, id)));
  assert.deepEqual(
    found.map(({ year, number }) => `${year} ${number}`),
    ["1999 1", "2000 1", "2000 3", "2000 2"],
  );
});
