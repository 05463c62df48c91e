import { t } from "@/constants/i18n";
import { errorCodeOf } from "@/utils/errors";

// A subject such as "photo" may word its own codes, under "errors" in its locale file.
export const errorText = (error, subject) => {
  const key = `errors.${errorCodeOf(error)}`;
  return t(subject ? `${subject}.${key}` : key, {
    defaults: [{ scope: key }, { scope: "errors.unexpected" }],
  });
};
