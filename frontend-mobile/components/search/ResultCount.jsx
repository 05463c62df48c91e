import { StyleSheet } from "react-native";

import { AppText } from "@/components/themed/AppText";
import { t } from "@/constants/i18n";
import { SPACE } from "@/constants/sizes";
import { useFeedCount } from "@/hooks/search/useBowlFeed";

// The count follows the first page. Reading it here spares the list a second drawing.
export const ResultCount = ({ feed }) => {
  const count = useFeedCount(feed);
  return (
    <AppText testID="result-count" role="status" variant="label" tone="muted" style={styles.count}>
      {count === undefined
        ? t("search.atLeast", { count: feed.bowls.length })
        : t("bowlCount", { count })}
    </AppText>
  );
};

const styles = StyleSheet.create({
  count: { paddingBottom: SPACE.sm },
});
