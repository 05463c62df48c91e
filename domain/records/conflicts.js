// Two devices changed one field, and neither had seen the other's change.
//
// For each three-way field with an unsent edit, a device keeps a base: {stamp, values}. `stamp`
// is that of the server's value that the edit changed. `values` holds that value, and then each
// that the device may have sent since without getting a reply.
import { FIELDS, groupOf, THREE_WAY_FIELDS } from "./fields.js";
import { findFork, hasSeen, withLineage } from "./lineage.js";
import {
  isSameValue,
  justAfter,
  mapFields,
  mergeRecords,
  restamp,
  stampOf,
  usesField,
} from "./versions.js";

// `basedOn` is {field: stamp}, as a write names them. Gives a field in conflict, if there is one.
export const findConflict = (stored, incoming, basedOn) =>
  THREE_WAY_FIELDS.find((field) => {
    if (isSameValue(stored[field], incoming[field])) return false;
    return basedOn?.[field]
      ? basedOn[field] !== stampOf(stored, field)
      : findFork(stored, incoming, field);
  });

// Tags added or removed on either side all take effect, so there may be too many for a bowl.
export const mergeTags = (base, mine, theirs) =>
  [...new Set([...theirs, ...mine])].filter(
    (tag) => !base.includes(tag) || (mine.includes(tag) && theirs.includes(tag)),
  );

// Nobody knows which of `lists` the other side began with. So a tag counts as added here if any
// of them lacks it, and as removed here if any of them has it.
const commonBase = (lists, mine) =>
  lists.flat().filter((tag) => !mine.includes(tag) || lists.every((list) => list.includes(tag)));

const groupIn = (record, field) => mapFields(groupOf(field), (each) => record[each]);

// Gives the values that are `kept`, and those that are `lost`.
const resolveField = (field, base, { mine, theirs, latest }) => {
  if (hasSeen(theirs, mine, field) && !hasSeen(mine, theirs, field)) {
    return { kept: groupIn(theirs, field) };
  }
  const isNews =
    stampOf(theirs, field) >= base.stamp &&
    ![mine[field], ...base.values].some((value) => isSameValue(value, theirs[field]));
  if (!isNews) return { kept: groupIn(mine, field) };

  const { type, maxCount } = FIELDS[field];
  if (type === "list") {
    const tags = mergeTags(commonBase(base.values, mine[field]), mine[field], theirs[field]);
    return {
      kept: { [field]: tags.slice(0, maxCount) },
      lost: tags.length > maxCount && { [field]: tags.slice(maxCount) },
    };
  }
  const loser = latest[field] === mine[field] ? theirs : mine;
  return { kept: groupIn(latest, field), lost: usesField(loser, field) && groupIn(loser, field) };
};

// A fork is the better base: it shows which uploads arrived, and needs no unsent edit, so it also
// covers an edit that a restored server has forgotten.
const baseOf = (field, mine, theirs, noted) => {
  const fork = findFork(mine, theirs, field);
  if (!fork) return noted;
  return { stamp: fork.stamp, values: fork.value ? [fork.value] : (noted?.values ?? []) };
};

// Merges the server's version into the device's. Gives the `merged` record, the `bases`
// with which to send it, and the values that were `lost` and should be offered to the user.
export const mergeThreeWays = (mine, theirs, oldBases) => {
  const latest = mergeRecords(mine, theirs);
  const outcome = { merged: latest, bases: {}, lost: {} };
  for (const field of THREE_WAY_FIELDS) {
    const base = baseOf(field, mine, theirs, oldBases[field]);
    if (!base) continue;
    const { kept, lost } = resolveField(field, base, { mine, theirs, latest });
    Object.assign(outcome.lost, lost);
    if (!isSameValue(kept[field], latest[field])) {
      const stamps = mapFields(groupOf(field), () => justAfter(stampOf(latest, field)));
      outcome.merged = restamp({ ...outcome.merged, ...kept }, stamps);
    }
    const stamp = stampOf(theirs, field);
    if (stamp === base.stamp) outcome.bases[field] = base;
    else if (!isSameValue(kept[field], theirs[field])) {
      outcome.bases[field] = { stamp, values: [theirs[field]] };
    }
  }
  return { ...outcome, merged: withLineage(outcome.merged, theirs, mine) };
};
