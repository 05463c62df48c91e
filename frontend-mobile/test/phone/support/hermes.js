import { BROWSER_GLOBALS, NEWER_METHODS } from "../../../../scripts/lib/hermesGaps.js";

// Import this first, and the test file runs without what a phone's JavaScript engine lacks.
for (const name of BROWSER_GLOBALS) delete global[name];
for (const [owner, names] of Object.entries(NEWER_METHODS)) {
  const holder = owner.split(".").reduce((object, key) => object[key], global);
  for (const name of names) delete holder[name];
}
