import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { test } from "node:test";

import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import pick from "lodash/pick";

import { changeBowl } from "@/database/bowls";
import { findLastImport, takeBackImport } from "@/database/imports";

import { setUpOwner } from "./syncSupport/owner.js";
import { fileOf, importFile, openDiary, previewFile, valuesOf } from "./transferRig.js";

process.env.TZ = "Asia/Tokyo";

const fixture = (name) => readFile(new URL(`../fixtures/diaries/${name}`, import.meta.url));
const SAMPLE = String(await fixture("sample.csv"));
const EMPTY = await openDiary();

const preview = (content, choices) => previewFile(EMPTY, fileOf(content), choices);

test("the sample diary gives its bowls, and loses no cell", async () => {
  const diary = await openDiary();
  const { added, skipped } = await importFile(diary, fileOf(SAMPLE), { unratedStars: 2 });
  assert.deepEqual([added, skipped], [5, []]);
  const bowls = (await diary.bowls()).reverse();
  assert.deepEqual(valuesOf({ bowls }, "eatenAt", "shopName", "dish", "soupType", "stars"), [
    ["2021-04-02T03:00:00.000Z", "麺屋 月影", "特製醤油らーめん", "shoyu", 4],
    ["2021-04-13T03:00:00.000Z", "Café Joe's", "Spicy miso", "miso", 5],
    ["2021-11-06T03:00:00.000Z", "星乃家", "汁なし", "other", 3],
    ["2021-11-06T03:00:00.000Z", "星乃家", "汁なし", "other", 3],
    ["2022-01-25T03:00:00.000Z", "ラーメン 凪", "とんこつラーメン", "tonkotsu", 2],
  ]);
  assert.deepEqual(valuesOf({ bowls }, "soupTags", "memo", "lat", "lng"), [
    [[], "煮干しが強い, また行く\nPrice: 950", 35.6812, 139.7671],
    [[], 'Rich and hot.\nThe "best" egg\nPrice: 1800', 40.7306, -73.9866],
    [["担々麺"], "Price: 880", null, null],
    [["担々麺"], "Price: 880", null, null],
    [["unrated"], "替え玉🍜", null, null],
  ]);
});

const outsideQuotes = (change) =>
  SAMPLE.replace(/"[^"]*"|[^"]+/g, (run) => (run[0] === '"' ? run : change(run)));
const withDatesAs = (spell) =>
  SAMPLE.replace(/^(\d{4})-(\d\d)-(\d\d)/gm, (_, ...parts) => spell(...parts.map(Number)));

const VARIANTS = {
  tabs: outsideQuotes((run) => run.replaceAll(",", "\t")),
  "semicolons and decimal commas": outsideQuotes((run) =>
    run.replaceAll(",", ";").replaceAll(".", ","),
  ),
  "a byte order mark and Windows line ends": `\ufeff${SAMPLE.replaceAll("\n", "\r\n")}`,
  "old Mac line ends": SAMPLE.replaceAll("\n", "\r"),
  "a title and empty rows": `Ramen,,,\n\n${SAMPLE.replace(/^2/gm, ",,,\n\n2")}`,
  "Japanese headings": SAMPLE.replace(
    /.*,/,
    "日付,店名,食べたもの,ジャンル,評価（5点満点）,感想,緯度,経度,",
  ),
  "a row of totals": `${SAMPLE}Total,,,,15,,,,4510`,
  "a code fence": `\`\`\`csv\n${SAMPLE}\`\`\`\n`,
  "compass points": SAMPLE.replace("40.7306,-73.9866", "40.7306° N,73.9866° W"),
  "a negative in brackets": SAMPLE.replace("-73.9866", "(73.9866)"),
  "both coordinates in one cell": SAMPLE.replace("40.7306,-73.9866", '"40.7306, -73.9866",'),
  "Japanese dates": withDatesAs((year, month, day) => `${year}年${month}月${day}日`),
  "years of an era": withDatesAs((year, month, day) => `R${year - 2018}.${month}.${day}`),
  "the day first": withDatesAs((year, month, day) => `${day}/${month}/${year}`),
  "the month first": withDatesAs((year, month, day) => `${month}/${day}/${year % 100}`),
};
for (const [way, text] of Object.entries(VARIANTS)) {
  test(`the sample gives the same bowls and ids with ${way}`, async () =>
    assert.deepEqual((await preview(text)).bowls, (await preview(SAMPLE)).bowls));
}

