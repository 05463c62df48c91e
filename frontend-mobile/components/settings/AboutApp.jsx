import { StyleSheet, View } from "react-native";

import { BowlMark } from "@/components/common/BowlMark";
import { InfoCard, InfoLine } from "@/components/common/InfoCard";
import { AppText } from "@/components/themed/AppText";
import { APP_VERSION, BUILD_NUMBER } from "@/config/version";
import { t } from "@/constants/i18n";
import { SPACE } from "@/constants/sizes";

const Credits = ({ lines, ...props }) => (
  <InfoLine {...props}>
    <View style={styles.credits}>
      {lines.map((line) => (
        <AppText key={line} selectable variant="small">
          {line}
        </AppText>
      ))}
    </View>
  </InfoLine>
);

export const AboutApp = ({ credits }) => (
  <>
    <View style={styles.name}>
      <BowlMark size={72} />
      <AppText variant="title" style={styles.centred}>
        {t("appName")}
      </AppText>
    </View>
    <InfoCard>
      <InfoLine icon="tag-outline" label={t("settings.versionNumber")} value={APP_VERSION} />
      <InfoLine icon="hammer-wrench" label={t("settings.buildNumber")} value={BUILD_NUMBER} />
      <Credits
        icon="map-outline"
        label={t("settings.mapData")}
        lines={[t("map.townsCredit"), ...credits]}
      />
      <Credits
        icon="magnify"
        label={t("settings.searchData")}
        lines={t("settings.searchCredits")}
      />
    </InfoCard>
  </>
);

const styles = StyleSheet.create({
  name: { alignItems: "center", gap: SPACE.xs, paddingVertical: SPACE.lg },
  credits: { gap: SPACE.xs },
  centred: { textAlign: "center" },
});
