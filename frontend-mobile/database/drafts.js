import { FIELD_DEFAULTS } from "@ramen-log/domain/records/fields";
import { eatenNow } from "@ramen-log/domain/records/localTime";

import { TOPICS } from "@/database/topics";

const draftFromRow = ({ id, origin, content, base, created_at: createdAt }) => ({
  id,
  origin,
  content: JSON.parse(content),
  base: JSON.parse(base),
  createdAt,
});

export const findDraft = async (db, id) =>
  (await db.query("SELECT * FROM drafts WHERE id = ?", [id])).map(draftFromRow)[0] ?? null;

// `origin` is "camera", "library", "blank" or "edit". `content` holds any of a record's fields.
export const addDraft = async (tx, { id, origin, content, base = null }) => {
  const whole = { ...FIELD_DEFAULTS, shopName: "", stars: null, soupType: null, ...eatenNow() };
  await tx.query("INSERT INTO drafts VALUES (?, ?, ?, ?, ?)", [
    id,
    origin,
    JSON.stringify({ ...whole, ...content }),
    base && JSON.stringify(base),
    new Date().toISOString(),
  ]);
  tx.announce(TOPICS.drafts);
};

// Does nothing once the draft has been saved or discarded.
export const changeDraft = async (tx, id, changes) => {
  const draft = await findDraft(tx, id);
  if (!draft) return;
  await tx.query("UPDATE drafts SET content = ? WHERE id = ?", [
    JSON.stringify({ ...draft.content, ...changes }),
    id,
  ]);
  tx.announce(TOPICS.drafts);
};
