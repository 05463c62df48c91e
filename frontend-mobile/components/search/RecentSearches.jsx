import { StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/button/ActionButton";
import { Chip, ChipGroup } from "@/components/input/Chip";
import { AppText } from "@/components/themed/AppText";
import { t } from "@/constants/i18n";
import { SPACE, TOUCH_TARGET } from "@/constants/sizes";

export const RecentSearches = ({ searches, onPick, onForget }) =>
  searches.length > 0 && (
    <View style={styles.box}>
      <View style={styles.heading}>
        <AppText variant="label" tone="muted">
          {t("search.recent")}
        </AppText>
        <ActionButton
          testID="forget-searches"
          kind="plain"
          label={t("search.forget")}
          onPress={onForget}
          style={styles.forget}
        />
      </View>
      <ChipGroup>
        {searches.map((text) => (
          <Chip
            key={text}
            testID="recent-search"
            icon="history"
            text={text}
            onPress={() => onPick(text)}
          />
        ))}
      </ChipGroup>
    </View>
  );

const styles = StyleSheet.create({
  box: { paddingBottom: SPACE.sm },
  heading: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  forget: { minHeight: TOUCH_TARGET, paddingHorizontal: SPACE.xs },
});
