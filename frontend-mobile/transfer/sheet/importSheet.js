import { localDayOf, wallClockOf } from "@ramen-log/domain/records/localTime";
import { createRecord } from "@ramen-log/domain/records/versions";
import clamp from "lodash/clamp";
import countBy from "lodash/countBy";
import { v5 } from "uuid";

import { selectBowls } from "@/database/bowlRows";
import { findImportTargets } from "@/database/bowls";
import { writeImport } from "@/database/imports";
import { readDiary } from "@/transfer/sheet/readDiary";
import { beginStage } from "@/transfer/tasks";

const ROW_NAMESPACE = "6f1d2c0e-8a4b-4c57-9e31-5b7a0d9c42f8";

// Ids are made from this, so a change here would double the rows of earlier imports. That is why
// it does not use the search's folding.
const mealKeyOf = (bowl) =>
  [wallClockOf(bowl), bowl.shopName, bowl.dish]
    .map((text) =>
      text
        .normalize("NFKC")
        .toLowerCase()
        .replace(/[\s'"‘’“”]/g, ""),
    )
    .join(" ");

// A row has the same id on any device, and after its rating or memo was changed in the sheet.
// Equal rows are told apart by their turn.
const withIds = (rows) => {
  const turns = new Map();
  return rows.map((row) => {
    const key = mealKeyOf(row.content);
    turns.set(key, (turns.get(key) ?? 0) + 1);
    return { ...row, key, id: v5(`${key} ${turns.get(key)}`, ROW_NAMESPACE) };
  });
};

// The rows that the diary does not hold yet, each with the id that it will have.
const findNewRows = async (db, allRows) => {
  const rows = withIds(allRows);
  const targets = await findImportTargets(
    db,
    rows.map(({ id }) => id),
  );
  const unknown = rows.filter(({ id }) => !targets.get(id).bowl);

  // A bowl may also have come another way, as those in an export's own bowls.csv did.
  const targetIds = new Set(Array.from(targets.values(), ({ id }) => id));
  const days = new Set(unknown.map(({ content }) => localDayOf(content)));
  const held = await selectBowls(
    db,
    "WHERE deleted_at IS NULL AND local_day IN (SELECT value FROM json_each(?))",
    [JSON.stringify([...days])],
  );
  const unmatched = countBy(
    held.filter(({ id }) => !targetIds.has(id)),
    mealKeyOf,
  );
  const matchesHeldBowl = ({ key }) => unmatched[key]-- > 0;
  return unknown
    .filter((row) => !matchesHeldBowl(row))
    .map((row) => ({ ...row, id: targets.get(row.id).id }));
};

// A row is stamped as of its meal, so importing it on a second device undoes no edit made since.
const entryOf = ({ id, content, photoName, hasTime }) => {
  const stamp = new Date(clamp(Date.parse(content.eatenAt), 1, Date.now())).toISOString();
  return {
    before: null,
    record: createRecord(id, content, stamp),
    isAdded: true,
    photoName,
    hasTime,
  };
};

// A spreadsheet, as {preview(choices), run(choices, task)}. tableFor(encoding) gives its table.
export const openSheet = ({ journal }, file, tableFor) => {
  const plan = async (db, choices) => {
    const { bowls, skipped, sheet } = readDiary(tableFor(choices.encoding), choices);
    const rows = sheet.needs ? [] : await findNewRows(db, bowls);
    return {
      rows,
      summary: { added: rows.length, known: bowls.length - rows.length, skipped, sheet },
    };
  };

  return {
    preview: async (choices) => {
      const { rows, summary } = await plan(journal, choices);
      return { ...summary, bowls: rows.map(({ id, content }) => ({ id, ...content })) };
    },
    run: (choices, task = {}) =>
      journal.transaction(async (tx) => {
        const { rows, summary } = await plan(tx, choices);
        const step = beginStage(task, "bowls", rows.length);
        return { ...summary, id: await writeImport(tx, file.name, rows.map(entryOf), step) };
      }),
  };
};
