import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { actAs, join } from "./support/apiUser.js";
import { scratchInstallation } from "./support/program.js";
import { samplePictures, sampleRecord } from "./support/samples.js";
import { DATABASES } from "./support/testDatabase.js";

const KILLS = 20;
const WRITERS = 8;
const BATCHES_EACH = 25;

const pictures = await samplePictures();
const idsOf = (records) => records.map(({ id }) => id);
const fewRecords = () => Array.from({ length: 5 }, () => sampleRecord());

// Two writers of records and two of photos. The kill comes as the server acknowledges a write,
// while the other three have theirs under way.
const writeUntilKilled = async (server, user, acknowledged, photosBeforeKill) => {
  const lastPhoto = acknowledged.photoKeys.length + photosBeforeKill;
  let killed;
  const writeRecords = async (records = fewRecords()) =>
    acknowledged.ids.push(...idsOf((await user.push(...records)).records));
  const writePhoto = async () => {
    const photoKey = await user.upload(pictures);
    if (acknowledged.photoKeys.push(photoKey) >= lastPhoto) killed ??= server.stop("SIGKILL");
    await writeRecords([sampleRecord({ photoKey })]);
  };
  const repeat = async (write) => {
    try {
      for (;;) await write();
    } catch (error) {
      if (!killed || error instanceof assert.AssertionError) throw error;
    }
  };
  await Promise.all([writeRecords, writeRecords, writePhoto, writePhoto].map(repeat));
  await killed;
};

describe("durability", { concurrency: true }, () => {
  for (const database of DATABASES) {
    it(`loses nothing acknowledged in ${KILLS} kills on ${database}`, async (t) => {
      const { serve } = await scratchInstallation(t, database);
      let server = await serve();
      const session = await join(server.url);
      const acknowledged = { ids: [], photoKeys: [] };
      for (let kill = 0; kill < KILLS; kill += 1) {
        await writeUntilKilled(server, actAs(server.url, session), acknowledged, 1 + (kill % 4));
        server = await serve();
      }

      const user = actAs(server.url, session);
      const stored = await user.pullAll();
      const storedIds = new Set(idsOf(stored));
      assert.ok(acknowledged.ids.length > KILLS);
      assert.deepEqual(
        acknowledged.ids.filter((id) => !storedIds.has(id)),
        [],
      );
      for (const key of acknowledged.photoKeys) {
        assert.deepEqual((await user.call("GET", `/photos/${key}`)).bytes, pictures.photo);
      }
    });

    it(`pulls every row of ${WRITERS} writers through two processes on ${database}`, async (t) => {
      const { serve } = await scratchInstallation(t, database);
      const servers = await Promise.all([serve(), serve()]);
      const session = await join(servers[0].url);
      const devices = servers.map(({ url }) => actAs(url, session));
      const photoKey = await devices[0].upload(pictures);
      assert.deepEqual((await devices[1].call("GET", `/photos/${photoKey}`)).bytes, pictures.photo);

      const written = [];
      let writersLeft = WRITERS;
      const write = async (_, writer) => {
        for (let batch = 0; batch < BATCHES_EACH; batch += 1) {
          written.push(...idsOf((await devices[writer % 2].push(...fewRecords())).records));
        }
        writersLeft -= 1;
      };
      const pulled = [];
      const keepPulling = async () => {
        for (let cursor, turn = 0, isLast = false; !isLast; turn += 1) {
          const areWritersDone = writersLeft === 0;
          const page = await devices[turn % 2].pull(cursor);
          pulled.push(...idsOf(page.records));
          cursor = page.cursor;
          isLast = areWritersDone && !page.more;
        }
      };
      await Promise.all([keepPulling(), ...Array.from({ length: WRITERS }, write)]);

      assert.equal(written.length, WRITERS * BATCHES_EACH * 5);
      assert.deepEqual(pulled.sort(), written.sort());
    });
  }
});
