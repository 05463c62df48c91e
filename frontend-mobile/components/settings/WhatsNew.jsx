import { useEffect } from "react";
import { View } from "react-native";

import { ActionButton } from "@/components/button/ActionButton";
import { Explainer } from "@/components/common/Explainer";
import { Sheet } from "@/components/modals/Sheet";
import { APP_VERSION } from "@/config/version";
import { t } from "@/constants/i18n";
import { isLaterVersion, RELEASES } from "@/constants/releases";
import { setPrefs, usePrefsStore } from "@/hooks/store/usePrefsStore";

const markSeen = () => setPrefs({ lastSeenVersion: APP_VERSION });

// Lists the features of every release since the one last seen. A fresh install has none to list.
export const WhatsNew = () => {
  const lastSeen = usePrefsStore((prefs) => prefs.lastSeenVersion);
  useEffect(() => {
    if (!lastSeen) markSeen();
  }, [lastSeen]);

  if (!lastSeen || !isLaterVersion(APP_VERSION, lastSeen)) return null;
  const unseen = RELEASES.filter(({ version }) => isLaterVersion(version, lastSeen));
  return (
    <Sheet
      title={t("settings.whatsNew", { version: APP_VERSION })}
      onClose={markSeen}
      footer={<ActionButton testID="got-it" label={t("settings.gotIt")} onPress={markSeen} />}
    >
      {/* Focusable, so that a keyboard can scroll it. */}
      <View tabIndex={0}>
        {unseen
          .flatMap(({ features }) => features)
          .map(({ id, icon }) => (
            <Explainer key={id} icon={icon} {...t(`settings.features.${id}`)} />
          ))}
      </View>
    </Sheet>
  );
};
