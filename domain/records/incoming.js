// Reads a record that comes from outside, in the form that docs/api.md describes.
import { FIELD_GROUPS, FIELDS, THREE_WAY_FIELDS, tidyContent } from "./fields.js";
import { cutToFit, isTooLong } from "./lineage.js";
import { checkTimestamp, findContentProblems, isUuid } from "./validation.js";
import { deletionMarker, earlier, later, mapFields, restamp, stampOf } from "./versions.js";

const isAbsent = (value) => value === undefined || value === null;
const isObject = (value) => typeof value === "object" && !Array.isArray(value);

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

// The stamps that may differ from the `updatedAt` that was sent.
const readStamps = (input, { createdAt, updatedAt }, stored, readStamp) => {
  const hasStamps = Object.keys(input.editedAt ?? {}).length > 0;
  const stampOfGroup = (group) => {
    if (group.every((field) => input[field] === undefined)) {
      return stored ? stampOf(stored, group[0]) : earlier(createdAt, updatedAt);
    }
    if (!hasStamps) return null;
    const sent = group.map((field) => input.editedAt[field]).filter((each) => !isAbsent(each));
    // A group that `editedAt` leaves out has not been edited since the record was created.
    if (sent.length === 0) return createdAt;
    return sent.map((each) => readStamp("editedAt", each)).reduce(later);
  };

  const stamps = {};
  for (const group of FIELD_GROUPS) {
    const stamp = stampOfGroup(group);
    if (stamp) for (const field of group) stamps[field] = stamp;
  }
  return stamps;
};

const readBasedOn = ({ basedOn }, readStamp) =>
  mapFields(
    THREE_WAY_FIELDS.filter((field) => !isAbsent(basedOn[field])),
    (field) => readStamp("basedOn", basedOn[field]),
  );

const isVersion = (version, { type, check }) =>
  typeof version?.stamp === "string" &&
  (type === "list" ? !check(version.value) : version.value === undefined);

const isLine = (line, rules) =>
  Array.isArray(line) &&
  line.every((version) => isVersion(version, rules)) &&
  !isTooLong(line.map(({ stamp, value }) => ({ stamp, value })));

const readReplaced = ({ replaced }, readStamp, problems) => {
  const fields = THREE_WAY_FIELDS.filter((field) => !isAbsent(replaced[field]));
  if (!fields.every((field) => isLine(replaced[field], FIELDS[field]))) {
    problems.push({ field: "replaced", code: "invalid" });
    return null;
  }
  const readVersion = ({ stamp, value }) => ({ stamp: readStamp("replaced", stamp), value });
  return mapFields(fields, (field) => cutToFit(replaced[field].map(readVersion)));
};

export const findIdProblem = (input) => {
  if (isAbsent(input?.id)) return { field: "id", code: "required" };
  return isUuid(input.id) ? null : { field: "id", code: "invalid" };
};

// Gives {record, basedOn}, or {problem: {field, code}}. A field that `input` leaves out is as in
// the `stored` record, or has its default. Unknown fields are dropped, and stamps after
// `latestAllowed` (in ms) are brought back to it.
export const readRecord = (input, { stored, latestAllowed = Date.now() } = {}) => {
  const problems = [];
  const readStamp = createStampReader(problems, latestAllowed);
  if (!isAbsent(input.deletedAt)) {
    const record = deletionMarker(input.id, readStamp("deletedAt", input.deletedAt));
    return problems.length > 0 ? { problem: problems[0] } : { record };
  }
  const field = ["editedAt", "basedOn", "replaced"].find((name) => !isObject(input[name] ?? null));
  if (field) return { problem: { field, code: "invalid" } };

  const content = tidyContent(stored ? { ...stored, ...input } : input);
  problems.push(...findContentProblems(content));
  const updatedAt = readStamp("updatedAt", input.updatedAt);
  const createdAt = isAbsent(input.createdAt) ? updatedAt : readStamp("createdAt", input.createdAt);
  const stamps = readStamps(input, { createdAt, updatedAt }, stored, readStamp);
  const basedOn = input.basedOn && readBasedOn(input, readStamp);
  // A client that does not merge may send back a pulled `replaced` beside a new value.
  const replaced = basedOn && input.replaced && readReplaced(input, readStamp, problems);
  if (problems.length > 0) return { problem: problems[0] };

  // An offset can carry a time in the first or last year out of the range that devices accept.
  const eatenAt = inUtc(content.eatenAt);
  const code = eatenAt === content.eatenAt ? null : checkTimestamp(eatenAt);
  if (code) return { problem: { field: "eatenAt", code } };
  const record = { id: input.id, ...content, eatenAt, createdAt, updatedAt, deletedAt: null };
  if (replaced) record.replaced = replaced;
  return { record: Object.keys(stamps).length > 0 ? restamp(record, stamps) : record, basedOn };
};
