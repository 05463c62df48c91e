import { hasPosition } from "@ramen-log/domain/geo/distance";
import { saysAtHome } from "@ramen-log/domain/records/atHome";
import { KANJI } from "@ramen-log/domain/search/nameReader";
import { romanise } from "@ramen-log/domain/text/romaji";
import memoize from "lodash/memoize";

import { language, t } from "@/constants/i18n";

const KANA = /[ぁ-ゖァ-ヶ]/;

// The space does not break, so a number keeps its unit.
export const distanceText = (metres) => {
  if (metres < 995) return `${Math.max(Math.round(metres / 10), 1) * 10}\u00a0m`;
  const kilometres = Number((metres / 1000).toFixed(metres < 10_000 ? 1 : 0));
  return `${kilometres.toLocaleString("en")}\u00a0km`;
};

export const visitsText = (count) => t("shop.visitCount", { count });

// Rows ask again at each keystroke of a search.
export const readingText = memoize((reading) => (language === "ja" ? reading : romanise(reading)));

// How a Japanese name sounds, for those who cannot read it. It is empty in Japanese, and for kanji
// whose reading is not known.
export const romajiNameOf = ({ shopName, shopReading }) => {
  if (language === "ja") return "";
  if (KANJI.test(shopName)) return readingText(shopReading ?? "");
  return KANA.test(shopName) ? readingText(shopName) : "";
};

// Where a bowl or a shop is, in words. `town` is "" when none is known.
export const placeText = (place, town) =>
  [
    saysAtHome(place) && t("shop.atHome"),
    town && t("shop.near", { town }),
    hasPosition(place) && place.placeIsApproximate && t("shop.approximate"),
  ]
    .filter(Boolean)
    .join(" · ");

// A link that shows the shop in a maps app: "android", "apple" or "google". An approximate
// position would lead to the wrong door, so the app is asked to look for the name near it.
export const mapsLinkOf = ({ shopName, lat, lng, placeIsApproximate }, app) => {
  const at = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  const name = encodeURIComponent(shopName).replaceAll("(", "%28").replaceAll(")", "%29");
  const links = placeIsApproximate
    ? {
        android: `geo:${at}?q=${name}`,
        apple: `https://maps.apple.com/?q=${name}&sll=${at}`,
        google: `https://www.google.com/maps/search/${name}/@${at},15z`,
      }
    : {
        android: `geo:${at}?q=${at}(${name})`,
        apple: `https://maps.apple.com/?q=${name}&ll=${at}`,
        google: `https://www.google.com/maps/search/?api=1&query=${at}`,
      };
  return links[app];
};
