import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { eatenAtWallClock, localDayOf, wallClockOf } from "../records/localTime.js";

process.env.TZ = "America/Los_Angeles";

test("a bowl keeps the day and time of where it was eaten", () => {
  const bowl = { eatenAt: "2026-03-31T15:30:00.000Z", eatenOffset: 540 };
  assert.equal(wallClockOf(bowl), "2026-04-01T00:30");
  assert.equal(localDayOf({ ...bowl, eatenOffset: null }), "2026-03-31");
});

test("a time entered without an offset takes the device's zone on that day", () => {
  assert.equal(eatenAtWallClock("2026-01-10T12:00").eatenOffset, -480);
  assert.deepEqual(eatenAtWallClock("2026-07-10T12:00"), {
    eatenAt: "2026-07-10T19:00:00.000Z",
    eatenOffset: -420,
  });
});

test("any time that is entered reads back the same", () => {
  const moment = fc.date({ min: new Date("1950"), max: new Date("2100"), noInvalidDate: true });
  fc.assert(
    fc.property(moment, fc.option(fc.integer({ min: -720, max: 840 })), (date, offset) => {
      const wallClock = date.toISOString().slice(0, 16);
      assert.equal(wallClockOf(eatenAtWallClock(wallClock, offset)), wallClock);
    }),
    { seed: 1 },
  );
});
