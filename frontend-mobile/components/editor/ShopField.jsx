import { SAME_SHOP_METRES } from "@ramen-log/domain/shops/sameShop";
import takeWhile from "lodash/takeWhile";
import { Keyboard, StyleSheet, View } from "react-native";

import { RivalPlaces } from "@/components/editor/RivalPlaces";
import { OfferRow, ShopSuggestions } from "@/components/editor/ShopSuggestions";
import { DraftTextField } from "@/components/editor/textFields";
import { VisitNote } from "@/components/editor/VisitNote";
import { Chip } from "@/components/input/Chip";
import { AppText } from "@/components/themed/AppText";
import { t } from "@/constants/i18n";
import { SPACE } from "@/constants/sizes";
import { useDraftForm, useDraftValue } from "@/hooks/editor/useDraftForm";
import { useShopOffers } from "@/hooks/editor/useShopOffers";
import { pickingShop, shopOfDraft, typingShop } from "@/utils/draftEvidence";

// It names a bowl that has no name, and takes that name back when it is turned off.
const AtHomeChip = ({ isOn }) => {
  const { change, getValues } = useDraftForm();
  const name = t("editor.atHome");

  const handlePress = () => {
    const [from, to] = isOn ? [name, ""] : ["", name];
    Keyboard.dismiss();
    change({ atHome: !isOn, ...(getValues().shopName.trim() === from && typingShop(to)) });
  };

  return (
    <Chip testID="at-home" icon="home-outline" text={name} isOn={isOn} onPress={handlePress} />
  );
};

const ChipWithNote = ({ isAtHome, note }) => (
  <View style={styles.noted}>
    <AtHomeChip isOn={isAtHome} />
    <AppText variant="small" tone="muted" style={styles.note}>
      {note}
    </AppText>
  </View>
);

const Offers = ({ near }) => {
  const { change } = useDraftForm();
  const text = useDraftValue(({ shopName }) => shopName);
  const { offers } = useShopOffers(text, near);
  if (!offers) return null;
  if (offers.length === 0) return <ChipWithNote isAtHome={false} note={t("editor.shopHint")} />;

  const handleChoose = (shop) => {
    Keyboard.dismiss();
    change(pickingShop(shop));
  };

  // "At home" follows the matches of a name, or the shops at which the user may be sitting.
  const likely = takeWhile(offers, ({ metres }) => text || metres <= SAME_SHOP_METRES);
  return (
    <OfferRow key={text}>
      <ShopSuggestions shops={likely} onChoose={handleChoose} />
      <AtHomeChip isOn={false} />
      <ShopSuggestions shops={offers.slice(likely.length)} onChoose={handleChoose} />
    </OfferRow>
  );
};

const stateOf = (values) => ({
  isEmpty: values.shopName === "",
  isKnown: shopOfDraft(values)?.shopName === values.shopName,
  atHome: values.atHome,
});

export const ShopField = ({ near, ...focusProps }) => {
  const { change } = useDraftForm();
  const { isEmpty, isKnown, atHome } = useDraftValue(stateOf);
  const handleType = (text) => change(typingShop(text));

  return (
    <>
      <DraftTextField
        testID="shop-name"
        name="shopName"
        label={t("editor.shopName")}
        autoFocus={isEmpty}
        onType={handleType}
        {...focusProps}
      />
      <View style={styles.below}>
        {atHome && <ChipWithNote isAtHome note={t("editor.friendsSeeNoPlace")} />}
        {!atHome &&
          (isKnown ? <VisitNote onChange={() => handleType("")} /> : <Offers near={near} />)}
      </View>
      <RivalPlaces />
    </>
  );
};

const styles = StyleSheet.create({
  // Whatever stands here has one height, so that the stars below never move under a thumb.
  below: { minHeight: 56, justifyContent: "center", paddingTop: SPACE.sm },
  noted: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
  note: { flex: 1 },
});
