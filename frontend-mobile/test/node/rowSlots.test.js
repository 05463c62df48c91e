import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { assignSlots } from "@/search/rowSlots";

const show = (ids, previous = []) =>
  assignSlots(
    [...ids].map((id) => ({ id })),
    previous,
  );
const slotsOf = (rows) => rows.map(({ slot }) => slot);

test("new results take over the rows of the old ones", () => {
  const before = show("abc");
  assert.deepEqual(slotsOf(show("xyz", before)), slotsOf(before));
});

test("no two bowls share a row, and a bowl that stays keeps its own", () => {
  const lists = fc.array(fc.shuffledSubarray([..."abcdefgh"]), { maxLength: 8 });
  const property = fc.property(lists, (history) => {
    history.reduce((previous, ids) => {
      const rows = show(ids, previous);
      assert.equal(new Set(slotsOf(rows)).size, ids.length);
      for (const { bowl, slot } of previous.filter((row) => ids.includes(row.bowl.id))) {
        assert.equal(rows[ids.indexOf(bowl.id)].slot, slot);
      }
      return rows;
    }, []);
  });
  fc.assert(property, { seed: 4 });
});
