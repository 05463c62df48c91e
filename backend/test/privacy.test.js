import assert from "node:assert/strict";
import { test } from "node:test";
import { startTestServer } from "./support/testServer.js";

test("anyone can read the privacy page, in their own language or a chosen one", async (t) => {
  const server = await startTestServer();
  t.after(server.close);

  const ENGLISH = /lang="en".*What is stored.*Who sees it.*20 most recent.*Delete account/s;
  const JAPANESE = /lang="ja".*保存される情報.*記録を見られる人.*直近20杯.*アカウントを削除/s;
  for (const [query, language, words] of [
    ["", "en-GB", ENGLISH],
    ["", "ja-JP,ja;q=0.9,en;q=0.8", JAPANESE],
    ["", "de", ENGLISH],
    ["?lang=ja", "en", JAPANESE],
    ['?lang="><script>', "en", ENGLISH],
  ]) {
    const headers = { "accept-language": language };
    const reply = await fetch(`${server.url}/privacy${query}`, { headers });
    const page = await reply.text();
    assert.equal(reply.headers.get("content-type"), "text/html; charset=utf-8");
    assert.match(page, words);
    assert.doesNotMatch(page, /<script/);
  }
});
