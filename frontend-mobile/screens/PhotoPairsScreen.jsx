import difference from "lodash/difference";
import xor from "lodash/xor";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/button/ActionButton";
import { BottomBar } from "@/components/common/BottomBar";
import { Page } from "@/components/common/Page";
import { RowList } from "@/components/common/RowList";
import { PairRow } from "@/components/photo/PairRow";
import { AppText } from "@/components/themed/AppText";
import { t } from "@/constants/i18n";
import { MAX_TEXT_SCALE, SPACE } from "@/constants/sizes";
import { useAccount } from "@/contexts/AccountContext";

const PairReview = ({ review: { pairs, unpaired, previewOf }, onAccept }) => {
  const [unticked, setUnticked] = useState([]);
  const draftCount = unpaired + unticked.length;
  const toggle = (pair) => setUnticked((before) => xor(before, [pair]));

  return (
    <>
      <RowList
        data={pairs}
        keyExtractor={({ bowl }) => bowl.id}
        renderItem={({ item }) => (
          <PairRow
            pair={item}
            previewOf={previewOf}
            isTicked={!unticked.includes(item)}
            onToggle={toggle}
          />
        )}
        contentContainerStyle={styles.list}
      >
        <AppText tone="muted" style={styles.hint}>
          {t("photo.pairs.hint")}
        </AppText>
      </RowList>
      <BottomBar>
        <View style={styles.footer}>
          {draftCount > 0 && (
            <AppText
              variant="small"
              tone="muted"
              maxFontSizeMultiplier={MAX_TEXT_SCALE.caption}
              style={styles.centred}
            >
              {t("photo.pairs.drafts", { count: draftCount })}
            </AppText>
          )}
          <ActionButton
            testID="confirm"
            label={t("photo.pairs.accept", { count: pairs.length - unticked.length })}
            onPress={() => onAccept(difference(pairs, unticked))}
          />
        </View>
      </BottomBar>
    </>
  );
};

export default function PhotoPairsScreen({ navigation }) {
  const { photos } = useAccount();
  // Read once, so that the rows stay while the screen fades out.
  const [review] = useState(() => photos.progress.getState().batch?.review);

  const handleAccept = (pairs) => {
    review.accept(pairs);
    if (navigation.isFocused()) navigation.goBack();
  };

  return (
    <Page title={t("photo.pairs.title")}>
      {review && <PairReview review={review} onAccept={handleAccept} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.lg },
  hint: { paddingVertical: SPACE.sm },
  footer: { flex: 1, gap: SPACE.sm },
  centred: { textAlign: "center" },
});
