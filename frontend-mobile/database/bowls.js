// What the user does to bowls. Each step takes a transaction, and has a form for many bowls.
import { tidyContent } from "@ramen-log/domain/records/fields";
import { findContentProblems } from "@ramen-log/domain/records/validation";
import { createRecord, editRecord } from "@ramen-log/domain/records/versions";

import { selectBowls, selectBowlsById, writeBowls } from "@/database/bowlRows";
import { noteEdits, noteImports } from "@/database/outbox";
import { TOPICS } from "@/database/topics";
import { AppError, InvalidBowlError } from "@/utils/errors";

export { followDeletions as findImportTargets } from "@/database/deletedBowls";

export const PAGE_SIZE = 50;

const deviceTime = () => new Date().toISOString();

const validContent = (input) => {
  const content = tidyContent(input);
  const problems = findContentProblems(content);
  if (problems.length > 0) throw new InvalidBowlError(problems);
  return content;
};

// Every change that is made on this device ends here. `changes` is a list of {before, bowl}.
const writeChanges = async (tx, changes, { note = noteEdits, now }) => {
  if (changes.length === 0) return;
  await writeBowls(
    tx,
    changes.map(({ bowl }) => ({ ...bowl, syncState: "pending" })),
  );
  await note(tx, changes, now);
  tx.announce(TOPICS.localEdit);
};

const selectLiveBowls = async (db, ids) =>
  (await selectBowlsById(db, ids)).filter(({ deletedAt }) => !deletedAt);

export const findBowl = async (db, id) =>
  (await selectBowls(db, "WHERE id = ? AND deleted_at IS NULL", [id]))[0] ?? null;

// `entries` is a list of {id, content}.
export const addBowls = (tx, entries, now = deviceTime()) =>
  writeChanges(
    tx,
    entries.map(({ id, content }) => ({ bowl: createRecord(id, validContent(content), now) })),
    { now },
  );

// `entries` is a list of {id, changes}, with each id once.
export const changeBowls = async (tx, entries, now = deviceTime()) => {
  const changesById = new Map(entries.map(({ id, changes }) => [id, changes]));
  const bowls = await selectLiveBowls(tx, [...changesById.keys()]);
  if (bowls.length < changesById.size) throw new AppError("bowl_gone");
  const edits = bowls.map((before) => ({
    before,
    bowl: editRecord(before, validContent({ ...before, ...changesById.get(before.id) }), now),
  }));
  await writeChanges(
    tx,
    edits.filter(({ before, bowl }) => bowl !== before),
    { now },
  );
};

// A bowl keeps its content and photo until the deletion has been sent.
export const deleteBowls = async (tx, ids, now = deviceTime()) => {
  const bowls = await selectLiveBowls(tx, ids);
  const changes = bowls.map((before) => ({ before, bowl: { ...before, deletedAt: now } }));
  await writeChanges(tx, changes, { now });
};

export const restoreBowls = async (tx, ids) => {
  const bowls = await selectBowlsById(tx, ids);
  if (bowls.length < ids.length) throw new AppError("bowl_gone");
  const changes = bowls.map((before) => ({ before, bowl: { ...before, deletedAt: null } }));
  await writeChanges(tx, changes, {});
};

// Writes records that bring their own stamps. `entries` is a list of {before, record}, under the
// ids that findImportTargets gives. They outlive a deletion from before `now` on another device.
export const importBowls = (tx, entries, now = deviceTime()) =>
  writeChanges(
    tx,
    entries.map(({ before, record }) => ({ before, bowl: record })),
    { note: noteImports, now },
  );

export const addBowl = (tx, id, content, now) => addBowls(tx, [{ id, content }], now);
export const changeBowl = (tx, id, changes, now) => changeBowls(tx, [{ id, changes }], now);
export const deleteBowl = (tx, id, now) => deleteBowls(tx, [id], now);
export const restoreBowl = (tx, id) => restoreBowls(tx, [id]);
