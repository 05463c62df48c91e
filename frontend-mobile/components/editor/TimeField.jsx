import { deviceOffsetAt, eatenAtWallClock, wallClockOf } from "@ramen-log/domain/records/localTime";
import { useFormState, useWatch } from "react-hook-form";

import { SectionLabel } from "@/components/common/SectionLabel";
import { Chip } from "@/components/input/Chip";
import { ChipGroup } from "@/components/input/ChipGroup";
import { FieldError } from "@/components/input/FieldError";
import { t } from "@/constants/i18n";
import { useColors } from "@/contexts/ColorsContext";
import { DateTimeInput } from "@/device/DateTimeInput";
import { applyChanges } from "@/hooks/editor/useDraftForm";
import { eatenDayText, eatenTimeText } from "@/utils/dateText";

const BUTTONS = {
  date: { icon: "calendar-outline", textOf: eatenDayText },
  time: { icon: "clock-outline", textOf: eatenTimeText },
};

export const TimeField = ({ form }) => {
  const { control } = form;
  const colors = useColors();
  const { errors } = useFormState({ control, name: "eatenAt" });
  const [eatenAt, eatenOffset, pickedAt] = useWatch({
    control,
    name: ["eatenAt", "eatenOffset", "pickedAt"],
  });

  // A bowl from abroad keeps its zone; one from home follows the clocks, summer time included.
  const handleChange = (wallClock) => {
    const foreignOffset = eatenOffset === deviceOffsetAt(eatenAt) ? null : eatenOffset;
    applyChanges(form, { ...eatenAtWallClock(wallClock, foreignOffset), isTimeChosen: true });
  };

  return (
    <>
      <SectionLabel>{t("bowl.eaten")}</SectionLabel>
      <ChipGroup>
        <DateTimeInput
          key={pickedAt}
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
      <FieldError message={errors.eatenAt?.message} />
    </>
  );
};
