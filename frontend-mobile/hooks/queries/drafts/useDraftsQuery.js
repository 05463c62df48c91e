import { listDrafts } from "@/database/drafts";
import { TOPICS } from "@/database/topics";
import { useJournalQuery } from "@/hooks/queries/useJournalQuery";

export const useDraftsQuery = (select) => useJournalQuery([TOPICS.drafts], listDrafts, { select });