test("text in another encoding is refused until the encoding is chosen", async () => {
  const texts = {
    // 日付,店名 / 2021/4/2,霞軒
    Shift_JIS: [Buffer.from("93fa95742c935896bc0a323032312f342f322c89e08cac", "hex"), "霞軒"],
    "UTF-16": [Buffer.from("date\tshop\n2021/4/2\tIvan", "utf16le"), "Ivan"],
    "Windows-1252": [Buffer.from("date,shop\n2021/4/2,Caf\xe9 Joe\x92s", "latin1"), "Café Joe’s"],
  };
  for (const [encoding, [bytes, shopName]] of Object.entries(texts)) {
    await assert.rejects(preview(bytes), {
      code: "wrong_encoding",
      details: { encoding: "UTF-8" },
    });
    assert.deepEqual(valuesOf(await preview(bytes, { encoding }), "shopName"), [[shopName]]);
  }
});

test("the columns of real diaries are guessed", async () => {
  const guessed = async (header) => (await preview(`${header}\n,凪`)).sheet.columns;
  assert.deepEqual(await guessed("日付,曜日,杯目,店名,都道府県,食べたもの"), {
    date: 0,
    shopName: 3,
    dish: 5,
  });
  assert.deepEqual(await guessed("date,shop,genre,memo,latitude,longitude,image"), {
    date: 0,
    shopName: 1,
    soup: 2,
    memo: 3,
    lat: 4,
    lng: 5,
    photo: 6,
  });
  assert.deepEqual(await guessed("Restaurant,Date,Order,Notes,Rating,Price"), {
    shopName: 0,
    date: 1,
    dish: 2,
    memo: 3,
    stars: 4,
  });
});

test("a guess can be changed, and another column kept out of the memo", async () => {
  const text = "日付,曜日,店名,支店,都道府県\n2021/4/2,金,凪,凪 新宿店,東京";
  assert.deepEqual(valuesOf(await preview(text), "shopName", "memo"), [
    ["凪", "曜日: 金\n支店: 凪 新宿店\n都道府県: 東京"],
  ]);
  const changed = await preview(text, { columns: [{ dish: 3 }, { shopName: 3 }], omitted: [1] });
  assert.deepEqual(valuesOf(changed, "shopName", "dish", "memo"), [
    ["凪 新宿店", "", "店名: 凪\n都道府県: 東京"],
  ]);
});

test("a diary with no header keeps its first row, and asks for the shop's column", async () => {
  const text = "2021/4/2,凪,★★★★\n2021/4/3,〃,★★";
  assert.equal((await preview(text)).sheet.needs, "shopName");
  assert.deepEqual(
    valuesOf(await preview(text, { columns: [{ shopName: 1 }] }), "when", "shopName", "stars"),
    [
      ["2021-04-02T12:00", "凪", 4],
      ["2021-04-03T12:00", "凪", 2],
    ],
  );
});

test("no bowl is taken for a title or a header, or read under another part's header", async () => {
  const texts = {
    "a short first row": "2021/4/4,凪,,,\n2021/4/5,星乃,★★,醤油,うまい",
    "cells that are also headings": "2021/4/4,凪,日,油そば\n2021/4/5,星乃,月,ラーメン",
    "unknown headings": "いつ,どこ,曜,何\n2021/4/4,凪,日,油そば\n2021/4/5,星乃,月,ラーメン",
    "dates in the title and header": "2024/1/1\ndate,shop,2024/1/1\n2021/4/4,凪\n2021/4/5,星乃",
    "a wider second header": "date,shop\n2021/4/4,凪\ndate,shop,rating\n2021/4/5,星乃,4",
    "swapped columns": "date,shop,dish\n2021/4/4,凪,塩\ndate,dish,shop\n2021/4/5,味噌,星乃",
  };
  const choices = { columns: [{ shopName: 1 }] };
  for (const [shape, text] of Object.entries(texts)) {
    const read = await preview(text, choices);
    assert.deepEqual(
      [valuesOf(read, "shopName").flat(), read.skipped],
      [["凪", "星乃"], []],
      shape,
    );
  }
  assert.equal((await preview("2021/4/4,凪\n2021/4/4,凪", choices)).added, 2);
  const { skipped } = await preview("2021/4/4,凪\ndate,shop\n2021/4/5,星乃");
  assert.deepEqual(skipped, [{ line: 1, sheet: undefined, cause: "other_table" }]);
});

