import { FIELD_GROUPS, tidyContent } from "@ramen-log/domain/records/fields";
import { checkTimestamp, findContentProblems, isUuid } from "@ramen-log/domain/records/validation";
import { deletionMarker, stampEveryField } from "@ramen-log/domain/records/versions";

const isAbsent = (value) => value === undefined || value === null;
const isObject = (value) => typeof value === "object" && value !== null && !Array.isArray(value);

// The app sends this form, and writing a date out costs far more than recognising one.
const STORED_FORM = /^.{10}T([01]\d|2[0-3]):\d\d:\d\d\.\d{3}Z$/;
const inUtc = (time) => (STORED_FORM.test(time) ? time : new Date(time).toISOString());

// A record's stamps are mostly one and the same, so each distinct one is read once.
const createStampReader = (problems, latestAllowed) => {
  const known = new Map();
  return (field, timestamp) => {
    if (!known.has(timestamp)) {
      const code = checkTimestamp(timestamp);
      if (code) problems.push({ field, code });
      const isTooLate = code || Date.parse(timestamp) > latestAllowed;
      known.set(timestamp, inUtc(isTooLate ? latestAllowed : timestamp));
    }
    return known.get(timestamp);
  };
};

// A group that `editedAt` leaves out has not been edited since the record was created.
const readStamps = (input, readStamp) => {
  const sentAt = readStamp("updatedAt", input.updatedAt);
  const createdAt = isAbsent(input.createdAt) ? sentAt : readStamp("createdAt", input.createdAt);
  const stamps = { createdAt, updatedAt: sentAt, deletedAt: null, editedAt: {} };
  if (Object.keys(input.editedAt ?? {}).length === 0) {
    return { ...stamps, editedAt: stampEveryField(sentAt) };
  }

  for (const group of FIELD_GROUPS) {
    const sent = group.map((field) => input.editedAt[field]).filter((each) => !isAbsent(each));
    const latest = sent
      .map((each) => readStamp("editedAt", each))
      .sort()
      .at(-1);
    const stamp = latest ?? createdAt;
    for (const field of group) stamps.editedAt[field] = stamp;
    if (stamp > stamps.updatedAt) stamps.updatedAt = stamp;
  }
  return stamps;
};

export const findIdProblem = (input) => {
  if (isAbsent(input?.id)) return { field: "id", code: "required" };
  return isUuid(input.id) ? null : { field: "id", code: "invalid" };
};

// Gives {record} as it would be stored, or {problem: {field, code}}. Unknown fields are dropped,
// and stamps after `latestAllowed` (in ms) are brought back to it.
export const readIncomingRecord = (input, latestAllowed) => {
  const problems = [];
  const readStamp = createStampReader(problems, latestAllowed);
  if (!isAbsent(input.deletedAt)) {
    const record = deletionMarker(input.id, readStamp("deletedAt", input.deletedAt));
    return problems.length > 0 ? { problem: problems[0] } : { record };
  }
  if (!isAbsent(input.editedAt) && !isObject(input.editedAt)) {
    return { problem: { field: "editedAt", code: "invalid" } };
  }

  const content = tidyContent(input);
  problems.push(...findContentProblems(content));
  const stamps = readStamps(input, readStamp);
  if (problems.length > 0) return { problem: problems[0] };

  // An offset can carry a time in the first or last year out of the range that devices accept.
  const eatenAt = inUtc(content.eatenAt);
  const code = eatenAt === content.eatenAt ? null : checkTimestamp(eatenAt);
  if (code) return { problem: { field: "eatenAt", code } };
  return { record: { id: input.id, ...content, eatenAt, ...stamps } };
};
