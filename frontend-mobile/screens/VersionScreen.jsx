import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { ListRow } from "@/components/common/ListRow";
import { LoadFailure } from "@/components/common/LoadFailure";
import { Page } from "@/components/common/Page";
import { SectionLabel } from "@/components/common/SectionLabel";
import { Sheet } from "@/components/modals/Sheet";
import { AboutApp } from "@/components/settings/AboutApp";
import { AppText } from "@/components/themed/AppText";
import { t } from "@/constants/i18n";
import { SPACE } from "@/constants/sizes";
import { useColors } from "@/contexts/ColorsContext";
import { useLicences } from "@/hooks/queries/useLicences";
import { usePlaceCredits } from "@/hooks/queries/usePlaceQueries";

// Licences come wrapped for a terminal, which leaves every other line short on a phone.
const unwrapped = (text) => text.replace(/(.{60})\r?\n *(?=\S)/g, "$1 ");

export default function VersionScreen() {
  const colors = useColors();
  const credits = usePlaceCredits();
  const { data: licences, error, refetch } = useLicences();
  const [open, setOpen] = useState(null);
  return (
    <Page title={t("settings.version")}>
      <FlashList
        data={licences}
        keyExtractor={({ name, version }) => `${name} ${version}`}
        renderItem={({ item }) => (
          <ListRow
            testID="licence-row"
            label={item.name}
            detail={`${item.version} · ${item.licence}`}
            onPress={() => setOpen(item)}
          />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <>
            <AboutApp credits={credits} />
            <SectionLabel>{t("settings.licences")}</SectionLabel>
          </>
        }
        ListEmptyComponent={
          error ? (
            <LoadFailure error={error} onRetry={refetch} />
          ) : (
            <ActivityIndicator aria-label={t("loading")} color={colors.accent} />
          )
        }
      />
      {open && (
        <Sheet title={open.name} onClose={() => setOpen(null)}>
          {/* Focusable, so that a keyboard can scroll it. */}
          <AppText selectable tabIndex={0} variant="small">
            {unwrapped(open.text) || t("settings.noLicenceText")}
          </AppText>
        </Sheet>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.lg },
});
