import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { BowlRow } from "@/components/bowl/BowlRow";
import { ActionButton } from "@/components/button/ActionButton";
import { BlankSlate } from "@/components/common/BlankSlate";
import { BottomBar } from "@/components/common/BottomBar";
import { Page } from "@/components/common/Page";
import { RowList } from "@/components/common/RowList";
import { SectionLabel } from "@/components/common/SectionLabel";
import { Chip } from "@/components/input/Chip";
import { DishList } from "@/components/shop/DishList";
import { PlaceBowlsRow } from "@/components/shop/PlaceBowlsRow";
import { RenameSheet } from "@/components/shop/RenameSheet";
import { ShopFigures } from "@/components/shop/ShopFigures";
import { ShopLinks } from "@/components/shop/ShopLinks";
import { AppText } from "@/components/themed/AppText";
import { t } from "@/constants/i18n";
import { SPACE } from "@/constants/sizes";
import { useShopQuery } from "@/hooks/queries/useShopQueries";
import { useTownText } from "@/hooks/queries/useTowns";
import { useBowlActions } from "@/hooks/useBowlActions";
import { errorText } from "@/utils/errorText";
import { placeText, readingText } from "@/utils/shopText";

// A shop has no id of its own, so the route names one of its bowls.
export default function ShopScreen({ navigation, route }) {
  const { data: shop, error, isPending } = useShopQuery(route.params.bowlId);
  const town = useTownText(shop);
  const { logAgain } = useBowlActions();
  const [isRenaming, setRenaming] = useState(false);

  if (!shop) {
    const title = error ? errorText(error) : t("errors.bowl_gone");
    return <Page>{!isPending && <BlankSlate title={title} />}</Page>;
  }

  const openBowl = (id) => navigation.push("Bowl", { id });
  const handlePressBowl = ({ id }) => openBowl(id);
  const place = placeText(shop, town);

  return (
    <Page title={t("shop.title")}>
      <View testID="shop-page" style={styles.fill}>
        <RowList
          data={shop.bowls}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <BowlRow testID="shop-bowl" bowl={item} onPress={handlePressBowl} />
          )}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
        >
          <View style={styles.heading}>
            <AppText role="heading" selectable variant="title" style={styles.name}>
              {shop.shopName}
            </AppText>
            {shop.shopReading !== "" && (
              <AppText testID="shop-reading">{readingText(shop.shopReading)}</AppText>
            )}
            {place !== "" && (
              <AppText testID="shop-town" tone="muted">
                {place}
              </AppText>
            )}
            <ShopLinks shop={shop}>
              <Chip
                testID="rename-shop"
                icon="pencil-outline"
                text={t("shop.rename")}
                onPress={() => setRenaming(true)}
              />
            </ShopLinks>
          </View>
          <ShopFigures shop={shop} />
          <PlaceBowlsRow shop={shop} />
          {shop.dishes.length > 0 && (
            <>
              <SectionLabel>{t("shop.dishes")}</SectionLabel>
              <DishList dishes={shop.dishes} onPress={openBowl} />
            </>
          )}
          <SectionLabel>{t("shop.everyBowl", { count: shop.bowlCount })}</SectionLabel>
        </RowList>
        <BottomBar>
          <ActionButton
            testID="log-here"
            icon="camera"
            label={t("shop.logHere")}
            onPress={() => logAgain(shop)}
            style={styles.fill}
          />
        </BottomBar>
      </View>
      {isRenaming && <RenameSheet shop={shop} onClose={() => setRenaming(false)} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  list: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  heading: { gap: SPACE.xs, paddingBottom: SPACE.sm },
  name: { fontSize: 24 },
});
