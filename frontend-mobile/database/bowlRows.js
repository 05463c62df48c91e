import { CONTENT_FIELDS } from "@ramen-log/domain/records/fields";
import { localDayOf } from "@ramen-log/domain/records/localTime";
import { briefStamps, wholeStamps } from "@ramen-log/domain/records/versions";
import { nameKey } from "@ramen-log/domain/text/fold";

import { columnOf, readRows, selectJsonRows } from "@/database/jsonRows";
import { addToIndex, removeFromIndex } from "@/database/searchIndex";
import { TOPICS } from "@/database/topics";

const NAMES = [
  "rowId",
  "id",
  ...CONTENT_FIELDS,
  "syncState",
  "createdAt",
  "updatedAt",
  "deletedAt",
  "editedAt",
];
const WRITTEN_COLUMNS = [...NAMES, "shopKey", "localDay"].map((name) => columnOf(name));

// Row ids are eaten_at in seconds, times this, plus a turn among the bowls of that second.
const ROW_IDS_PER_SECOND = 2 ** 18;

// Empty where every stamp is updated_at.
export const stampsCell = (bowl) => briefStamps(bowl) ?? "";

// Whole bowls. `db` is the journal or a transaction; `clauses` is all that follows "FROM bowls".
export const selectBowls = async (db, clauses, params) => {
  const bowls = await readRows(db, NAMES, `SELECT bowls.* FROM bowls ${clauses}`, params);
  for (const bowl of bowls) {
    bowl.editedAt = wholeStamps({ ...bowl, editedAt: JSON.parse(bowl.editedAt || null) });
  }
  return bowls;
};

// Deleted bowls that still wait to be sent are included.
export const selectBowlsById = (db, ids) =>
  selectBowls(db, "WHERE id IN (SELECT value FROM json_each(?))", [JSON.stringify(ids)]);

const firstRowIdOf = (bowl) => Math.floor(Date.parse(bowl.eatenAt) / 1000) * ROW_IDS_PER_SECOND;

// A bowl keeps its row id while its second stays the same, so an edit never reorders a list.
const withRowIds = async (tx, bowls, replaced) => {
  const held = new Map(replaced.map(({ id, rowId }) => [id, rowId]));
  const taken = await tx.query(
    `SELECT value AS first, (SELECT max(row_id) FROM bowls
       WHERE row_id BETWEEN value AND value + ${ROW_IDS_PER_SECOND - 1}) AS last
     FROM json_each(?)`,
    [JSON.stringify([...new Set(bowls.map(firstRowIdOf))])],
  );
  const lastTaken = new Map(taken.map(({ first, last }) => [first, last ?? first - 1]));
  return bowls.map((bowl) => {
    const first = firstRowIdOf(bowl);
    const rowId = held.get(bowl.id);
    if (rowId >= first && rowId < first + ROW_IDS_PER_SECOND) return { ...bowl, rowId };
    lastTaken.set(first, lastTaken.get(first) + 1);
    return { ...bowl, rowId: lastTaken.get(first) };
  });
};

const INSERT_BOWLS = `INSERT OR REPLACE INTO bowls (${WRITTEN_COLUMNS.join(", ")})
  ${selectJsonRows(WRITTEN_COLUMNS.length)}`;

// The one way in which a bowl's content is written. Each bowl is a whole record with a syncState.
export const writeBowls = async (tx, bowls) => {
  const replaced = await tx.query(
    "SELECT id, row_id AS rowId FROM bowls WHERE id IN (SELECT value FROM json_each(?))",
    [JSON.stringify(bowls.map(({ id }) => id))],
  );
  const placed = await withRowIds(tx, bowls, replaced);
  const rows = placed.map((bowl) => [
    ...NAMES.map((name) => (name === "editedAt" ? stampsCell(bowl) : bowl[name])),
    nameKey(bowl.shopName),
    localDayOf(bowl),
  ]);
  await tx.query(INSERT_BOWLS, [JSON.stringify(rows)]);
  await removeFromIndex(tx, replaced);
  await addToIndex(
    tx,
    placed.filter(({ deletedAt }) => !deletedAt),
  );
  tx.announce(TOPICS.bowls);
};

// The one way in which bowls leave the journal for good.
export const eraseBowls = async (tx, ids) => {
  const erased = await tx.query(
    "DELETE FROM bowls WHERE id IN (SELECT value FROM json_each(?)) RETURNING row_id AS rowId",
    [JSON.stringify(ids)],
  );
  await removeFromIndex(tx, erased);
  tx.announce(TOPICS.bowls);
};
