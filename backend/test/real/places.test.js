import assert from "node:assert/strict";
import path from "node:path";
import { it } from "node:test";
import { join } from "../support/apiUser.js";
import { findNames, findPlaces, runImport } from "../support/placeImports.js";
import { createScratchData, startTestServer } from "../support/testServer.js";

const SHOPS = path.join(process.env.REAL_DATA_DIR, "shops-japan-permits", "ramen_shops.csv");
const YOKKAICHI = { lat: 34.97, lng: 136.62 };

it("imports 6,456 real shops once, and finds them however ramen is spelled", async (t) => {
  const scratch = await createScratchData();
  const server = await startTestServer(scratch.env);
  t.after(() => server.close().then(scratch.remove));
  const user = await join(server.url);

  assert.match((await runImport(scratch.env, SHOPS)).output, /Added: 6456\. .* Skipped: 0\./);
  assert.match((await runImport(scratch.env, SHOPS)).output, /Added: 0\. Already known: 6456\./);

  assert.ok((await findNames(user, { q: "ラーメン 横綱" })).includes("ラ－メン横綱川越店"));
  for (const q of ["ラーメン 横綱", "らーめん よこづな", "ramen 横綱"]) {
    const [{ name, approximate }] = await findPlaces(user, { q, ...YOKKAICHI });
    assert.deepEqual([name, approximate], ["ラ－メン横綱川越店", false], q);
  }
  const [rough] = await findPlaces(user, { q: "にこにこラーメン", ...YOKKAICHI });
  assert.deepEqual([rough.name, rough.approximate], ["有限会社にこにこラーメン", true]);
});
