import { Keyboard, StyleSheet } from "react-native";

import { OfferRow } from "@/components/editor/ShopSuggestions";
import { DraftTextField } from "@/components/editor/textFields";
import { Chip } from "@/components/input/Chip";
import { t } from "@/constants/i18n";
import { SPACE } from "@/constants/sizes";
import { listShopDishes } from "@/database/shops";
import { useDraftForm, useDraftValue } from "@/hooks/editor/useDraftForm";
import { useShopHistory } from "@/hooks/editor/useShopOffers";
import { withoutUnratedTag } from "@/utils/tagRules";

const chipTextsOf = ({ dish, averageStars }) => {
  if (averageStars === null) return { text: dish };
  const average = Number(averageStars.toFixed(1));
  return { text: `${dish} ★${average}`, label: `${dish}, ${t("shop.averageLabel", { average })}` };
};

const DishSuggestions = () => {
  const { change } = useDraftForm();
  const ordered = useDraftValue(({ dish }) => dish);
  const dishes = useShopHistory("dishes", listShopDishes);
  if (!dishes?.length) return null;

  const handlePress = ({ dish, soupType, soupTags }) => {
    Keyboard.dismiss();
    change(
      dish === ordered ? { dish: "" } : { dish, soupType, soupTags: withoutUnratedTag(soupTags) },
    );
  };

  return (
    <OfferRow>
      {dishes.map((earlier) => (
        <Chip
          key={earlier.dish}
          testID="dish-suggestion"
          {...chipTextsOf(earlier)}
          isOn={earlier.dish === ordered}
          onPress={() => handlePress(earlier)}
        />
      ))}
    </OfferRow>
  );
};

// What was ordered. The shop's earlier dishes are offered, and none is ever filled in unasked.
export const DishField = (focusProps) => (
  <>
    <DishSuggestions />
    <DraftTextField
      testID="dish"
      name="dish"
      label={t("editor.dish")}
      style={styles.field}
      {...focusProps}
    />
  </>
);

const styles = StyleSheet.create({
  field: { marginTop: SPACE.xs, marginBottom: SPACE.sm },
});
