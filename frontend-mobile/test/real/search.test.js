import assert from "node:assert/strict";
import { test } from "node:test";

import { LIMITS } from "@ramen-log/domain/records/fields";
import { cutToLength } from "@ramen-log/domain/text/length";

import { loadCorpus } from "../../../bench/lib/corpus.js";
import { journalWith } from "../node/searchSupport.js";

// Written from the raw names, with no help from the folding under test.
const SPELLS_RAMEN =
  /[らラﾗ][ーｰ～〜－ぁあァアう]+(めん|メン|ﾒﾝ|麺|麵)|[拉老][麺麵]|ramen|ｒａｍｅｎ/i;

const { shops, japanese } = await loadCorpus(process.env.REAL_DATA_DIR);

const names = shops.map(({ name }) => cutToLength(name, LIMITS.shopName));
const { find: findShops } = await journalWith(names.map((shopName) => ({ shopName })));

test("every real shop name with a space is found without it", async () => {
  const spaced = [...names.entries()].filter(([, name]) => /\S\s+\S/.test(name));
  assert.ok(spaced.length > 3600);
  for (const [place, name] of spaced) {
    assert.ok((await findShops(name.replace(/\s/g, ""))).includes(place), name);
  }
});

test("every real shop name that spells out ramen is found, by any of its spellings", async () => {
  const expected = names.filter((name) => SPELLS_RAMEN.test(name));
  assert.ok(expected.length > 4000);
  for (const query of ["ラーメン", "ramen", "らぁ麺", "拉麺"]) {
    const found = (await findShops(query)).map((place) => names[place]);
    assert.deepEqual(found.slice(0, expected.length), expected, query);
    // Guesses follow: kanji that do hold that sound.
    for (const name of found.slice(expected.length)) assert.match(name, /羅阿麺|足柄麺/);
  }
});

test("in real memos, a term finds its spellings and nothing else", async () => {
  const { find } = await journalWith(japanese.map((memo) => ({ memo })));
  for (const [query, surely, possibly] of [
    ["shoyu", /[醤醬正]油|しょうゆ/, /[醤醬正]油|しょう[ゆ油]|ショウユ|しょーゆ/],
    ["miso", /味噌/, /味噌|みそ(?!う)|ミソ/],
    ["shio", /塩/, /塩|(?<![少だ])しお|シオ/],
    ["soba", /蕎麦|そば/, /蕎麦|そば|ソバ/],
    ["gyoza", /餃子|ギョーザ/, /餃子|ギョ[ーウ]ザ|ぎょ[ーう]ざ/],
  ]) {
    const found = new Set((await find(query)).map((place) => japanese[place]));
    assert.ok(found.size > 10, query);
    assert.deepEqual(
      japanese.filter((memo) => surely.test(memo) && !found.has(memo)),
      [],
      query,
    );
    assert.deepEqual(
      [...found].filter((memo) => !possibly.test(memo)),
      [],
      query,
    );
  }
});
