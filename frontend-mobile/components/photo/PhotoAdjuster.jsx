import clamp from "lodash/clamp";
import { useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/button/ActionButton";
import { FieldError } from "@/components/input/TextField";
import { CaptionedAction } from "@/components/photo/CaptionedAction";
import { CropStage } from "@/components/photo/CropStage";
import { FilterStrip } from "@/components/photo/FilterStrip";
import { t } from "@/constants/i18n";
import { SPACE } from "@/constants/sizes";
import { usePreview } from "@/hooks/image/useRecipe";
import { CENTRED, slackOf } from "@/photos/framing";
import { errorText } from "@/utils/errorText";

const NUDGE = 0.125;
const DIRECTIONS = { x: ["left", "right"], y: ["up", "down"] };
const NO_SLACK = { axis: "x", length: 0 };

// Starts from `recipe`, and gives `onDone` the {turns, pan, filter} that the user settled on.
export const PhotoAdjuster = ({ recipe, isBusy, onDone }) => {
  const [framing, setFraming] = useState({ turns: recipe.turns, pan: recipe.pan });
  const [filter, setFilter] = useState(recipe.filter);
  const { size, uri, error } = usePreview(recipe, filter);
  const slack = size ? slackOf(size, framing.turns) : NO_SLACK;

  const rotate = () => setFraming(({ turns }) => ({ ...CENTRED, turns: (turns + 1) % 4 }));
  const slide = (change) =>
    setFraming(({ turns, pan }) => ({ turns, pan: clamp(pan + change, 0, 1) }));

  return (
    <>
      <View style={styles.stage}>
        {uri && <CropStage uri={uri} size={size} framing={framing} onSlide={slide} />}
        {!uri && !error && <ActivityIndicator aria-label={t("loading")} color="#FFFFFF" />}
      </View>
      <FieldError message={error && errorText(error, "photo")} />
      <View style={styles.tools}>
        <CaptionedAction
          testID="rotate"
          icon="rotate-right"
          label={t("photo.rotate")}
          onPress={rotate}
        />
        {DIRECTIONS[slack.axis].map((direction, end) => (
          <CaptionedAction
            key={direction}
            testID={`move-${direction}`}
            icon={`arrow-${direction}`}
            label={t(`photo.move.${direction}`)}
            disabled={slack.length === 0 || framing.pan === end}
            onPress={() => slide(end === 0 ? -NUDGE : NUDGE)}
          />
        ))}
      </View>
      <FilterStrip value={filter} onChange={setFilter} />
      <ActionButton
        testID="adjust-done"
        label={t("photo.done")}
        isBusy={isBusy}
        onPress={() => onDone({ ...framing, filter })}
        style={styles.done}
      />
    </>
  );
};

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: "center" },
  tools: { flexDirection: "row", paddingHorizontal: SPACE.md },
  done: { marginHorizontal: SPACE.lg, marginTop: SPACE.xs, marginBottom: SPACE.md },
});
