const KANJI = "[\\u4e00-\\u9fff]";
const LETTER = "[0-9a-zあ-ゖー々\\u4e00-\\u9fff]";
// After a kana with a vowel, ー is that vowel and no hyphen.
const JOINER = `(?:['./・]|ー(?<![あ-をゔー].))(?<=${LETTER}.)(?=${LETTER})(?!(?<=\\d.)\\d)`;
// After kana, a folded ヶ is known from a plain け only by what follows: ひばりヶ丘, but つけ麺.
export const LANDFORMS = "丘岡原崎谷浦浜峰";
const KE_AFTER_KANA = `け(?<=[あ-ゖ].)(?=[${LANDFORMS}])`;
const VARIANT = new RegExp(
  `[々ゝゞ]|ゔ[あいえお]?|[けっ之乃](?<=${KANJI}.)(?=${KANJI})|${KE_AFTER_KANA}|${JOINER}`,
  "g",
);
const USUAL = {
  け: "が",
  っ: "つ",
  之: "の",
  乃: "の",
  ゔあ: "ば",
  ゔい: "び",
  ゔ: "ぶ",
  ゔえ: "べ",
  ゔお: "ぼ",
};
const REPEATABLE = new RegExp(`[あ-ゖ]|${KANJI}`);

const usualFor = (variant, at, text) => {
  if (!"々ゝゞ".includes(variant)) return USUAL[variant] ?? "";
  if (at === 0 || !REPEATABLE.test(text[at - 1])) return variant;
  return variant === "ゞ" ? `${text[at - 1]}\u3099`.normalize("NFC")[0] : text[at - 1];
};

// Each is what String.replace takes. They look at a character's neighbours, so unlike folding they
// can hide text, and what they give is searched beside the folded text and never in its place.
export const LOOSENING = [VARIANT, usualFor];
export const CLOSING_GAPS = [/\s+/g, () => ""];

// Folded text as people are apt to type it: lulu's is lulus, 霞け丘 is 霞が丘 and 寿々 is 寿寿.
export const loosen = (text) => text.replace(...LOOSENING);

// A name may be typed without its spaces too.
export const loosenName = (text) => loosen(text.replace(...CLOSING_GAPS));
