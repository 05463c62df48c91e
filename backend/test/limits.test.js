import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, it } from "node:test";
import { MB } from "../src/config/limits.js";
import { actAs, join, photoForm } from "./support/apiUser.js";
import { listFiles, scratchFolder } from "./support/folders.js";
import { scratchInstallation } from "./support/program.js";
import { padded, samplePictures, sampleRecord } from "./support/samples.js";
import { DATABASES } from "./support/testDatabase.js";
import { serverForTest } from "./support/testServer.js";

// 0.6 MiB for the two files.
const pictures = padded(await samplePictures(), Math.round(0.3 * MB));

const summarise = ({ status, code }) => [status, code].join(" ").trim();
const tryUpload = (user) =>
  user.call("PUT", `/photos/${randomUUID()}`, photoForm(pictures)).then(summarise);
const tryPush = (user, records = [sampleRecord()]) =>
  user.call("PUT", "/records", { records }).then(summarise);

for (const database of DATABASES) {
  describe(`limits on ${database}`, () => {
    it("stops an account at its size, and deleting makes room again", async (t) => {
      const { url } = await serverForTest(t, { ACCOUNT_STORAGE_MB: "1" }, database);
      const [aki, ben] = [await join(url), await join(url)];
      const bowl = await aki.logWithPhoto(pictures);
      assert.equal(await tryUpload(aki), "507 account_full");

      const longMemos = Array.from({ length: 200 }, () => sampleRecord({ memo: "麺".repeat(700) }));
      assert.equal(await tryPush(aki, longMemos), "200");
      assert.equal(await tryPush(aki), "507 account_full");
      assert.equal((await aki.pullAll()).length, 201);
      assert.deepEqual([await tryUpload(ben), await tryPush(ben)], ["200", "200"]);

      await aki.succeed("DELETE", `/records/${bowl.id}`);
      assert.equal(await tryPush(aki), "200");
    });

    it("leaves the disk's reserve free, for signing in and deleting", async (t) => {
      const { url, context } = await serverForTest(t, { DISK_RESERVE_MB: "1000000000" }, database);
      const aki = await join(url);
      assert.equal(await tryUpload(aki), "507 server_full");
      assert.equal(await tryPush(aki), "507 server_full");
      assert.deepEqual(await listFiles(context.photoFolder), []);
      await aki.succeed("DELETE", `/records/${randomUUID()}`);
      await aki.succeed("DELETE", "/account");
    });

    it("lets the operator list accounts, remove one and close sign-up", async (t) => {
      const { env, serve, run } = await scratchInstallation(t, database);
      const open = await serve();
      const [aki, heavy] = [await join(open.url, "あき"), await join(open.url, "Heavy\u001b[2J")];
      await aki.push(sampleRecord(), sampleRecord());
      await heavy.logWithPhoto(pictures);
      await open.stop();
      const backup = await scratchFolder(t);
      await run("backup", backup);

      const lines = (await run("list-accounts")).stdout.trim().split("\n");
      assert.deepEqual(
        lines.map((line) => line.split(/ {2,}/)),
        [
          ["Code", "Joined", "Bowls", "Photos", "MiB", "Name"],
          [heavy.friendCode, heavy.createdAt.slice(0, 10), "1", "1", "0.6", "Heavy [2J"],
          [aki.friendCode, aki.createdAt.slice(0, 10), "2", "0", "0.0", "あき"],
        ],
      );

      assert.match((await run("remove-account", "00000000")).stderr, /No account has/);
      assert.equal((await run("remove-account", heavy.friendCode)).code, 0);
      assert.match((await run("restore", backup, "--replace")).stdout, /accounts: 1, records: 2,/);
      assert.doesNotMatch((await listFiles(env.DATA_DIR)).join(), /\.jpg/);

      const { url } = await serve({ SIGN_UP: "closed" });
      // Not account_deleted, on which a device would erase the last copy of the diary.
      assert.equal(await tryPush(actAs(url, heavy)), "401 unauthorized");
      await assert.rejects(join(url, heavy.displayName), /takes no new accounts/);
      assert.equal((await join(url, "あき")).id, aki.id);
    });
  });
}
