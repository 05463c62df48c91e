import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { test } from "node:test";

import { wallClockOf } from "@ramen-log/domain/records/localTime";
import fc from "fast-check";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import pick from "lodash/pick";

import { changeBowl } from "@/database/bowls";
import { findLastImport, takeBackImport } from "@/database/imports";

import { setUpOwner } from "./syncSupport/owner.js";
import { fileOf, importFile, openDiary, previewFile } from "./transferRig.js";

process.env.TZ = "Asia/Tokyo";

const fixture = (name) => readFile(new URL(`../fixtures/diaries/${name}`, import.meta.url));
const SAMPLE = String(await fixture("sample.csv"));
const EMPTY = await openDiary();

const preview = (content, choices) => previewFile(EMPTY, fileOf(content), choices);
const valuesOf = ({ bowls }, ...fields) =>
  bowls.map((bowl) => fields.map((field) => (field === "when" ? wallClockOf(bowl) : bowl[field])));

// A diary with one more column, and a row for each of its cells.
const withColumn = (heading, cells, choices) =>
  preview(
    `date\tshop\t${heading}\n${cells.map((cell) => `2021/4/2\t凪\t${cell}`).join("\n")}`,
    choices,
  );
const withDates = (dates, choices) =>
  preview(`date\tshop\n${dates.map((date) => `${date}\t凪`).join("\n")}`, choices);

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

test("dates are read as people spell them", async () => {
  const spellings = {
    "2021-04-02T12:00":
      "2021/4/2|2021年4月2日(金)|２０２１年４月２日 金曜日|21年4月2日|R3.4.2|令和3年4月2日|20210402|44288|44288.5|2021.04.02|Fri, April 2nd, 2021",
    "2017-11-06T12:00": "6-Nov-2017|6-Nov-17|Nov. 6, 2017|6th of November 2017|06NOV2017|H29/11/6",
    "2019-05-01T12:00": "令和元年5月1日",
    "2021-04-02T19:30":
      "2021-04-02 19:30:15|2021/4/2 午後7時半|April 2, 2021 at 7:30 PM|2021-04-02T19:30:00-04:00|2021-04-02T10:30:00.000Z|April 2, 2021 19:30 (GMT+9)",
  };
  for (const [wallClock, all] of Object.entries(spellings)) {
    for (const date of all.split("|")) {
      assert.deepEqual(valuesOf(await withDates([date]), "when"), [[wallClock]], date);
    }
  }
  for (const text of [
    "年,月,日,時刻,店名\n2021,4,2,7pm,凪",
    "年,日付,時刻,店名\n2021,4月2日,19時,凪",
  ]) {
    assert.deepEqual(valuesOf(await preview(text), "when", "memo"), [["2021-04-02T19:00", ""]]);
  }
});

test("day or month first is settled by the column, or asked; it is never guessed", async () => {
  const asked = await withDates(["01/01/2019", "03/04/2019"]);
  assert.deepEqual([asked.sheet.needs, asked.bowls], ["dateOrder", []]);
  assert.deepEqual(asked.sheet.dateOrder.example.dayByOrder, {
    dmy: "2019-04-03",
    mdy: "2019-03-04",
  });
  assert.equal(
    (await withDates(["13/04/2019", "04/13/2019", "03/04/2019"])).sheet.needs,
    "dateOrder",
  );

  const days = fc.date({
    min: new Date("2001-01-01"),
    max: new Date("2026-12-31"),
    noInvalidDate: true,
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(
        days.map((day) => day.toISOString().slice(0, 10)),
        { minLength: 1, maxLength: 4 },
      ),
      fc.constantFrom("dmy", "mdy", "ymd"),
      fc.constantFrom(0, 2),
      async (wanted, dateOrder, yearStart) => {
        const dates = wanted.map((day) => {
          const parts = { y: day.slice(yearStart, 4), m: day.slice(5, 7), d: day.slice(8) };
          return Array.from(dateOrder, (letter) => parts[letter]).join("/");
        });
        const unasked = await withDates(dates);
        const read = unasked.sheet.needs ? await withDates(dates, { dateOrder }) : unasked;
        assert.deepEqual(
          valuesOf(read, "when").flat(),
          wanted.map((day) => `${day}T12:00`),
        );
      },
    ),
    { seed: 15, numRuns: 300 },
  );
});

test("ratings become stars, and one that is rounded stays in the memo", async () => {
  const read = async (cells, choices) =>
    valuesOf(await withColumn("評価", cells.split(" "), choices), "stars", "memo").map((pair) =>
      pair.join(" ").trim(),
    );
  assert.deepEqual(await read("4 3.5 ４,５"), ["4", "4 評価: 3.5", "5 評価: ４,５"]);
  assert.deepEqual(await read("★★★★☆ ★★ ⭐️⭐️⭐️ 星5つ ★★★½"), ["4", "2", "3", "5", "4 評価: ★★★½"]);
  assert.deepEqual(await read("☆☆☆☆ ☆"), ["4", "1"]);
  assert.deepEqual(await read("7.8/10 4/5 0/10"), ["4 評価: 7.8/10", "4", "1 評価: 0/10"]);
  assert.deepEqual(await read("85点 60点"), ["4 評価: 85点", "3"]);
  assert.deepEqual(await read("◎ 〇 △ ×"), ["5", "4", "2", "1"]);
  assert.deepEqual(await read("8 4"), ["4", "2"]);
  assert.deepEqual(await read("4 2", { scale: 10 }), ["2", "1"]);

  const slipped = await withColumn("評価", [45, "-", "うまい", ...Array(20).fill(4)], {
    unratedStars: 1,
  });
  assert.deepEqual([slipped.sheet.scale.chosen, slipped.sheet.unrated.count], [5, 3]);
  assert.deepEqual(valuesOf(slipped, "stars", "soupTags", "memo").slice(0, 4), [
    [1, ["unrated"], "評価: 45"],
    [1, ["unrated"], ""],
    [1, ["unrated"], "評価: うまい"],
    [4, [], ""],
  ]);
});

test("a soup is known in any spelling, and whatever says more is kept as a tag", async () => {
  const cells = [
    "醤油",
    "とんこつ",
    "Miso",
    "塩ラーメン",
    "担々麺",
    "豚骨醤油",
    "魚介豚骨つけ麺",
    "ｼｵ、柚子",
    "その他",
  ];
  assert.deepEqual(
    valuesOf(await withColumn("soup", cells), "soupType", "soupTags").map(([soup, [, ...tags]]) =>
      [soup, ...tags].join(" "),
    ),
    [
      "shoyu",
      "tonkotsu",
      "miso",
      "shio",
      "other 担々麺",
      "tonkotsu 豚骨醤油",
      "tsukemen 魚介豚骨つけ麺",
      "shio 柚子",
      "other",
    ],
  );
});

test("a cell that its field cannot hold goes into the memo", async () => {
  const cells = {
    dish: "麺".repeat(61),
    tags: "a,b,c,d,e,f,g,h",
    lat: "north",
    time: "昼",
    favourite: "so-so",
  };
  const [bowl] = (
    await withColumn(Object.keys(cells).join("\t"), [Object.values(cells).join("\t")])
  ).bowls;
  assert.deepEqual(
    bowl.memo.split("\n"),
    Object.entries(cells).map((pair) => pair.join(": ")),
  );
  assert.deepEqual([bowl.dish.length, bowl.soupTags.length, bowl.lat], [60, 8, null]);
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
    assert.deepEqual(valuesOf(read, "when")[0], ["2025-04-03T12:35"]);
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
