import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { existsSync, readFileSync } from "node:fs";
import { request } from "node:http";
import { it } from "node:test";
import { setTimeout as pause } from "node:timers/promises";
import { gzipSync } from "node:zlib";
import { LIMITS } from "@ramen-log/domain/records/fields";
import { sql } from "kysely";
import { MB } from "../src/config/limits.js";
import { readSettings } from "../src/config/settings.js";
import { withStorage } from "../src/repositories/storage.js";
import { befriend, join, photoForm } from "./support/apiUser.js";
import { scratchInstallation } from "./support/program.js";
import { minute, padded, samplePictures, sampleRecord } from "./support/samples.js";
import { DATABASES } from "./support/testDatabase.js";

const pictures = await samplePictures();
const largest = padded(pictures, 4_900_000);

// Starts a PUT with this body. With `isStalled`, its last byte never follows.
const put = (url, user, body, { headers, isStalled }) => {
  const sending = request(url, {
    method: "PUT",
    headers: { Authorization: `Bearer ${user.token}`, "Content-Length": body.length, ...headers },
  }).on("error", () => {});
  if (isStalled) sending.write(body.subarray(0, -1));
  else sending.end(body);
  return sending;
};

const stallUploads = async (url, user, files) => {
  const form = new Response(photoForm(files));
  const body = Buffer.from(await form.arrayBuffer());
  const options = { headers: Object.fromEntries(form.headers), isStalled: true };
  return Array.from({ length: 100 }, () =>
    put(`${url}/photos/${randomUUID()}`, user, body, options),
  );
};

// Gives the user that many more copies of their one record.
const multiplyRecord = (env, user, count) =>
  withStorage(readSettings(env), async ({ db }) => {
    await sql`with recursive copies(n) as (select 1 union all select n + 1 from copies where n < ${count})
      insert into records (owner_id, id, change_number, eaten_at, is_favorite, document)
      select owner_id, id || n, change_number + n, eaten_at, is_favorite, document
      from records, copies where owner_id = ${user.id}`.execute(db);
    await db
      .updateTable("users")
      .set({ changeCount: count + 1 })
      .where("id", "=", user.id)
      .execute();
  });

const INPUTS = {
  "photos that no bowl names": async ({ user }) => {
    const upload = () => user.call("PUT", `/photos/${randomUUID()}`, photoForm(largest));
    const codes = [];
    while (codes.length < 15) codes.push((await upload()).code);
    assert.deepEqual(codes, [...Array(13).fill(undefined), "photos_waiting", "photos_waiting"]);
  },

  "stalled uploads": async ({ url, user, visit }) => {
    const large = await stallUploads(url, user, largest);
    const refusals = [];
    for (const one of large) one.on("response", ({ statusCode }) => refusals.push(statusCode));
    const small = await stallUploads(url, user, padded(pictures, 500_000));
    while (refusals.length < 80) await visit();
    assert.deepEqual(refusals, Array(80).fill(429));
    await user.pull();

    for (const one of [...large, ...small]) one.destroy();
    await user.upload(pictures);
  },

  "nested arrays, plain and compressed": async ({ url, user }) => {
    const body = Buffer.from(`{"records":${"[".repeat(4_000_000)}${"]".repeat(4_000_000)}}`);
    const statusOf = async (bytes, extraHeaders) => {
      const headers = { "Content-Type": "application/json", ...extraHeaders };
      const [response] = await once(put(`${url}/records`, user, bytes, { headers }), "response");
      return response.resume().statusCode;
    };
    assert.equal(await statusOf(gzipSync(body), { "Content-Encoding": "gzip" }), 415);
    assert.equal(await statusOf(body), 413);

    const brackets = Array.from({ length: 200 }, () =>
      sampleRecord({ memo: '\\"[{,'.repeat(200) }),
    );
    assert.deepEqual((await user.push(...brackets)).rejected, []);
  },

  "100,000 favourites": async ({ env, user, bystander }) => {
    await befriend(user, bystander);
    await user.push(sampleRecord({ isFavorite: true }));
    await multiplyRecord(env, user, 100_000);
    const shared = await bystander.succeed("GET", `/friends/${user.id}/records`);
    assert.deepEqual(
      [shared.favourites.length, shared.recent.length, shared.moreFavourites],
      [5000, 20, true],
    );
  },

  "a thousand of the longest memos": async ({ env, user }) => {
    await user.push(sampleRecord({ isFavorite: true, memo: "👨‍👩‍👧‍👦".repeat(1000) }));
    await multiplyRecord(env, user, 1000);
    for (const path of ["/records", `/friends/${user.id}/records`]) {
      const [reply] = await Promise.all(Array.from({ length: 8 }, () => user.succeed("GET", path)));
      assert.ok(Buffer.byteLength(JSON.stringify(reply)) < 5 * MB);
      assert.equal(reply.more ?? reply.moreFavourites, true);
    }
  },

  "small edits to a full batch of the longest memos": async ({ user }) => {
    const memo = `あ${"\u3099".repeat(15)}`.repeat(1000);
    const edits = [];
    while (edits.length < LIMITS.recordsPerBatch) {
      const bowls = Array.from({ length: 100 }, () => sampleRecord({ memo }));
      await user.succeed("PUT", "/records", { records: bowls, brief: true });
      edits.push(...bowls.map(({ id }) => ({ id, stars: 1, updatedAt: minute(1) })));
    }
    const send = async () => (await user.call("PUT", "/records", { records: edits })).code;
    const codes = await Promise.all(Array.from({ length: 4 }, send));
    assert.deepEqual(codes, Array(4).fill("too_large"));
    assert.equal((await user.push(...edits.slice(0, 100))).records.length, 100);
  },
};

for (const database of DATABASES) {
  it(`with a 192 MB heap on ${database}, answers a bystander through`, async (t) => {
    const { env, serve } = await scratchInstallation(t, database);
    const { url, pid, printed } = await serve({ NODE_OPTIONS: "--max-old-space-size=192" });
    const bystander = await join(url);
    const visit = async () => {
      const bowl = await bystander.logWithPhoto(pictures);
      assert.deepEqual(await bystander.photoOf(bowl), pictures.photo);
      await pause(100);
    };

    for (const [name, send] of Object.entries(INPUTS)) {
      await t.test(name, async () => {
        let isOver = false;
        const keepVisiting = async () => {
          while (!isOver) await visit();
        };
        const sending = send({ url, env, user: await join(url), bystander, visit });
        await Promise.all([sending.finally(() => (isOver = true)), keepVisiting()]);
      });
    }

    assert.equal(printed.stderr, "");
    // Bodies lie outside the heap, so its limit alone would not catch them.
    const status = `/proc/${pid}/status`;
    if (!existsSync(status)) return;
    const peakMb = /VmHWM:\s+(\d+)/.exec(readFileSync(status, "utf8"))[1] / 1024;
    t.diagnostic(`The server's memory peaked at ${Math.round(peakMb)} MB`);
    assert.ok(peakMb < 600);
  });
}
