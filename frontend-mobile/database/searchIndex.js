import { FOLDING_VERSION, foldText, nameKey } from "@ramen-log/domain/text/fold";
import { respell } from "@ramen-log/domain/text/terms";
import { LOOKALIKES, VOCABULARY } from "@ramen-log/domain/text/vocabulary";
import memoize from "lodash/memoize";

import { selectJsonRows } from "@/database/jsonRows";

// A trigram index cannot find a word of one or two characters, so a separator stands on both
// sides of each character: 塩 is indexed as T塩T. Folded text has no capitals to confuse with it.
// Shop names have their own separator, so hits in them are read without touching the others.
export const IN_SHOP = "S";
export const IN_DETAILS = "T";

const RULES = JSON.stringify([FOLDING_VERSION, VOCABULARY, LOOKALIKES]);
const REBUILD_BATCH = 1000;

const separated = (text, separator) =>
  text && `${separator}${Array.from(text).join(separator)}${separator}`;

// No needle holds a line break, so none can match across two fields.
const joinFields = (fields, separator) => separated(fields.filter(Boolean).join("\n"), separator);

const respelledIfDifferent = (folded) => {
  const respelled = respell(folded);
  return respelled === folded ? "" : respelled;
};

// The respelled soup type is its Japanese name, which is on screen and so counts as plain text.
const soupText = memoize((soupType) => `${soupType}\n${respell(soupType)}`);

// Row ids are negated positions: FTS5 reads fastest in rising order, and that is then newest first.
const indexRow = ({ position, shopName, soupType, soupTags, memo }) => {
  const shop = foldText(shopName);
  const details = [...soupTags, memo].map(foldText);
  return [
    -position,
    separated(shop, IN_SHOP) + joinFields([soupText(soupType), ...details], IN_DETAILS),
    separated(respelledIfDifferent(shop), IN_SHOP) +
      joinFields(details.map(respelledIfDifferent), IN_DETAILS),
  ];
};

// The FTS5 expression for rows that hold one of a word's needles, in the shop or in the details.
export const matchAnyNeedle = (needles, separator) => {
  const phrases = needles.map(({ text, isRespelled }) => {
    const phrase = `"${separated(text, separator).replaceAll('"', '""')}"`;
    return isRespelled ? phrase : `folded:${phrase}`;
  });
  return `(${phrases.join(" OR ")})`;
};

export const addToIndex = async (tx, bowls) => {
  if (bowls.length === 0) return;
  // FTS5 writes a new segment each time that a row id falls.
  const rows = bowls.map(indexRow).sort(([a], [b]) => a - b);
  await tx.query(`INSERT INTO bowl_text (rowid, folded, respelled) ${selectJsonRows(3)}`, [
    JSON.stringify(rows),
  ]);
};

export const removeFromIndex = async (tx, bowls) => {
  if (bowls.length === 0) return;
  await tx.query("DELETE FROM bowl_text WHERE rowid IN (SELECT -value FROM json_each(?))", [
    JSON.stringify(bowls.map(({ position }) => position)),
  ]);
};

const rebuildBatch = async (tx, before) => {
  const rows = await tx.query(
    `SELECT position, shop_name AS shopName, soup_type AS soupType, soup_tags AS soupTags, memo,
       deleted_at AS deletedAt
     FROM bowls WHERE position < ? ORDER BY position DESC LIMIT ${REBUILD_BATCH}`,
    [before],
  );
  await tx.query(
    "UPDATE bowls SET shop_key = value ->> 1 FROM json_each(?) WHERE position = value ->> 0",
    [JSON.stringify(rows.map(({ position, shopName }) => [position, nameKey(shopName)]))],
  );
  await addToIndex(
    tx,
    rows
      .filter(({ deletedAt }) => !deletedAt)
      .map((row) => ({ ...row, soupTags: JSON.parse(row.soupTags) })),
  );
  if (rows.length === REBUILD_BATCH) await rebuildBatch(tx, rows[rows.length - 1].position);
};

// Remakes the index and the shop keys if they were made under other rules than today's.
export const refreshIndex = async (journal) => {
  const current = await journal.query("SELECT 1 FROM index_rules WHERE rules = ?", [RULES]);
  if (current.length > 0) return;
  await journal.transaction(async (tx) => {
    await tx.query("INSERT INTO bowl_text (bowl_text) VALUES ('delete-all')");
    await rebuildBatch(tx, Number.MAX_SAFE_INTEGER);
    await tx.query("UPDATE index_rules SET rules = ?", [RULES]);
  });
};
