import assert from "node:assert/strict";
import { once } from "node:events";
import { mkdir, writeFile } from "node:fs/promises";
import { request } from "node:http";
import { describe, it } from "node:test";
import { callApi, join } from "./support/apiUser.js";
import { scratchFolder } from "./support/folders.js";
import { sampleRecord } from "./support/samples.js";
import { startTestServer } from "./support/testServer.js";

const start = async (t, env) => {
  const server = await startTestServer(env);
  t.after(server.close);
  return server;
};

describe("the served app", () => {
  const PAGE = "<!doctype html><title>App</title>";
  const SCRIPT = "/_expo/static/app-0123.js";

  const startWithApp = async (t, env) => {
    const APP_DIR = `${await scratchFolder(t)}/.hidden`;
    await mkdir(`${APP_DIR}/_expo/static`, { recursive: true });
    await writeFile(`${APP_DIR}/index.html`, PAGE);
    await writeFile(APP_DIR + SCRIPT, "0;".repeat(20_000));
    return start(t, { APP_DIR, ...env });
  };

  it("answers a request for a part of the page that does not exist", async (t) => {
    const { url } = await startWithApp(t);
    const response = await fetch(`${url}/signed-in`, { headers: { Range: "bytes=99999-" } });
    assert.equal(response.status, 416);
  });

  it("is at the root and at its own routes, but never at an API path", async (t) => {
    const { url } = await startWithApp(t);
    for (const path of ["/", "/signed-in"]) {
      assert.equal(await (await fetch(url + path)).text(), PAGE);
    }
    const user = await join(url);
    for (const path of ["/auth/x", "/records/x", "/friends/x", "/photos", "/account", "/gone.js"]) {
      assert.equal((await user.call("GET", path)).code, "not_found", path);
    }
  });

  it("is compressed, and cached for long only where the name holds a hash", async (t) => {
    const { url } = await startWithApp(t);
    const [script, page, api] = await Promise.all(
      [SCRIPT, "/", "/health"].map(async (path) => (await fetch(url + path)).headers),
    );
    assert.equal(script.get("Content-Encoding"), "gzip");
    assert.match(script.get("Cache-Control"), /immutable/);
    assert.match(page.get("Cache-Control"), /max-age=0/);
    assert.equal(api.get("Cache-Control"), "no-store");
  });

  it("may report to Sentry's host, and keeps its sign-in popup", async (t) => {
    const { url } = await startWithApp(t, { SENTRY_DSN: "https://key@errors.example/1" });
    const { headers } = await fetch(url);
    assert.match(
      headers.get("Content-Security-Policy"),
      /connect-src [^;]* https:\/\/errors.example;/,
    );
    assert.equal(headers.get("Cross-Origin-Opener-Policy"), null);
  });

  it("says how to build it when it is missing", async (t) => {
    const { url } = await start(t, { APP_DIR: await scratchFolder(t) });
    assert.match((await callApi(url, null, "GET", "/")).message, /npm run build/);
  });
});

describe("limits", () => {
  it("refuses an oversized body before it is sent", async (t) => {
    const { url } = await start(t);
    const { token, id } = await join(url);
    for (const route of ["PUT /records", `PUT /photos/${id}`, "POST /auth/google"]) {
      const [method, path] = route.split(" ");
      const headers = { Authorization: `Bearer ${token}`, "Content-Length": 11_000_000 };
      const sending = request(url + path, { method, headers, agent: false });
      sending.on("error", () => {}).flushHeaders();
      assert.equal((await once(sending, "response"))[0].statusCode, 413, route);
      sending.destroy();
    }
  });

  it("refuses a batch that is too long or is no batch", async (t) => {
    const { url } = await start(t);
    const user = await join(url);
    const codeFor = async (body) => (await user.call("PUT", "/records", body)).code;
    assert.equal(await codeFor({ records: Array.from({ length: 801 }, sampleRecord) }), "too_many");
    assert.equal(await codeFor({ records: "all" }), "invalid");
    assert.equal(await codeFor(undefined), "required");
    assert.equal(await codeFor("only a string"), "malformed");
    assert.equal((await user.call("DELETE", "/records/%E0")).code, "malformed");
    assert.deepEqual(await user.pullAll(), []);
  });

  it("counts requests by user, and says how long to wait", async (t) => {
    const { url } = await start(t, { REQUESTS_PER_MINUTE: "2" });
    const [phone, tablet] = [await join(url, "Aki"), await join(url, "Aki")];
    const neighbour = await join(url);
    await Promise.all([phone.pull(), tablet.pull()]);
    const refusal = await fetch(`${url}/friends`, {
      headers: { Authorization: `Bearer ${phone.token}` },
    });
    assert.deepEqual([refusal.status, (await refusal.json()).code], [429, "rate_limited"]);
    assert.match(refusal.headers.get("Retry-After"), /^\d+$/);
    assert.equal((await neighbour.call("GET", "/friends")).status, 200);
  });
});
