import { checkUuid, required } from "./checks.js";
import { FIELDS } from "./fields.js";

export { checkTimestamp } from "./checks.js";

export const isUuid = (value) => checkUuid(value) === null;

const FIELD_CHECKS = Object.entries(FIELDS).map(([field, row]) => ({
  field,
  check:
    "default" in row
      ? (value) => (value === row.default ? null : row.check(value))
      : required(row.check),
}));

// Takes tidied content. Gives a {field, code} for each field at fault.
export const findContentProblems = (content) => {
  const problems = [];
  for (const { field, check } of FIELD_CHECKS) {
    const code = check(content[field]);
    if (code) problems.push({ field, code });
  }
  if ((content.lat === null) !== (content.lng === null)) {
    problems.push({ field: content.lat === null ? "lat" : "lng", code: "required" });
  }
  return problems;
};
