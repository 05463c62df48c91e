import assert from "node:assert/strict";
import { test } from "node:test";

import { decodeJwt } from "jose";

import { addDraft, listDrafts } from "@/database/drafts";
import { findLastImport, takeBackImport, writeImport } from "@/database/imports";
import { copyJournal } from "@/database/journalCopy";
import { noteEndings } from "@/database/serverNotes";
import { repeatEndings } from "@/sync/session";

import { moveToGoogleAccount } from "../../../backend/src/services/accountMoveService.js";
import { signToken } from "../../../backend/src/utils/tokens.js";
import { befriend, join } from "../../../backend/test/support/apiUser.js";
import { DATABASES } from "../../../backend/test/support/testDatabase.js";
import { serverForTest } from "../../../backend/test/support/testServer.js";
import { startDevice } from "./syncSupport/device.js";
import { jpegFor } from "./syncSupport/hardware.js";

const signInOnDevice = async (t, server, name) => {
  const user = await join(server.url, name);
  const device = await startDevice(server.url, user.token);
  t.after(device.discard);
  return [user, device];
};

const memosOf = async (user) => (await user.pullAll()).flatMap(({ memo }) => memo ?? []).sort();

for (const database of DATABASES) {
  test(`a journal from a lost server fills the new one, on ${database}`, async (t) => {
    const [, before] = await signInOnDevice(t, await serverForTest(t), "Aiko");
    const photoKey = await before.takePhoto();
    const [edited, deleted] = [await before.log({ photoKey }), await before.log({ memo: "gone" })];
    await Promise.all(Array.from({ length: 250 }, () => before.log({ memo: "synced" })));
    await before.syncNow();
    await before.edit(edited, { memo: "edited" });
    await before.remove(deleted);
    const draft = { id: "draft", origin: "camera", content: { memo: '書きかけ "quoted"' } };
    await before.journal.transaction((tx) => addDraft(tx, draft));

    const [aiko, after] = await signInOnDevice(t, await serverForTest(t, {}, database), "Aiko");
    await after.takePhoto(photoKey);
    await copyJournal(before.journal, after.journal);
    await copyJournal(before.journal, after.journal);
    assert.equal(await after.syncNow(), null);

    assert.deepEqual(await memosOf(aiko), ["edited", ...Array(250).fill("synced")]);
    const { replaced } = (await aiko.pullAll()).find(({ id }) => id === edited);
    assert.equal(replaced.memo.length, 1);
    assert.deepEqual(await aiko.photoOf({ photoKey }), Buffer.from(jpegFor(photoKey, "photo")));
    assert.deepEqual(await listDrafts(after.journal), await listDrafts(before.journal));
    assert.equal((await listDrafts(after.journal))[0].content.memo, draft.content.memo);
  });

  test(`after move-account, both journals' unsent bowls arrive, on ${database}`, async (t) => {
    const server = await serverForTest(t, {}, database);
    const [local, asLocal] = await signInOnDevice(t, server, "Aiko");
    const [google, asGoogle] = await signInOnDevice(t, server, "Aiko Sato");
    const { db } = server.context;
    await db.updateTable("users").set({ googleSub: "1001" }).where("id", "=", google.id).execute();
    const edited = await asGoogle.log({ photoKey: await asGoogle.takePhoto() });
    await Promise.all([asLocal.syncNow(), asGoogle.syncNow()]);
    await asGoogle.edit(edited, { memo: "edited" });
    await asGoogle.log({ memo: "google" });
    await asLocal.log({ memo: "local" });

    await moveToGoogleAccount(server.context, "Aiko", google.friendCode);
    await copyJournal(asGoogle.journal, asLocal.journal);
    assert.equal(await asLocal.syncNow(), null);
    assert.deepEqual(await memosOf(local), ["edited", "google", "local"]);
  });

  test(`a device ends again the friendships and sessions that it saw end, on ${database}`, async (t) => {
    const server = await serverForTest(t, {}, database);
    const [aiko, device] = await signInOnDevice(t, server, "Aiko");
    const [earlier, kenji] = [await join(server.url, "Aiko"), await join(server.url, "Kenji")];
    await befriend(aiko, kenji);
    const now = new Date().toISOString();
    await noteEndings(device.journal, "friendship", [kenji.id], now);
    await noteEndings(device.journal, "session", [decodeJwt(earlier.token).sid], now);

    await repeatEndings(device);
    assert.equal((await kenji.call("GET", `/friends/${aiko.id}/records`)).status, 403);
    assert.equal((await earlier.call("GET", "/records")).status, 401);
  });
}

test("a bowl that two merged journals hold is not in conflict with its own past", async (t) => {
  const server = await serverForTest(t);
  const [aiko, source] = await signInOnDevice(t, server, "Aiko");
  const [, target] = await signInOnDevice(t, server, "Aiko");
  const id = await source.log({ memo: "one" });
  await source.syncNow();
  await source.edit(id, { memo: "two", soupTags: ["a"] });
  for (const device of [source, target]) await device.syncNow();
  await source.edit(id, { memo: "three", soupTags: [] });

  await copyJournal(source.journal, target.journal);
  await target.syncNow();
  const [{ memo, soupTags }] = await aiko.pullAll();
  assert.deepEqual([memo, soupTags, await target.drafts()], ["three", [], []]);
});

test("after two journals are merged, each one's import can still be taken back", async (t) => {
  const server = await serverForTest(t);
  const journalWithImport = async (fileName) => {
    const [, device] = await signInOnDevice(t, server, "Aiko");
    const record = await device.bowl(await device.log());
    const entries = [{ record, isAdded: true }];
    await device.journal.transaction((tx) => writeImport(tx, fileName, entries, () => {}));
    return device.journal;
  };
  const [source, target] = [await journalWithImport("a.csv"), await journalWithImport("b.csv")];
  await copyJournal(source, target);
  await copyJournal(source, target);

  for (const name of ["a.csv", "b.csv"]) {
    const { id, fileName, count } = await findLastImport(target);
    assert.deepEqual([fileName, count], [name, 1]);
    await target.transaction((tx) => takeBackImport(tx, id));
  }
  assert.equal(await findLastImport(target), null);
});

test("a token that does not name its person is renewed at the first sync", async (t) => {
  const server = await serverForTest(t);
  const { sub, sid, person } = decodeJwt((await join(server.url)).token);
  const token = await signToken(server.context.secret, "session", { sub, sid }, 90 * 86_400_000);
  const device = await startDevice(server.url, token);
  t.after(device.discard);
  await device.syncNow();
  await device.syncNow();
  assert.deepEqual(
    [decodeJwt(device.token).person, device.network.countOf("POST /auth")],
    [person, 1],
  );
});
