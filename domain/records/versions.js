import { CONTENT_FIELDS, FIELD_GROUPS } from "./fields.js";

// Every stamp here is in toISOString() form, so stamps compare as text.
const later = (a, b) => (a > b ? a : b);
const earlier = (a, b) => (a < b ? a : b);

const groupValue = (record, group) => JSON.stringify(group.map((field) => record[field]));
const groupStamp = (record, group) => group.map((field) => record.editedAt[field]).reduce(later);

export const stampEveryField = (stamp) =>
  Object.fromEntries(CONTENT_FIELDS.map((field) => [field, stamp]));

export const createRecord = (id, content, now) => ({
  id,
  ...content,
  createdAt: now,
  updatedAt: now,
  deletedAt: null,
  editedAt: stampEveryField(now),
});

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
