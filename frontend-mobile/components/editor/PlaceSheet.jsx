import { useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/button/ActionButton";
import { ShopSuggestions } from "@/components/editor/ShopSuggestions";
import { TextField } from "@/components/input/TextField";
import { PlacePicker } from "@/components/map/PlacePicker";
import { Sheet } from "@/components/modals/Sheet";
import { AppText } from "@/components/themed/AppText";
import { t } from "@/constants/i18n";
import { SPACE } from "@/constants/sizes";
import { useListedShops } from "@/hooks/editor/useShopOffers";

// Nothing here is the bowl's place until the user confirms the pin.
export const PlaceSheet = ({ place, centre, onChoose, onClose }) => {
  const [pin, setPin] = useState(place ?? centre);
  const [found, setFound] = useState(null);
  const [text, setText] = useState("");
  const listed = useListedShops(text, place ?? centre);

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
          onPress={() => onChoose(pin)}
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
      />
      <View style={styles.results}>
        {listed.length > 0 ? (
          <ShopSuggestions shops={listed} onChoose={handleFind} />
        ) : (
          <AppText variant="small" tone="muted">
            {t("editor.pinHint")}
          </AppText>
        )}
      </View>
      <PlacePicker key={found?.placeId} place={pin} centre={found ?? centre} onPick={setPin} />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  results: { minHeight: 64, justifyContent: "center", paddingVertical: SPACE.sm },
});
