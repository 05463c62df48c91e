import { LIMITS, SOUP_TYPES } from "@ramen-log/domain/records/fields";
import range from "lodash/range";
import { useState } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { Chip } from "@/components/input/Chip";
import { FilterSheet } from "@/components/search/FilterSheet";
import { t } from "@/constants/i18n";
import { SPACE } from "@/constants/sizes";

const choicesFor = (years) => [
  { name: "soupType", values: SOUP_TYPES, textOf: (type) => t(`soups.${type}`) },
  {
    name: "leastStars",
    values: range(LIMITS.stars, 1),
    textOf: (stars) => t(`search.${stars === LIMITS.stars ? "topStars" : "starsUp"}`, { stars }),
  },
  { name: "year", values: years, textOf: (year) => t("search.year", { year }) },
];

export const FilterBar = ({ filters, years, listsShops, onChange, onListShops }) => {
  const [openName, setOpenName] = useState(null);
  const choices = choicesFor(years);
  const open = choices.find(({ name }) => name === openName);

  const handleChoose = (value) => {
    setOpenName(null);
    onChange({ ...filters, [openName]: value });
  };

  const choiceChip = ({ name, textOf }) => {
    const title = t(`search.filters.${name}`);
    const chosen = filters[name] && textOf(filters[name]);
    return (
      <Chip
        key={name}
        testID={`filter-by-${name}`}
        role="button"
        aria-checked={undefined}
        text={chosen ?? title}
        label={chosen ? `${title}: ${chosen}` : title}
        trailingIcon="menu-down"
        isOn={Boolean(chosen)}
        onPress={() => setOpenName(name)}
      />
    );
  };

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.bar}
        contentContainerStyle={styles.chips}
      >
        <Chip
          testID="list-shops"
          icon="storefront-outline"
          text={t("home.shops")}
          isOn={listsShops}
          onPress={() => onListShops(!listsShops)}
        />
        {choices.map(choiceChip)}
        <Chip
          testID="filter-by-favourites"
          text={t("search.filters.favouritesOnly")}
          isOn={filters.favouritesOnly}
          onPress={() => onChange({ ...filters, favouritesOnly: !filters.favouritesOnly })}
        />
      </ScrollView>
      {open && (
        <FilterSheet
          choice={open}
          chosen={filters[openName]}
          onChoose={handleChoose}
          onClose={() => setOpenName(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 6, paddingHorizontal: SPACE.md },
});
