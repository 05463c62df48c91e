import { hasPosition } from "@ramen-log/domain/geo/distance";
import pick from "lodash/pick";
import { useDeferredValue } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { FavouriteToggle } from "@/components/bowl/FavouriteToggle";
import { ActionButton } from "@/components/button/ActionButton";
import { BottomBar } from "@/components/common/BottomBar";
import { ConflictNote } from "@/components/editor/ConflictNote";
import { DishField } from "@/components/editor/DishField";
import { PhotoHeader } from "@/components/editor/PhotoHeader";
import { PlaceField } from "@/components/editor/PlaceField";
import { ShopField } from "@/components/editor/ShopField";
import { SoupPicker } from "@/components/editor/SoupPicker";
import { StarPicker } from "@/components/editor/StarPicker";
import { TagPicker } from "@/components/editor/TagPicker";
import { MemoField, NewTagField } from "@/components/editor/textFields";
import { TimeField } from "@/components/editor/TimeField";
import { t } from "@/constants/i18n";
import { SPACE } from "@/constants/sizes";
import { useDraftForm, useDraftValue } from "@/hooks/editor/useDraftForm";
import { useAutomaticFix, useShopAtFix } from "@/hooks/editor/useDraftLocation";
import { useSectionScroll } from "@/hooks/editor/useSectionScroll";
import { fixOfDraft } from "@/utils/draftPlace";

// The section that shows each field's error, from the top. Shop and stars share one, so that a
// keyboard pushes the photo out of view and neither of them.
const SECTION_BY_FIELD = {
  shopName: "shop",
  stars: "shop",
  dish: "dish",
  memo: "memo",
  soupTags: "newTag",
  eatenAt: "time",
};

// Where to look for shops. The draft's own place would not do, since it moves with each pick.
const centreOf = (values) => {
  const centre = [fixOfDraft(values), values.evidence.saved].find(hasPosition);
  return centre ? pick(centre, ["lat", "lng", "accuracy"]) : null;
};

const SaveBar = ({ onSave, onSkip }) => {
  const { change } = useDraftForm();
  const isOn = useDraftValue(({ isFavorite }) => isFavorite);
  return (
    <BottomBar>
      <FavouriteToggle isOn={isOn} onToggle={() => change({ isFavorite: !isOn })} />
      {onSkip && (
        <ActionButton testID="skip-draft" kind="quiet" label={t("editor.skip")} onPress={onSkip} />
      )}
      <ActionButton testID="save" label={t("editor.save")} onPress={onSave} style={styles.save} />
    </BottomBar>
  );
};

export const BowlForm = ({ draft, onSave, onSkip }) => {
  const { check } = useDraftForm();
  const position = useAutomaticFix();
  const near = useDraftValue(centreOf) ?? position;
  const { scrollProps, sectionProps, focusProps, show } = useSectionScroll();
  // What a quick bowl does without is drawn after the form has begun to take input.
  const isOpened = useDeferredValue(true, false);
  useShopAtFix();

  const handleSave = () => {
    const faulty = check();
    const first = Object.keys(SECTION_BY_FIELD).find((field) => faulty.includes(field));
    if (faulty.length === 0) onSave();
    else show(SECTION_BY_FIELD[first]);
  };

  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.form}
        {...scrollProps}
      >
        {draft.origin === "conflict" && <ConflictNote draft={draft} />}
        <PhotoHeader onShowDate={() => show("time")} />
        <View {...sectionProps("shop")}>
          <ShopField near={near} {...focusProps("shop")} />
          <StarPicker />
        </View>
        <View {...sectionProps("dish")}>
          <DishField {...focusProps("dish")} />
        </View>
        <SoupPicker />
        {isOpened && (
          <>
            <View {...sectionProps("memo")}>
              <MemoField {...focusProps("memo")} />
            </View>
            <TagPicker />
            <View {...sectionProps("newTag")}>
              <NewTagField {...focusProps("newTag")} />
            </View>
            <View {...sectionProps("time")}>
              <TimeField />
            </View>
            <PlaceField near={near} />
          </>
        )}
      </ScrollView>
      <SaveBar onSave={handleSave} onSkip={onSkip} />
    </>
  );
};

const styles = StyleSheet.create({
  form: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm, paddingBottom: SPACE.xl },
  save: { flex: 1 },
});
