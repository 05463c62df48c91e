// A record is a bowl's fields with `id`, `createdAt`, `updatedAt`, `deletedAt` and its stamps.
// A field's stamp is the time of its last edit. Most bowls are never edited, so a record has
// `editedAt`, {field: stamp}, only when some stamp differs from `updatedAt`.
import { CONTENT_FIELDS, FIELD_DEFAULTS, FIELD_GROUPS, groupOf } from "./fields.js";

// Every stamp here is in toISOString() form, so stamps compare as text.
export const later = (a, b) => (a > b ? a : b);
export const earlier = (a, b) => (a < b ? a : b);
export const justAfter = (stamp) => new Date(Date.parse(stamp) + 1).toISOString();

export const isSameValue = (a, b) => a === b || JSON.stringify(a) === JSON.stringify(b);

export const usesField = (record, field) => !isSameValue(record[field], FIELD_DEFAULTS[field]);

export const mapFields = (fields, valueOf) =>
  Object.fromEntries(fields.map((field) => [field, valueOf(field)]));

const FIRST_OF_GROUP = mapFields(CONTENT_FIELDS, (field) => groupOf(field)[0]);

export const stampOf = ({ editedAt, createdAt, updatedAt }, field) =>
  editedAt ? (editedAt[FIRST_OF_GROUP[field]] ?? createdAt) : updatedAt;

export const stampsOf = (record) => mapFields(CONTENT_FIELDS, (field) => stampOf(record, field));

// The record with these fields' stamps changed. `updatedAt` rises from `least` to the latest.
export const restamp = (record, stamps, least = record.updatedAt) => {
  const editedAt = { ...stampsOf(record), ...stamps };
  const updatedAt = Object.values(editedAt).reduce(later, least);
  const areAllEqual = Object.values(editedAt).every((stamp) => stamp === updatedAt);
  return { ...record, updatedAt, editedAt: areAllEqual ? undefined : editedAt };
};

export const createRecord = (id, content, now) => ({
  id,
  ...content,
  createdAt: now,
  updatedAt: now,
  deletedAt: null,
});

// All that is kept of a deleted record.
export const deletionMarker = (id, deletedAt) => ({ id, updatedAt: deletedAt, deletedAt });

// For a record that was written before some field existed. The added default is as old as the
// record itself, so it never beats a value.
export const withEveryField = (record) => {
  if (record.deletedAt || CONTENT_FIELDS.every((field) => field in record)) return record;
  const stamps = mapFields(CONTENT_FIELDS, (field) =>
    FIRST_OF_GROUP[field] in record
      ? stampOf(record, field)
      : earlier(record.createdAt, record.updatedAt),
  );
  return restamp({ ...FIELD_DEFAULTS, ...record }, stamps);
};

// Stamps only the groups that differ, and returns the same record when none does.
export const editRecord = (record, content, now) => {
  const changed = FIELD_GROUPS.filter((group) =>
    group.some((field) => !isSameValue(record[field], content[field])),
  ).flat();
  if (changed.length === 0) return record;

  // A slow clock must not make an edit lose to the version that it changed.
  const stamp = later(now, justAfter(record.updatedAt));
  return restamp(
    { ...record, ...mapFields(changed, (field) => content[field]) },
    mapFields(changed, () => stamp),
  );
};

// A device's time as the server's clock showed it: no later than now, and no earlier than `least`.
export const onServerClock = (deviceTime, { skewMs, serverNow }, least = "") =>
  later(least, new Date(Math.min(Date.parse(deviceTime) + skewMs, serverNow)).toISOString());

// More than a measured skew can be wrong by.
const SKEW_ERROR_MS = 60_000;

// An edit that seems older than the version it changed was made on a clock that has been changed
// since. Its time is unknown, and taking it as now lets no earlier deletion beat it.
const editTimeOf = (deviceTime, clock, least) =>
  Date.parse(deviceTime) + clock.skewMs < Date.parse(least) - SKEW_ERROR_MS
    ? later(least, new Date(clock.serverNow).toISOString())
    : onServerClock(deviceTime, clock, least);

// Moves a device's unsent stamps onto the server's clock. `madeAt` holds the device's own time
// for each field edited, and `madeAfter` is the updatedAt of the version they changed. Without
// `madeAfter` the record is new, and its creation is corrected too.
export const correctStamps = (record, { madeAt, madeAfter }, clock) => {
  const createdAt = madeAfter ? record.createdAt : onServerClock(record.createdAt, clock);
  const dated = madeAfter
    ? record
    : { ...record, createdAt, updatedAt: createdAt, editedAt: undefined };
  const edited = Object.keys(madeAt);
  if (edited.length === 0) return dated;
  const least = madeAfter ? justAfter(madeAfter) : createdAt;
  const stamps = mapFields(edited, (field) => editTimeOf(madeAt[field], clock, least));
  return restamp(dated, stamps, least);
};

export const isSameVersion = (a, b) =>
  a.createdAt === b.createdAt &&
  a.updatedAt === b.updatedAt &&
  CONTENT_FIELDS.every(
    (field) => isSameValue(a[field], b[field]) && stampOf(a, field) === stampOf(b, field),
  );

// Between equal stamps the values decide, and a default loses.
const rankOf = (record, group) =>
  stampOf(record, group[0]) +
  JSON.stringify(group.map((field) => [usesField(record, field), record[field]]));

// The last write wins, group by group, so live versions give one result in whatever order they
// meet. A deletion is a write too, but once it is stored it is final.
export const mergeRecords = (stored, incoming) => {
  if (stored.deletedAt) return stored;
  if (incoming.deletedAt) return incoming.deletedAt < stored.updatedAt ? stored : incoming;

  const merged = { ...stored, createdAt: earlier(stored.createdAt, incoming.createdAt) };
  const stamps = {};
  for (const group of FIELD_GROUPS) {
    const winner = rankOf(stored, group) >= rankOf(incoming, group) ? stored : incoming;
    for (const field of group) {
      merged[field] = winner[field];
      stamps[field] = stampOf(winner, field);
    }
  }
  return restamp(merged, stamps, later(stored.updatedAt, incoming.updatedAt));
};
