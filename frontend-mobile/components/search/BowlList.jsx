import { useScrollToTop } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useCallback, useLayoutEffect, useRef, useState } from "react";
import { Keyboard, StyleSheet } from "react-native";

import { BowlRow } from "@/components/bowl/BowlRow";
import { ListCell } from "@/components/common/ListCell";
import { t } from "@/constants/i18n";
import { LIST_END_SPACE, SPACE } from "@/constants/sizes";
import { useFirstScreenful } from "@/hooks/search/useFirstScreenful";

// Otherwise a bowl saved at the top would arrive above the screen's edge.
const KEEP_OFFSET = { disabled: true };

const keyOf = ({ id }) => id;

// New `criteria` start at the top. `onScrolledTo` gets the first and last index on screen.
export const BowlList = ({ bowls, criteria, onOpen, onScrolledTo, ...props }) => {
  const list = useRef(null);
  const isScrolled = useRef(false);
  const [height, setHeight] = useState(Infinity);
  const { rows, showAll } = useFirstScreenful(bowls, criteria, height);
  useScrollToTop(list);

  useLayoutEffect(() => {
    if (isScrolled.current) list.current.scrollToOffset({ offset: 0, animated: false });
  }, [criteria]);

  const handleScroll = ({ nativeEvent }) => {
    isScrolled.current = nativeEvent.contentOffset.y > 0;
    if (bowls.length === 0) return;
    if (isScrolled.current) showAll();
    const { startIndex, endIndex } = list.current.computeVisibleIndices();
    onScrolledTo(startIndex, endIndex);
  };

  const words = criteria?.words;
  const renderBowl = useCallback(
    ({ item }) => <BowlRow bowl={item} words={words} onPress={onOpen} />,
    [words, onOpen],
  );

  return (
    <FlashList
      CellRendererComponent={ListCell}
      ref={list}
      testID="bowl-list"
      role="group"
      aria-label={
        words?.length > 0 ? t("search.resultsFor", { text: criteria.text }) : t("search.list")
      }
      data={rows}
      keyExtractor={keyOf}
      renderItem={renderBowl}
      maintainVisibleContentPosition={KEEP_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      onScroll={handleScroll}
      onScrollBeginDrag={Keyboard.dismiss}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.md, paddingTop: SPACE.xs, paddingBottom: LIST_END_SPACE },
});
