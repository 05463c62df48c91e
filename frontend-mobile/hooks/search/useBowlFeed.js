import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";

import { useAccount } from "@/contexts/AccountContext";
import { countBowls } from "@/database/search";
import { TOPICS } from "@/database/topics";
import { JOURNAL_READ, useJournalQuery } from "@/hooks/queries/useJournalQuery";
import { bowlFeedQuery } from "@/search/bowlFeed";
import { findCriteria } from "@/search/criteria";

export const useBowlFeed = (search) => {
  const { journal } = useAccount();
  return useInfiniteQuery({
    ...JOURNAL_READ,
    ...bowlFeedQuery(journal, search),
    placeholderData: keepPreviousData,
  });
};

// How many bowls the feed has in all, or undefined until they are counted.
export const useFeedCount = ({ criteria, bowls, isComplete }) => {
  const { data: count } = useJournalQuery(
    [TOPICS.bowls, "count", criteria.text, criteria.filters],
    // The words are worked out again, since a sync may have added a name that they match.
    async (journal) =>
      countBowls(journal, await findCriteria(journal, criteria.text, criteria.filters)),
    { enabled: !isComplete, gcTime: 0 },
  );
  return isComplete ? bowls.length : count;
};
