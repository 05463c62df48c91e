import { markMatches } from "@ramen-log/domain/text/excerpt";
import { findMatches } from "@ramen-log/domain/text/highlight";
import partition from "lodash/partition";

const TAG_GAP = { text: " · ", isMatch: false };

export const markedRuns = (text, words) => markMatches(text, findMatches(text, words));

export const hasMatch = (runs) => runs.some(({ isMatch }) => isMatch);

// Each tag is matched alone. Those that match come first, so that a short line shows them.
export const markedTags = (tags, words) =>
  partition(
    tags.map((tag) => markedRuns(tag, words)),
    hasMatch,
  )
    .flat()
    .flatMap((runs, index) => (index > 0 ? [TAG_GAP, ...runs] : runs));
