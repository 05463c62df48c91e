import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { IconAction } from "@/components/button/IconAction";
import { AppText } from "@/components/themed/AppText";
import { Icon } from "@/components/themed/Icon";
import { t } from "@/constants/i18n";
import { RADIUS, SPACE } from "@/constants/sizes";
import { useColors } from "@/contexts/ColorsContext";
import { useEarlierVisitsQuery } from "@/hooks/queries/useShopQueries";

// Phones have no Intl.PluralRules.
const ordinalKind = (number) =>
  (Math.floor(number / 10) % 10 !== 1 && ["", "first", "second", "third"][number % 10]) || "other";

const visitText = (earlier) => {
  if (!earlier) return t("editor.firstVisit");
  const number = earlier.visits + 1;
  return t("editor.visit", {
    nth: t(`editor.nth.${ordinalKind(number)}`, { number }),
    stars: t("starCount", { count: earlier.stars }),
  });
};

export const VisitNote = ({ control, onClear }) => {
  const colors = useColors();
  const [shopName, lat, lng, eatenAt] = useWatch({
    control,
    name: ["shopName", "lat", "lng", "eatenAt"],
  });
  const { data: earlier, isPending } = useEarlierVisitsQuery({ shopName, lat, lng, eatenAt });
  return (
    <View style={[styles.note, { backgroundColor: colors.accentWash }]}>
      <Icon name="history" size={18} tone="accent" />
      <AppText testID="visit-note" aria-live="polite" style={styles.text}>
        {!isPending && visitText(earlier)}
      </AppText>
      <IconAction
        testID="clear-shop"
        icon="close"
        size={20}
        label={t("editor.clearShop")}
        onPress={onClear}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  note: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    paddingLeft: SPACE.md,
    borderRadius: RADIUS.panel,
  },
  text: { flex: 1, fontSize: 14 },
});
