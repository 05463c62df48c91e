import assert from "node:assert/strict";
import { test } from "node:test";

import { SOUP_TYPES } from "@ramen-log/domain/records/fields";
import { foldText } from "@ramen-log/domain/text/fold";
import { findMatches } from "@ramen-log/domain/text/highlight";
import { isStorableText } from "@ramen-log/domain/text/length";
import { respell } from "@ramen-log/domain/text/terms";
import fc from "fast-check";
import { splitGraphemes } from "unicode-segmenter/grapheme";

import { eraseBowls, selectBowls } from "@/database/bowlRows";
import { changeBowl, deleteBowl, findBowl, restoreBowl } from "@/database/bowls";
import { openJournal } from "@/database/journal";
import { countBowls, searchBowls } from "@/database/search";
import { criteriaFor } from "@/search/criteria";

import { openMemoryDriver, openMemoryJournal } from "./memoryJournal.js";
import { countSegments, daysBack, journalWith, saveBowl } from "./searchSupport.js";

const SEED = 4;
const PIECES = [
  "ramen",
  "らぁ麺",
  "ラーメン",
  "miso",
  "味噌",
  "しお",
  "塩",
  "shio",
  "にぼ",
  "煮干し",
  "月",
  "ﾊﾞ",
  "は",
  "ー",
  "S",
  "T",
  "🍜",
  '"',
  "%",
  " ",
];
const piece = fc.constantFrom(...PIECES);
const anyPiece = fc.oneof(piece, fc.string({ unit: "binary", minLength: 1, maxLength: 1 }));
const textOf = (unit, maxLength) =>
  fc
    .string({ unit, minLength: 1, maxLength })
    .filter((text) => text.trim() && isStorableText(text));

const contentOf = (unit) =>
  fc.record({
    shopName: textOf(unit, 3),
    soupType: fc.constantFrom(...SOUP_TYPES),
    soupTags: fc.uniqueArray(textOf(unit, 2), { maxLength: 2, selector: (tag) => tag.trim() }),
    memo: textOf(unit, 8),
    eatenAt: fc.nat(5).map(daysBack),
  });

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

// The highlighter reads stored text and knows nothing of the index.
const scan = (bowls, { words }) => {
  const holds = (text, word) => findMatches(text, [word]).length > 0;
  const hits = bowls.filter(({ shopName, soupType, soupTags, memo }) =>
    words.every((word) =>
      [shopName, soupType, respell(soupType), ...soupTags, memo].some((text) => holds(text, word)),
    ),
  );
  const inShop = hits.filter(({ shopName }) => words.some((word) => holds(shopName, word)));
  return [...new Set([...inShop, ...hits])].map(({ id }) => id);
};

const readInPages = async (journal, criteria, after) => {
  const page = await searchBowls(journal, criteria, { after, limit: 3 });
  return page.length < 3 ? page : [...page, ...(await readInPages(journal, criteria, page[2]))];
};

test("after any run of changes, the index agrees with a plain scan", () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 10, maxLength: 30 }),
      fc.array(textOf(piece, 3), { minLength: 8 }),
      async (steps, queries) => {
        const journal = await openMemoryJournal();
        for (const next of steps) await takeStep(journal, next);
        const bowls = await selectBowls(journal, "WHERE deleted_at IS NULL ORDER BY row_id DESC");
        for (const query of [...queries, ...PIECES]) {
          const criteria = criteriaFor(query);
          const expected = scan(bowls, criteria);
          const found = await readInPages(journal, criteria);
          assert.deepEqual(
            found.map(({ id }) => id),
            expected,
            query,
          );
          assert.equal(await countBowls(journal, criteria), expected.length, query);
        }
        await journal.close();
      },
    ),
    { seed: SEED, numRuns: 40 },
  ));

test("any stretch of a stored field finds its bowl", () =>
  fc.assert(
    fc.asyncProperty(contentOf(anyPiece), fc.nat(), fc.nat(), async (content, from, length) => {
      const { journal, find } = await journalWith([content]);
      for (const text of [content.shopName, content.soupType, ...content.soupTags, content.memo]) {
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

test("an index and shop keys made under other folding rules are rebuilt on opening", async () => {
  const driver = openMemoryDriver();
  const old = await openJournal(driver);
  const id = await old.transaction(async (tx) => {
    for (let age = 1; age <= 1001; age++) await saveBowl(tx, { eatenAt: daysBack(age) });
    await deleteBowl(tx, await saveBowl(tx, { shopName: "ツキカゲ" }));
    return saveBowl(tx, { shopName: "月", eatenAt: daysBack(2000) });
  });
  await old.query("UPDATE bowls SET shop_name = 'ツキカゲ', shop_key = 'old' WHERE id = ?", [id]);
  await old.query("UPDATE index_rules SET rules = 'older'");

  const journal = await openJournal(driver);
  const counts = ["つきかげ", "月", "店"].map((query) => countBowls(journal, criteriaFor(query)));
  assert.deepEqual(await Promise.all(counts), [1, 0, 1001]);
  assert.deepEqual(
    await selectBowls(journal, "WHERE shop_key = ? AND deleted_at IS NULL", [foldText("ツキカゲ")]),
    [await findBowl(journal, id)],
  );
});
