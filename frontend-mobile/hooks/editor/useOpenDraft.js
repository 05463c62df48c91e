import { useEffect, useState } from "react";

import { useAccount } from "@/contexts/AccountContext";
import { findDraft } from "@/database/drafts";
import { TOPICS } from "@/database/topics";

const isSamePhoto = (a, b) =>
  a?.id === b.id &&
  a.content.photoKey === b.content.photoKey &&
  a.content.shotAt === b.content.shotAt;

// The draft as it was opened, renewed only when its photo changes: the rest is the form's from then on.
// It outlives its row, so the editor stays on screen while it fades out after Save.
// A caller that has just read the `draft` saves the editor an empty first frame.
export const useOpenDraft = ({ draftId: id, draft: known = null }) => {
  const { journal } = useAccount();
  const [state, setState] = useState({ draft: known, error: null });

  useEffect(() => {
    const read = () =>
      findDraft(journal, id).then(
        (draft) =>
          setState((last) => (!draft || isSamePhoto(last.draft, draft) ? last : { draft })),
        (error) => setState((last) => ({ ...last, error })),
      );
    read();
    return journal.subscribe((topic) => topic === TOPICS.drafts && read());
  }, [id, journal]);

  return state;
};
