import assert from "node:assert/strict";
import { createHmac, randomUUID } from "node:crypto";
import { it } from "node:test";
import { decodeJwt } from "jose";
import { DAY_MS } from "../src/config/limits.js";
import { countRows } from "../src/repositories/tableCopy.js";
import { sweep } from "../src/services/sweepService.js";
import { actAs, befriend, join } from "./support/apiUser.js";
import { describeOnEachDatabase } from "./support/eachDatabase.js";
import { filesOfPhoto } from "./support/folders.js";
import { samplePictures, sampleRecord } from "./support/samples.js";
import { obtainIdToken, signIn } from "./support/signIn.js";
import { serverForTest } from "./support/testServer.js";

const pictures = await samplePictures();

describeOnEachDatabase("sessions and accounts", (server) => {
  const refusalOf = async (token) =>
    (await actAs(server.url, { token }).call("GET", "/records")).code;

  it("takes no token but a session token of its own", async () => {
    const [aki, ben] = [await join(server.url), await join(server.url)];
    const altered = aki.token.replace(/\..*\./, `.${ben.token.split(".")[1]}.`);
    const { idToken } = await obtainIdToken(server.url, "Aki");
    for (const token of [undefined, "nonsense", altered, idToken]) {
      assert.equal(await refusalOf(token), "unauthorized");
    }
  });

  it("signs out one session, with all its tokens, and no other", async () => {
    const [phone, tablet] = [await join(server.url, "Cho"), await join(server.url, "Cho")];
    const { token } = await phone.succeed("POST", "/auth/renew");
    await phone.succeed("POST", "/auth/sign-out");
    assert.equal(await refusalOf(phone.token), "unauthorized");
    assert.equal(await refusalOf(token), "unauthorized");
    assert.equal(await refusalOf(tablet.token), undefined);
  });

  it("ends a session by its id alone, which is good for nothing else", async () => {
    const [phone, tablet] = [await join(server.url, "Eri"), await join(server.url, "Eri")];
    const sessionId = decodeJwt(phone.token).sid;
    const nobody = actAs(server.url, {});
    assert.equal(await refusalOf(sessionId), "unauthorized");
    assert.equal((await nobody.call("POST", "/auth/end-session", {})).field, "sessionId");

    await nobody.succeed("POST", "/auth/end-session", { sessionId });
    assert.equal(await refusalOf(phone.token), "unauthorized");
    assert.equal(await refusalOf(tablet.token), undefined);
    await nobody.succeed("POST", "/auth/end-session", { sessionId });
  });

  it("deletes an account whole, tells its other sessions, and lets the person start afresh", async () => {
    const [phone, tablet] = [await join(server.url, "Dai"), await join(server.url, "Dai")];
    const friend = await join(server.url);
    await befriend(phone, friend);
    const [named, unnamed] = [await phone.upload(pictures), await phone.upload(pictures)];
    await phone.push(sampleRecord({ photoKey: named }));
    const kept = await friend.push(sampleRecord({ photoKey: await friend.upload(pictures) }));

    await phone.succeed("DELETE", "/account");
    for (const key of [named, unnamed]) assert.deepEqual(await filesOfPhoto(server, key), []);
    for (const [table, left] of Object.entries({ records: 1, photos: 1, friendships: 0 })) {
      assert.equal(await countRows(server.context.db, table), left);
    }
    assert.deepEqual(await friend.pullAll(), kept.records);

    const afresh = await join(server.url, "Dai");
    assert.notEqual(afresh.id, phone.id);
    assert.deepEqual(await afresh.pullAll(), []);
    assert.equal(await refusalOf(phone.token), "account_deleted");
    assert.equal(await refusalOf(tablet.token), "account_deleted");

    const userIds = [phone.id, afresh.id, randomUUID()];
    const deleted = await actAs(server.url, {}).succeed("POST", "/auth/deleted-accounts", {
      userIds,
    });
    assert.deepEqual(deleted, { userIds: [phone.id] });
    assert.deepEqual((await signIn(server.url, "Dai")).deletedUserIds, [phone.id]);
  });

  it("takes a token that 1.0.1 signed, and names the person when it is renewed", async () => {
    const user = await join(server.url);
    const { sub, sid, iat, exp, person } = decodeJwt(user.token);
    const signed = [
      { alg: "HS256", typ: "JWT" },
      { sub, sid, jti: randomUUID(), iat, exp, aud: "session" },
    ]
      .map((part) => Buffer.from(JSON.stringify(part)).toString("base64url"))
      .join(".");
    const signature = createHmac("sha256", server.context.secret)
      .update(signed)
      .digest("base64url");
    const old = actAs(server.url, { token: `${signed}.${signature}` });
    assert.equal(decodeJwt((await old.succeed("POST", "/auth/renew")).token).person, person);
  });

  it("names a person the same way on a server that has lost everything", async (t) => {
    const empty = await serverForTest(t);
    const claimsAt = async ({ url }, name) => decodeJwt((await signIn(url, name)).token);
    const [before, after] = [await claimsAt(server, "Fumi"), await claimsAt(empty, "Fumi")];
    assert.match(before.person, /^[0-9a-f]{64}$/);
    assert.notEqual(after.sub, before.sub);
    assert.equal(after.person, before.person);
    assert.notEqual((await claimsAt(empty, "fumi")).person, before.person);
  });

  it("lasts 90 days from the last renewal", async (t) => {
    const user = await join(server.url);
    const { iat, exp } = decodeJwt(user.token);
    assert.equal((exp - iat) * 1000, 90 * DAY_MS);

    t.mock.timers.enable({ apis: ["Date"], now: Date.now() + 89 * DAY_MS });
    const { token } = await user.succeed("POST", "/auth/renew");
    assert.equal(await refusalOf(user.token), undefined);
    t.mock.timers.tick(2 * DAY_MS);
    await sweep(server.context);
    assert.equal(await refusalOf(user.token), "unauthorized");
    assert.equal(await refusalOf(token), undefined);
    assert.equal(await countRows(server.context.db, "sessions"), 1);
  });
});
