import { SOUP_TYPES } from "@ramen-log/domain/records/fields";
import { StyleSheet } from "react-native";

import { Chip, ChipGroup } from "@/components/input/Chip";
import { t } from "@/constants/i18n";
import { useDraftForm, useDraftValue } from "@/hooks/editor/useDraftForm";

export const SoupPicker = () => {
  const { change } = useDraftForm();
  const chosen = useDraftValue(({ soupType }) => soupType);
  return (
    <ChipGroup role="radiogroup" aria-label={t("bowl.soup")}>
      {SOUP_TYPES.map((soup) => (
        <Chip
          key={soup}
          testID={`soup-${soup}`}
          role="radio"
          text={t(`soups.${soup}`)}
          isOn={chosen === soup}
          onPress={() => change({ soupType: chosen === soup ? null : soup })}
          style={styles.soup}
        />
      ))}
    </ChipGroup>
  );
};

const styles = StyleSheet.create({
  soup: { flexGrow: 1, minWidth: "31%" },
});
