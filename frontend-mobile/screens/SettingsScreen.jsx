import { ScrollView, StyleSheet } from "react-native";

import { LeaveRows } from "@/components/account/LeaveRows";
import { ListRow } from "@/components/common/ListRow";
import { Page } from "@/components/common/Page";
import { PersonLine } from "@/components/friends/PersonLine";
import { InstallRow } from "@/components/install/InstallRow";
import { SyncStatus } from "@/components/sync/SyncStatus";
import { TransferRows } from "@/components/transfer/TransferRows";
import { APP_VERSION } from "@/config/version";
import { t } from "@/constants/i18n";
import { SPACE } from "@/constants/sizes";
import { useAccount } from "@/contexts/AccountContext";
import { usePrefsStore } from "@/hooks/store/usePrefsStore";

const ROWS = [
  {
    id: "appearance",
    screen: "Appearance",
    icon: "palette-outline",
    detail: ({ theme, accent }) =>
      `${t(`settings.themes.${theme}`)} · ${t(`settings.accents.${accent}`)}`,
  },
  { id: "guide", screen: "Guide", icon: "book-open-page-variant-outline" },
  { id: "privacy", screen: "Privacy", icon: "shield-lock-outline" },
  { id: "version", screen: "Version", icon: "information-outline", detail: () => APP_VERSION },
];

export default function SettingsScreen({ navigation }) {
  const { user } = useAccount();
  const prefs = usePrefsStore();
  return (
    <Page isTab title={t("tabs.settings")}>
      <ScrollView contentContainerStyle={styles.content}>
        <PersonLine person={user} detail={t("settings.code", { code: user.friendCode })} />
        <SyncStatus />
        <TransferRows />
        {ROWS.map(({ id, screen, icon, detail }) => (
          <ListRow
            key={id}
            testID={`settings-${id}`}
            icon={icon}
            label={t(`settings.${id}`)}
            detail={detail?.(prefs)}
            onPress={() => navigation.navigate(screen)}
          />
        ))}
        <InstallRow />
        <LeaveRows />
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.xl, paddingVertical: SPACE.md },
});
