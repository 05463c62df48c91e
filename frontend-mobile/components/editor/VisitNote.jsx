import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/themed/AppText";
import { Icon } from "@/components/themed/Icon";
import { Tappable } from "@/components/themed/Tappable";
import { t } from "@/constants/i18n";
import { RADIUS, SPACE } from "@/constants/sizes";
import { useColors } from "@/contexts/ColorsContext";
import { findEarlierVisits } from "@/database/shops";
import { useShopHistory } from "@/hooks/editor/useShopOffers";
import { eatenDayText } from "@/utils/dateText";
import { visitText } from "@/utils/editorText";

const EarlierVisits = ({ shop }) => {
  const navigation = useNavigation();
  return (
    <Tappable
      testID="visit-note"
      onPress={() => navigation.push("Shop", { bowlId: shop.id })}
      style={styles.visits}
    >
      <View style={styles.lines}>
        <AppText style={styles.title}>{visitText(shop)}</AppText>
        <AppText variant="caption" tone="muted" numberOfLines={1}>
          {[eatenDayText(shop.last), shop.last.dish].filter(Boolean).join(" · ")}
        </AppText>
      </View>
      <Icon name="chevron-right" size={20} tone="accent" />
    </Tappable>
  );
};

export const VisitNote = ({ onChange }) => {
  const colors = useColors();
  const earlier = useShopHistory("earlierVisits", findEarlierVisits);
  return (
    <View style={styles.row}>
      <View aria-live="polite" style={[styles.note, { backgroundColor: colors.accentWash }]}>
        {earlier && <EarlierVisits shop={earlier} />}
        {earlier === null && (
          <AppText testID="visit-note" style={styles.title}>
            {visitText(null)}
          </AppText>
        )}
      </View>
      <Tappable
        testID="clear-shop"
        label={t("editor.changeShopLabel")}
        onPress={onChange}
        style={[styles.change, { backgroundColor: colors.fill }]}
      >
        <AppText style={styles.title}>{t("editor.changeShop")}</AppText>
      </Tappable>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACE.sm },
  note: {
    flex: 1,
    justifyContent: "center",
    paddingLeft: SPACE.md,
    paddingRight: SPACE.xs,
    borderRadius: RADIUS.panel,
  },
  visits: { flexDirection: "row", alignItems: "center", paddingVertical: SPACE.xs },
  lines: { flex: 1 },
  title: { fontSize: 14, fontWeight: "500" },
  change: { alignItems: "center", paddingHorizontal: SPACE.md, borderRadius: RADIUS.panel },
});
