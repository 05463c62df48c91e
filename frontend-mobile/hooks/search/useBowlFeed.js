import { useEffect, useMemo } from "react";

import { useAccount } from "@/contexts/AccountContext";
import { TOPICS } from "@/database/topics";
import { createBowlFeed } from "@/search/bowlFeed";

// The feed, kept in step with the journal.
export const useBowlFeed = () => {
  const { journal } = useAccount();
  const feed = useMemo(() => createBowlFeed(journal), [journal]);

  useEffect(() => {
    feed.refresh();
    return journal.subscribe((topic) => topic === TOPICS.bowls && feed.refresh());
  }, [feed, journal]);

  return feed;
};
