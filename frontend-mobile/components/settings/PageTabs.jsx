import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/themed/AppText";
import { Tappable } from "@/components/themed/Tappable";
import { t } from "@/constants/i18n";
import { SPACE } from "@/constants/sizes";
import { useColors } from "@/contexts/ColorsContext";

export const PageTabs = ({ tabs, chosen, onChoose }) => {
  const colors = useColors();
  return (
    <View role="tablist" style={[styles.strip, { backgroundColor: colors.bar }]}>
      {tabs.map((tab) => (
        <Tappable
          key={tab}
          testID={`guide-${tab}`}
          role="tab"
          aria-selected={tab === chosen}
          onPress={() => onChoose(tab)}
          style={[styles.tab, { borderColor: tab === chosen ? colors.accent : colors.divider }]}
        >
          <AppText tone={tab === chosen ? "accent" : "muted"} style={styles.label}>
            {t(`tabs.${tab}`)}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  strip: { flexDirection: "row", flexWrap: "wrap" },
  tab: { flexGrow: 1, alignItems: "center", paddingHorizontal: SPACE.sm, borderBottomWidth: 2 },
  label: { fontSize: 14, fontWeight: "600" },
});
