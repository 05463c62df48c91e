import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { fileOf, openDiary, previewFile, valuesOf } from "./transferRig.js";

process.env.TZ = "Asia/Tokyo";

const EMPTY = await openDiary();
const preview = (text, choices) => previewFile(EMPTY, fileOf(text), choices);

// A diary with one more column, and a row for each of its cells.
const withColumn = (heading, cells, choices) =>
  preview(
    `date\tshop\t${heading}\n${cells.map((cell) => `2021/4/2\t凪\t${cell}`).join("\n")}`,
    choices,
  );

const withDates = (dates, choices) =>
  preview(`date\tshop\n${dates.map((date) => `${date}\t凪`).join("\n")}`, choices);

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

test("a year that may be of a Japanese era is asked about", async () => {
  const { sheet } = await withDates(["30.5.13"]);
  assert.deepEqual([sheet.needs, sheet.dateOrder.options], ["dateOrder", ["dmy", "era"]]);
  const read = await withDates(["30.5.13", "31.4.2", "1.5.3"], { dateOrder: "era" });
  assert.deepEqual(valuesOf(read, "when").flat(), [
    "2018-05-13T12:00",
    "2019-04-02T12:00",
    "2019-05-03T12:00",
  ]);
  assert.equal((await withDates(["2021/4/2", "3.4.2"])).skipped[0].cause, "bad_date");
});

test("a span of time is read as its start, and stays in the memo", async () => {
  for (const span of ["11:30-12:00", "11:30-12", "11:30 - 13:00", "11:30〜12:00"]) {
    const [date, fields] = [`2021/4/2 ${span}`, ["eatenAt", "eatenOffset", "memo"]];
    const start = ["2021-04-02T02:30:00.000Z", 540];
    assert.deepEqual(valuesOf(await withDates([date]), ...fields), [[...start, `date: ${date}`]]);
    assert.deepEqual(valuesOf(await withColumn("time", [span]), ...fields), [
      [...start, `time: ${span}`],
    ]);
  }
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

test("a lone star is a mark and no rating, and a hollow one beside full ones means no", async () => {
  for (const marks of [
    ["★", ""],
    ["★", "☆"],
    ["❤️", "♡"],
    ["♡", ""],
  ]) {
    assert.deepEqual(
      valuesOf(await withColumn("お気に入り", marks), "isFavorite", "stars", "memo"),
      [
        [true, 3, ""],
        [false, 3, ""],
      ],
    );
  }
  assert.deepEqual(valuesOf(await withColumn("再訪", ["⭐️"]), "stars", "memo"), [[3, "再訪: ⭐️"]]);
  assert.deepEqual(valuesOf(await withColumn("満足", ["⭐️⭐️", "★", "★４"]), "stars"), [
    [2],
    [1],
    [4],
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

test("a genre that names no soup leaves the soup to the dish", async () => {
  const sheet = await withColumn("系統\tメニュー", [
    "煮干し\t煮干し醤油そば",
    "塩\t味噌ダレ和え麺",
  ]);
  assert.deepEqual(valuesOf(sheet, "soupType").flat(), ["shoyu", "shio"]);
});

test("a running number ends the memo", async () => {
  const sheet = await withColumn("No.\tエリア", ["7\t新宿", "8\t池袋", "9\t"]);
  assert.deepEqual(valuesOf(sheet, "memo").flat(), [
    "エリア: 新宿\nNo.: 7",
    "エリア: 池袋\nNo.: 8",
    "No.: 9",
  ]);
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

test("a note beside a date goes into the memo, and a weekday does not", async () => {
  const dates = ["2021/4/2（誕生日）", "2021/4/2(金)", "2021/4/4(日曜日)", "2021/4/2 (Fri.)"];
  assert.deepEqual(valuesOf(await withDates(dates), "memo").flat(), [
    `date: ${dates[0]}`,
    "",
    "",
    "",
  ]);
});
