// The app and the server in this process run with one more row in the table of fields.
import assert from "node:assert/strict";
import { register } from "node:module";
import { test } from "node:test";

const ROW = `noodles: { ...text(20), default: "", searched: true, shared: true },`;

const load = async (url, context, nextLoad) => {
  const loaded = await nextLoad(url, context);
  if (!url.endsWith("/records/fields.js")) return loaded;
  const endOfTable = /(?<=export const FIELDS = \{[^;]*)\};/;
  return { ...loaded, source: String(loaded.source).replace(endOfTable, `${ROW}};`) };
};
const hooks = `const ROW = ${JSON.stringify(ROW)}; export const load = ${load};`;
register(`data:text/javascript,${encodeURIComponent(hooks)}`);

const { findBowl } = await import("@/database/bowls");
const { openJournal } = await import("@/database/journal");
const { countBowls } = await import("@/database/search");
const { readSyncState } = await import("@/database/syncState");
const { findCriteria } = await import("@/search/criteria");
const { befriend, join } = await import("../../../backend/test/support/apiUser.js");
const { expectOnAll, setUpOwner } = await import("./syncSupport/owner.js");
const { idOf, openStoredJournal } = await import("./syncSupport/releases.js");

test("one row makes a text field checked, stored, synced, searched and shared", async (t) => {
  const { server, phone, tablet, shareBowl, syncBoth } = await setUpOwner(t);
  await assert.rejects(phone.log({ noodles: "麺".repeat(21) }), {
    problems: [{ field: "noodles", code: "too_long" }],
  });
  const id = await shareBowl({ noodles: " 平打ち " });
  await expectOnAll([phone, tablet], id, { noodles: "平打ち" });
  await phone.edit(id, { noodles: "手もみ" });
  await tablet.edit(id, { stars: 5 });
  await syncBoth();
  await expectOnAll([phone, tablet], id, { noodles: "手もみ", stars: 5 });
  assert.equal(await countBowls(tablet.journal, await findCriteria(tablet.journal, "手もみ")), 1);

  const [aiko, ben] = [await join(server.url, "Aiko"), await join(server.url)];
  await befriend(aiko, ben);
  const { recent } = await ben.succeed("GET", `/friends/${aiko.id}/records`);
  assert.equal(recent[0].noodles, "手もみ");
});

test("a journal with every migration behind it gains the column, and pulls again", async (t) => {
  const { phone, shareBowl } = await setUpOwner(t);
  const id = await shareBowl({ noodles: "平打ち" });
  await phone.journal.query("ALTER TABLE bowls DROP noodles");
  await phone.journal.query("DELETE FROM added_fields WHERE field = 'noodles'");
  await phone.restart();
  const { cursor } = await readSyncState(phone.journal);
  assert.deepEqual([(await phone.bowl(id)).noodles, cursor], ["", null]);
  await phone.syncNow();
  await expectOnAll([phone], id, { noodles: "平打ち" });
});

test("so does a journal of 1.0.1", async () => {
  const journal = await openJournal(openStoredJournal("1.0.1"));
  assert.equal((await findBowl(journal, idOf(1))).noodles, "");
});
