import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { ListRow } from "@/components/common/ListRow";
import { FieldError } from "@/components/input/TextField";
import { Sheet } from "@/components/modals/Sheet";
import { t } from "@/constants/i18n";
import { useAccount } from "@/contexts/AccountContext";
import { pickPhotos } from "@/device/photoLibrary";
import { usePhotoExport } from "@/hooks/image/usePhotoExport";
import { useRecipe } from "@/hooks/image/useRecipe";
import { useSoleTask } from "@/hooks/image/useSoleTask";
import { showError, showNotice } from "@/hooks/store/useNoticeStore";
import { errorText } from "@/utils/errorText";

// It stays open while a picked photo is read, so that Save cannot overtake the photo.
export const PhotoSheet = ({ draftId, photoKey, onClose }) => {
  const { photos } = useAccount();
  const navigation = useNavigation();
  const { saveToLibrary } = usePhotoExport();
  const recipe = useRecipe(photoKey);
  const [error, setError] = useState(null);
  const [isReading, setIsReading] = useState(false);
  const { run } = useSoleTask(setError);

  const open = (screen) => {
    onClose();
    navigation.navigate(screen, { draftId });
  };

  const pick = async () => {
    const [picked] = await pickPhotos(1);
    if (!picked) return;
    setError(null);
    setIsReading(true);
    await photos.importOne(picked, { draftId, filter: "none" }).finally(() => setIsReading(false));
    onClose();
  };

  const offerUndo = () =>
    new Promise((resolve) => {
      onClose();
      showNotice({
        text: t("editor.photoRemoved"),
        action: { label: t("bowl.undo"), onPress: () => resolve(true) },
        onEnd: () => resolve(false),
      });
    });

  const rows = [
    recipe && { id: "adjust", icon: "crop-rotate", act: () => open("AdjustPhoto") },
    { id: "take", icon: "camera-outline", act: () => open("Camera") },
    { id: "choose", icon: "image-outline", detail: isReading && t("photo.reading"), act: pick },
    photoKey && {
      id: "saveToLibrary",
      icon: "tray-arrow-down",
      act: () => saveToLibrary(photoKey).then(onClose),
    },
    photoKey && {
      id: "remove",
      icon: "trash-can-outline",
      tone: "error",
      act: () => photos.removeFromDraft(draftId, offerUndo).catch(showError),
    },
  ];

  return (
    <Sheet title={t("photo.title")} onClose={() => isReading || onClose()}>
      <FieldError message={error && errorText(error, "photo")} />
      {rows.filter(Boolean).map(({ id, act, ...row }) => (
        <ListRow
          key={id}
          testID={`photo-${id}`}
          label={t(`photo.${id}`)}
          trailingIcon={null}
          onPress={() => run(act)}
          {...row}
        />
      ))}
    </Sheet>
  );
};