test("rows that cannot be used are listed by line and cause, and the rest go in", async () => {
  const lines = [
    "My diary",
    "date,shop,memo",
    '2021/4/2,凪,"two',
    'lines"',
    "2021/4/3,,x",
    ",凪,x",
    "2021/2/30,凪,",
    "2021/13/1,凪,",
    "4月2日,凪,",
    "2172/1/1,凪,",
    `2021/4/4,凪,${"長".repeat(1001)}`,
    "2021/4/5,Joe, Jr,x",
    "2021/4/6,凪,\0",
  ];
  const { added, skipped } = await importFile(await openDiary(), fileOf(lines.join("\n")));
  assert.equal(added, 1);
  assert.equal(
    skipped.map(({ line, cause }) => `${line} ${cause}`).join(", "),
    "5 no_shop, 6 no_date, 7 bad_date, 8 bad_date, 9 bad_date, 10 future_date, 11 long_memo, 12 extra_cells, 13 damaged",
  );
});

test("a file that cannot be read is refused with its cause", async () => {
  await assert.rejects(preview('date,shop\n2021/4/2,"凪\n2021/4/3,"星"'), {
    code: "unclosed_quote",
    details: { line: 2 },
  });
  for (const text of ["", "date,shop\n"])
    await assert.rejects(preview(text), { code: "sheet_empty" });
  for (const rest of ["\n1,a".repeat(50_001), "\n1".repeat(9e6), `${",a".repeat(9e6)}\n1`]) {
    await assert.rejects(preview(`date,shop${rest}`), { code: "sheet_too_long" });
  }
  await assert.rejects(preview(Buffer.alloc(21 * 2 ** 20)), { code: "sheet_too_big" });
  await assert.rejects(previewFile(EMPTY, fileOf([0xd0, 0xcf], "old.xls")), { code: "other_file" });

  const farCell = '<worksheet><sheetData><row r="1048576"><c r="XFD1048576"><v>1</v></c></row>';
  const parts = {
    ...unzipSync(await fixture("years.xlsx")),
    "xl/worksheets/sheet1.xml": strToU8(farCell),
  };
  await assert.rejects(preview(zipSync(parts)), { code: "sheet_too_long" });
});

test("a Markdown table's shops may be links, and its photos' names are kept for later", async () => {
  const diary = await openDiary();
  const text = `# Ramen\n\n| Date | Shop | Photo |\n|---|---|---|
| 6-Nov-2017 | [Ivan](https://example.com/ivan) | ![](img/1.jpg) |\n| 7-Nov-2017 1pm | Totto | |`;
  await importFile(diary, fileOf(text, "README.md"));
  assert.deepEqual(valuesOf({ bowls: await diary.bowls() }, "shopName", "memo"), [
    ["Totto", ""],
    ["Ivan", "Shop URL: https://example.com/ivan"],
  ]);
  const rows = await diary.journal.query(
    "SELECT photo_name, has_time FROM imported_bowls ORDER BY 2",
  );
  assert.deepEqual(rows.map(Object.values), [
    ["img/1.jpg", 0],
    [null, 1],
  ]);
});

