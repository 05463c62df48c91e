import { StyleSheet } from "react-native";

import { Chip, ChipGroup } from "@/components/input/Chip";
import { Sheet } from "@/components/modals/Sheet";
import { t } from "@/constants/i18n";

// One filter's values. Choosing null lifts the filter.
export const FilterSheet = ({ choice: { name, values, textOf }, chosen, onChoose, onClose }) => {
  const title = t(`search.filters.${name}`);
  return (
    <Sheet title={title} onClose={onClose}>
      <ChipGroup role="radiogroup" aria-label={title}>
        {[null, ...values].map((value) => (
          <Chip
            key={value ?? "any"}
            testID={`choose-${value ?? "any"}`}
            role="radio"
            text={value ? textOf(value) : t("search.any")}
            isOn={value === chosen}
            onPress={() => onChoose(value)}
            style={styles.choice}
          />
        ))}
      </ChipGroup>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  choice: { minWidth: "23%" },
});
