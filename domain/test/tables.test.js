import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { createColumnFinder } from "../tables/headings.js";
import { readSheetsTable, readTextTable } from "../tables/table.js";

const findColumns = createColumnFinder({ date: "date", shop: "shop, 店名", reading: "店名 かな" });

const linesOf = ({ headings, rows }) => [
  headings,
  ...rows.map(({ line, cells, problem }) => [line, ...(problem ? [problem] : cells)]),
];
const read = (...lines) => linesOf(readTextTable(lines.join("\n"), { findColumns }));

test("a heading is known in any case, width or punctuation, and with a note in brackets", () => {
  assert.deepEqual(findColumns(["ＤＡＴＥ:", "🍜 Shop"]), { date: 0, shop: 1 });
  assert.deepEqual(findColumns(["店名（かな）", "店名（正式）"]), { reading: 0, shop: 1 });
});

test("any quoted cells come back as they were, under any separator and line end", () => {
  const cell = fc.stringMatching(/^x[a-z麺"',;\t \n]{0,12}$/);
  fc.assert(
    fc.property(
      fc.array(fc.tuple(cell, cell), { minLength: 1 }),
      fc.constantFrom(",", ";", "\t", "|"),
      fc.constantFrom("\n", "\r\n", "\r"),
      (rows, separator, lineEnd) => {
        const text = [["date", "shop"], ...rows]
          .map((cells) => cells.map((one) => `"${one.replaceAll('"', '""')}"`).join(separator))
          .join(lineEnd);
        assert.deepEqual(
          readTextTable(text, { findColumns }).rows.map(({ cells }) => cells),
          rows,
        );
      },
    ),
    { seed: 15 },
  );
});

test("rows keep their line numbers past titles, empty rows, line breaks and a repeated header", () =>
  assert.deepEqual(
    read('My "diary', "", "date,shop", '1,"a', 'b"', ",", "date,shop", "2", "3,c,d", '4,"Big" Joe'),
    [
      ["date", "shop"],
      [4, "1", "a\nb"],
      [8, "2", ""],
      [9, "extra_cells"],
      [10, "4", '"Big" Joe'],
    ],
  ));

test("headings that nobody knows are still told from a title", () =>
  assert.deepEqual(read("Tagebuch", "Tag;Laden;Notiz", "1;a;gut, heiß", "2;b;"), [
    ["Tag", "Laden", "Notiz"],
    [3, "1", "a", "gut, heiß"],
    [4, "2", "b", ""],
  ]));

test("an unclosed quote names its line, whatever follows it", () => {
  for (const rest of ["3,c", '3,"c"', '3,""']) {
    assert.throws(() => read("date,shop", '1,"a\na"', '2,"b', rest), { line: 4 });
  }
});

test("two stray quotes do not join their rows or cells", () => {
  for (const rows of [
    ['4/3,",miso', '4/4,",shio'],
    ['4/3,a,"', '4/4,b,"'],
    ['4/3,","'],
    ['2021/4/3,a,"huge', '2021/4/14,b,a bowl of 12"'],
    ['6-Nov-2017,"Big Joe,good', "7-Nov-2017,b", '1-Dec-2017,Pizza 12",fine'],
  ]) {
    assert.throws(() => read("date,shop,memo", "4/2,a,b", ...rows), { line: 3 }, rows[0]);
  }
});

test("a quoted memo may hold commas, dates and a Markdown table", () => {
  for (const memo of [
    "good\nrich, thick, hot",
    "\nwent again on\n2021/4/9, alone\n",
    "prices\n| size | yen |\n|---|---|\n| large | 950 |",
    "| size | yen |\n|---|---|\n| large | 950 |",
  ]) {
    const [, ...rows] = read("date,shop,memo", `2021/4/2,a,"${memo}"`);
    assert.deepEqual(rows, [[2, "2021/4/2", "a", memo]]);
  }
});

test("Markdown's character references are read once", () =>
  assert.deepEqual(
    read(
      "|date|shop|",
      "|-|-|",
      "|&#49;&#x9EBA;&#9999999;|[A &amp; B](/?a&amp;b) &amp;lt; \\&lt; &lt;br&gt; R&D;|",
    )[1],
    [3, "1麺&#9999999;", "A & B &lt; &lt; <br> R&D;", "/?a&b"],
  ));

test("Markdown tables are joined, and a link's address is kept in a column", () =>
  assert.deepEqual(
    read(
      "# 2017",
      "| Date | **Shop** |",
      "|:--|--:|",
      "| 1 | [Ivan](https://example.com/a_(b)) |",
      "",
      "Shop | Date | Photo",
      "--- | --- | ---",
      "A \\| B<br>annex | 2 | ![bowl](img/1.jpg)",
      "",
      "| Soup | Count |",
      "|-|-|",
      "| Miso | 2 |",
    ),
    [
      ["Date", "Shop", "Shop URL", "Photo"],
      [4, "1", "Ivan", "https://example.com/a_(b)", ""],
      [8, "2", "A | B\nannex", "", "img/1.jpg"],
      [12, "other_table"],
    ],
  ));

test("a Markdown row above a row of dashes is no header, and two images stay two names", () =>
  assert.deepEqual(
    read("|date|shop|", "|-|-|", "|1|a|", "|-|-|", "|2|![](b.jpg)![](c.jpg)|", "|---|---|"),
    [
      ["date", "shop"],
      [3, "1", "a"],
      [5, "2", "b.jpg c.jpg"],
    ],
  ));

test("a workbook's rows name their sheet, and an empty file has no table", () => {
  const sheetOf = (name, ...rows) => ({ name, rows: rows.map((row) => row.split(",")) });
  const sheets = [
    sheetOf("2020", "date,shop", "1,a"),
    sheetOf("2021", "Title,", "shop,date", "b,2"),
  ];
  assert.deepEqual(readSheetsTable([...sheets, sheetOf("Empty")], { findColumns }).rows, [
    { sheet: "2020", line: 2, cells: ["1", "a"] },
    { sheet: "2021", line: 3, cells: ["2", "b"] },
  ]);
  assert.equal(readTextTable(" \n,,\n", { findColumns }), null);
});