test("a workbook's sheets are joined, with Excel's own date and time cells", async () => {
  const read = await preview(await fixture("years.xlsx"));
  assert.deepEqual(valuesOf(read, "when", "shopName", "stars", "memo"), [
    ["2021-04-02T12:35", "麺屋 月影", 4, "煮干しが強い\nまた行く\n値段: 950"],
    ["2021-04-03T19:10", "星乃家", 4, "評価: 3.5"],
    ["2022-01-09T12:00", "Ivan", 5, ""],
  ]);
  assert.deepEqual(read.skipped, [
    { sheet: "2022", line: 3, cause: "no_shop" },
    { sheet: "集計", line: 2, cause: "other_table" },
  ]);
});

test("an old Mac workbook counts its days from 1904", async () => {
  const parts = unzipSync(await fixture("years.xlsx"));
  for (const flag of ["1", "true"]) {
    const xml = strFromU8(parts["xl/workbook.xml"]).replace("<workbookPr", `$& date1904="${flag}"`);
    const read = await preview(zipSync({ ...parts, "xl/workbook.xml": strToU8(xml) }));
    assert.deepEqual(valuesOf(read, "when").flat(), [
      "2025-04-03T12:35",
      "2025-04-04T19:10",
      "2026-01-10T12:00",
    ]);
  }
});

test("a second import adds only new rows, and each import can be taken back", async () => {
  const diary = await openDiary();
  const { journal } = diary;
  await importFile(diary, fileOf(SAMPLE));
  const [{ id }] = await diary.bowls();
  await journal.transaction((tx) => changeBowl(tx, id, { shopName: "凪 本店" }));
  const before = await diary.bowls();

  const grown = `${SAMPLE.replace("また行く", "再訪した")}2021-11-06,星乃家,汁なし\n`;
  const second = await importFile(diary, fileOf(grown, "grown.csv"));
  assert.deepEqual(pick(second, "added", "known"), { added: 1, known: 5 });
  assert.deepEqual(
    { ...(await findLastImport(journal)) },
    { id: second.id, fileName: "grown.csv", count: 1 },
  );

  await journal.transaction((tx) => takeBackImport(tx, second.id));
  assert.deepEqual(await diary.bowls(), before);
  const first = await findLastImport(journal);
  await journal.transaction((tx) => takeBackImport(tx, first.id));
  assert.deepEqual([await diary.bowls(), await findLastImport(journal)], [[], null]);
});

test("one sheet on two devices doubles nothing and undoes no edit, and returns after a take-back", async (t) => {
  const { phone, tablet, syncBoth, passTime } = await setUpOwner(t);
  const counts = async () => [(await phone.bowls()).length, (await tablet.bowls()).length];
  const imported = await importFile(phone, fileOf(SAMPLE));
  const [{ id }] = await phone.bowls();
  await phone.edit(id, { stars: 1 });
  passTime(1000);
  await importFile(tablet, fileOf(SAMPLE));
  await syncBoth();
  assert.deepEqual([await counts(), (await tablet.bowl(id)).stars], [[5, 5], 1]);

  passTime(1000);
  await phone.journal.transaction((tx) => takeBackImport(tx, imported.id));
  await syncBoth();
  assert.deepEqual(await counts(), [0, 0]);
  passTime(1000);
  for (const device of [tablet, phone, tablet]) await importFile(device, fileOf(SAMPLE));
  await syncBoth();
  assert.deepEqual(await counts(), [5, 5]);
});

test("a kill at any statement of an import, or Cancel, leaves all of its rows or none", async (t) => {
  const { phone } = await setUpOwner(t);
  const file = fileOf(`date,shop${"\n2021/4/2,凪".repeat(501)}`);
  const cancelling = new AbortController();
  const task = { signal: cancelling.signal, onProgress: ({ done }) => done && cancelling.abort() };
  await assert.rejects(importFile(phone, file, {}, task), { code: "cancelled" });

  let kills = 0;
  while ((await phone.bowls()).length === 0) {
    let left = kills++;
    phone.beforeStatement = () => (phone.isDead ||= left-- === 0);
    await importFile(phone, file).catch((error) => assert.equal(error.message, "killed"));
    phone.beforeStatement = null;
    await phone.restart();
  }
  assert.ok(kills > 10);
  assert.equal((await phone.bowls()).length, 501);
});
