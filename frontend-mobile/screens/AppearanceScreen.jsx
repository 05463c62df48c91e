import { ScrollView, StyleSheet, View } from "react-native";

import { ListRow } from "@/components/common/ListRow";
import { Page } from "@/components/common/Page";
import { SectionLabel } from "@/components/common/SectionLabel";
import { AccentTiles } from "@/components/settings/AccentTiles";
import { t } from "@/constants/i18n";
import { SPACE } from "@/constants/sizes";
import { setPrefs, usePrefsStore } from "@/hooks/store/usePrefsStore";

const THEME_ICONS = {
  system: "theme-light-dark",
  light: "white-balance-sunny",
  dark: "weather-night",
};

export default function AppearanceScreen() {
  const prefs = usePrefsStore();
  return (
    <Page title={t("settings.appearance")}>
      <ScrollView contentContainerStyle={styles.content}>
        <SectionLabel>{t("settings.theme")}</SectionLabel>
        <View role="radiogroup" aria-label={t("settings.theme")} style={styles.themes}>
          {Object.entries(THEME_ICONS).map(([theme, icon]) => (
            <ListRow
              key={theme}
              testID={`theme-${theme}`}
              role="radio"
              aria-checked={theme === prefs.theme}
              icon={icon}
              label={t(`settings.themes.${theme}`)}
              trailingIcon={theme === prefs.theme ? "check" : null}
              trailingTone="accent"
              onPress={() => setPrefs({ theme })}
            />
          ))}
        </View>
        <SectionLabel>{t("settings.accent")}</SectionLabel>
        <AccentTiles chosen={prefs.accent} onChoose={(accent) => setPrefs({ accent })} />
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.xl, paddingBottom: SPACE.xl },
  themes: { marginBottom: SPACE.sm },
});
