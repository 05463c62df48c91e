import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";

import fc from "fast-check";
import tinycolor from "tinycolor2";

import { ACCENTS, PALETTES } from "@/constants/colors";
import { isLaterVersion, RELEASES } from "@/constants/releases";
import { colorsFor } from "@/utils/theme";

const textOnGround = (colors) => [
  ...["page", "card", "bar", "fill"].flatMap((ground) =>
    [colors.text, colors.muted, colors.accent, colors.error, ...Object.values(colors.soups)].map(
      (ink) => [ink, colors[ground]],
    ),
  ),
  [colors.accent, colors.accentWash],
  [colors.text, colors.accentWash],
  [colors.text, colors.highlight],
  [colors.onAccent, colors.accent],
  [colors.onError, colors.error],
  [colors.error, colors.errorWash],
];

const assertReadable = (accent) => {
  for (const scheme of Object.keys(PALETTES)) {
    for (const [ink, ground] of textOnGround(colorsFor(scheme, accent))) {
      const contrast = tinycolor.readability(ink, ground);
      assert.ok(contrast >= 4.5, `${scheme} ${accent}: ${ink} on ${ground} is ${contrast}`);
    }
  }
};

test("text keeps a contrast of 4.5 with every accent, in light and dark", () => {
  Object.keys(ACCENTS).forEach(assertReadable);
});

test("any colour that is added as an accent keeps that contrast too", () => {
  const colour = fc.nat(0xffffff).map((rgb) => `#${rgb.toString(16).padStart(6, "0")}`);
  const property = fc.property(colour, (seed) => {
    ACCENTS[seed] = seed;
    assertReadable(seed);
  });
  fc.assert(property, { seed: 12, numRuns: 200 });
});

test("versions compare as numbers", () => {
  assert.ok(isLaterVersion("1.10", "1.9") && isLaterVersion("1.0.1", "1.0"));
  assert.ok(!isLaterVersion("1.0.0", "1.0") && !isLaterVersion("1.9.9", "1.10.0"));
  const parts = fc.tuple(fc.nat(11), fc.nat(11), fc.nat(11));
  const rank = ([major, minor, patch]) => major * 10_000 + minor * 100 + patch;
  const property = fc.property(
    parts,
    parts,
    (a, b) => isLaterVersion(a.join("."), b.join(".")) === rank(a) > rank(b),
  );
  fc.assert(property, { seed: 11 });
});

test("the running version has its notes for What's new", () => {
  const { version } = JSON.parse(readFileSync(new URL("../../../package.json", import.meta.url)));
  assert.equal(RELEASES[0].version, version);
});
