import { PRIVACY_TEXT } from "@ramen-log/domain/privacy/privacyText";
import { ScrollView, StyleSheet, View } from "react-native";

import { Page } from "@/components/common/Page";
import { AppText } from "@/components/themed/AppText";
import { Icon } from "@/components/themed/Icon";
import { language } from "@/constants/i18n";
import { SPACE } from "@/constants/sizes";
import { useColors } from "@/contexts/ColorsContext";

const SECTIONS = [
  { name: "stored", icon: "database-outline" },
  { name: "seen", icon: "account-multiple-outline" },
  { name: "location", icon: "map-marker-outline" },
  { name: "services", icon: "cloud-outline" },
  { name: "deleting", icon: "trash-can-outline" },
];

export default function PrivacyScreen() {
  const colors = useColors();
  const { title, summary, sections } = PRIVACY_TEXT[language];
  return (
    <Page title={title}>
      {/* Focusable, so that a keyboard can scroll it. */}
      <ScrollView testID="privacy" tabIndex={0} contentContainerStyle={styles.content}>
        <AppText variant="heading">{summary}</AppText>
        {SECTIONS.map(({ name, icon }) => (
          <View key={name} style={[styles.section, { borderColor: colors.divider }]}>
            <View style={styles.headline}>
              <Icon name={icon} tone="accent" />
              <AppText role="heading" aria-level={2} variant="strong" style={styles.heading}>
                {sections[name].heading}
              </AppText>
            </View>
            {sections[name].paragraphs.map((paragraph) => (
              <AppText key={paragraph} selectable variant="prose">
                {paragraph}
              </AppText>
            ))}
          </View>
        ))}
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACE.lg, paddingBottom: SPACE.xxl, gap: SPACE.lg },
  section: { gap: SPACE.sm, paddingTop: SPACE.lg, borderTopWidth: StyleSheet.hairlineWidth },
  headline: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
  heading: { flex: 1 },
});
