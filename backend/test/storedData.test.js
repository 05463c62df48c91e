import assert from "node:assert/strict";
import { cp, readdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { it } from "node:test";
import { CONTENT_FIELDS } from "@ramen-log/domain/records/fields";
import { DAY_MS } from "../src/config/limits.js";
import { readSettings } from "../src/config/settings.js";
import { withStorage } from "../src/repositories/storage.js";
import { sweep } from "../src/services/sweepService.js";
import { readEverything } from "./fixtures/readEverything.js";
import { join } from "./support/apiUser.js";
import { readFiles, scratchFolder } from "./support/folders.js";
import { scratchInstallation } from "./support/program.js";
import { sampleRecord } from "./support/samples.js";
import { DATABASES } from "./support/testDatabase.js";
import { startTestServer } from "./support/testServer.js";

const fixtureFile = (release, name) => path.join(import.meta.dirname, "fixtures", release, name);

const installFixture = async (t, database, release = "1.0") => {
  const installation = await scratchInstallation(t, database);
  await cp(fixtureFile(release, "data"), installation.env.DATA_DIR, { recursive: true });
  return { ...installation, settings: readSettings(installation.env) };
};

const assertRefusedUntouched = async ({ run, settings }) => {
  const before = await readFiles(settings.dataDir);
  const { code, stderr } = await run("serve");
  assert.equal(code, 1);
  assert.match(stderr, /^Cannot open .*a newer version.*\n$/);
  assert.deepEqual(await readFiles(settings.dataDir), before);
};

// Each fixture's expected.json is what its own release answered. These have come since.
const ADDED_FIELDS = { dish: "", shopReading: "", atHome: false, placeIsApproximate: false };

const withAddedFields = (record) => {
  if (record.deletedAt) return record;
  const { createdAt, editedAt } = record;
  const stamps = { dish: createdAt, shopReading: createdAt, atHome: createdAt };
  return {
    ...ADDED_FIELDS,
    ...record,
    ...(editedAt && { editedAt: { ...stamps, placeIsApproximate: editedAt.lat, ...editedAt } }),
  };
};

const asAnsweredToday = ({ pulled, shared, places, ...rest }) => ({
  ...rest,
  places: { places: places.places.map((place) => ({ reading: "", ...place })) },
  pulled: { ...pulled, records: pulled.records.map(withAddedFields), fields: CONTENT_FIELDS },
  shared: {
    ...shared,
    favourites: shared.favourites.map(withAddedFields),
    recent: shared.recent.map(withAddedFields),
  },
});

// A folder that fixtures/writeFixture.js adds is tested with no change here.
const RELEASES = (await readdir(fixtureFile("", ""))).filter((name) => !name.endsWith(".js"));

for (const release of RELEASES) {
  it(`opens the database and photo folder that ${release} wrote, whole`, async (t) => {
    const { url } = await (await installFixture(t, "SQLite", release)).serve();
    const expected = JSON.parse(await readFile(fixtureFile(release, "expected.json")));
    assert.deepEqual(await readEverything(url), asAnsweredToday(expected));
  });
}

it("starts the accounts that 1.0 wrote with no wrong friend codes", async (t) => {
  const { settings } = await installFixture(t);
  const users = await withStorage(settings, ({ db }) =>
    db.selectFrom("users").select(["wrongCodeCount", "wrongCodesLapseAt"]).distinct().execute(),
  );
  assert.deepEqual(users, [{ wrongCodeCount: 0, wrongCodesLapseAt: null }]);
});

it("refuses a photo folder of a newer format, and leaves it untouched", async (t) => {
  const installation = await installFixture(t);
  await writeFile(path.join(installation.settings.photoDir, "FORMAT"), "2\n");
  await assertRefusedUntouched(installation);
});

for (const database of DATABASES) {
  it(`refuses a newer ${database} database, and leaves it untouched`, async (t) => {
    const installation = await installFixture(t, database);
    const migration = { name: "999-future", timestamp: "2199-01-01T00:00:00.000Z" };
    await withStorage(installation.settings, ({ db }) =>
      db.insertInto("kyselyMigration").values(migration).execute(),
    );
    await assertRefusedUntouched(installation);
  });
}

it("never sweeps the photos of another database that shares the folder", async (t) => {
  const { settings } = await installFixture(t);
  const before = await readFiles(settings.photoDir);
  await withStorage({ ...settings, sqliteFile: ":memory:" }, (storage) => {
    t.mock.timers.enable({ apis: ["Date"], now: Date.now() + 2 * DAY_MS });
    return sweep(storage);
  });
  assert.deepEqual(await readFiles(settings.photoDir), before);
});

it("leaves a deleted bowl's and a deleted account's memos in no file after a sweep", async (t) => {
  const DATA_DIR = await scratchFolder(t);
  const server = await startTestServer({ DATA_DIR });
  t.after(server.close);
  const memos = ["a kept bowl", "a deleted bowl", "a deleted account"];
  const [kept, deleted, leavers] = memos.map((memo) => sampleRecord({ memo }));
  const [aki, ben] = [await join(server.url), await join(server.url)];
  await aki.push(kept, deleted);
  await ben.push(leavers);
  await aki.succeed("DELETE", `/records/${deleted.id}`);
  await ben.succeed("DELETE", "/account");

  await sweep(server.context);
  const stored = Buffer.concat([...(await readFiles(DATA_DIR)).values()]);
  assert.deepEqual(
    memos.filter((memo) => stored.includes(memo)),
    ["a kept bowl"],
  );
});
