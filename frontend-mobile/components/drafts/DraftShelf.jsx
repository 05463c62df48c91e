import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useDeferredValue } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { DraftCard } from "@/components/drafts/DraftCard";
import { AppText } from "@/components/themed/AppText";
import { Icon } from "@/components/themed/Icon";
import { Tappable } from "@/components/themed/Tappable";
import { t } from "@/constants/i18n";
import { SPACE } from "@/constants/sizes";
import { useFirstDraftsQuery } from "@/hooks/queries/useBowlQueries";

// Several drafts scroll sideways, so that they never push the diary off the screen.
export const DraftShelf = () => {
  const navigation = useNavigation();
  const { data: latest } = useFirstDraftsQuery();
  // While the camera or the editor covers Home, they are drawn first.
  const deferred = useDeferredValue(latest);
  const { drafts, count } = (useIsFocused() ? latest : deferred) ?? {};
  const open = (draftId) => navigation.navigate("Editor", { draftId });

  if (!count) return null;
  if (count === 1) return <DraftCard draft={drafts[0]} onPress={open} style={styles.shelf} />;
  return (
    <View style={styles.shelf}>
      <Tappable
        testID="all-drafts"
        onPress={() => navigation.navigate("Drafts")}
        style={styles.heading}
      >
        <AppText testID="draft-count" variant="label" tone="muted" style={styles.count}>
          {t("editor.draftCount", { count })}
        </AppText>
        <AppText variant="label" tone="accent">
          {t("editor.drafts.seeAll")}
        </AppText>
        <Icon name="chevron-right" size={18} tone="accent" />
      </Tappable>
      <ScrollView
        key={drafts[0].id}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.cards}
      >
        {drafts.map((draft) => (
          <DraftCard key={draft.id} draft={draft} onPress={open} style={styles.card} />
        ))}
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  shelf: { marginBottom: SPACE.md },
  heading: { flexDirection: "row", alignItems: "center" },
  count: { flex: 1 },
  cards: { gap: SPACE.sm },
  card: { width: 284 },
});
