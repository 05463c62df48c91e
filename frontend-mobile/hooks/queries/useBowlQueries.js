import { findBowl } from "@/database/bowls";
import { listDrafts } from "@/database/drafts";
import { listYears } from "@/database/search";
import { TOPICS } from "@/database/topics";
import { useJournalQuery } from "@/hooks/queries/useJournalQuery";

export const useBowlQuery = (id) =>
  useJournalQuery([TOPICS.bowls, "one", id], (journal) => findBowl(journal, id));

export const useDraftsQuery = (select) => useJournalQuery([TOPICS.drafts], listDrafts, { select });

export const useYearsQuery = () => useJournalQuery([TOPICS.bowls, "years"], listYears);
