import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";

import { inspectPick } from "@/photos/inspection";

import { pickOf } from "../node/photoRig.js";

const FOLDER = path.join(process.env.REAL_DATA_DIR, "photos-formats");
const inspect = (bytes) => inspectPick(pickOf(bytes), () => null);

test("each real file is accepted whole, and refused when cut short", async () => {
  const names = readdirSync(FOLDER).filter((name) => !name.endsWith(".txt"));
  assert.ok(names.some((name) => /heic$/i.test(name)));
  for (const name of names) {
    const bytes = readFileSync(path.join(FOLDER, name));
    assert.ok((await inspect(bytes)).pixels > 0, name);
    const start = bytes.subarray(0, /heic$/i.test(name) ? 200_000 : -2000);
    await assert.rejects(inspect(start), { code: "photo_cut_short" }, name);
  }
});
