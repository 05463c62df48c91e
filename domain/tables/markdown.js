const RULE_CELL = /^:?-+:?$/;
const ADDRESS = String.raw`\(((?:[^()\s]|\([^()\s]*\))*)(?:\s[^()]*)?\)`;
const IMAGE = new RegExp(String.raw`!\[[^[\]]*\]${ADDRESS}|<img [^<>]*src="([^"]*)"[^<>]*>`, "g");
const LINK = new RegExp(String.raw`\[([^[\]]*)\]${ADDRESS}`, "g");
const ESCAPE = /\\([\\|*_[\]#<>&])|&#(\d+|x[\da-f]+);|&([a-z]+);/gi;
const NAMED_CHARACTERS = new Map(
  Object.entries({ amp: "&", lt: "<", gt: ">", quot: '"', apos: "'", nbsp: " ", vert: "|" }),
);
const LAST_CODE_POINT = 0x10ffff;

const cellsOf = (line) =>
  line
    .trim()
    .replace(/^\||(?<!\\)\|$/g, "")
    .split(/(?<!\\)\|/)
    .map((cell) => cell.replace(IMAGE, "$1$2 ").trim());

export const isRule = (line) =>
  line.includes("|") && cellsOf(line).every((cell) => RULE_CELL.test(cell));

const unescaped = (text) =>
  text.replace(ESCAPE, (escape, character, number, name) => {
    if (!number) return character ?? NAMED_CHARACTERS.get(name) ?? escape;
    const code = Number(`0${number}`);
    return code > 0 && code <= LAST_CODE_POINT ? String.fromCodePoint(code) : escape;
  });

const plainText = (cell) =>
  unescaped(
    cell
      .replace(LINK, "$1")
      .replace(/\*\*([^*]+)\*\*/g, "$1")
      .replace(/ ?<br ?\/?> ?/gi, "\n"),
  );

const linksOf = (cell = "") =>
  Array.from(cell.matchAll(LINK), (link) => unescaped(link[2])).join(" ");

// A link's text stays in its cell, and its address gets a column of its own.
const withLinkColumns = ([header, ...rows]) => {
  const width = header.cells.length;
  const linked = [...header.cells.keys()].filter((at) =>
    rows.some((row) => linksOf(row.cells[at])),
  );
  const widen = ({ line, cells }, linkCellOf) => ({
    line,
    cells: [
      ...Array.from({ length: width }, (_, at) => plainText(cells[at] ?? "")),
      ...linked.map((at) => linkCellOf(cells[at])),
      ...cells.slice(width),
    ],
  });
  return [
    widen(header, (heading) => `${plainText(heading)} URL`),
    ...rows.map((row) => widen(row, linksOf)),
  ];
};

// Each table as rows of {line, cells}, with its header first. Text around the tables is ignored.
export const markdownTables = (lines) => {
  const tables = [];
  let isInTable = false;
  lines.forEach((text, index) => {
    isInTable &&= text.includes("|");
    if (!text.includes("|") || isRule(text)) return;
    const row = { line: index + 1, cells: cellsOf(text) };
    // Inside a table, a row of dashes is an empty row or a dividing line.
    if (!isInTable && isRule(lines[index + 1] ?? "")) {
      tables.push([]);
      isInTable = true;
    }
    tables.at(-1)?.push(row);
  });
  return tables.map(withLinkColumns);
};
