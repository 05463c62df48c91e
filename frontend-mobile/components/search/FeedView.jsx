import { useEffect } from "react";

import { BowlList } from "@/components/search/BowlList";
import { NoBowls } from "@/components/search/NoBowls";
import { ResultCount } from "@/components/search/ResultCount";
import { useBowlFeed } from "@/hooks/search/useBowlFeed";
import { showError } from "@/hooks/store/useNoticeStore";

const NOT_READ_YET = { criteria: null, bowls: [] };

// The bowls that answer `search`. `children` stand above them until a search begins.
export const FeedView = ({ search, refreshControl, onOpen, onUnfilter, onCamera, children }) => {
  const { data: feed = NOT_READ_YET, error, refetch, fetchNextPage } = useBowlFeed(search);
  const { criteria, bowls, hiddenByFilters } = feed;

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
      onEndReached={() => fetchNextPage({ cancelRefetch: false })}
      refreshControl={refreshControl}
    >
      {!criteria?.isNarrowed && !criteria?.problem && children}
      {criteria?.isNarrowed && bowls.length > 0 && <ResultCount feed={feed} />}
      {bowls.length === 0 && (
        <NoBowls
          criteria={criteria}
          hiddenByFilters={hiddenByFilters}
          error={error}
          onRetry={refetch}
          onUnfilter={onUnfilter}
          onCamera={onCamera}
        />
      )}
    </BowlList>
  );
};
