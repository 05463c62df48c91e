import { LIMITS } from "@ramen-log/domain/records/fields";

import { AppText } from "@/components/themed/AppText";
import { t } from "@/constants/i18n";

// One run of text, not five icons: lists draw many of these.
export const Stars = ({ count, size = 14 }) => (
  <AppText role="img" aria-label={t("starCount", { count })} tone="star" style={{ fontSize: size }}>
    {"★".repeat(count).padEnd(LIMITS.stars, "☆")}
  </AppText>
);
