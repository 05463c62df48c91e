import { hasPosition } from "@ramen-log/domain/geo/distance";
import { LIMITS, tidyContent } from "@ramen-log/domain/records/fields";
import { findContentProblems } from "@ramen-log/domain/records/validation";
import { areNear, isSameShop } from "@ramen-log/domain/shops/sameShop";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/button/ActionButton";
import { Chip, ChipGroup } from "@/components/input/Chip";
import { FieldError, TextField } from "@/components/input/TextField";
import { Sheet } from "@/components/modals/Sheet";
import { AppText } from "@/components/themed/AppText";
import { t } from "@/constants/i18n";
import { SPACE } from "@/constants/sizes";
import { useShopSuggestionsQuery } from "@/hooks/queries/useShopQueries";
import { useShopEdits } from "@/hooks/useShopEdits";
import { errorText } from "@/utils/errorText";
import { visitsText } from "@/utils/shopText";

const MOST_NEIGHBOURS = 4;

// The other shops that this one would join by taking their name. Until a name is typed, those
// with no place are left out, since they could be anywhere.
const useNeighbours = (shop, typed) => {
  const text = typed === shop.shopName ? "" : typed.trim();
  const { data = [] } = useShopSuggestionsQuery(text, { lat: shop.lat, lng: shop.lng });
  const isPlaced = (other) => hasPosition(other) && hasPosition(shop);
  return data.filter(
    (other) => other.id !== shop.id && areNear(other, shop) && (text !== "" || isPlaced(other)),
  );
};

export const RenameSheet = ({ shop, onClose }) => {
  const [shopName, setShopName] = useState(shop.shopName);
  const [typedReading, setTypedReading] = useState(null);
  const [revision, setRevision] = useState(0);
  const [problems, setProblems] = useState([]);
  const neighbours = useNeighbours(shop, shopName);
  const joined = neighbours.find((other) => isSameShop(other, { ...shop, shopName }));
  const knownReading = joined?.shopReading || shop.shopReading;
  const shopReading = typedReading ?? knownReading;

  const { edit } = useShopEdits();
  const ids = shop.bowls.map(({ id }) => id);
  const renaming = useMutation({ mutationFn: (names) => edit(ids, names), onSuccess: onClose });

  const confirm = () => {
    const names = { shopName: shopName.trim(), shopReading: shopReading.trim() };
    const found = findContentProblems(tidyContent({ ...shop.last, ...names }));
    setProblems(found);
    if (found.length === 0) renaming.mutate(names);
  };

  const propsOf = (field, setText) => {
    const code = problems.find((problem) => problem.field === field)?.code;
    return {
      error: code && t(`shop.nameProblems.${code}`, { limit: LIMITS[field] }),
      autoComplete: "off",
      returnKeyType: "done",
      onSubmitEditing: confirm,
      onChangeText: (text) => {
        setText(text);
        setProblems([]);
      },
    };
  };

  const takeName = (other) => {
    setShopName(other.shopName);
    setProblems([]);
    setRevision(revision + 1);
  };

  const footer = (
    <>
      <FieldError message={renaming.error && errorText(renaming.error)} />
      <ActionButton
        testID="confirm"
        label={t(joined ? "shop.merge" : "shop.saveName")}
        isBusy={renaming.isPending}
        onPress={confirm}
      />
    </>
  );

  return (
    <Sheet title={t("shop.renameTitle")} onClose={onClose} footer={footer}>
      <View style={styles.form}>
        <TextField
          testID="new-shop-name"
          label={t("shop.name")}
          value={shopName}
          revision={revision}
          autoFocus={revision === 0}
          {...propsOf("shopName", setShopName)}
        />
        <TextField
          testID="new-shop-reading"
          label={t("shop.reading")}
          value={shopReading}
          revision={knownReading}
          {...propsOf("shopReading", setTypedReading)}
        />
        <AppText testID="rename-effect" aria-live="polite" variant="small" tone="muted">
          {t("shop.renames", { count: shop.bowlCount })}
          {joined &&
            `\n${t("shop.merges", { shopName: joined.shopName, visits: visitsText(joined.visits) })}`}
        </AppText>
        {!joined && neighbours.length > 0 && (
          <View>
            <AppText variant="small" tone="muted">
              {t("shop.neighbours")}
            </AppText>
            <ChipGroup>
              {neighbours.slice(0, MOST_NEIGHBOURS).map((other) => (
                <Chip
                  key={other.id}
                  testID="neighbour-shop"
                  text={other.shopName}
                  onPress={() => takeName(other)}
                />
              ))}
            </ChipGroup>
          </View>
        )}
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  form: { gap: SPACE.md, paddingTop: SPACE.sm },
});
