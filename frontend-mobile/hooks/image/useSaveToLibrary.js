import { t } from "@/constants/i18n";
import { useAccount } from "@/contexts/AccountContext";
import { saveToLibrary } from "@/device/photoLibrary";
import { showError, showNotice } from "@/hooks/store/useNoticeStore";

// Gives a function of the photo's key, which tells the user how it went.
export const useSaveToLibrary = () => {
  const { photos } = useAccount();
  return async (photoKey) => {
    try {
      await saveToLibrary(await photos.uriOf(photoKey, "photo"));
      showNotice({ text: t("photo.savedToLibrary") });
    } catch (error) {
      showError(error, "photo");
    }
  };
};
