import { useEffect, useState } from "react";

import { BlankSlate } from "@/components/common/BlankSlate";
import { Page } from "@/components/common/Page";
import { DraftEditor } from "@/components/editor/DraftEditor";
import { t } from "@/constants/i18n";
import { useAccount } from "@/contexts/AccountContext";
import { resumeDraft } from "@/database/draftSteps";
import { errorText } from "@/utils/errorText";

// The draft is read once, and is the form's from then on. A caller that has just made it passes it
// as `draft`, which saves an empty first frame.
export default function EditorScreen({ route }) {
  const { draftId, draft: made, leftAfterSave } = route.params;
  const { journal } = useAccount();
  const [{ draft, problem }, setOpened] = useState({ draft: made });
  const isOpen = draft?.id === draftId;

  useEffect(() => {
    if (isOpen) return;
    journal
      .transaction((tx) => resumeDraft(tx, draftId))
      .then(
        (found) => setOpened(found ? { draft: found } : { problem: t("editor.draftGone") }),
        (error) => setOpened({ problem: errorText(error) }),
      );
  }, [draftId, isOpen, journal]);

  if (isOpen) return <DraftEditor key={draftId} draft={draft} leftAfterSave={leftAfterSave} />;
  return <Page>{problem && <BlankSlate icon="alert-circle-outline" title={problem} />}</Page>;
}
