import { findBowl } from "@/database/bowls";
import { TOPICS } from "@/database/topics";
import { useJournalQuery } from "@/hooks/queries/useJournalQuery";

export const useBowlQuery = (id) =>
  useJournalQuery([TOPICS.bowls, "one", id], (journal) => findBowl(journal, id));
