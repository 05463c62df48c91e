// Stamps say which of two values is later, but not whether its writer had seen the other. So an
// edited record has `replaced`, {field: versions}: what came before the value of a three-way
// field, oldest first. A version is {stamp}, and a list's has its `value` too.
import { FIELDS, THREE_WAY_FIELDS } from "./fields.js";
import { isSameValue, later, stampOf } from "./versions.js";

// As JSON: 40 versions of a memo or a photo, and about 20 of three tags.
const MAX_LINE_LENGTH = 1500;

export const isTooLong = (line) => JSON.stringify(line).length > MAX_LINE_LENGTH;

export const cutToFit = (line) => {
  if (!isTooLong(line)) return line;
  // The opening bracket, and then each version with the comma or bracket after it.
  let room = MAX_LINE_LENGTH - 1;
  return line.slice(
    line.findLastIndex((each) => (room -= JSON.stringify(each).length + 1) < 0) + 1,
  );
};

const versionOf = (record, field) => ({
  stamp: stampOf(record, field),
  ...(FIELDS[field].type === "list" && { value: record[field] }),
});

const lineOf = (record, field) => [...(record.replaced?.[field] ?? []), versionOf(record, field)];

// The server brings a stamp that is slightly ahead back to its clock. If its reply is lost, the
// sender knows that list under another stamp.
const MAX_STAMP_SHIFT_MS = 500;

const shifted = (stamp, ms) => new Date(Date.parse(stamp) + ms).toISOString();

const isSameList = (a, b) => a.length === b.length && a.every((item, at) => item === b[at]);

// Each version of one line is looked for in the other, so a comparison parses nothing.
const includes = (line, { stamp, value }) => {
  if (!value) return line.some((each) => each.stamp === stamp);
  const [from, to] = [shifted(stamp, -MAX_STAMP_SHIFT_MS), shifted(stamp, MAX_STAMP_SHIFT_MS)];
  return line.some(
    (each) => each.stamp >= from && each.stamp <= to && isSameList(each.value, value),
  );
};

// Whether the record's value is the other's, or took its place.
export const hasSeen = (record, other, field) =>
  includes(lineOf(record, field), versionOf(other, field));

const lastSharedVersion = (a, b, field) => {
  const line = lineOf(b, field);
  return lineOf(a, field).findLast((version) => includes(line, version));
};

// The version that both records changed, neither having seen the other's change, if that is known.
export const findFork = (a, b, field) =>
  hasSeen(a, b, field) || hasSeen(b, a, field) ? undefined : lastSharedVersion(a, b, field);

// What an edit to this field of the record replaces.
export const replacedByEdit = (record, field) => cutToFit(lineOf(record, field));

const joinLines = (merged, stored, incoming, field) => {
  const current = versionOf(merged, field);
  const isCurrent = ({ stamp, value }) =>
    stamp === current.stamp && isSameValue(value, current.value);
  if (isCurrent(versionOf(stored, field))) return stored.replaced?.[field] ?? [];
  const [a, b] = [lineOf(stored, field), lineOf(incoming, field)];
  // Between lines that never meet there may be versions that neither lists. Across such a gap,
  // one of those would pass for a fork.
  const start = lastSharedVersion(stored, incoming, field) ? "" : later(a[0].stamp, b[0].stamp);
  return [...a, ...b.filter((version) => !includes(a, version))]
    .filter((version) => version.stamp >= start && !isCurrent(version))
    .sort((one, other) => (one.stamp < other.stamp ? -1 : Number(one.stamp > other.stamp)));
};

// `merged` came of the server's `stored` record and a device's `incoming` one.
export const withLineage = (merged, stored, incoming) => {
  if (!stored.replaced && !incoming.replaced) return merged;
  const lines = THREE_WAY_FIELDS.map((field) => [
    field,
    cutToFit(joinLines(merged, stored, incoming, field)),
  ]).filter(([, line]) => line.length > 0);
  return { ...merged, replaced: lines.length > 0 ? Object.fromEntries(lines) : undefined };
};
