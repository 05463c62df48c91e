import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { CENTRED, cropOf, frameOf, slackOf, turnedSize } from "@/photos/framing";
import { MAX_ZOOM, UNZOOMED, zoomedView } from "@/utils/zoom";

const RUNS = { seed: 43, numRuns: 1000 };
const holds = (...args) => fc.assert(fc.property(...args), RUNS);

const between = (min, max) => fc.double({ min, max, noNaN: true });
const side = fc.integer({ min: 1, max: 20_000 });
const pictures = fc.record({ width: side, height: side });
const framings = fc.record({ turns: fc.nat(3), pan: between(0, 1) });

test("a crop is whole pixels inside the picture, as large as 4:3 allows", () => {
  holds(pictures, framings, (picture, framing) => {
    const crop = cropOf(picture, framing);
    assert.ok(Object.values(crop).every((value) => Number.isInteger(value) && value >= 0));
    assert.ok(crop.x + crop.width <= picture.width && crop.y + crop.height <= picture.height);
    assert.ok(crop.width === picture.width || crop.height === picture.height);
    const { width, height } = turnedSize(crop, framing.turns);
    assert.ok(height >= 1 && Math.abs(width * 3 - height * 4) <= 2);
  });
});

test("turning the cut-out gives exactly the frame that was shown", () => {
  holds(pictures, framings, (picture, framing) => {
    let [rect, around] = [cropOf(picture, framing), picture];
    for (let turn = 0; turn < framing.turns; turn += 1) {
      rect = { x: around.height - rect.y - rect.height, y: rect.x, ...turnedSize(rect, 1) };
      around = turnedSize(around, 1);
    }
    assert.deepEqual(rect, frameOf(picture, framing));
  });
});

test("the frame slides along one axis, from edge to edge", () => {
  holds(pictures, fc.nat(3), (picture, turns) => {
    const { axis, length } = slackOf(picture, turns);
    const [first, last] = [0, 1].map((pan) => frameOf(picture, { turns, pan }));
    assert.deepEqual([first.x, first.y], [0, 0]);
    assert.deepEqual(last, { ...first, [axis]: length });
    assert.deepEqual(turnedSize(picture, turns), {
      width: last.x + last.width,
      height: last.y + last.height,
    });
  });
});

test("a portrait sensor frame is cut to the band that the 4:3 preview showed", () => {
  const crop = cropOf({ width: 3024, height: 4032 }, CENTRED);
  assert.deepEqual(crop, { x: 0, y: 882, width: 3024, height: 2268 });
});

test("no gestures can uncover the box or pass the zoom limits", () => {
  const box = { width: 400, height: 300 };
  const points = fc.record({ x: between(-500, 500), y: between(-500, 500) });
  const changes = fc.record({ factor: between(0, 8), focus: points, shift: points });
  holds(fc.array(changes), (gestures) => {
    const { scale, x, y } = gestures.reduce(
      (view, change) => zoomedView(view, box, change),
      UNZOOMED,
    );
    assert.ok(scale >= 1 && scale <= MAX_ZOOM);
    assert.ok(Math.abs(x) <= (scale - 1) * 200 + 1e-9 && Math.abs(y) <= (scale - 1) * 150 + 1e-9);
  });
});

test("the point between the fingers stays under them", () => {
  const change = { factor: 3, focus: { x: 50, y: -20 } };
  const view = zoomedView(UNZOOMED, { width: 400, height: 300 }, change);
  assert.deepEqual([view.x + 50 * view.scale, view.y - 20 * view.scale], [50, -20]);
});
