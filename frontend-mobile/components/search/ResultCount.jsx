import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import { AppText } from "@/components/themed/AppText";
import { t } from "@/constants/i18n";
import { SPACE } from "@/constants/sizes";

// The count follows the first page. Reading it here spares the list a second drawing.
export const ResultCount = ({ store, atLeast }) => {
  const count = useStore(store, (feed) => feed.count);
  return (
    <AppText testID="result-count" role="status" variant="label" tone="muted" style={styles.count}>
      {count === null ? t("search.atLeast", { count: atLeast }) : t("bowlCount", { count })}
    </AppText>
  );
};

const styles = StyleSheet.create({
  count: { paddingBottom: SPACE.sm },
});
