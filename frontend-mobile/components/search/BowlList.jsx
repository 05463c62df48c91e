import { useScrollToTop } from "@react-navigation/native";
import { useLayoutEffect, useRef } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { BowlRow } from "@/components/bowl/BowlRow";
import { RowList } from "@/components/common/RowList";
import { SearchWords } from "@/components/search/Matches";
import { t } from "@/constants/i18n";
import { LIST_END_SPACE, SPACE } from "@/constants/sizes";

const SCREENS_READ_AHEAD = 3;
const NO_WORDS = [];

const keyOf = ({ id }) => id;

// `children` stand above the rows. New `criteria` start at the top.
export const BowlList = ({ bowls, criteria, onOpen, onEndReached, refreshControl, children }) => {
  const list = useRef(null);
  const isScrolled = useRef(false);
  useScrollToTop(list);

  useLayoutEffect(() => {
    if (isScrolled.current) list.current.scrollToOffset({ offset: 0, animated: false });
  }, [criteria]);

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
          onScroll={({ nativeEvent }) => (isScrolled.current = nativeEvent.contentOffset.y > 0)}
          onEndReached={onEndReached}
          onEndReachedThreshold={SCREENS_READ_AHEAD}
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
