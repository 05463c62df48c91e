import { StyleSheet } from "react-native";

import { ActionButton } from "@/components/button/ActionButton";
import { Explainer } from "@/components/common/Explainer";
import { Sheet } from "@/components/modals/Sheet";
import { AppText } from "@/components/themed/AppText";
import { t } from "@/constants/i18n";
import { SPACE } from "@/constants/sizes";
import { useInstallation } from "@/device/browser";

const Step = ({ id, icon }) => <Explainer icon={icon} {...t(`install.steps.${id}`)} />;

const Reason = ({ id }) => (
  <AppText variant="prose" style={styles.reason}>
    {t(`install.${id}`)}
  </AppText>
);

// How to install in this browser. With `tellsOfRisk`, it first says what may be cleared.
export const InstallSheet = ({ tellsOfRisk, onClose }) => {
  const { isInstalled, isIos, install } = useInstallation();
  return (
    <Sheet
      title={t(tellsOfRisk ? "install.howToKeep" : "install.title")}
      onClose={onClose}
      footer={
        install && <ActionButton testID="install" label={t("install.now")} onPress={install} />
      }
    >
      {tellsOfRisk && (
        <>
          <Reason id="risk" />
          <Step id="sync" icon="cloud-upload-outline" />
        </>
      )}
      {!isInstalled && (
        <>
          <Reason id="why" />
          {isIos && <Step id="share" icon="export-variant" />}
          {isIos && <Step id="signIn" icon="login" />}
          {!isIos && !install && <Step id="menu" icon="dots-vertical" />}
        </>
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  reason: { paddingVertical: SPACE.sm },
});
