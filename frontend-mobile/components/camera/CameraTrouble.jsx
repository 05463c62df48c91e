import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/button/ActionButton";
import { BlankSlate } from "@/components/common/BlankSlate";
import { AppText } from "@/components/themed/AppText";
import { t } from "@/constants/i18n";
import { SPACE } from "@/constants/sizes";
import { openSystemSettings } from "@/device/systemSettings";

// `status` is "denied" or "unavailable".
export const CameraTrouble = ({ status }) => {
  const [needsDirections, setNeedsDirections] = useState(false);
  return (
    <BlankSlate
      icon="camera-off-outline"
      title={t(`camera.${status}.title`)}
      hint={t(`camera.${status}.hint`)}
    >
      <View style={styles.remedy}>
        <ActionButton
          testID="open-settings"
          icon="cog-outline"
          label={t("camera.openSettings")}
          onPress={async () => setNeedsDirections(!(await openSystemSettings()))}
        />
        {needsDirections && (
          <AppText role="alert" variant="prose" style={styles.directions}>
            {t("camera.browserDirections")}
          </AppText>
        )}
      </View>
    </BlankSlate>
  );
};

const styles = StyleSheet.create({
  remedy: { alignItems: "center", gap: SPACE.md },
  directions: { textAlign: "center" },
});
