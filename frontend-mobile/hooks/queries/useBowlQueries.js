import { findBowl } from "@/database/bowls";
import { countDrafts, findDraft, isUntouched, listDraftIds, listDrafts } from "@/database/drafts";
import { listYears } from "@/database/search";
import { TOPICS } from "@/database/topics";
import { useJournalQuery } from "@/hooks/queries/useJournalQuery";

const FIRST_DRAFTS = 10;

export const useBowlQuery = (id) =>
  useJournalQuery([TOPICS.bowls, "one", id], (journal) => findBowl(journal, id));

export const useYearsQuery = () => useJournalQuery([TOPICS.bowls, "years"], listYears);

// The first few drafts, and the `count` of all.
export const useFirstDraftsQuery = () =>
  useJournalQuery([TOPICS.drafts, "first"], async (journal) => {
    const drafts = await listDrafts(journal, FIRST_DRAFTS);
    const count = drafts.length < FIRST_DRAFTS ? drafts.length : await countDrafts(journal);
    return { drafts, count };
  });

export const useDraftIdsQuery = () => useJournalQuery([TOPICS.drafts, "ids"], listDraftIds);

export const useDraftQuery = (id, select) =>
  useJournalQuery([TOPICS.drafts, "one", id], (journal) => findDraft(journal, id), {
    select,
    gcTime: 0,
  });

const isUnsavedEdit = (draft) => draft !== null && !isUntouched(draft);

export const useIsBeingEditedQuery = (bowlId) => useDraftQuery(bowlId, isUnsavedEdit);
