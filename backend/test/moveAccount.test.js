import assert from "node:assert/strict";
import { it } from "node:test";
import { actAs, befriend, join } from "./support/apiUser.js";
import { startGoogleStandIn } from "./support/googleStandIn.js";
import { scratchInstallation } from "./support/program.js";
import { samplePictures, sampleRecord } from "./support/samples.js";
import { DATABASES } from "./support/testDatabase.js";

const pictures = await samplePictures();

const logBowl = async (user) => {
  const record = sampleRecord({ photoKey: await user.upload(pictures) });
  await user.push(record);
  return record;
};

for (const database of DATABASES) {
  it(`moves a local account to Google, keeping what both held, on ${database}`, async (t) => {
    const { serve, run } = await scratchInstallation(t, database);
    const before = await serve();
    const [local, oldFriend] = [await join(before.url, "あき"), await join(before.url, "Ben")];
    await befriend(local, oldFriend);
    const localBowl = await logBowl(local);
    await before.stop();

    const google = await startGoogleStandIn({ 1001: { name: "Aki Sato" }, 1002: { name: "Cho" } });
    t.after(google.close);
    const { url } = await serve(google.env);
    const [fresh, newFriend] = [await join(url, "1001"), await join(url, "1002")];
    await befriend(newFriend, fresh);
    await befriend(fresh, actAs(url, oldFriend));
    await befriend(fresh, actAs(url, local));
    const googleBowl = await logBowl(fresh);

    assert.match((await run("move-account", "Aki", fresh.friendCode)).stderr, /no local account/);
    const toLocal = await run("move-account", "あき", oldFriend.friendCode);
    assert.match(toLocal.stderr, /No Google account/);
    assert.equal((await run("move-account", "あき", fresh.friendCode)).code, 0);

    assert.equal((await fresh.call("GET", "/records")).code, "unauthorized");
    const moved = await join(url, "1001");
    assert.deepEqual([moved.id, moved.displayName], [local.id, "Aki Sato"]);
    const laterBowl = await logBowl(moved);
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

    // A phone would open its old journal, and upload it, under either id.
    await moved.succeed("DELETE", "/account");
    assert.ok(![local.id, fresh.id].includes((await join(url, "1001")).id));
  });
}
