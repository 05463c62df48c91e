import assert from "node:assert/strict";
import { test } from "node:test";

import { loadTowns } from "@ramen-log/domain/geo/towns";
import { SOUP_TYPES } from "@ramen-log/domain/records/fields";
import { localDayOf } from "@ramen-log/domain/records/localTime";
import { findMatches } from "@ramen-log/domain/search/highlight";
import { isOnDate } from "@ramen-log/domain/search/kinds/dates";
import { areasOfTown } from "@ramen-log/domain/search/kinds/places";
import { createLexicon, loadReadings } from "@ramen-log/domain/search/lexicon";
import { createNameMatcher } from "@ramen-log/domain/search/nameMatcher";
import { parseQuery } from "@ramen-log/domain/search/parseQuery";
import { nameForms } from "@ramen-log/domain/search/textForms";
import { isStorableText } from "@ramen-log/domain/text/length";
import fc from "fast-check";
import sortBy from "lodash/sortBy";
import { splitGraphemes } from "unicode-segmenter/grapheme";

import { eraseBowls, selectBowls } from "@/database/bowlRows";
import { changeBowl, deleteBowl, restoreBowl } from "@/database/bowls";
import { bowlsOfMatchingShops, countBowls, matchingBowls, searchBowls } from "@/database/search";
import { findCriteria } from "@/search/criteria";

import { listBowls, openMemoryJournal } from "./memoryJournal.js";
import { countSegments, daysBack, journalWith, marksOnRow, saveBowl } from "./searchSupport.js";

const SEED = 4;
const PIECES = [
  ..."ramen らぁ麺 ラーメン miso 味噌 しお 塩 shio にぼ 煮干し ﾊﾞ は ー S T 🍜".split(" "),
  ..."月 影 武蔵 花 田 Hanada 々 ヶ ヴィ ・ 三 3 ' \" %".split(" "),
  " ",
];
const OTHER_WORDS =
  `tsuki つきかげ kage getsu musashi musas はなだ はな hanata mitsuki 月月 月が影 ビ
  札幌 sapporo sap 東京 京都 kawasaki japan london 2026 2025年 冬 dec 3月1日 2025-12 味噌ラーメン ton`.split(
    /\s+/,
  );
const POSITIONS = [
  { lat: null, lng: null },
  { lat: 43.055, lng: 141.353 },
  { lat: 35.54, lng: 139.705 },
  { lat: 35.003, lng: 135.768 },
  { lat: 51.513, lng: -0.134 },
  { lat: 0, lng: -140 },
];
const [readings, towns] = [await loadReadings(), await loadTowns()];

const piece = fc.constantFrom(...PIECES);
const anyPiece = fc.oneof(piece, fc.string({ unit: "binary", minLength: 1, maxLength: 1 }));
const textOf = (unit, maxLength) =>
  fc
    .string({ unit, minLength: 1, maxLength })
    .filter((text) => text.trim() && isStorableText(text));

const contentOf = (unit) =>
  fc
    .record({
      shopName: textOf(unit, 3),
      soupType: fc.constantFrom(...SOUP_TYPES),
      soupTags: fc.uniqueArray(textOf(unit, 2), { maxLength: 2, selector: (tag) => tag.trim() }),
      memo: textOf(unit, 8),
      dish: fc.oneof(fc.constant(""), textOf(unit, 2)),
      shopReading: fc.oneof(fc.constant(""), textOf(unit, 2)),
      eatenAt: fc.constantFrom(0, 0, 1, 70, 200, 365).map(daysBack),
      position: fc.constantFrom(...POSITIONS),
    })
    .map(({ position, ...content }) => ({ ...content, ...position }));

const STEPS = {
  save: (tx, _id, content) => saveBowl(tx, content),
  edit: (tx, id, { eatenAt, ...content }) => changeBowl(tx, id, content),
  redate: (tx, id, { eatenAt }) => changeBowl(tx, id, { eatenAt }),
  delete: deleteBowl,
  restore: restoreBowl,
  erase: (tx, id) => eraseBowls(tx, [id]),
};
const step = fc.tuple(
  fc.constantFrom("save", "save", ...Object.keys(STEPS)),
  fc.nat(),
  contentOf(piece),
);

const takeStep = (journal, [name, pick, content]) =>
  journal.transaction(async (tx) => {
    const bowls = await selectBowls(tx, `WHERE ${name === "restore"} OR deleted_at IS NULL`);
    if (name === "save" || bowls.length > 0) {
      await STEPS[name](tx, bowls[pick % bowls.length]?.id, content);
    }
  });

// How sure the word's best match in the bowl is: 0 in its shop, 1 elsewhere, 2 by a guessed reading
// and 3 by the start of a place.
const rankOf = (bowl, word) => {
  const holds = (texts, scope, asked) =>
    texts.some((text) => findMatches(text, [asked], scope)[0].length > 0);
  const [shop, labels] = [
    [bowl.shopName, bowl.shopReading],
    [bowl.dish, ...bowl.soupTags],
  ];
  const plainly = { ...word, readings: [] };
  return [
    holds(shop, "shop", plainly),
    holds(labels, "label", plainly) ||
      holds([bowl.memo], "prose", word) ||
      word.soups.includes(bowl.soupType) ||
      word.dates.some((date) => isOnDate(localDayOf(bowl), date)) ||
      word.places.some(({ isWhole }) => isWhole),
    holds(shop, "shop", word) || holds(labels, "label", word),
    word.places.length > 0,
  ].indexOf(true);
};

