import { useEffect, useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { useAccount } from "@/contexts/AccountContext";
import { TOPICS } from "@/database/topics";
import { showError } from "@/hooks/store/useNoticeStore";
import { createBowlFeed } from "@/search/bowlFeed";

const withoutCount = ({ count, ...shown }) => shown;

// The feed, kept in step with the journal, and what it holds now.
export const useBowlFeed = () => {
  const { journal } = useAccount();
  const feed = useMemo(() => createBowlFeed(journal), [journal]);
  const shown = useStore(feed.store, useShallow(withoutCount));

  useEffect(() => {
    feed.refresh();
    return journal.subscribe((topic) => topic === TOPICS.bowls && feed.refresh());
  }, [feed, journal]);

  // An empty list shows its error in place.
  const unseenError = shown.bowls.length > 0 ? shown.error : null;
  useEffect(() => {
    if (unseenError) showError(unseenError);
  }, [unseenError]);

  return [shown, feed];
};
