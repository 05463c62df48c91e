import { FlashList } from "@shopify/flash-list";
import { createContext, use } from "react";

import { ListCell } from "@/components/common/ListCell";

// Otherwise a row added at the top would arrive above the screen's edge.
const KEEP_OFFSET = { disabled: true };

// FlashList draws and measures itself three times for each change of its props. The header
// arrives by context instead, so that it can change by itself.
const HeaderContent = createContext(null);
const Header = () => use(HeaderContent);

// A FlashList whose `children` stand above its rows.
export const RowList = ({ children, ...props }) => (
  <HeaderContent value={children}>
    <FlashList
      CellRendererComponent={ListCell}
      ListHeaderComponent={Header}
      maintainVisibleContentPosition={KEEP_OFFSET}
      {...props}
    />
  </HeaderContent>
);
