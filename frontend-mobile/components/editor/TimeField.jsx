import { deviceOffsetAt, eatenAtWallClock, wallClockOf } from "@ramen-log/domain/records/localTime";

import { SectionLabel } from "@/components/common/SectionLabel";
import { Chip, ChipGroup } from "@/components/input/Chip";
import { FieldError } from "@/components/input/TextField";
import { AppText } from "@/components/themed/AppText";
import { t } from "@/constants/i18n";
import { useColors } from "@/contexts/ColorsContext";
import { DateTimeInput } from "@/device/DateTimeInput";
import { useDraftForm, useDraftValue, useFieldError } from "@/hooks/editor/useDraftForm";
import { eatenDayText, eatenTimeText } from "@/utils/dateText";
import { isDateGuessed, timeFrom } from "@/utils/draftEvidence";

const BUTTONS = {
  date: { icon: "calendar-outline", textOf: eatenDayText },
  time: { icon: "clock-outline", textOf: eatenTimeText },
};

export const TimeField = () => {
  const colors = useColors();
  const { change } = useDraftForm();
  const { eatenAt, eatenOffset } = useDraftValue(timeFrom);
  const photoKey = useDraftValue((values) => values.photoKey);
  const isGuess = useDraftValue(isDateGuessed);
  const error = useFieldError("eatenAt");

  // A bowl from abroad keeps its zone; one from home follows the clocks, summer time included.
  const handleChange = (wallClock) => {
    const foreignOffset = eatenOffset === deviceOffsetAt(eatenAt) ? null : eatenOffset;
    change(eatenAtWallClock(wallClock, foreignOffset));
  };

  return (
    <>
      <SectionLabel>{t("bowl.eaten")}</SectionLabel>
      <ChipGroup>
        <DateTimeInput
          // A browser's input owns its text, and only another photo changes the time under it.
          key={photoKey}
          label={t("bowl.eaten")}
          wallClock={wallClockOf({ eatenAt, eatenOffset })}
          colors={colors}
          onChange={handleChange}
          renderButton={(mode, open) => (
            <Chip
              key={mode}
              testID={`eaten-${mode}`}
              icon={BUTTONS[mode].icon}
              text={BUTTONS[mode].textOf({ eatenAt, eatenOffset })}
              onPress={open}
            />
          )}
        />
      </ChipGroup>
      {isGuess && (
        <AppText variant="small" tone="muted">
          {t("editor.dateGuessHint")}
        </AppText>
      )}
      <FieldError message={error} />
    </>
  );
};
