import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { SOUP_TYPES } from "@ramen-log/domain/records/fields";
import fc from "fast-check";
import mapValues from "lodash/mapValues";

import { addBowl, deleteBowl } from "@/database/bowls";
import { countBowlsByMonth, summariseMonth } from "@/database/calendar";
import { listYears } from "@/database/search";
import { summariseShopsOfYear } from "@/database/shopLists";
import { addMonths, weeksOf, withMonthHeadings } from "@/utils/months";

import { openMemoryJournal } from "./memoryJournal.js";

const journalWith = async (bowls) => {
  const journal = await openMemoryJournal();
  await journal.transaction(async (tx) => {
    for (const { id = randomUUID(), ...content } of bowls) {
      await addBowl(tx, id, { shopName: "凪", stars: 4, eatenOffset: 540, ...content });
    }
  });
  return journal;
};
const inMarch = (day, soupType) => ({ eatenAt: `2026-03-${day}T03:00:00.000Z`, soupType });
const totalsOf = (journal, months) =>
  Promise.all(months.map(async (month) => (await summariseMonth(journal, month)).bowls.length));
const countsByDay = async (journal, month) =>
  mapValues((await summariseMonth(journal, month)).bowlsByDay, "length");
const movePhoneTo = (zone) => {
  process.env.TZ = zone;
};

test("a month counts its bowls by day, and ranks three soups by count, then name", async () => {
  const deleted = randomUUID();
  const journal = await journalWith([
    inMarch("01", "tonkotsu"),
    inMarch("01", "shoyu"),
    inMarch("15", "shio"),
    inMarch("31", "miso"),
    inMarch("31", "tonkotsu"),
    { ...inMarch("20", "shoyu"), id: deleted },
    { eatenAt: "2026-02-28T03:00:00.000Z" },
    { eatenAt: "2026-04-01T03:00:00.000Z" },
  ]);
  await journal.transaction((tx) => deleteBowl(tx, deleted));

  assert.deepEqual(await countsByDay(journal, "2026-03"), {
    "2026-03-01": 2,
    "2026-03-15": 1,
    "2026-03-31": 2,
  });
  assert.deepEqual((await summariseMonth(journal, "2026-03")).topSoups, [
    { soupType: "tonkotsu", count: 2 },
    { soupType: "miso", count: 1 },
    { soupType: "shio", count: 1 },
  ]);
  assert.deepEqual(
    (await countBowlsByMonth(journal, "2026")).map(({ count }) => count),
    [0, 1, 5, 1, 0, 0, 0, 0, 0, 0, 0, 0],
  );
});

test("a bowl eaten on 1 April in Tokyo stays there when the phone moves to Los Angeles", async () => {
  movePhoneTo("Asia/Tokyo");
  const journal = await journalWith([{ eatenAt: "2026-03-31T15:30:00.000Z" }, inMarch("10")]);
  assert.deepEqual(await totalsOf(journal, ["2026-03", "2026-04"]), [1, 1]);

  movePhoneTo("America/Los_Angeles");
  assert.deepEqual(await totalsOf(journal, ["2026-03", "2026-04"]), [1, 1]);
  assert.deepEqual(await countsByDay(journal, "2026-04"), { "2026-04-01": 1 });
  assert.deepEqual(await countsByDay(journal, "2026-03"), { "2026-03-10": 1 });
});

test("a bowl with no offset follows the phone, even across the date line", async () => {
  movePhoneTo("Pacific/Kiritimati");
  const journal = await journalWith([{ eatenAt: "2026-04-01T10:30:00.000Z", eatenOffset: null }]);
  assert.deepEqual(await countsByDay(journal, "2026-04"), { "2026-04-02": 1 });

  movePhoneTo("Pacific/Pago_Pago");
  assert.deepEqual(await countsByDay(journal, "2026-03"), { "2026-03-31": 1 });
  assert.deepEqual(await totalsOf(journal, ["2026-04"]), [0]);
});

