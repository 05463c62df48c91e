import isEqual from "lodash/isEqual";
import omit from "lodash/omit";
import pick from "lodash/pick";

const TIME = ["eatenAt", "eatenOffset"];
const PLACE = ["lat", "lng", "placeId"];
// What a draft's content held beside a bowl's fields and `newTag`.
const NOTES = [
  "fix",
  "placeSource",
  "filled",
  "mapCentre",
  "hasChosenShop",
  "isTimeChosen",
  "pickedAt",
  "shotAt",
];
const IMPORT_MS = 1000;

const changedFields = (content, base) =>
  Object.keys(omit(base, NOTES)).filter((field) => !isEqual(content[field], base[field]));

// An edit that lost its place without Remove gets the saved one back.
const evidenceOfEdit = (content, base) => {
  const changed = changedFields(content, base);
  const isPlaceChosen =
    changed.some((field) => PLACE.includes(field)) &&
    (content.lat !== null || content.placeSource === "user");
  return {
    saved: omit(base, NOTES),
    entered: changed.filter((field) => !PLACE.includes(field)),
    placeChoices: isPlaceChosen ? [{ place: pick(content, PLACE) }] : [],
  };
};

const evidenceOfNewBowl = (content, { origin, created_at: createdAt }) => {
  const { fix, placeSource, photoKey, eatenAt } = content;
  const [time, place] = [pick(content, TIME), pick(content, PLACE)];
  // A file with no date was dated at its import. Its position became a fix with no error.
  const isUndated =
    origin === "library" && Math.abs(Date.parse(eatenAt) - Date.parse(createdAt)) < IMPORT_MS;
  const found = fix ?? (!placeSource && place.lat !== null && { ...place, accuracy: 0 });
  const isFromFile = photoKey && found?.accuracy === 0;
  const isEntered = {
    shopName: content.shopName !== "" || content.hasChosenShop,
    soupType: content.soupType !== null,
    soupTags: content.soupTags.length > 0,
    eatenAt: content.isTimeChosen,
  };
  return {
    entered: Object.keys(isEntered).filter((field) => isEntered[field]),
    placeChoices: placeSource === "user" ? [{ place }] : [],
    pick: placeSource === "shop" ? { shopName: content.shopName, ...place } : null,
    photo: { ...(!isUndated && time), ...(isFromFile && pick(found, ["lat", "lng"])) },
    ...(found && !isFromFile && { shots: [time], fixes: [{ ...found, requestedAt: eatenAt }] }),
  };
};

// Each stored draft gets the evidence that gives the values which it has.
const addEvidence = async (tx) => {
  for (const row of await tx.query("SELECT * FROM drafts")) {
    const [content, base] = [JSON.parse(row.content), JSON.parse(row.base)];
    const isEdit = row.origin === "edit";
    const evidence = isEdit ? evidenceOfEdit(content, base) : evidenceOfNewBowl(content, row);
    await tx.query(
      `UPDATE drafts SET bowl_id = ?, content = ?, base = ?, evidence = ?, is_touched = ?,
         changed_at = created_at
       WHERE id = ?`,
      [
        isEdit ? row.id : null,
        JSON.stringify(omit(content, NOTES)),
        base && JSON.stringify(omit(base, NOTES)),
        JSON.stringify({ begun: pick(content, TIME), ...evidence }),
        !base || content.newTag || changedFields(content, base).length > 0 ? 1 : 0,
        row.id,
      ],
    );
  }
};

export const DRAFT_EVIDENCE_SCHEMA = [
  // `bowl_id` is the bowl that a draft edits. A draft that is not `is_touched` is in no list.
  "ALTER TABLE drafts ADD COLUMN bowl_id TEXT",
  "ALTER TABLE drafts ADD COLUMN evidence TEXT NOT NULL DEFAULT '{}'",
  "ALTER TABLE drafts ADD COLUMN is_touched INTEGER NOT NULL DEFAULT 1",
  "ALTER TABLE drafts ADD COLUMN changed_at TEXT NOT NULL DEFAULT ''",
  // A draft's values outlive Save for as long as a fix may still come.
  `CREATE TABLE saved_drafts (
    id TEXT PRIMARY KEY,
    bowl_id TEXT NOT NULL,
    draft_values TEXT NOT NULL,
    saved_at TEXT NOT NULL
  )`,
  "UPDATE drafts SET origin = 'blank' WHERE origin = 'again'",
  addEvidence,
];
