import { localDayOf } from "@ramen-log/domain/records/localTime";

import { t } from "@/constants/i18n";
import { useAccount } from "@/contexts/AccountContext";
import { saveToLibrary } from "@/device/photoLibrary";
import { shareFile } from "@/device/sharing";
import { showError, showNotice } from "@/hooks/store/useNoticeStore";

// The ways in which one of the user's photos leaves the app. Each tells the user of a failure.
export const usePhotoExport = () => {
  const { photos } = useAccount();
  const showFailure = (error) => showError(error, "photo");

  const save = async (photoKey) => {
    await saveToLibrary(await photos.uriOf(photoKey, "photo"));
    showNotice({ text: t("photo.savedToLibrary") });
  };

  // The JPEG has no EXIF, so it does not tell where it was taken.
  const share = async (bowl) => {
    const files = await photos.fetch(bowl.photoKey, "photo");
    const file = await files.file(bowl.photoKey, "photo");
    await shareFile({ file, name: `ramen-${localDayOf(bowl)}.jpg`, mimeType: "image/jpeg" });
  };

  return {
    saveToLibrary: (photoKey) => save(photoKey).catch(showFailure),
    share: (bowl) => share(bowl).catch(showFailure),
  };
};
