import { useState } from "react";

import { ListRow } from "@/components/common/ListRow";
import { InstallSheet } from "@/components/install/InstallSheet";
import { t } from "@/constants/i18n";
import { useInstallation } from "@/device/browser";

// A row of Settings, in a browser until the app is installed.
export const InstallRow = () => {
  const { isInstalled } = useInstallation();
  const [isOpen, setIsOpen] = useState(false);
  if (isInstalled) return null;
  return (
    <>
      <ListRow
        testID="settings-install"
        icon="cellphone-arrow-down"
        label={t("install.title")}
        detail={t("install.benefit")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <InstallSheet onClose={() => setIsOpen(false)} />}
    </>
  );
};
