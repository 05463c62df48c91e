import { tidyContent } from "@ramen-log/domain/records/fields";
import { findContentProblems } from "@ramen-log/domain/records/validation";
import { createRecord, editRecord } from "@ramen-log/domain/records/versions";

import { selectBowls, selectBowlsById, writeBowls } from "@/database/bowlRows";
import { noteLocalEdit } from "@/database/outbox";
import { TOPICS } from "@/database/topics";
import { AppError, InvalidBowlError } from "@/utils/errors";

export const PAGE_SIZE = 50;

const deviceTime = () => new Date().toISOString();

const validContent = (input) => {
  const content = tidyContent(input);
  const problems = findContentProblems(content);
  if (problems.length > 0) throw new InvalidBowlError(problems);
  return content;
};

// Every change that the user makes to a bowl ends here.
const writeLocalEdit = async (tx, { before, bowl, now }) => {
  await writeBowls(tx, [{ ...bowl, syncState: "pending" }]);
  await noteLocalEdit(tx, { before, bowl, now });
  tx.announce(TOPICS.localEdit);
};

export const findBowl = async (db, id) =>
  (await selectBowls(db, "WHERE id = ? AND deleted_at IS NULL", [id]))[0] ?? null;

export const addBowl = (tx, id, content, now = deviceTime()) =>
  writeLocalEdit(tx, { bowl: createRecord(id, validContent(content), now), now });

export const changeBowl = async (tx, id, changes, now = deviceTime()) => {
  const bowl = await findBowl(tx, id);
  if (!bowl) throw new AppError("bowl_gone");
  const edited = editRecord(bowl, validContent({ ...bowl, ...changes }), now);
  if (edited !== bowl) await writeLocalEdit(tx, { before: bowl, bowl: edited, now });
};

// The bowl keeps its content and photo until the deletion has been sent.
export const deleteBowl = async (tx, id) => {
  const bowl = await findBowl(tx, id);
  if (bowl) await writeLocalEdit(tx, { before: bowl, bowl: { ...bowl, deletedAt: deviceTime() } });
};

export const restoreBowl = async (tx, id) => {
  const [bowl] = await selectBowlsById(tx, [id]);
  if (!bowl) throw new AppError("bowl_gone");
  await writeLocalEdit(tx, { before: bowl, bowl: { ...bowl, deletedAt: null } });
};
