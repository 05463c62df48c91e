import { LIMITS } from "@ramen-log/domain/records/fields";
import range from "lodash/range";
import { useController } from "react-hook-form";
import { Keyboard, StyleSheet, View } from "react-native";

import { IconAction } from "@/components/button/IconAction";
import { FieldError } from "@/components/input/FieldError";
import { t } from "@/constants/i18n";
import { feelTick } from "@/device/haptics";

const RATINGS = range(1, LIMITS.stars + 1);

export const StarPicker = ({ control }) => {
  const { field, fieldState } = useController({ control, name: "stars" });

  const handlePick = (stars) => {
    feelTick();
    Keyboard.dismiss();
    field.onChange(stars);
  };

  return (
    <>
      <View role="radiogroup" aria-label={t("editor.stars")} style={styles.row}>
        {RATINGS.map((stars) => (
          <IconAction
            key={stars}
            testID={`star-${stars}`}
            role="radio"
            aria-checked={field.value === stars}
            label={t("starCount", { count: stars })}
            icon={stars <= field.value ? "star" : "star-outline"}
            tone={stars <= field.value ? "star" : "outline"}
            size={42}
            onPress={() => handlePick(stars)}
            style={styles.star}
          />
        ))}
      </View>
      <FieldError message={fieldState.error?.message} />
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  star: { flex: 1, minHeight: 60 },
});
