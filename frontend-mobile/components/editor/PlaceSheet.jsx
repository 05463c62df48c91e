import { hasPosition } from "@ramen-log/domain/geo/distance";
import { useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/button/ActionButton";
import { OfferRow, ShopSuggestions } from "@/components/editor/ShopSuggestions";
import { TextField } from "@/components/input/TextField";
import { PlacePicker } from "@/components/map/PlacePicker";
import { Sheet } from "@/components/modals/Sheet";
import { AppText } from "@/components/themed/AppText";
import { t } from "@/constants/i18n";
import { SPACE } from "@/constants/sizes";
import { useShopOffers } from "@/hooks/editor/useShopOffers";

const Note = ({ kind }) => (
  <AppText testID="place-search-note" aria-live="polite" variant="small" tone="muted">
    {t(`editor.placeSearch.${kind}`)}
  </AppText>
);

const Results = ({ text, near, onChoose }) => {
  const { offers, isBehind, listingStatus } = useShopOffers(text, near);
  const isCurrent = offers && !isBehind;
  const shops = isCurrent ? offers.filter(hasPosition) : [];
  const hasFailed = listingStatus === "error";
  if (shops.length === 0 && !hasFailed) {
    return <Note kind={isCurrent && listingStatus !== "pending" ? "none" : "searching"} />;
  }
  return (
    <>
      <OfferRow key={text}>
        <ShopSuggestions shops={shops} onChoose={onChoose} />
      </OfferRow>
      {hasFailed && <Note kind="failed" />}
    </>
  );
};

// Nothing here is the bowl's place until the user confirms the pin.
export const PlaceSheet = ({ place, near, onChoose, onClose }) => {
  const [pin, setPin] = useState(place ?? near);
  const [found, setFound] = useState(null);
  const [text, setText] = useState("");

  const handleFind = (shop) => {
    Keyboard.dismiss();
    setFound(shop);
    setPin(shop);
  };

  return (
    <Sheet
      title={t("bowl.place")}
      onClose={onClose}
      footer={
        <ActionButton
          testID="confirm-pin"
          label={t("editor.usePin")}
          disabled={!pin}
          onPress={() => onChoose(pin, found)}
        />
      }
    >
      <TextField
        testID="place-search"
        label={t("editor.findPlace")}
        value={text}
        autoComplete="off"
        returnKeyType="search"
        onChangeText={setText}
        style={styles.search}
      />
      <View style={styles.results}>
        {text.trim() ? (
          <Results text={text} near={place ?? near} onChoose={handleFind} />
        ) : (
          <Note kind="hint" />
        )}
      </View>
      <PlacePicker key={found?.id} place={pin} centre={found ?? near} onPick={setPin} />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  // Room for the field's raised label.
  search: { paddingTop: SPACE.sm },
  results: { minHeight: 64, justifyContent: "center", gap: SPACE.xs, paddingVertical: SPACE.sm },
});
