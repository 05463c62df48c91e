import { CONTENT_FIELDS } from "@ramen-log/domain/records/fields";
import { localDayOf } from "@ramen-log/domain/records/localTime";
import { nameKey } from "@ramen-log/domain/text/fold";

import { AMONG_IDS, columnOf, readRows, selectJsonRows } from "@/database/jsonRows";
import { findTowns } from "@/database/searchTowns";
import { addToIndex, removeFromIndex } from "@/database/searchWrites";
import { TOPICS } from "@/database/topics";

const RECORD_NAMES = ["id", ...CONTENT_FIELDS, "createdAt", "updatedAt", "deletedAt", "editedAt"];
const NAMES = [...RECORD_NAMES, "rowId", "syncState", "town"];
const WRITTEN_NAMES = [...NAMES, "shopKey", "localDay", "areaMarks"];

// Filling in an object that has all its properties is quicker than adding them one by one.
const BLANK_ROW = Object.fromEntries([...WRITTEN_NAMES, "areaEntries"].map((name) => [name, null]));

// Row ids are eaten_at in seconds, times this, plus a turn among the bowls of that second.
const ROW_IDS_PER_SECOND = 2 ** 18;

// edited_at is empty for a record with no `editedAt`.
const select = async (db, names, clauses, params) => {
  const bowls = await readRows(db, names, `SELECT bowls.* FROM bowls ${clauses}`, params);
  for (const bowl of bowls) bowl.editedAt = bowl.editedAt ? JSON.parse(bowl.editedAt) : undefined;
  return bowls;
};

// Whole bowls. `db` is the journal or a transaction; `clauses` is all that follows "FROM bowls".
export const selectBowls = (db, clauses, params) => select(db, NAMES, clauses, params);

// Deleted bowls that still wait to be sent are included.
export const selectBowlsById = (db, ids) =>
  selectBowls(db, `WHERE ${AMONG_IDS}`, [JSON.stringify(ids)]);

// The same, with nothing that belongs to this journal alone.
export const selectRecordsById = (db, ids) =>
  select(db, RECORD_NAMES, `WHERE ${AMONG_IDS}`, [JSON.stringify(ids)]);

const firstRowIdOf = (bowl) => Math.floor(Date.parse(bowl.eatenAt) / 1000) * ROW_IDS_PER_SECOND;

// A bowl keeps its row id while its second stays the same, so an edit never reorders a list.
const chooseRowIds = async (tx, bowls, replaced) => {
  const held = new Map(replaced.map(({ id, rowId }) => [id, rowId]));
  const firsts = bowls.map(firstRowIdOf);
  const taken = await tx.query(
    `SELECT value AS first, (SELECT max(row_id) FROM bowls
       WHERE row_id BETWEEN value AND value + ${ROW_IDS_PER_SECOND - 1}) AS last
     FROM json_each(?) WHERE last IS NOT NULL`,
    [JSON.stringify([...new Set(firsts)])],
  );
  const nextFree = new Map(taken.map(({ first, last }) => [first, last + 1]));
  return firsts.map((first, at) => {
    const rowId = held.get(bowls[at].id);
    if (rowId >= first && rowId < first + ROW_IDS_PER_SECOND) return rowId;
    const next = nextFree.get(first) ?? first;
    nextFree.set(first, next + 1);
    return next;
  });
};

const INSERT_BOWLS = `INSERT OR REPLACE INTO bowls (${WRITTEN_NAMES.map(columnOf).join(", ")})
  ${selectJsonRows(WRITTEN_NAMES.length)}`;

// The one way in which a bowl's content is written. Each bowl is a whole record with a syncState.
export const writeBowls = async (tx, bowls) => {
  const replaced = await tx.query(`SELECT id, row_id AS rowId FROM bowls WHERE ${AMONG_IDS}`, [
    JSON.stringify(bowls.map(({ id }) => id)),
  ]);
  const rowIds = await chooseRowIds(tx, bowls, replaced);
  const towns = await findTowns(tx, bowls);
  const placed = bowls.map((bowl, at) =>
    Object.assign({ ...BLANK_ROW }, bowl, towns[at], {
      rowId: rowIds[at],
      editedAt: bowl.editedAt ?? "",
      shopKey: nameKey(bowl.shopName),
      localDay: localDayOf(bowl),
    }),
  );
  const rows = placed.map((bowl) => WRITTEN_NAMES.map((name) => bowl[name]));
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
  const erased = await tx.query(`DELETE FROM bowls WHERE ${AMONG_IDS} RETURNING row_id AS rowId`, [
    JSON.stringify(ids),
  ]);
  await removeFromIndex(tx, erased);
  tx.announce(TOPICS.bowls);
};
