import pick from "lodash/pick";

import { errorCodeOf } from "@/utils/errors";

const EVENT_FIELDS = [
  "event_id",
  "timestamp",
  "level",
  "platform",
  "release",
  "dist",
  "environment",
  "sdk",
];

// A message of several lines is part of the stack, and Sentry can take its lines for frames.
const codeFrames = ({ stacktrace, value = "" }) =>
  (stacktrace?.frames ?? [])
    .filter(({ filename, lineno }) => filename && lineno && !value.includes(filename))
    .map((frame) => ({
      ...pick(frame, ["function", "lineno", "colno"]),
      filename: `app:///${frame.filename.split(/[?#]/)[0].split("/").pop()}`,
      in_app: true,
    }));

// A Sentry event made anew from the parts that are known to hold nothing of the user's.
// Any library may quote a shop or a memo in an error's message, so messages never leave.
export const privateReport = (event, error) => ({
  ...pick(event, EVENT_FIELDS),
  exception: {
    values: (event.exception?.values ?? []).map((exception) => ({
      type: /^\w*(Error|Exception|Rejection)$/.test(exception.type) ? exception.type : "Error",
      value: errorCodeOf(error),
      mechanism: pick(exception.mechanism, ["type", "handled"]),
      stacktrace: { frames: codeFrames(exception) },
    })),
  },
});
