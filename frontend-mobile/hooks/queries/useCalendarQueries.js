import { keepPreviousData } from "@tanstack/react-query";

import { listBowlsOfDay, summariseMonth } from "@/database/calendar";
import { TOPICS } from "@/database/topics";
import { useJournalQuery } from "@/hooks/queries/useJournalQuery";

// The zone is in the keys because bowls with no offset of their own move with it.
export const useMonthSummary = (month, zoneOffset) =>
  useJournalQuery(
    [TOPICS.bowls, "month", month, zoneOffset],
    (journal) => summariseMonth(journal, month),
    { placeholderData: keepPreviousData },
  );

export const useBowlsOfDay = (day, zoneOffset) =>
  useJournalQuery(
    [TOPICS.bowls, "day", day, zoneOffset],
    (journal) => listBowlsOfDay(journal, day),
    { enabled: Boolean(day), placeholderData: day ? keepPreviousData : undefined },
  );
