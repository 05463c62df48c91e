import { listYears } from "@/database/search";
import { TOPICS } from "@/database/topics";
import { useJournalQuery } from "@/hooks/queries/useJournalQuery";

export const useYearsQuery = () => useJournalQuery([TOPICS.bowls, "years"], listYears);
