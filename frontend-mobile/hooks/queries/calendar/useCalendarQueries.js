import { keepPreviousData, useQuery, useQueryClient } from "@tanstack/react-query";
import { useCallback, useEffect } from "react";

import { useAccount } from "@/contexts/AccountContext";
import { listBowlsOfDay, summariseMonth } from "@/database/calendar";
import { TOPICS } from "@/database/topics";
import { JOURNAL_QUERY_OPTIONS, useJournalQuery } from "@/hooks/queries/useJournalQuery";
import { addMonths } from "@/utils/months";

// The zone is in the keys because bowls with no offset of their own move with it.
// The months either side are read ahead, so that turning a page takes one render.
export const useMonthSummary = (month, zoneOffset) => {
  const { journal } = useAccount();
  const queryClient = useQueryClient();
  const queryFor = useCallback(
    (shown) => ({
      ...JOURNAL_QUERY_OPTIONS,
      queryKey: [TOPICS.bowls, "month", shown, zoneOffset],
      queryFn: () => summariseMonth(journal, shown),
    }),
    [journal, zoneOffset],
  );
  useEffect(() => {
    for (const step of [-1, 1]) queryClient.prefetchQuery(queryFor(addMonths(month, step)));
  }, [month, queryClient, queryFor]);
  return useQuery({ ...queryFor(month), placeholderData: keepPreviousData });
};

export const useBowlsOfDay = (day, zoneOffset) =>
  useJournalQuery(
    [TOPICS.bowls, "day", day, zoneOffset],
    (journal) => listBowlsOfDay(journal, day),
    { enabled: Boolean(day), placeholderData: day ? keepPreviousData : undefined },
  );
