import { SOUP_TYPES } from "@ramen-log/domain/records/fields";
import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";

import { Chip } from "@/components/input/Chip";
import { ChipGroup } from "@/components/input/ChipGroup";
import { t } from "@/constants/i18n";

export const SoupPicker = ({ control }) => {
  const { field } = useController({ control, name: "soupType" });
  return (
    <ChipGroup role="radiogroup" aria-label={t("bowl.soup")}>
      {SOUP_TYPES.map((soup) => (
        <Chip
          key={soup}
          testID={`soup-${soup}`}
          role="radio"
          text={t(`soups.${soup}`)}
          isOn={field.value === soup}
          onPress={() => field.onChange(soup)}
          style={styles.soup}
        />
      ))}
    </ChipGroup>
  );
};

const styles = StyleSheet.create({
  soup: { flexGrow: 1, minWidth: "31%" },
});
