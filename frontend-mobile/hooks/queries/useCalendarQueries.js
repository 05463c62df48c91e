import { keepPreviousData, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { useAccount } from "@/contexts/AccountContext";
import { countBowlsByMonth, summariseMonth } from "@/database/calendar";
import { summariseShopsOfYear } from "@/database/shopLists";
import { TOPICS } from "@/database/topics";
import { JOURNAL_READ, useJournalQuery } from "@/hooks/queries/useJournalQuery";
import { useToday } from "@/hooks/useToday";
import { addMonths } from "@/utils/months";

// The zone is in the keys because bowls with no offset of their own move with it.
const monthQuery = (journal, month, zoneOffset) => ({
  ...JOURNAL_READ,
  queryKey: [TOPICS.bowls, "month", month, zoneOffset],
  queryFn: () => summariseMonth(journal, month),
  placeholderData: keepPreviousData,
});

export const useMonthSummary = (month, zoneOffset) => {
  const { journal } = useAccount();
  const queryClient = useQueryClient();
  useEffect(() => {
    for (const step of [-1, 1]) {
      queryClient.prefetchQuery(monthQuery(journal, addMonths(month, step), zoneOffset));
    }
  }, [journal, queryClient, month, zoneOffset]);
  return useQuery(monthQuery(journal, month, zoneOffset));
};

export const useYearSummary = (year) =>
  useJournalQuery(
    [TOPICS.bowls, "year", year, useToday().zoneOffset],
    async (journal) => ({
      months: await countBowlsByMonth(journal, year),
      ...(await summariseShopsOfYear(journal, year)),
    }),
    { placeholderData: keepPreviousData },
  );
