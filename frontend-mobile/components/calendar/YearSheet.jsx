import union from "lodash/union";
import { StyleSheet } from "react-native";

import { ActionButton } from "@/components/button/ActionButton";
import { Chip } from "@/components/input/Chip";
import { ChipGroup } from "@/components/input/ChipGroup";
import { Sheet } from "@/components/modals/Sheet";
import { t } from "@/constants/i18n";
import { useYearsQuery } from "@/hooks/queries/useBowlQueries";
import { yearText } from "@/utils/dateText";

// `onJump` gets the month on show, in the year that was picked.
export const YearSheet = ({ month, onJump, onToday, onClose }) => {
  const [shownYear, monthOfYear] = month.split("-");
  const years = union(useYearsQuery().data, [shownYear]).sort().reverse();
  return (
    <Sheet
      title={t("calendar.jump")}
      onClose={onClose}
      footer={<ActionButton kind="quiet" label={t("calendar.today")} onPress={onToday} />}
    >
      <ChipGroup role="radiogroup" aria-label={t("calendar.jump")}>
        {years.map((year) => (
          <Chip
            key={year}
            role="radio"
            text={yearText(year)}
            isOn={year === shownYear}
            onPress={() => onJump(`${year}-${monthOfYear}`)}
            style={styles.year}
          />
        ))}
      </ChipGroup>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  year: { minWidth: "23%" },
});
