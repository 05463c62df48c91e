import { LIMITS } from "@ramen-log/domain/records/fields";
import { UNRATED_TAG } from "@ramen-log/domain/records/soupTags";
import range from "lodash/range";
import { StyleSheet, View } from "react-native";

import { ListRow } from "@/components/common/ListRow";
import { Chip, ChipGroup } from "@/components/input/Chip";
import { AppText } from "@/components/themed/AppText";
import { language, t } from "@/constants/i18n";
import { SPACE } from "@/constants/sizes";
import { eatenDayText } from "@/utils/dateText";

const ENCODINGS = ["UTF-8", "Shift_JIS", "UTF-16", "Windows-1252"];

const Question = ({ title, hint, children }) => (
  <View style={styles.question}>
    <AppText variant="strong">{title}</AppText>
    {hint && (
      <AppText variant="small" tone="muted">
        {hint}
      </AppText>
    )}
    <View role="radiogroup" aria-label={title}>
      {children}
    </View>
  </View>
);

// `name` is the choice that it sets.
const ChipQuestion = ({ name, options, chosen, textOf = String, onChoose, ...question }) => (
  <Question {...question}>
    <ChipGroup>
      {options.map((option) => (
        <Chip
          key={option}
          testID={`${name}-${option}`}
          role="radio"
          text={textOf(option)}
          isOn={option === chosen}
          onPress={() => onChoose({ [name]: option })}
        />
      ))}
    </ChipGroup>
  </Question>
);

export const EncodingQuestion = (props) => (
  <ChipQuestion name="encoding" title={t("transfer.encoding")} options={ENCODINGS} {...props} />
);

const dayText = (day) => day && eatenDayText({ eatenAt: `${day}T00:00Z`, eatenOffset: 0 });

const DateOrderQuestion = ({ options, chosen, example, onChoose }) => (
  <Question title={t("transfer.dateOrder.title", { example: example.cell })}>
    {options.map((order) => (
      <ListRow
        key={order}
        testID={`dateOrder-${order}`}
        role="radio"
        aria-checked={order === chosen}
        icon={order === chosen ? "radiobox-marked" : "radiobox-blank"}
        tone={order === chosen ? "accent" : undefined}
        label={t(`transfer.dateOrder.${order}`)}
        detail={dayText(example.dayByOrder[order])}
        trailingIcon={null}
        onPress={() => onChoose({ dateOrder: order })}
      />
    ))}
  </Question>
);

// What the file does not settle by itself, asked once for all its rows.
export const SheetQuestions = ({ sheet: { dateOrder, scale, unrated }, onChoose }) => (
  <>
    {dateOrder && <DateOrderQuestion {...dateOrder} onChoose={onChoose} />}
    {scale && (
      <ChipQuestion name="scale" title={t("transfer.scale")} {...scale} onChoose={onChoose} />
    )}
    {unrated.count > 0 && (
      <ChipQuestion
        name="unratedStars"
        title={t("transfer.unrated", { count: unrated.count })}
        hint={t("transfer.unratedHint", { tag: UNRATED_TAG[language] })}
        options={range(1, LIMITS.stars + 1)}
        chosen={unrated.chosen}
        textOf={(stars) => `★${stars}`}
        onChoose={onChoose}
      />
    )}
  </>
);

const styles = StyleSheet.create({
  question: { alignSelf: "stretch", gap: SPACE.xs, paddingTop: SPACE.lg },
});
