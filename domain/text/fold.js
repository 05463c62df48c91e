// Raise this whenever foldText gives a different answer: stored keys and indexes then rebuild.
export const FOLDING_VERSION = 1;

const KATAKANA_TO_HIRAGANA = -0x60;

export const foldText = (text) =>
  text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .normalize("NFC")
    .toLowerCase()
    .replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA));

// Two spellings with one key are one shop, or one tag.
export const nameKey = (name) => foldText(name).replace(/\s+/g, "");
