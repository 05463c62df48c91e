import { CONTENT_FIELDS, FIELD_DEFAULTS, FIELD_GROUPS } from "./fields.js";

const BEFORE_ANY_EDIT = new Date(0).toISOString();

// Every stamp here is in toISOString() form, so stamps compare as text.
const later = (a, b) => (a > b ? a : b);
const earlier = (a, b) => (a < b ? a : b);

const groupValue = (record, group) => JSON.stringify(group.map((field) => record[field]));
const groupStamp = (record, group) => group.map((field) => record.editedAt[field]).reduce(later);

export const stampEveryField = (stamp) => {
  const editedAt = {};
  for (const field of CONTENT_FIELDS) editedAt[field] = stamp;
  return editedAt;
};

export const createRecord = (id, content, now) => ({
  id,
  ...content,
  createdAt: now,
  updatedAt: now,
  deletedAt: null,
  editedAt: stampEveryField(now),
});

// Most bowls are never edited, and their stamps would double their size. So where a record is
// stored or sent, an `editedAt` that only repeats `updatedAt` is left out.
export const briefStamps = ({ editedAt, updatedAt }) =>
  editedAt && CONTENT_FIELDS.some((field) => editedAt[field] !== updatedAt) ? editedAt : undefined;

export const briefRecord = (record) => ({ ...record, editedAt: briefStamps(record) });

export const wholeStamps = ({ editedAt, updatedAt }) => editedAt ?? stampEveryField(updatedAt);

// A deletion marker has no stamps.
export const wholeRecord = (record) =>
  record.deletedAt ? record : { ...FIELD_DEFAULTS, ...record, editedAt: wholeStamps(record) };

// Stamps only the groups that differ, and returns the same record when none does.
export const editRecord = (record, content, now) => {
  const changedFields = FIELD_GROUPS.filter(
    (group) => groupValue(record, group) !== groupValue(content, group),
  ).flat();
  if (changedFields.length === 0) return record;

  // A slow clock must not make an edit lose to the version that it changed.
  const stamp = later(now, new Date(Date.parse(record.updatedAt) + 1).toISOString());
  const edited = { ...record, updatedAt: stamp, editedAt: { ...record.editedAt } };
  for (const field of changedFields) {
    edited[field] = content[field];
    edited.editedAt[field] = stamp;
  }
  return edited;
};

// Moves a device's unsent stamps onto the server's clock. `madeAt` holds the device's own time
// for each field edited, and `after` is the updatedAt of the version they changed. Without
// `after` the record is new, and its creation is corrected too.
export const correctStamps = (record, { madeAt, after }, { skewMs, serverNow }) => {
  const least = after ? Date.parse(after) + 1 : -Infinity;
  const corrected = (stamp) =>
    new Date(Math.max(least, Math.min(Date.parse(stamp) + skewMs, serverNow))).toISOString();

  const createdAt = after ? record.createdAt : corrected(record.createdAt);
  const editedAt = after ? { ...record.editedAt } : stampEveryField(createdAt);
  for (const field in madeAt) editedAt[field] = corrected(madeAt[field]);
  return {
    ...record,
    createdAt,
    updatedAt: Object.values(editedAt).reduce(later),
    editedAt,
  };
};

// The record with no say about its photo: whichever photo another version names will win.
export const withoutClaimOnPhoto = (record) => ({
  ...record,
  photoKey: null,
  filter: FIELD_DEFAULTS.filter,
  editedAt: { ...record.editedAt, photoKey: BEFORE_ANY_EDIT, filter: BEFORE_ANY_EDIT },
});

export const isSameVersion = (a, b) =>
  a.createdAt === b.createdAt &&
  a.updatedAt === b.updatedAt &&
  CONTENT_FIELDS.every(
    (field) =>
      a.editedAt[field] === b.editedAt[field] &&
      (a[field] === b[field] || JSON.stringify(a[field]) === JSON.stringify(b[field])),
  );

// All that is kept of a deleted record.
export const deletionMarker = (id, deletedAt) => ({ id, updatedAt: deletedAt, deletedAt });

// The result is the same in whatever order versions meet. A deletion beats every edit.
export const mergeRecords = (a, b) => {
  if (a.deletedAt || b.deletedAt) {
    return deletionMarker(a.id, earlier(a.deletedAt ?? b.deletedAt, b.deletedAt ?? a.deletedAt));
  }
  const merged = {
    ...a,
    createdAt: earlier(a.createdAt, b.createdAt),
    updatedAt: later(a.updatedAt, b.updatedAt),
    editedAt: {},
  };
  for (const group of FIELD_GROUPS) {
    const [stampA, stampB] = [groupStamp(a, group), groupStamp(b, group)];
    const takesA =
      stampA === stampB ? groupValue(a, group) >= groupValue(b, group) : stampA > stampB;
    for (const field of group) {
      merged[field] = takesA ? a[field] : b[field];
      merged.editedAt[field] = later(stampA, stampB);
    }
  }
  return merged;
};