// Reads a bowl as if it were the only one, and knows nothing of the index.
const scannerOf = (bowl) => {
  const lexicon = createLexicon({
    shops: [bowl.shopName, bowl.shopReading].map(nameForms),
    labels: [bowl.dish, ...bowl.soupTags].map(nameForms),
    areas: towns.around(bowl).flatMap(areasOfTown),
    readings,
  });
  return (query) => {
    const ranks = parseQuery(query, { lexicon }).map((word) => rankOf(bowl, word));
    const worst = Math.max(0, ...ranks);
    const tier = worst === 1 && ranks.includes(0) ? 0 : worst;
    return ranks.includes(-1) ? [] : [{ rowId: bowl.rowId, tier }];
  };
};

const rowIdsOf = (bowls) => bowls.map(({ rowId }) => rowId);

const selectRowIds = async (journal, { sql, params }) =>
  (await journal.query(sql, params)).map((row) => row.row_id);

const readInPages = async (journal, criteria, after) => {
  const page = await searchBowls(journal, criteria, { after, limit: 3 });
  return page.length < 3 ? page : [...page, ...(await readInPages(journal, criteria, page[2]))];
};

const anyWord = fc.oneof(textOf(piece, 3), fc.constantFrom(...OTHER_WORDS));
const anyQuery = fc.array(anyWord, { minLength: 1, maxLength: 2 }).map((words) => words.join(" "));

const checkAgainstScan = async (journal, scanners, query) => {
  const criteria = await findCriteria(journal, query);
  const corrected = criteria.words.map(({ typed }) => typed).join(" ");
  const expected = rowIdsOf(
    sortBy(
      scanners.flatMap((scan) => scan(corrected)),
      "tier",
    ),
  );
  const found = await readInPages(journal, criteria);
  assert.deepEqual(rowIdsOf(found), expected, query);
  assert.equal(await countBowls(journal, criteria), expected.length, query);
  assert.deepEqual(
    new Set(await selectRowIds(journal, matchingBowls(criteria))),
    new Set(expected),
  );
  for (const bowl of found) {
    for (const word of criteria.words) assert.notDeepEqual(marksOnRow(bowl, [word]), [], query);
  }
};

test("after any run of changes, the index agrees with a plain scan, and each row shows why", () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 10, maxLength: 30 }),
      fc.array(anyQuery, { minLength: 12 }),
      async (steps, queries) => {
        const journal = await openMemoryJournal();
        for (const next of steps) {
          await takeStep(journal, next);
          // A search between changes must leave no old lexicon behind.
          await findCriteria(journal, "tsuki");
        }
        const scanners = (await listBowls(journal)).map(scannerOf);
        for (const query of [...queries, ...PIECES, ...OTHER_WORDS]) {
          await checkAgainstScan(journal, scanners, query);
        }
        await journal.close();
      },
    ),
    { seed: SEED, numRuns: 25 },
  ));

test("the index and the matcher for listed shops agree", async () => {
  const contents = fc.sample(contentOf(piece), { seed: SEED, numRuns: 150 });
  const { journal } = await journalWith(contents.map(({ dish, soupTags, memo, ...shop }) => shop));
  const matcher = createNameMatcher();
  for (const bowl of await listBowls(journal)) {
    const { rowId, shopName: name, shopReading: reading } = bowl;
    matcher.add(rowId, { name, reading, towns: towns.around(bowl) });
  }
  for (const query of [...OTHER_WORDS, ...fc.sample(anyQuery, { seed: SEED, numRuns: 200 })]) {
    const selects = bowlsOfMatchingShops((await findCriteria(journal, query)).words);
    const [plain, guessed = []] = await Promise.all(
      selects.map((one) => selectRowIds(journal, one)),
    );
    assert.deepEqual([plain, guessed], (await matcher.find(query)).slice(0, 2), query);
  }
});

test("any stretch of a stored field finds its bowl", () =>
  fc.assert(
    fc.asyncProperty(contentOf(anyPiece), fc.nat(), fc.nat(), async (content, from, length) => {
      const { journal, find } = await journalWith([content]);
      for (const text of [
        content.shopName,
        content.shopReading,
        content.dish,
        ...content.soupTags,
        content.memo,
      ]) {
        const characters = [...splitGraphemes(text.trim())].slice(from % text.length);
        const stretch = characters.slice(0, 1 + (length % 6)).join("");
        assert.deepEqual(await find(stretch), [0], stretch);
      }
      await journal.close();
    }),
    { seed: SEED, numRuns: 150 },
  ));

test("no query throws", async () => {
  const { find } = await journalWith([{ memo: "煮干し" }]);
  const syntax = fc.constantFrom(..."\"'*^:(){}+-\\\0\ud83c", " AND ", "NEAR(", " NOT ");
  const query = fc.string({ unit: fc.oneof(anyPiece, syntax), maxLength: 12 });
  const longest = ["sho ".repeat(20), "らーめん".repeat(50), "ka".repeat(100), "ﷺ".repeat(200)];
  await fc.assert(
    fc.asyncProperty(query, async (text) => assert.ok((await find(text)).length <= 1)),
    { seed: SEED, numRuns: 500, examples: longest.map((text) => [text]) },
  );
});

test("bowls saved one by one leave few segments in the index", async () => {
  const journal = await openMemoryJournal();
  for (let saved = 1; saved <= 64; saved++) {
    await journal.transaction((tx) => saveBowl(tx, { memo: `煮干し ${saved}` }));
    assert.ok((await countSegments(journal)) <= 1 + Math.log2(saved), `after ${saved}`);
  }
});

test("a failed transaction leaves the index as it was", async () => {
  const { journal, ids, find } = await journalWith([{ memo: "煮干し" }]);
  const failing = journal.transaction(async (tx) => {
    await changeBowl(tx, ids[0], { memo: "鶏白湯" });
    throw new Error("cut short");
  });
  await assert.rejects(failing, /cut short/);
  assert.deepEqual([await find("煮干"), await find("白湯")], [[0], []]);
});
