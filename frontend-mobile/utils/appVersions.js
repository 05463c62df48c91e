import zip from "lodash/zip";

const partsOf = (version) => version.split(".").map((part) => parseInt(part, 10));

// As numbers, so that 1.10 follows 1.9. A missing part is 0.
export const isLaterVersion = (version, other) =>
  zip(partsOf(version), partsOf(other))
    .map(([part = 0, otherPart = 0]) => part - otherPart)
    .find((difference) => difference !== 0) > 0;
