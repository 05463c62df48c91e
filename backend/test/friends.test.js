import assert from "node:assert/strict";
import { it } from "node:test";
import { HOUR_MS } from "../src/config/limits.js";
import { actAs, befriend, join } from "./support/apiUser.js";
import { describeOnEachDatabase } from "./support/eachDatabase.js";
import { scratchInstallation } from "./support/program.js";
import { minute, samplePictures, sampleRecord } from "./support/samples.js";
import { DATABASES } from "./support/testDatabase.js";

const pictures = await samplePictures();
const NOBODY = { friends: [], incoming: [], outgoing: [] };

const asListed = ({ id, displayName, avatarUrl }) => ({ id, displayName, avatarUrl });
const listsOf = (user) => user.succeed("GET", "/friends");
const enterCode = (user, code) => user.call("POST", "/friends/request", { code });

describeOnEachDatabase("friends", (server) => {
  const twoPeople = () => Promise.all([join(server.url), join(server.url)]);

  it("goes from request to friendship to nothing", async () => {
    const [aki, ben] = await twoPeople();
    assert.deepEqual(await aki.ask(ben), { status: "pending" });
    assert.deepEqual(await listsOf(aki), { ...NOBODY, outgoing: [asListed(ben)] });
    assert.deepEqual(await listsOf(ben), { ...NOBODY, incoming: [asListed(aki)] });
    assert.equal((await enterCode(aki, ben.friendCode)).code, "already_requested");
    assert.equal((await aki.call("POST", `/friends/${ben.id}/accept`)).status, 404);

    await ben.succeed("POST", `/friends/${aki.id}/accept`);
    assert.deepEqual(await listsOf(aki), { ...NOBODY, friends: [asListed(ben)] });
    assert.equal((await enterCode(aki, ben.friendCode)).code, "already_friends");
    assert.equal((await enterCode(ben, aki.friendCode)).code, "already_friends");

    await ben.succeed("DELETE", `/friends/${aki.id}`);
    assert.deepEqual([await listsOf(aki), await listsOf(ben)], [NOBODY, NOBODY]);
  });

  it("forgives case, width, spaces and hyphens in a code", async () => {
    const [aki, ben] = await twoPeople();
    const wide = ben.friendCode
      .slice(4)
      .replace(/./g, (letter) => String.fromCharCode(letter.charCodeAt(0) + 0xfee0));
    const typed = ` ${ben.friendCode.slice(0, 4).toLowerCase()} ー ${wide}`;
    assert.equal((await enterCode(aki, typed)).status, 200);
  });

  it("refuses one's own code and one that nobody has", async () => {
    const aki = await join(server.url);
    assert.equal((await enterCode(aki, aki.friendCode)).code, "own_code");
    for (const unknown of ["00000000", "\0", "%"]) {
      const { status, code, field } = await enterCode(aki, unknown);
      assert.deepEqual([status, code, field], [404, "code_not_found", "code"]);
    }
  });

  it("stops a user who guesses codes for an hour, and nobody else", async (t) => {
    const [guesser, other] = await twoPeople();
    t.mock.timers.enable({ apis: ["Date"], now: Date.now() });
    for (let guess = 0; guess < 20; guess += 1) {
      assert.equal((await enterCode(guesser, `0000000${guess}`)).status, 404);
    }
    const refusal = await fetch(`${server.url}/friends/request`, {
      method: "POST",
      headers: { Authorization: `Bearer ${guesser.token}`, "Content-Type": "application/json" },
      body: JSON.stringify({ code: other.friendCode }),
    });
    assert.equal((await refusal.json()).code, "rate_limited");
    assert.equal(refusal.headers.get("Retry-After"), "3600");
    assert.equal((await enterCode(other, guesser.friendCode)).status, 200);

    t.mock.timers.tick(HOUR_MS);
    assert.equal((await enterCode(guesser, "00000000")).status, 404);
    assert.equal((await enterCode(guesser, other.friendCode)).status, 200);
  });

  it("lets either side ask again after a decline", async () => {
    const [aki, ben] = await twoPeople();
    for (const [asker, other] of [
      [aki, ben],
      [aki, ben],
      [ben, aki],
    ]) {
      assert.deepEqual(await asker.ask(other), { status: "pending" });
      assert.deepEqual((await listsOf(other)).incoming, [asListed(asker)]);
      await other.succeed("POST", `/friends/${asker.id}/decline`);
      assert.deepEqual([await listsOf(aki), await listsOf(ben)], [NOBODY, NOBODY]);
    }
  });

  it("takes no more requests from someone declined twice, who can still be asked", async () => {
    const [aki, ben] = await twoPeople();
    for (let round = 0; round < 2; round += 1) {
      await aki.ask(ben);
      // An answer that is repeated counts once, and withdrawing afterwards wipes nothing.
      await ben.succeed("POST", `/friends/${aki.id}/decline`);
      await ben.succeed("POST", `/friends/${aki.id}/decline`);
      await aki.succeed("DELETE", `/friends/${ben.id}`);
    }
    assert.equal((await enterCode(aki, ben.friendCode)).code, "cannot_ask_again");
    assert.deepEqual(await listsOf(ben), NOBODY);

    await ben.ask(aki);
    assert.deepEqual(await aki.ask(ben), { status: "accepted" });
  });

  it("makes one friendship of two requests that cross", async () => {
    const [aki, ben] = await twoPeople();
    for (let round = 0; round < 10; round += 1) {
      const replies = await Promise.all([aki.ask(ben), ben.ask(aki)]);
      assert.deepEqual(replies.map(({ status }) => status).sort(), ["accepted", "pending"]);
      assert.deepEqual(await listsOf(aki), { ...NOBODY, friends: [asListed(ben)] });
      await aki.succeed("DELETE", `/friends/${ben.id}`);
    }
  });

  it("shares favourites and the 20 most recent bowls, with their photos and no others", async () => {
    const [owner, friend] = await twoPeople();
    await befriend(friend, owner);
    const bowl = (at, fields) => sampleRecord({ eatenAt: minute(at), ...fields });
    const favourite = bowl(0, { isFavorite: true, photoKey: await owner.upload(pictures) });
    const twentieth = bowl(1, { photoKey: await owner.upload(pictures) });
    const newer = Array.from({ length: 19 }, (_, index) => bowl(30 - index));
    await owner.push(favourite, twentieth, ...newer);

    const sharedIds = async () => {
      const shared = await friend.succeed("GET", `/friends/${owner.id}/records`);
      return [shared.favourites, shared.recent].map((list) => list.map(({ id }) => id));
    };
    const photoStatuses = async ({ photoKey }) => [
      (await friend.call("GET", `/photos/${photoKey}`)).status,
      (await friend.call("GET", `/photos/${photoKey}?size=thumbnail`)).status,
    ];
    const firstTwenty = [...newer, twentieth].map(({ id }) => id);
    assert.deepEqual(await sharedIds(), [[favourite.id], firstTwenty]);
    assert.deepEqual(await photoStatuses(twentieth), [200, 200]);
    assert.deepEqual(await photoStatuses({ photoKey: await owner.upload(pictures) }), [403, 403]);

    const newest = bowl(40, { isFavorite: true });
    await owner.push(newest);
    assert.deepEqual(await photoStatuses(twentieth), [403, 403]);
    assert.deepEqual(await photoStatuses(favourite), [200, 200]);

    await owner.succeed("DELETE", `/records/${newest.id}`);
    await owner.push({ ...favourite, isFavorite: false, updatedAt: minute(1) });
    assert.deepEqual(await sharedIds(), [[], firstTwenty]);
    assert.deepEqual(await photoStatuses(twentieth), [200, 200]);
    assert.deepEqual(await photoStatuses(favourite), [403, 403]);
  });
});

for (const database of DATABASES) {
  it(`counts wrong codes across processes and restarts on ${database}`, async (t) => {
    const { serve } = await scratchInstallation(t, database);
    const servers = await Promise.all([serve(), serve()]);
    const session = await join(servers[0].url);
    const guessAt = ({ url }) => enterCode(actAs(url, session), "00000000");

    const replies = await Promise.all(
      Array.from({ length: 30 }, (_, i) => guessAt(servers[i % 2])),
    );
    assert.deepEqual(replies.map(({ status }) => status).sort(), [
      ...Array(20).fill(404),
      ...Array(10).fill(429),
    ]);
    await Promise.all(servers.map((server) => server.stop()));
    assert.equal((await guessAt(await serve())).status, 429);
  });
}
