import { useScrollToTop } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { createContext, use, useLayoutEffect, useRef, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { BowlRow } from "@/components/bowl/BowlRow";
import { ListCell } from "@/components/common/ListCell";
import { SearchWords } from "@/components/search/Matches";
import { TopRows } from "@/components/search/TopRows";
import { t } from "@/constants/i18n";
import { LIST_END_SPACE, SPACE } from "@/constants/sizes";
import { useListParts } from "@/hooks/search/useListParts";

// Otherwise a bowl saved at the top would arrive above the screen's edge.
const KEEP_OFFSET = { disabled: true };
const UNMEASURED = { y: 0, height: Infinity };
const NO_WORDS = [];

const keyOf = ({ id }) => id;

// FlashList draws and measures itself three times for each change. The first screenful therefore
// lies in its header and arrives by context, so that a keystroke or a new bowl passes it by.
const HeaderContent = createContext(null);
const Header = () => use(HeaderContent);

// `children` stand above the rows. New `criteria` start at the top.
// `onScrolledTo` gets the first and last index on screen.
export const BowlList = ({ bowls, criteria, onOpen, onScrolledTo, refreshControl, children }) => {
  const list = useRef(null);
  const isScrolled = useRef(false);
  const [frame, setFrame] = useState(UNMEASURED);
  const { top, rest, showAll } = useListParts(bowls, criteria, frame);
  useScrollToTop(list);

  useLayoutEffect(() => {
    if (isScrolled.current) list.current.scrollToOffset({ offset: 0, animated: false });
  }, [criteria]);

  const noteScroll = useRef(null);
  useLayoutEffect(() => {
    noteScroll.current = (offset) => {
      isScrolled.current = offset > 0;
      if (isScrolled.current) showAll();
      if (rest.length === 0) return;
      const { startIndex, endIndex } = list.current.computeVisibleIndices();
      onScrolledTo(top.length + startIndex, top.length + endIndex);
    };
  });

  const words = criteria?.words ?? NO_WORDS;
  const label =
    words.length > 0 ? t("search.resultsFor", { text: criteria.text }) : t("search.list");
  const header = (
    <>
      {children}
      <TopRows bowls={top} onOpen={onOpen} />
    </>
  );

  return (
    <View
      testID="results"
      role="group"
      aria-label={label}
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
      style={styles.frame}
    >
      <SearchWords value={words}>
        <HeaderContent value={header}>
          <FlashList
            CellRendererComponent={ListCell}
            ref={list}
            testID="bowl-list"
            data={rest}
            keyExtractor={keyOf}
            renderItem={({ item }) => <BowlRow bowl={item} onPress={onOpen} />}
            ListHeaderComponent={Header}
            refreshControl={refreshControl}
            maintainVisibleContentPosition={KEEP_OFFSET}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            onScroll={({ nativeEvent }) => noteScroll.current(nativeEvent.contentOffset.y)}
            onScrollBeginDrag={Keyboard.dismiss}
          />
        </HeaderContent>
      </SearchWords>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { paddingHorizontal: SPACE.md, paddingTop: SPACE.xs, paddingBottom: LIST_END_SPACE },
});
