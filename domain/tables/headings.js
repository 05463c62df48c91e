export const headingKey = (heading) =>
  heading
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, "");

// A unit or a hint, as in 緯度（度） or "Rating (1-5)".
const withoutBrackets = (heading) => heading.replace(/[(（[【].*$/s, "");

// `knownHeadings` is {field: "heading, heading"}, best first. The function that this makes takes a
// header's cells, and gives {field: index} for the fields among them.
export const createColumnFinder = (knownHeadings) => {
  const known = Object.entries(knownHeadings).map(([field, headings]) => [
    field,
    headings.split(", ").map(headingKey),
  ]);
  return (headings) => {
    const columns = {};
    for (const spellings of [headings, headings.map(withoutBrackets)]) {
      const taken = Object.values(columns);
      const keys = spellings.map((heading, index) => !taken.includes(index) && headingKey(heading));
      for (const [field, candidates] of known) {
        const found = candidates.find((candidate) => keys.includes(candidate));
        if (found) columns[field] ??= keys.indexOf(found);
      }
    }
    return columns;
  };
};

export const pickFields = (columns, cells) =>
  Object.fromEntries(Object.entries(columns).map(([field, index]) => [field, cells[index]]));