test("a bowl with no offset takes its shop along into another year", async () => {
  movePhoneTo("Asia/Tokyo");
  const journal = await journalWith([{ eatenAt: "2025-12-31T16:00:00.000Z", eatenOffset: null }]);
  movePhoneTo("America/Los_Angeles");
  const shopsIn = async (year) => (await summariseShopsOfYear(journal, year)).shopCount;
  assert.equal((await countBowlsByMonth(journal, "2025")).at(-1).count, 1);
  assert.deepEqual([await shopsIn("2025"), await shopsIn("2026")], [1, 0]);
});

test("every bowl is counted once, on the day that lists it, whatever the zones", async () => {
  const zone = fc.constantFrom("Asia/Tokyo", "America/Los_Angeles", "Pacific/Kiritimati", "UTC");
  const bowl = fc.record({
    eatenAt: fc
      .integer({ min: Date.parse("2024-02-27"), max: Date.parse("2024-03-04") })
      .map((time) => new Date(time).toISOString()),
    eatenOffset: fc.option(fc.integer({ min: -720, max: 840 }), { freq: 2 }),
    soupType: fc.constantFrom(...SOUP_TYPES),
  });
  const property = fc.asyncProperty(fc.array(bowl), zone, zone, async (bowls, then, now) => {
    movePhoneTo(then);
    const journal = await journalWith(bowls);
    movePhoneTo(now);
    let total = 0;
    for (const month of ["2024-02", "2024-03"]) {
      const { bowls, bowlsByDay } = await summariseMonth(journal, month);
      total += bowls.length;
      assert.equal(Object.values(bowlsByDay).flat().length, bowls.length);
      const year = await countBowlsByMonth(journal, "2024");
      assert.equal(year.find((each) => each.month === month).count, bowls.length);
    }
    assert.equal(total, bowls.length);
  });
  await fc.assert(property, { seed: 6, numRuns: 40 });
});

test("the years with bowls come newest first, once each", async () => {
  assert.deepEqual(await listYears(await journalWith([])), []);
  const days = ["1996-01-01", "2026-03-01", "2026-12-31", "2025-12-31"];
  const journal = await journalWith(days.map((day) => ({ eatenAt: `${day}T03:00:00.000Z` })));
  assert.deepEqual(await listYears(journal), ["2026", "2025", "1996"]);
});

test("the grid holds each day of any month once, under its weekday", () => {
  const property = fc.property(fc.nat(3599), fc.nat(6), (monthsSince1900, firstWeekday) => {
    const weeks = weeksOf(addMonths("1900-01", monthsSince1900), firstWeekday);
    const length = new Date(Date.UTC(1900, monthsSince1900 + 1, 0)).getUTCDate();
    assert.deepEqual(
      weeks.flat().flatMap((day) => (day ? Number(day.slice(8)) : [])),
      Array.from({ length }, (_, index) => index + 1),
    );
    for (const week of weeks) {
      assert.ok(week.length === 7 && week.some(Boolean));
      const column = week.findIndex(Boolean);
      assert.equal(new Date(week[column]).getUTCDay(), (firstWeekday + column) % 7);
    }
  });
  fc.assert(property, { seed: 6 });
});

test("each month gets one heading, also when a flight puts its bowls out of order", () => {
  const bowls = [
    { id: "Honolulu", eatenAt: "2026-04-01T05:00:00.000Z", eatenOffset: -600 },
    { id: "Tokyo", eatenAt: "2026-03-31T16:00:00.000Z", eatenOffset: 540 },
    { id: "March", ...inMarch("10"), eatenOffset: 540 },
  ];
  const later = { id: "April", eatenAt: "2026-04-05T03:00:00.000Z", eatenOffset: 540 };
  assert.deepEqual(withMonthHeadings([later, ...bowls], false), [
    { id: "2026-04", month: "2026-04", count: 2, mayHaveMore: false },
    ...[later, bowls[1]],
    { id: "2026-03", month: "2026-03", count: 2, mayHaveMore: true },
    ...[bowls[0], bowls[2]],
  ]);
});
