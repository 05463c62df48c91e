import { LIMITS } from "@ramen-log/domain/records/fields";
import range from "lodash/range";
import { Keyboard, StyleSheet, View } from "react-native";

import { IconAction } from "@/components/button/IconAction";
import { FieldError } from "@/components/input/TextField";
import { t } from "@/constants/i18n";
import { feelTick } from "@/device/haptics";
import { useDraftForm, useDraftValue, useFieldError } from "@/hooks/editor/useDraftForm";
import { givingStars } from "@/utils/tagRules";

const RATINGS = range(1, LIMITS.stars + 1);

export const StarPicker = () => {
  const { change, getValues } = useDraftForm();
  const given = useDraftValue(({ stars }) => stars);
  const error = useFieldError("stars");

  const handlePick = (stars) => {
    feelTick();
    Keyboard.dismiss();
    change(givingStars(getValues(), stars));
  };

  return (
    <>
      <View role="radiogroup" aria-label={t("editor.stars")} style={styles.row}>
        {RATINGS.map((stars) => (
          <IconAction
            key={stars}
            testID={`star-${stars}`}
            role="radio"
            aria-checked={given === stars}
            label={t("starCount", { count: stars })}
            icon={stars <= given ? "star" : "star-outline"}
            tone={stars <= given ? "star" : "outline"}
            size={42}
            onPress={() => handlePick(stars)}
            style={styles.star}
          />
        ))}
      </View>
      <FieldError message={error} />
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  star: { flex: 1, minHeight: 60 },
});
