import { useScrollToTop } from "@react-navigation/native";
import { useEffect, useLayoutEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { RowList } from "@/components/common/RowList";
import { SearchWords } from "@/components/search/Matches";
import { NoBowls } from "@/components/search/NoBowls";
import { SearchNotes } from "@/components/search/ResultCount";
import { t } from "@/constants/i18n";
import { showError } from "@/hooks/store/useNoticeStore";
import { usePullToSync } from "@/hooks/sync/usePullToRefresh";
import { readPastFeed } from "@/search/bowlFeed";

const SCREENS_READ_AHEAD = 3;
const NO_WORDS = [];

// Home's list of bowls or of shops, for an infinite query. `children` stand above the rows until a
// search begins, and `whileSearching` from then on. `summary` stands above any rows.
export const FeedView = ({
  feed,
  error,
  refetch,
  hasNextPage,
  fetchNextPage,
  rows,
  summary,
  whileSearching,
  onUnfilter,
  children,
  ...listProps
}) => {
  const { criteria, hiddenByFilters } = feed ?? {};
  const { refreshControl } = usePullToSync();
  const list = useRef(null);
  useScrollToTop(list);

  // Another search starts at the top. The same one, read again after a change, keeps its place.
  const searchKey = JSON.stringify([criteria?.text, criteria?.filters]);
  useLayoutEffect(() => {
    if (list.current.getAbsoluteLastScrollOffset() > 0) list.current.scrollToTop();
  }, [searchKey]);

  // An empty list shows its error in place.
  const unseenError = rows.length > 0 ? error : null;
  useEffect(() => {
    if (unseenError) showError(unseenError);
  }, [unseenError]);

  const words = criteria?.words ?? NO_WORDS;
  const label =
    words.length > 0 ? t("search.resultsFor", { text: criteria.text }) : t("search.list");

  return (
    <View testID="results" role="group" aria-label={label} style={styles.frame}>
      <SearchWords value={words}>
        <RowList
          ref={list}
          data={rows}
          onEndReached={() => hasNextPage && readPastFeed(feed, fetchNextPage)}
          onEndReachedThreshold={SCREENS_READ_AHEAD}
          refreshControl={refreshControl}
          {...listProps}
        >
          {criteria?.isNarrowed || criteria?.problem ? whileSearching : children}
          {criteria && <SearchNotes criteria={criteria} />}
          {rows.length > 0 ? (
            summary
          ) : (
            <NoBowls
              criteria={criteria}
              hiddenByFilters={hiddenByFilters}
              listsShops={Boolean(feed?.shops)}
              error={error}
              onRetry={refetch}
              onUnfilter={onUnfilter}
            />
          )}
        </RowList>
      </SearchWords>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
