import { useScrollToTop } from "@react-navigation/native";
import { useEffect, useLayoutEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { BowlList } from "@/components/search/BowlList";
import { SearchWords } from "@/components/search/Matches";
import { NoBowls } from "@/components/search/NoBowls";
import { ResultCount } from "@/components/search/ResultCount";
import { t } from "@/constants/i18n";
import { useBowlFeed } from "@/hooks/search/useBowlFeed";
import { showError } from "@/hooks/store/useNoticeStore";

const NOT_READ_YET = { criteria: null, bowls: [] };
const NO_WORDS = [];

// The bowls that answer `search`. `children` stand above them until a search begins.
export const FeedView = ({ search, refreshControl, onOpen, onUnfilter, onCamera, children }) => {
  const { data: feed = NOT_READ_YET, error, refetch, fetchNextPage } = useBowlFeed(search);
  const { criteria, bowls, hiddenByFilters } = feed;
  const list = useRef(null);
  useScrollToTop(list);

  // Another search starts at the top. The same one, read again after a change, keeps its place.
  const searchKey = JSON.stringify([criteria?.text, criteria?.filters]);
  useLayoutEffect(() => {
    if (list.current.getAbsoluteLastScrollOffset() > 0) list.current.scrollToTop();
  }, [searchKey]);

  // An empty list shows its error in place.
  const unseenError = bowls.length > 0 ? error : null;
  useEffect(() => {
    if (unseenError) showError(unseenError);
  }, [unseenError]);

  const words = criteria?.words ?? NO_WORDS;
  const label =
    words.length > 0 ? t("search.resultsFor", { text: criteria.text }) : t("search.list");

  return (
    <View testID="results" role="group" aria-label={label} style={styles.frame}>
      <SearchWords value={words}>
        <BowlList
          ref={list}
          feed={feed}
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
      </SearchWords>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
