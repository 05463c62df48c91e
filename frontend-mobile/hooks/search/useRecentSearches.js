import { findQueryProblem } from "@ramen-log/domain/text/query";
import { useCallback } from "react";

import { useAccount } from "@/contexts/AccountContext";
import { forgetSearches, listRecentSearches, rememberSearch } from "@/database/recentSearches";
import { TOPICS } from "@/database/topics";
import { useJournalQuery } from "@/hooks/queries/useJournalQuery";
import { showError } from "@/hooks/store/useNoticeStore";

export const useRecentSearches = () => {
  const { journal } = useAccount();
  const { data: searches = [] } = useJournalQuery([TOPICS.recentSearches], listRecentSearches);

  const remember = useCallback(
    (query) => {
      if (query.trim() === "" || findQueryProblem(query)) return;
      journal.transaction((tx) => rememberSearch(tx, query)).catch(showError);
    },
    [journal],
  );
  const forget = () => journal.transaction(forgetSearches).catch(showError);

  return { searches, remember, forget };
};
