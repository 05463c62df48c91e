import { useFonts } from "expo-font";
import { hide as hideSplash } from "expo-splash-screen";
import { useEffect } from "react";

import { BlankSlate } from "@/components/common/BlankSlate";
import { ICON_FONT } from "@/components/themed/Icon";
import { t } from "@/constants/i18n";
import { useAccountState } from "@/contexts/AccountContext";
import { usePrefsLoad } from "@/hooks/store/usePrefsStore";
import { RootNavigator } from "@/navigation/RootNavigator";
import { errorText } from "@/utils/errorText";

// The splash stays until the theme and the account are known, so the first frame is the right one.
export const StartUpGate = () => {
  const prefs = usePrefsLoad();
  const account = useAccountState();
  const [hasIcons, iconError] = useFonts(ICON_FONT);
  const isLoading = !prefs.isLoaded || account.status === "opening" || !(hasIcons || iconError);

  useEffect(() => {
    if (!isLoading) hideSplash();
  }, [isLoading]);

  if (isLoading) return null;
  if (prefs.error || account.status === "failed") {
    const hint = errorText(prefs.error ?? account.error);
    return <BlankSlate icon="alert-circle-outline" title={t("startUp.failedTitle")} hint={hint} />;
  }
  if (account.status === "waiting") {
    return <BlankSlate title={t("startUp.waitingTitle")} hint={t("startUp.waitingHint")} />;
  }
  return <RootNavigator isSignedIn={account.status === "ready"} />;
};
