import { hasPosition } from "@ramen-log/domain/geo/distance";
import { setStringAsync } from "expo-clipboard";
import { useState } from "react";
import { Linking, Platform, View } from "react-native";

import { Chip, ChipGroup } from "@/components/input/Chip";
import { FieldError } from "@/components/input/TextField";
import { t } from "@/constants/i18n";
import { mapsLinkOf } from "@/utils/shopText";

const ownMapsApp = () => {
  if (Platform.OS === "android") return "android";
  return Platform.OS === "ios" || /iPhone|iPad|Mac/.test(navigator.userAgent) ? "apple" : "google";
};

// Hands a shop, or any bowl's shop, to other apps. `children` are more chips.
// It reports in place, since a notice would lie under a sheet.
export const ShopLinks = ({ shop, children }) => {
  const [copiedName, setCopiedName] = useState(null);
  const [mapsError, setMapsError] = useState();
  const isCopied = copiedName === shop.shopName;

  const copyName = async () => {
    if (await setStringAsync(shop.shopName)) setCopiedName(shop.shopName);
  };
  const openMaps = () =>
    Linking.openURL(mapsLinkOf(shop, ownMapsApp())).catch(() => setMapsError(t("shop.noMapsApp")));

  return (
    <View>
      <ChipGroup>
        <Chip
          testID="copy-shop-name"
          icon={isCopied ? "check" : "content-copy"}
          text={t(isCopied ? "shop.copied" : "shop.copyName")}
          onPress={copyName}
        />
        {hasPosition(shop) && (
          <Chip
            testID="open-in-maps"
            role="link"
            icon="directions"
            text={t("shop.openInMaps")}
            onPress={openMaps}
          />
        )}
        {children}
      </ChipGroup>
      <FieldError message={mapsError} />
    </View>
  );
};
