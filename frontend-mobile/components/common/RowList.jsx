import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { LIST_END_SPACE, SPACE } from "@/constants/sizes";

// Otherwise a row added at the top would arrive above the screen's edge.
const KEEP_OFFSET = { disabled: true };

// Each keystroke or month replaces every row, so few are drawn ahead until the list scrolls.
const DRAW_DISTANCE = { atTop: 20, scrolled: 250 };

const idOf = ({ id }) => id;

// FlashList throws when a row reports its size just after the list has shrunk past it.
// That size no longer matters.
export const ListCell = ({ onLayout, index: _index, ...props }) => {
  const handleLayout = (event) => {
    try {
      onLayout(event);
    } catch (error) {
      if (!error.message.includes("not enough layouts")) throw error;
    }
  };
  return <View {...props} onLayout={handleLayout} />;
};

// A tab's FlashList. `children` stand above its rows, and its end clears the camera button.
export const RowList = ({ children, ...props }) => {
  const [isAtTop, setIsAtTop] = useState(true);
  return (
    <FlashList
      CellRendererComponent={ListCell}
      ListHeaderComponent={<>{children}</>}
      keyExtractor={idOf}
      drawDistance={isAtTop ? DRAW_DISTANCE.atTop : DRAW_DISTANCE.scrolled}
      maintainVisibleContentPosition={KEEP_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onScroll={({ nativeEvent }) => setIsAtTop(nativeEvent.contentOffset.y <= 0)}
      onScrollBeginDrag={Keyboard.dismiss}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.md, paddingBottom: LIST_END_SPACE },
});
