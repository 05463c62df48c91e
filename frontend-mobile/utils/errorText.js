import { t } from "@/constants/i18n";
import { errorCodeOf } from "@/utils/errors";

// A subject such as "photo" may word its own codes, under "errors" in its locale file.
export const errorText = (error, subject) => {
  if (error?.retryAfterMs) {
    return t("errors.rate_limited_for", { count: Math.ceil(error.retryAfterMs / 60_000) });
  }
  const key = `errors.${errorCodeOf(error)}`;
  return t(subject ? `${subject}.${key}` : key, {
    defaults: [{ scope: key }, { scope: "errors.unexpected" }],
  });
};
