import { useEffect } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { BowlList } from "@/components/search/BowlList";
import { NoBowls } from "@/components/search/NoBowls";
import { ResultCount } from "@/components/search/ResultCount";
import { showError } from "@/hooks/store/useNoticeStore";

const withoutCount = ({ count, ...shown }) => shown;

// What the feed holds now, which is all that a keystroke draws. `children` stand above the bowls
// until a search begins.
export const FeedView = ({ feed, refreshControl, onOpen, onUnfilter, onCamera, children }) => {
  const shown = useStore(feed.store, useShallow(withoutCount));
  const { criteria, bowls, hiddenByFilters, error } = shown;

  // An empty list shows its error in place.
  const unseenError = bowls.length > 0 ? error : null;
  useEffect(() => {
    if (unseenError) showError(unseenError);
  }, [unseenError]);

  return (
    <BowlList
      bowls={bowls}
      criteria={criteria}
      onOpen={onOpen}
      onScrolledTo={feed.scrolledTo}
      refreshControl={refreshControl}
    >
      {!criteria?.isNarrowed && !criteria?.problem && children}
      {criteria?.isNarrowed && bowls.length > 0 && (
        <ResultCount store={feed.store} atLeast={bowls.length} />
      )}
      {bowls.length === 0 && (
        <NoBowls
          criteria={criteria}
          hiddenByFilters={hiddenByFilters}
          error={error}
          onRetry={feed.refresh}
          onUnfilter={onUnfilter}
          onCamera={onCamera}
        />
      )}
    </BowlList>
  );
};
