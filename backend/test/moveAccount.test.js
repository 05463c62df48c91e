import assert from "node:assert/strict";
import { it } from "node:test";
import { decodeJwt } from "jose";
import { actAs, befriend, join } from "./support/apiUser.js";
import { scratchFolder } from "./support/folders.js";
import { startGoogleStandIn } from "./support/googleStandIn.js";
import { scratchInstallation } from "./support/program.js";
import { samplePictures } from "./support/samples.js";
import { DATABASES } from "./support/testDatabase.js";

const pictures = await samplePictures();

for (const database of DATABASES) {
  it(`moves a local account to Google, keeping what both held, on ${database}`, async (t) => {
    const { serve, run } = await scratchInstallation(t, database);
    const before = await serve();
    const [local, oldFriend] = [await join(before.url, "あき"), await join(before.url, "Ben")];
    await befriend(local, oldFriend);
    const localBowl = await local.logWithPhoto(pictures);
    await before.stop();
    const [firstBackup, secondBackup] = [await scratchFolder(t), await scratchFolder(t)];
    await run("backup", firstBackup);

    const google = await startGoogleStandIn({ 1001: { name: "Aki Sato" }, 1002: { name: "Cho" } });
    t.after(google.close);
    const { url } = await serve(google.env);
    const [fresh, newFriend] = [await join(url, "1001"), await join(url, "1002")];
    await befriend(newFriend, fresh);
    await befriend(fresh, actAs(url, oldFriend));
    await befriend(fresh, actAs(url, local));
    const googleBowl = await fresh.logWithPhoto(pictures);
    await run("backup", secondBackup);

    assert.match((await run("move-account", "Aki", fresh.friendCode)).stderr, /no local account/);
    const toLocal = await run("move-account", "あき", oldFriend.friendCode);
    assert.match(toLocal.stderr, /No Google account/);
    assert.equal((await run("move-account", "あき", fresh.friendCode)).code, 0);

    assert.equal((await fresh.call("GET", "/records")).code, "unauthorized");
    const moved = await join(url, "1001");
    assert.deepEqual([moved.id, moved.displayName], [local.id, "Aki Sato"]);
    // By this, a device that has a journal under each id knows that both are one person's.
    assert.equal(decodeJwt(moved.token).person, decodeJwt(fresh.token).person);
    const laterBowl = await moved.logWithPhoto(pictures);
    assert.deepEqual(
      (await moved.pullAll()).map(({ id }) => id),
      [localBowl.id, googleBowl.id, laterBowl.id],
    );
    for (const { photoKey } of [localBowl, googleBowl]) {
      assert.deepEqual((await newFriend.call("GET", `/photos/${photoKey}`)).bytes, pictures.photo);
    }
    const { friends } = await moved.succeed("GET", "/friends");
    assert.deepEqual(
      friends.map(({ displayName }) => displayName),
      ["Ben", "Cho"],
    );

    // With Google off again, the old name is a new account, whose deletion spares the moved one.
    const namesake = await join((await serve()).url, "あき");
    assert.deepEqual(await namesake.pullAll(), []);
    await namesake.succeed("DELETE", "/account");
    const userIds = [moved.id, namesake.id];
    assert.deepEqual(await moved.succeed("POST", "/auth/deleted-accounts", { userIds }), {
      userIds: [namesake.id],
    });

    // A restore does not undo the move, whether or not its backup has the Google account.
    const bowlsAfterRestoring = async (folder) => {
      await run("restore", folder, "--replace");
      return (await (await join(url, "1001")).pullAll()).map(({ id }) => id);
    };
    assert.deepEqual(await bowlsAfterRestoring(secondBackup), [localBowl.id, googleBowl.id]);
    assert.deepEqual(await bowlsAfterRestoring(firstBackup), [localBowl.id]);

    // A phone would open its old journal, and upload it, under either id.
    await (await join(url, "1001")).succeed("DELETE", "/account");
    assert.ok(![local.id, fresh.id].includes((await join(url, "1001")).id));
  });
}
