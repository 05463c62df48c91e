import { getLocales } from "expo-localization";
import { I18n } from "i18n-js";
import memoize from "lodash/memoize";

import { en } from "@/constants/locales/en";
import { ja } from "@/constants/locales/ja";

const TRANSLATIONS = { en, ja };

const preferred = getLocales().find(({ languageCode }) => languageCode in TRANSLATIONS);

export const language = preferred?.languageCode ?? "en";
// With the region, so that dates are written as the user is used to.
export const languageTag = preferred?.languageTag ?? "en";

const i18n = new I18n(TRANSLATIONS, { locale: language, enableFallback: true });

// A look-up is slow, and lists ask for the same plain texts and counts over and over.
const plainText = memoize((key) => i18n.t(key));
const countText = memoize(
  (key, count) => i18n.t(key, { count }),
  (key, count) => `${key} ${count}`,
);

export const t = (key, options) => {
  if (!options) return plainText(key);
  const isCount = Object.keys(options).join() === "count";
  return isCount ? countText(key, options.count) : i18n.t(key, options);
};
