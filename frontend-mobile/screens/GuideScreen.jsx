import { useState } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { ActionButton } from "@/components/button/ActionButton";
import { Explainer } from "@/components/common/Explainer";
import { Page } from "@/components/common/Page";
import { PageTabs } from "@/components/settings/PageTabs";
import { t } from "@/constants/i18n";
import { SPACE } from "@/constants/sizes";

// For each tab, the icon of each topic. The words are in the guide's locale files.
const PAGES = {
  home: {
    camera: "camera",
    drafts: "pencil-outline",
    search: "magnify",
    shops: "storefront-outline",
    bowl: "noodles",
    sync: "cloud-upload-outline",
  },
  map: {
    pins: "map-marker",
    clusters: "numeric-5-circle",
    card: "gesture-tap",
    here: "crosshairs-gps",
    layer: "account-multiple",
  },
  calendar: {
    paging: "gesture-swipe-horizontal",
    years: "calendar-search",
    summary: "chart-bar",
    days: "gesture-tap",
  },
  friends: {
    add: "account-plus-outline",
    requests: "check",
    friend: "noodles",
    privacy: "lock-outline",
  },
  settings: {
    sync: "cloud-check-outline",
    import: "tray-arrow-down",
    export: "tray-arrow-up",
    appearance: "palette-outline",
    version: "information-outline",
    signOut: "logout",
    delete: "trash-can-outline",
  },
};
const TABS = Object.keys(PAGES);

export default function GuideScreen() {
  const [tab, setTab] = useState(TABS[0]);
  const next = TABS[TABS.indexOf(tab) + 1];
  return (
    <Page title={t("settings.guide")}>
      <PageTabs tabs={TABS} chosen={tab} onChoose={setTab} />
      <ScrollView key={tab} contentContainerStyle={styles.content}>
        {Object.entries(PAGES[tab]).map(([topic, icon]) => (
          <Explainer key={topic} icon={icon} {...t(`guide.${tab}.${topic}`)} />
        ))}
        {next && (
          <ActionButton
            kind="quiet"
            label={t("settings.nextPage", { tab: t(`tabs.${next}`) })}
            onPress={() => setTab(next)}
          />
        )}
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.sm, padding: SPACE.lg },
});
