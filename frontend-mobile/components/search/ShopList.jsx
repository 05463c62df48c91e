import { useState } from "react";
import { Keyboard, StyleSheet } from "react-native";

import { Chip, ChipGroup } from "@/components/input/Chip";
import { FeedView } from "@/components/search/FeedView";
import { ShopRow } from "@/components/shop/ShopRow";
import { AppText } from "@/components/themed/AppText";
import { t } from "@/constants/i18n";
import { useShopListQuery } from "@/hooks/queries/useShopQueries";

const ORDERS = ["best", "visits"];
const NO_SHOPS = [];

const renderShop = ({ item }) => <ShopRow shop={item} onOpen={Keyboard.dismiss} />;

// The shops of the bowls that answer `search`, each once.
export const ShopList = ({ search, ...props }) => {
  const [order, setOrder] = useState(ORDERS[0]);
  const {
    data: feed,
    error,
    refetch,
    hasNextPage,
    fetchNextPage,
  } = useShopListQuery(search, order);
  const summary = feed && (
    <ChipGroup style={styles.summary}>
      <AppText testID="shop-count" role="status" variant="label" tone="muted">
        {t("shopCount", { count: feed.total })}
      </AppText>
      <ChipGroup role="radiogroup" aria-label={t("home.order")} style={styles.orders}>
        {ORDERS.map((each) => (
          <Chip
            key={each}
            testID={`order-by-${each}`}
            role="radio"
            text={t(`home.orders.${each}`)}
            isOn={each === order}
            onPress={() => setOrder(each)}
          />
        ))}
      </ChipGroup>
    </ChipGroup>
  );
  return (
    <FeedView
      testID="shop-list"
      {...{ feed, error, refetch, hasNextPage, fetchNextPage, summary }}
      rows={feed?.shops ?? NO_SHOPS}
      renderItem={renderShop}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  summary: { alignItems: "center", justifyContent: "space-between" },
  orders: { flexShrink: 1 },
});
