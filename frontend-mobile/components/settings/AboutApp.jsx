import { StyleSheet, View } from "react-native";

import { BowlMark } from "@/components/common/BowlMark";
import { InfoCard, InfoLine } from "@/components/common/InfoCard";
import { AppText } from "@/components/themed/AppText";
import { APP_VERSION, BUILD_NUMBER } from "@/config/version";
import { t } from "@/constants/i18n";
import { SPACE } from "@/constants/sizes";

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
      <InfoLine icon="map-outline" label={t("settings.mapData")}>
        {credits.map((credit) => (
          <AppText key={credit} selectable variant="small">
            {credit}
          </AppText>
        ))}
      </InfoLine>
    </InfoCard>
  </>
);

const styles = StyleSheet.create({
  name: { alignItems: "center", gap: SPACE.xs, paddingVertical: SPACE.lg },
  centred: { textAlign: "center" },
});
