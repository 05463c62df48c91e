// Screens load this one module when they first need it, so the libraries behind it are no part
// of start-up.
import { loadTowns, townText } from "@ramen-log/domain/geo/towns";
import { eatenNow, localDayOf } from "@ramen-log/domain/records/localTime";

import { language, t } from "@/constants/i18n";
import { createOutgoingFile } from "@/device/sharing";
import { exportDiary } from "@/transfer/archive/exportDiary";
import { eatenMomentText, monthText } from "@/utils/dateText";

export { openImport } from "@/transfer/openImport";

const MIME_TYPE = "application/zip";

const pageWords = async () => {
  const towns = await loadTowns().catch(() => null);
  return {
    language,
    title: t("appName"),
    favourite: t("favourite"),
    bowls: (count) => t("bowlCount", { count }),
    stars: (count) => t("starCount", { count }),
    soup: (soupType) => t(`soups.${soupType}`),
    month: monthText,
    moment: eatenMomentText,
    town: (bowl) => {
      const town = towns?.nearest(bowl);
      return town && townText(town, language);
    },
  };
};

// Gives exportDiary's counts, and the `zip` for saveFile.
export const writeExport = async (account, task) => {
  const words = await pageWords();
  const name = `ramen-log-${localDayOf(eatenNow())}.zip`;
  const { write, finish, discard } = createOutgoingFile(name, MIME_TYPE);
  // At once, because the next export may begin under this name before this one has stopped.
  task.signal.addEventListener("abort", discard);
  try {
    const counts = await exportDiary(account, { write, words }, task);
    return { ...counts, zip: { file: finish(), name, mimeType: MIME_TYPE } };
  } catch (error) {
    if (!task.signal.aborted) discard();
    throw error;
  } finally {
    task.signal.removeEventListener("abort", discard);
  }
};
