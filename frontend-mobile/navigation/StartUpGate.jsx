import { useFonts } from "expo-font";
import { hide as hideSplash } from "expo-splash-screen";
import { useEffect } from "react";

import { ActionButton } from "@/components/button/ActionButton";
import { BlankSlate } from "@/components/common/BlankSlate";
import { ICON_FONT } from "@/components/themed/Icon";
import { t } from "@/constants/i18n";
import { useAccountState } from "@/contexts/AccountContext";
import { reloadPage, useMissingFeatures } from "@/device/browser";
import { usePrefsLoad } from "@/hooks/store/usePrefsStore";
import { RootNavigator } from "@/navigation/RootNavigator";
import { errorText } from "@/utils/errorText";

const UnsupportedBrowser = ({ missing }) => {
  const cause = missing.includes("https") ? "needsHttps" : "lacksFeatures";
  return (
    <BlankSlate
      icon="alert-circle-outline"
      title={t(`install.${cause}.title`)}
      hint={t(`install.${cause}.hint`, { names: missing.join(", ") })}
    />
  );
};

// The splash stays until the theme and the account are known, so the first frame is the right one.
export const StartUpGate = () => {
  const prefs = usePrefsLoad();
  const account = useAccountState();
  const [hasIcons, iconError] = useFonts(ICON_FONT);
  const missing = useMissingFeatures();
  const isLoading =
    !missing || !prefs.isLoaded || account.status === "opening" || !(hasIcons || iconError);

  useEffect(() => {
    if (!isLoading) hideSplash();
  }, [isLoading]);

  if (missing?.length > 0) return <UnsupportedBrowser missing={missing} />;
  if (isLoading) return null;
  if (prefs.error || account.status === "failed") {
    const hint = errorText(prefs.error ?? account.error, "install");
    return (
      <BlankSlate icon="alert-circle-outline" title={t("startUp.failedTitle")} hint={hint}>
        {reloadPage && <ActionButton label={t("retry")} onPress={reloadPage} />}
      </BlankSlate>
    );
  }
  if (account.status === "waiting") {
    return <BlankSlate title={t("startUp.waitingTitle")} hint={t("startUp.waitingHint")} />;
  }
  return <RootNavigator isSignedIn={account.status === "ready"} />;
};
