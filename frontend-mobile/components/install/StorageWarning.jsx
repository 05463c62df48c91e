import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { InstallSheet } from "@/components/install/InstallSheet";
import { AppText } from "@/components/themed/AppText";
import { Icon } from "@/components/themed/Icon";
import { Tappable } from "@/components/themed/Tappable";
import { t } from "@/constants/i18n";
import { RADIUS, SPACE } from "@/constants/sizes";
import { useColors } from "@/contexts/ColorsContext";
import { countUnsyncedBowls } from "@/database/outbox";
import { TOPICS } from "@/database/topics";
import { useInstallation } from "@/device/browser";
import { useFirstDraftsQuery } from "@/hooks/queries/useBowlQueries";
import { useJournalQuery } from "@/hooks/queries/useJournalQuery";
import { useIsOnline } from "@/hooks/sync/useSyncState";

// A saved bowl is usually synced by then, and a warning would only flash.
const USUAL_SYNC_MS = 8000;

const useHasUnsyncedBowls = () => {
  const { data: count } = useJournalQuery([TOPICS.bowls, "unsynced"], countUnsyncedBowls);
  const hasAny = count > 0;
  const [isOverdue, setIsOverdue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsOverdue(hasAny), hasAny ? USUAL_SYNC_MS : 0);
    return () => clearTimeout(timer);
  }, [hasAny]);
  const isOnline = useIsOnline();
  return hasAny && (isOverdue || !isOnline);
};

const Warning = () => {
  const colors = useColors();
  const hasDrafts = useFirstDraftsQuery().data?.count > 0;
  const hasUnsyncedBowls = useHasUnsyncedBowls();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {(hasDrafts || hasUnsyncedBowls) && (
        <Tappable
          testID="storage-warning"
          onPress={() => setIsOpen(true)}
          style={[styles.card, { backgroundColor: colors.fill }]}
        >
          <Icon name="shield-alert-outline" size={20} />
          <View style={styles.text}>
            <AppText variant="small">{t("install.warning")}</AppText>
            <AppText variant="label" tone="muted">
              {t("install.howToKeep")}
            </AppText>
          </View>
          <Icon name="chevron-right" />
        </Tappable>
      )}
      {isOpen && <InstallSheet tellsOfRisk onClose={() => setIsOpen(false)} />}
    </>
  );
};

// Shows while something exists only in a browser that has not promised to keep it.
export const StorageWarning = () => useInstallation().mayLoseStorage && <Warning />;

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    marginBottom: SPACE.sm,
    padding: SPACE.sm,
    paddingLeft: SPACE.md,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1, gap: 1 },
});
