import { CONTENT_FIELDS, FIELD_DEFAULTS } from "@ramen-log/domain/records/fields";
import { localDayOf, wallClockOf } from "@ramen-log/domain/records/localTime";
import { csvLine } from "@ramen-log/domain/tables/delimited";
import pick from "lodash/pick";

// docs/transfer.md describes all this. Raise the version when an older app would misread an export.
export const FORMAT = { format: "ramen-tasting-log", version: 1 };
export const LIST_FILE = "bowls.json";

const RECORD_FIELDS = ["id", ...CONTENT_FIELDS, "createdAt", "updatedAt", "editedAt"];
const FOLDERS = { photo: "photos", thumbnail: "thumbnails" };
const CSV_FIELDS = [...new Set(["eatenAt", "shopName", "dish", "stars", ...CONTENT_FIELDS])].map(
  (field) => (field === "photoKey" ? "photo" : field),
);

// Short enough for any disk's 255 bytes, and for a path on Windows.
const NAME_CHARACTERS = 40;
const NOT_FOR_FILE_NAMES = /[^\p{L}\p{M}\p{N}'&()!,・-]+/gu;

// Gives pathsOf(bowl), such as {photo: "photos/2026-04-01 麺屋 月影.jpg", thumbnail: ...}.
export const createPhotoNamer = () => {
  const counts = new Map();
  return (bowl) => {
    const shop = bowl.shopName.normalize("NFKC").replace(NOT_FOR_FILE_NAMES, " ").trim();
    const name = `${localDayOf(bowl)} ${[...shop].slice(0, NAME_CHARACTERS).join("")}`.trim();
    // Most disks ignore case.
    const count = (counts.get(name.toUpperCase()) ?? 0) + 1;
    counts.set(name.toUpperCase(), count);
    const fileName = count > 1 ? `${name}_${count}.jpg` : `${name}.jpg`;
    return { photo: `${FOLDERS.photo}/${fileName}`, thumbnail: `${FOLDERS.thumbnail}/${fileName}` };
  };
};

// A bowl as the three lists get it. `paths` are those of its pictures that are in the zip.
export const exportedBowl = (bowl, paths) => ({
  ...pick(bowl, RECORD_FIELDS),
  photo: null,
  thumbnail: null,
  ...paths,
});

// Each list is written as lines, so that none is ever one huge text.
export function* jsonLines(bowls, exportedAt) {
  const head = { ...FORMAT, exportedAt, fields: CONTENT_FIELDS };
  yield `${JSON.stringify(head).slice(0, -1)},"bowls":[\n`;
  for (const bowl of bowls) yield `${JSON.stringify(bowl)}${bowl === bowls.at(-1) ? "" : ","}\n`;
  yield "]}\n";
}

const csvCell = (bowl, field) => {
  const value = bowl[field];
  if (field === "eatenAt") return wallClockOf(bowl).replace("T", " ");
  if (Array.isArray(value)) return value.join(", ");
  return value === FIELD_DEFAULTS[field] ? null : value;
};

export function* csvLines(bowls) {
  // Excel takes a file for UTF-8 only if it starts with this mark.
  yield `\ufeff${csvLine(CSV_FIELDS)}`;
  for (const bowl of bowls) yield csvLine(CSV_FIELDS.map((field) => csvCell(bowl, field)));
}
