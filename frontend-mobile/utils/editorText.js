import { hasPosition } from "@ramen-log/domain/geo/distance";

import { t } from "@/constants/i18n";

// Phones have no Intl.PluralRules.
const ordinalKind = (number) =>
  (Math.floor(number / 10) % 10 !== 1 && ["", "first", "second", "third"][number % 10]) || "other";

// For a text that says "3rd" in English and only the number in Japanese.
const counted = (number) => ({ number, nth: t(`editor.nth.${ordinalKind(number)}`, { number }) });

// `earlier` is the shop of the visits before this one, or null.
export const visitText = (earlier) =>
  earlier
    ? t("editor.visit", {
        ...counted(earlier.visits + 1),
        stars: t("starCount", { count: earlier.last.stars }),
      })
    : t("editor.firstVisit");

export const savedText = ({ year, number }) => {
  const isThisYear = Number(year) === new Date().getFullYear();
  return t(isThisYear ? "editor.savedThisYear" : "editor.savedInYear", {
    year,
    ...counted(number),
  });
};

// `town` is empty far from any town, and while a browser has not got the table of towns.
export const placeSummary = (place, town) => {
  if (!hasPosition(place)) return t("bowl.noLocation");
  const name = town || t("editor.hasLocation");
  return place.placeIsApproximate ? t("editor.approximate", { place: name }) : name;
};

// Why values that lost a merge wait as an edit. `fields` are their names.
export const conflictText = (fields) =>
  t(`editor.conflict.${fields.length === 1 ? fields[0] : "several"}`);
