import { useScrollToTop } from "@react-navigation/native";
import { useLayoutEffect, useRef } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { BowlRow } from "@/components/bowl/BowlRow";
import { RowList } from "@/components/common/RowList";
import { SearchWords } from "@/components/search/Matches";
import { t } from "@/constants/i18n";
import { LIST_END_SPACE, SPACE } from "@/constants/sizes";

const NO_WORDS = [];

const keyOf = ({ id }) => id;

// `children` stand above the rows. New `criteria` start at the top.
// `onScrolledTo` gets the first and last index on screen.
export const BowlList = ({ bowls, criteria, onOpen, onScrolledTo, refreshControl, children }) => {
  const list = useRef(null);
  const isScrolled = useRef(false);
  useScrollToTop(list);

  useLayoutEffect(() => {
    if (isScrolled.current) list.current.scrollToOffset({ offset: 0, animated: false });
  }, [criteria]);

  // Behind a ref, since a new handler for each keystroke would draw the whole list again.
  const noteScroll = useRef(null);
  useLayoutEffect(() => {
    noteScroll.current = (offset) => {
      isScrolled.current = offset > 0;
      // A browser reports the end of a scroll by a timer, which can outlive the list.
      if (!list.current) return;
      const { startIndex, endIndex } = list.current.computeVisibleIndices();
      onScrolledTo(startIndex, endIndex);
    };
  });

  const words = criteria?.words ?? NO_WORDS;
  const label =
    words.length > 0 ? t("search.resultsFor", { text: criteria.text }) : t("search.list");

  return (
    <View testID="results" role="group" aria-label={label} style={styles.frame}>
      <SearchWords value={words}>
        <RowList
          ref={list}
          testID="bowl-list"
          data={bowls}
          keyExtractor={keyOf}
          renderItem={({ item }) => <BowlRow bowl={item} onPress={onOpen} />}
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
          onScroll={({ nativeEvent }) => noteScroll.current(nativeEvent.contentOffset.y)}
          onScrollBeginDrag={Keyboard.dismiss}
        >
          {children}
        </RowList>
      </SearchWords>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { paddingHorizontal: SPACE.md, paddingTop: SPACE.xs, paddingBottom: LIST_END_SPACE },
});
