import { getLocales } from "expo-localization";
import { I18n } from "i18n-js";

import { en } from "@/constants/locales/en";
import { ja } from "@/constants/locales/ja";

const TRANSLATIONS = { en, ja };

const preferred = getLocales().find(({ languageCode }) => languageCode in TRANSLATIONS);

export const language = preferred?.languageCode ?? "en";
// With the region, so that dates are written as the user is used to.
export const languageTag = preferred?.languageTag ?? "en";

const i18n = new I18n(TRANSLATIONS, { locale: language, enableFallback: true });

export const t = (key, options) => i18n.t(key, options);
