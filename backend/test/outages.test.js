import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, it } from "node:test";
import { setTimeout as pause } from "node:timers/promises";
import { sql } from "kysely";
import { readSettings } from "../src/config/settings.js";
import { withStorage } from "../src/repositories/storage.js";
import { restoreBackup, writeBackup } from "../src/services/backupService.js";
import { actAs, join, photoForm } from "./support/apiUser.js";
import { interceptWrites, listFiles, readFiles, scratchFolder } from "./support/folders.js";
import { scratchInstallation } from "./support/program.js";
import { samplePictures, sampleRecord } from "./support/samples.js";
import { administer, DATABASES } from "./support/testDatabase.js";
import { serverForTest } from "./support/testServer.js";

const pictures = await samplePictures();

const summarise = ({ status, code }) => `${status} ${code}`;

// There is room for that many more files. Each later one is cut short.
const fillDiskAfter = (t, count) => {
  let filesLeft = count;
  return interceptWrites(t, async (_file, write) => {
    filesLeft -= 1;
    if (filesLeft >= 0) return write();
    await write(10);
    throw Object.assign(new Error("no space left on device"), { code: "ENOSPC" });
  });
};

// Each makes its database answer as it does on a full disk.
const FILL_DATABASE = {
  SQLite: [
    sql`create table filler (bytes blob)`,
    sql`create trigger fill after insert on photos
      begin insert into filler values (zeroblob(1000000)); end`,
    sql`pragma max_page_count = 1`,
  ],
  PostgreSQL: [
    sql`create function fill() returns trigger language plpgsql as 'begin raise disk_full; end'`,
    sql`create trigger fill after insert on photos execute function fill()`,
    sql`create trigger fill after insert on records execute function fill()`,
  ],
};

for (const database of DATABASES) {
  describe(`a full disk on ${database}`, () => {
    it("is named in the reply, and leaves no file", async (t) => {
      t.mock.method(console, "error", () => {});
      const { url, context } = await serverForTest(t, {}, database);
      const aki = await join(url);
      const upload = () => aki.call("PUT", `/photos/${randomUUID()}`, photoForm(pictures));
      const records = Array.from({ length: 200 }, () => sampleRecord());

      const makeRoom = fillDiskAfter(t, 1);
      const replies = [await upload()];
      makeRoom();
      for (const statement of FILL_DATABASE[database]) await statement.execute(context.db);
      replies.push(await upload(), await aki.call("PUT", "/records", { records }));

      assert.deepEqual(replies.map(summarise), Array(3).fill("507 server_full"));
      assert.deepEqual([await listFiles(context.photoFolder), await aki.pullAll()], [[], []]);
    });

    it("fails a backup or a restore, which then changes nothing", async (t) => {
      const [source, target] = [await serverForTest(t), await serverForTest(t, {}, database)];
      const [aki, ben] = [await join(source.url), await join(target.url)];
      for (const user of [aki, aki, ben]) await user.logWithPhoto(pictures);
      const [backup, unfinished] = [await scratchFolder(t), await scratchFolder(t)];
      await writeBackup(source.context, backup);
      const readAll = () => Promise.all([readFiles(target.context.settings.dataDir), ben.pull()]);
      const before = await readAll();

      fillDiskAfter(t, 3);
      const fullDisk = /no space left/;
      await assert.rejects(restoreBackup(target.context, backup, { replace: true }), fullDisk);
      await assert.rejects(writeBackup(target.context, unfinished), fullDisk);
      assert.deepEqual(await readAll(), before);
      assert.deepEqual(await listFiles(unfinished), []);
    });
  });
}

describe("/health", () => {
  it("fails while SQLite cannot be read", async (t) => {
    const { url, context } = await serverForTest(t);
    await context.db.destroy();
    assert.equal(summarise(await actAs(url, {}).call("GET", "/health")), "503 unavailable");
  });

  it("fails while PostgreSQL is away", { skip: !DATABASES.includes("PostgreSQL") }, async (t) => {
    t.mock.method(console, "error", () => {});
    const { url, context } = await serverForTest(t, {}, "PostgreSQL");
    const aki = await join(url);
    const name = new URL(context.settings.databaseUrl).pathname.slice(1);

    await administer(`alter database ${name} allow_connections false`);
    await administer(
      `select pg_terminate_backend(pid, 30000) from pg_stat_activity where datname = '${name}'`,
    );
    for (const path of ["/health", "/records"]) {
      assert.equal(summarise(await aki.call("GET", path)), "503 unavailable");
    }
    await administer(`alter database ${name} allow_connections true`);
    await aki.succeed("GET", "/health");
  });
});

describe("a frozen process", { skip: !DATABASES.includes("PostgreSQL") }, () => {
  it("fails no request of another process on PostgreSQL", async (t) => {
    const { env, serve } = await scratchInstallation(t, "PostgreSQL");
    const [frozen, healthy] = await Promise.all([serve(), serve()]);
    const [aki, bystander] = [await join(healthy.url), await join(healthy.url)];
    const waiters = sql`select pid from pg_locks where not granted and relation = 'records'::regclass
      and database = (select oid from pg_database where datname = current_database())`;

    // The table's lock stops the write after it has taken its user's lock.
    let interrupted;
    await withStorage(readSettings(env), ({ db }) =>
      db.transaction().execute(async (transaction) => {
        await sql`lock table records in share mode`.execute(transaction);
        interrupted = actAs(frozen.url, aki).call("PUT", "/records", { records: [sampleRecord()] });
        while ((await waiters.execute(transaction)).rows.length === 0) await pause(20);
        process.kill(frozen.pid, "SIGSTOP");
      }),
    );

    const writes = Array.from({ length: 30 }, () => aki.push(sampleRecord()));
    await bystander.logWithPhoto(pictures);
    await Promise.all(writes);
    process.kill(frozen.pid, "SIGCONT");
    assert.equal(summarise(await interrupted), "503 unavailable");
    assert.equal((await actAs(frozen.url, aki).pullAll()).length, writes.length);
  });
});
