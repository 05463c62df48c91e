import { LIMITS } from "@ramen-log/domain/records/fields";
import { decimalOf } from "@ramen-log/domain/tables/table";

export const SCALES = [3, 5, 10, 100];

const MARKS = { "◎": 5, 〇: 4, "○": 4, "◯": 4, "⭕": 4, "△": 2, "×": 1, "✕": 1, "✖": 1, "❌": 1 };
const DRAWN_STARS = /^([★*]*)(1⁄2)?(☆*)$/;
const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;
const FRACTION = new RegExp(`^${NUMBER}点?(?:/|outof|of)${NUMBER}(?:点|stars?)?$`);
const PERCENTAGE = new RegExp(`^${NUMBER}%$`);
const AROUND_NUMBER = /^[★☆星]|(stars?|points?|pts?|[★☆つ点])$/g;
// One slip, such as 45 for 4.5, must not change the scale of a long column.
const SHARE_WITHIN_SCALE = 0.9;

const tidy = (cell) =>
  cell
    .normalize("NFKC")
    .toLowerCase()
    .replace(/\s|\ufe0e|\ufe0f/g, "")
    .replace(/[⭐🌟🍜]/gu, "★");

// Gives {value, outOf}, with no `outOf` for a bare number, or null for a cell that is no rating.
const readRating = (text) => {
  if (text === "") return null;
  if (Object.hasOwn(MARKS, text)) return { value: MARKS[text], outOf: LIMITS.stars };
  const [drawn, full, half, empty] = DRAWN_STARS.exec(text) ?? [];
  if (drawn) {
    const value = full.length + (half ? 0.5 : 0);
    return value > 0 ? { value, outOf: empty ? Math.ceil(value) + empty.length : undefined } : null;
  }
  const [fraction, top, bottom = "100"] = FRACTION.exec(text) ?? PERCENTAGE.exec(text) ?? [];
  if (fraction) return { value: decimalOf(top), outOf: decimalOf(bottom) };
  const value = decimalOf(text.replace(AROUND_NUMBER, ""));
  return value > 0 ? { value } : null;
};

// Takes a whole column, because ☆☆☆ is three stars only where no ★ is used.
export const readRatings = (cells) => {
  const texts = cells.map(tidy);
  const usesFullStars = texts.some((text) => text.includes("★"));
  return texts.map((text) => readRating(usesFullStars ? text : text.replaceAll("☆", "★")));
};

// What bare numbers are probably out of, or null if the column has none.
export const guessScale = (heading, ratings) => {
  const given = ratings.filter(Boolean);
  if (given.every(({ outOf }) => outOf !== undefined)) return null;
  const stated = Number(heading.normalize("NFKC").match(/\d+/g)?.at(-1));
  const fits = (scale) =>
    given.filter(({ value, outOf = value }) => outOf <= scale).length >=
    given.length * SHARE_WITHIN_SCALE;
  const usual = SCALES.filter((scale) => scale >= LIMITS.stars);
  return [...(SCALES.includes(stated) ? [stated] : []), ...usual].find(fits) ?? SCALES.at(-1);
};

// Gives {stars, isExact}, or null for no rating or one beyond its scale.
export const starsOf = (rating, scale) => {
  const exact = rating ? (rating.value * LIMITS.stars) / (rating.outOf ?? scale) : NaN;
  if (!(exact <= LIMITS.stars)) return null;
  const stars = Math.max(1, Math.round(exact));
  return { stars, isExact: stars === exact };
};
