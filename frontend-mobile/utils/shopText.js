import { t } from "@/constants/i18n";

export const distanceText = (metres) => {
  if (metres < 995) return `${Math.max(Math.round(metres / 10), 1) * 10} m`;
  const kilometres = Number((metres / 1000).toFixed(metres < 10_000 ? 1 : 0));
  return `${kilometres.toLocaleString("en")} km`;
};

export const visitsText = (count) => t("shop.visitCount", { count });
