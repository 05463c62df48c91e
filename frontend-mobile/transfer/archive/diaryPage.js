import { LIMITS, SEARCHED_FIELDS } from "@ramen-log/domain/records/fields";
import { localDayOf } from "@ramen-log/domain/records/localTime";
import difference from "lodash/difference";
import escape from "lodash/escape";
import groupBy from "lodash/groupBy";

import { PALETTES } from "@/constants/colors";

const OTHER_TEXTS = difference(SEARCHED_FIELDS, ["shopName", "soupType", "soupTags", "memo"]);

const colorsOf = ({ page, card, text, muted, divider, star, error }) =>
  Object.entries({ page, card, text, muted, divider, star, error })
    .map(([name, color]) => `--${name}: ${color};`)
    .join(" ");

const STYLE = `
:root { color-scheme: light dark; ${colorsOf(PALETTES.light)} }
@media (prefers-color-scheme: dark) { :root { ${colorsOf(PALETTES.dark)} } }
body { max-width: 1040px; margin: 0 auto; padding: 16px; font: 15px/1.5 system-ui, sans-serif; color: var(--text); background: var(--page); }
h1, h3, p { margin: 0; overflow-wrap: anywhere; }
h2 { margin: 32px 0 12px; }
a { color: inherit; }
nav a { display: inline-block; padding: 12px 16px 12px 0; }
section { display: grid; grid-template-columns: repeat(auto-fill, minmax(260px, 1fr)); gap: 16px; }
article { border: 1px solid var(--divider); border-radius: 6px; overflow: hidden; background: var(--card); break-inside: avoid; }
article div { padding: 12px; }
img { display: block; width: 100%; aspect-ratio: 4 / 3; }
.muted { color: var(--muted); font-size: 13px; font-weight: 400; }
.stars { color: var(--star); }
.heart { color: var(--error); }
.memo { margin-top: 8px; white-space: pre-wrap; }
`;

const paragraph = (text, className = "") =>
  text ? `<p class="${className}">${escape(text)}</p>` : "";

const symbol = (className, label, text) =>
  `<span class="${className}" role="img" aria-label="${escape(label)}">${text}</span>`;

const pictureOf = ({ photo, thumbnail, shopName }) => {
  const path = photo ?? thumbnail;
  if (!path) return "";
  const address = escape(path.split("/").map(encodeURIComponent).join("/"));
  return `<a href="${address}"><img src="${address}" alt="${escape(shopName)}" loading="lazy"></a>`;
};

const cardOf = (bowl, words) => {
  const stars = "★".repeat(bowl.stars).padEnd(LIMITS.stars, "☆");
  const heart = bowl.isFavorite ? symbol("heart", words.favourite, "♥") : "";
  const soup = bowl.soupType === "other" ? [] : [words.soup(bowl.soupType)];
  return [
    `<article>${pictureOf(bowl)}<div>`,
    paragraph(words.moment(bowl), "muted"),
    `<h3>${escape(bowl.shopName)}</h3>`,
    ...OTHER_TEXTS.map((field) => paragraph(bowl[field])),
    `<p>${symbol("stars", words.stars(bowl.stars), stars)} ${heart}</p>`,
    paragraph([...soup, ...bowl.soupTags].join(" · "), "muted"),
    paragraph(words.town(bowl), "muted"),
    paragraph(bowl.memo, "memo"),
    "</div></article>\n",
  ].join("");
};

// The diary as one page, newest first. It has no script, and loads only the photos beside it.
export function* pageLines(bowls, words) {
  const byMonth = groupBy(bowls, (bowl) => localDayOf(bowl).slice(0, 7));
  const months = Object.keys(byMonth).sort().reverse();
  const yearLinks = months
    .filter((month, at) => !months[at - 1]?.startsWith(month.slice(0, 4)))
    .map((month) => `<a href="#${month}">${month.slice(0, 4)}</a>`);
  yield `<!doctype html>
<html lang="${words.language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="script-src 'none'">
<title>${escape(words.title)}</title>
<style>${STYLE}</style>
<h1>${escape(words.title)}</h1>
${paragraph(words.bowls(bowls.length), "muted")}
<nav>${yearLinks.length > 1 ? yearLinks.join("") : ""}</nav>
`;
  for (const month of months) {
    const count = `<span class="muted">${escape(words.bowls(byMonth[month].length))}</span>`;
    yield `<h2 id="${month}">${escape(words.month(month))} ${count}</h2>\n<section>\n`;
    for (const bowl of byMonth[month].reverse()) yield cardOf(bowl, words);
    yield "</section>\n";
  }
}
