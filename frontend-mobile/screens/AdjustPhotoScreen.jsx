import isMatch from "lodash/isMatch";

import { DarkPage } from "@/components/photo/DarkPage";
import { PhotoAdjuster } from "@/components/photo/PhotoAdjuster";
import { t } from "@/constants/i18n";
import { useAccount } from "@/contexts/AccountContext";
import { findDraft } from "@/database/drafts";
import { findRecipe } from "@/database/photoRecipes";
import { useSoleTask } from "@/hooks/image/useSoleTask";
import { useJournalQuery } from "@/hooks/queries/useJournalQuery";
import { showError } from "@/hooks/store/useNoticeStore";

export default function AdjustPhotoScreen({ route, navigation }) {
  const { draftId } = route.params;
  const { photos } = useAccount();
  const { run, isBusy } = useSoleTask((error) => showError(error, "photo"));
  // Read once for each visit, under no topic: the screen's own change must not restart it.
  const { data: recipe } = useJournalQuery(
    [route.key],
    async (journal) => findRecipe(journal, (await findDraft(journal, draftId)).content.photoKey),
    { gcTime: 0 },
  );

  const handleDone = (choices) =>
    run(async () => {
      if (!isMatch(recipe, choices)) await photos.adjust(draftId, { ...recipe, ...choices });
      if (navigation.isFocused()) navigation.goBack();
    });

  return (
    <DarkPage title={t("photo.adjustTitle")}>
      {recipe && <PhotoAdjuster recipe={recipe} isBusy={isBusy} onDone={handleDone} />}
    </DarkPage>
  );
}
