import assert from "node:assert/strict";
import { once } from "node:events";
import { readFile, stat } from "node:fs/promises";
import { request } from "node:http";
import { connect } from "node:net";
import { describe, it } from "node:test";
import { sql } from "kysely";
import { checkSafeToServe, readSettings } from "../src/config/settings.js";
import { withStorage } from "../src/repositories/storage.js";
import { actAs, callApi, join } from "./support/apiUser.js";
import { runCommand, scratchInstallation } from "./support/program.js";
import { sampleRecord } from "./support/samples.js";
import { obtainIdToken } from "./support/signIn.js";
import { DATABASES } from "./support/testDatabase.js";

const assertOneLineFailure = ({ code, stderr }, pattern) => {
  assert.equal(code, 1);
  assert.match(stderr, /^.+\n$/);
  assert.match(stderr, pattern);
};

describe("the command", () => {
  it("has --help and --version", async () => {
    assert.match((await runCommand({}, "--help")).stdout, /serve[^]*backup[^]*move-account/);
    assert.match((await runCommand({}, "--version")).stdout, /^\d+\.\d+\.\d+\n$/);
  });

  it("explains a mistake in one line", async (t) => {
    const { env, serve, run } = await scratchInstallation(t);
    const { port } = new URL((await serve()).url);
    const runWith = (settings) => runCommand({ ...env, ...settings });
    assertOneLineFailure(await runWith({ PORT: port }), /is already in use/);
    assertOneLineFailure(await runWith({ NODE_ENV: "production" }), /needs Google/);
    assertOneLineFailure(await runWith({ DATA_DIR: import.meta.filename }), /Cannot use/);
    assertOneLineFailure(await run("start"), /no command "start"/);
    assertOneLineFailure(await run("--port"), /Unknown option/);
    assertOneLineFailure(await run("backup"), /backup FOLDER/);
  });

  it("names a wrong setting without repeating its value", () => {
    for (const [name, value] of Object.entries({
      PORT: "http",
      HOST: "two words",
      DATABASE_URL: "mysql://aki:password@localhost/ramen",
      PUBLIC_URL: "https://ramen.example/diary",
      GOOGLE_CLIENT_SECRET: "password",
      RETURN_URLS: "signed-in",
      REQUESTS_PER_MINUTE: "-5",
      ACCOUNT_STORAGE_MB: "5 GB",
      SIGN_UP: "never",
    })) {
      assert.throws(
        () => readSettings({ [name]: value }),
        ({ message }) => message.includes(name) && !message.includes(value),
      );
    }
  });

  it("stays on loopback by default, and goes public only with Google", () => {
    const { host, port } = readSettings({ PORT: "", HOST: "" });
    assert.deepEqual([host, port], ["127.0.0.1", 3001]);
    const hosted = readSettings({ PUBLIC_URL: "https://ramen.example" });
    assert.throws(() => checkSafeToServe(hosted), /needs Google/);
  });

  it("keeps its files private, with a secret of its own for each installation", async (t) => {
    const secrets = new Set();
    for (const { env, serve } of [await scratchInstallation(t), await scratchInstallation(t)]) {
      await serve();
      const { secretFile, sqliteFile } = readSettings(env);
      for (const file of [secretFile, sqliteFile]) assert.equal((await stat(file)).mode & 0o077, 0);
      secrets.add(await readFile(secretFile, "utf8"));
    }
    assert.equal(secrets.size, 2);
  });
});

for (const database of DATABASES) {
  describe(`the running server on ${database}`, () => {
    it("finishes a request in progress on SIGTERM, and exits cleanly", async (t) => {
      const { serve } = await scratchInstallation(t, database);
      const server = await serve();
      const { port } = new URL(server.url);
      const user = await join(server.url);
      const silent = connect(port, "127.0.0.1").on("error", () => {});
      await once(silent, "connect");
      const upload = request(`${server.url}/records`, {
        method: "PUT",
        agent: false,
        headers: {
          Authorization: `Bearer ${user.token}`,
          "Content-Type": "application/json",
          Expect: "100-continue",
        },
      });
      await once(upload, "continue");

      const ended = server.stop("SIGTERM");
      const isListening = () => fetch(`${server.url}/health`).then(Boolean, () => false);
      while (await isListening());
      upload.end(JSON.stringify({ records: [sampleRecord()] }));
      assert.equal((await once(upload, "response"))[0].statusCode, 200);
      const { code, stderr } = await ended;
      assert.deepEqual([code, stderr], [0, ""]);
      assert.equal((await actAs((await serve()).url, user).pullAll()).length, 1);
    });

    it("logs no failure when it stops just after a caller has left", async (t) => {
      const server = await (await scratchInstallation(t, database)).serve();
      const { token } = await join(server.url);
      // The first search loads its tables, and so outlasts the connection.
      const search = request(`${server.url}/places?q=nagi`, {
        agent: false,
        headers: { Authorization: `Bearer ${token}`, Expect: "100-continue" },
      });
      await once(search.end(), "continue");
      search.on("error", () => {}).destroy();
      const { code, stderr } = await server.stop();
      assert.deepEqual([code, stderr], [0, ""]);
    });

    it("logs no token, query string or record content, even when it fails", async (t) => {
      const { env, serve } = await scratchInstallation(t, database);
      const server = await serve({ LOG_REQUESTS: "true" });
      const proof = await obtainIdToken(server.url, "秘密の名前");
      const session = await callApi(server.url, null, "POST", "/auth/google", proof);
      const user = actAs(server.url, session.data);
      await user.call("GET", "/places?q=secret-shop");
      const record = sampleRecord({ shopName: "secret-shop", memo: "秘密のメモ" });

      // PostgreSQL quotes the whole row when it breaks a constraint.
      const breakWrites = sql`alter table records add column broken integer default 0 check (broken = 1)`;
      await withStorage(readSettings(env), ({ db }) => breakWrites.execute(db));
      const reply = await user.call("PUT", "/records", { records: [record] });
      assert.equal(reply.status, 500);

      const { stdout, stderr } = await server.stop();
      assert.match(stdout, /GET \/places \d+/);
      assert.match(stderr, /A request failed/);
      const everything = stdout + stderr + JSON.stringify(reply);
      assert.doesNotMatch(everything, /secret|秘密|eyJ|\?/);
      assert.ok(!everything.includes(proof.verifier));
    });
  });
}

describe("PostgreSQL", { skip: !DATABASES.includes("PostgreSQL") }, () => {
  it("gets a one-line message when the database does not exist", async (t) => {
    const { env } = await scratchInstallation(t, "PostgreSQL");
    const DATABASE_URL = env.DATABASE_URL.replace("/test_", "/absent_");
    assertOneLineFailure(await runCommand({ ...env, DATABASE_URL }), /Cannot open .* DATABASE_URL/);
  });

  it("may drop every connection without ending the server", async (t) => {
    const { env, serve } = await scratchInstallation(t, "PostgreSQL");
    const user = await join((await serve()).url);
    await user.push(sampleRecord());
    const dropOthers = sql`select pg_terminate_backend(pid, 30000) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid()`;
    await withStorage(readSettings(env), ({ db }) => dropOthers.execute(db));
    while ((await user.call("GET", "/records")).status === 503);
    assert.equal((await user.pullAll()).length, 1);
  });
});
