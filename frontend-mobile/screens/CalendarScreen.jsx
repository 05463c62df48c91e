import { useEffect, useRef, useState } from "react";

import { BowlRow } from "@/components/bowl/BowlRow";
import { MonthGrid } from "@/components/calendar/MonthGrid";
import { MonthPager } from "@/components/calendar/MonthPager";
import { MonthSummary } from "@/components/calendar/MonthSummary";
import { YearSheet } from "@/components/calendar/YearSheet";
import { LoadFailure } from "@/components/common/LoadFailure";
import { Page } from "@/components/common/Page";
import { RowList } from "@/components/common/RowList";
import { SectionLabel } from "@/components/common/SectionLabel";
import { AppText } from "@/components/themed/AppText";
import { t } from "@/constants/i18n";
import { LIST_END_SPACE } from "@/constants/sizes";
import { useMonthSummary } from "@/hooks/queries/useCalendarQueries";
import { useToday } from "@/hooks/useToday";
import { dayText, monthText } from "@/utils/dateText";
import { addMonths, monthOf } from "@/utils/months";

const ROOM_FOR_BOWLS = 100 + LIST_END_SPACE;

export default function CalendarScreen({ navigation }) {
  const { today, zoneOffset } = useToday();
  // A month of null follows today, so that a calendar left open overnight moves on.
  const [choice, setChoice] = useState({ month: null, day: null });
  const [isYearOpen, setIsYearOpen] = useState(false);
  const list = useRef(null);
  const month = choice.month ?? monthOf(today);
  const { data: summary, error, refetch } = useMonthSummary(month, zoneOffset);
  const day = summary?.month === month ? choice.day : null;
  const bowls = day ? summary.bowlsByDay[day] : summary?.bowls;
  const hasBowls = bowls?.length > 0;

  // On a short screen the bowls of a tapped day lie below the fold, or under the camera button.
  useEffect(() => {
    if (!day || !hasBowls) return;
    const offset =
      list.current.getFirstItemOffset() + ROOM_FOR_BOWLS - list.current.getWindowSize().height;
    if (offset > 0) list.current.scrollToOffset({ offset, animated: true });
  }, [day, hasBowls]);

  const handlePage = (step) =>
    setChoice((last) => ({ month: addMonths(last.month ?? monthOf(today), step), day: null }));
  // A second tap on a day lists the whole month again.
  const handleChoose = (tapped) =>
    setChoice((last) => ({ month: monthOf(tapped), day: last.day === tapped ? null : tapped }));
  const jumpTo = (next) => {
    setChoice(next);
    setIsYearOpen(false);
  };
  const handleOpen = ({ id }) => navigation.navigate("Bowl", { id });

  return (
    <Page isTab title={t("tabs.calendar")}>
      {error && <LoadFailure error={error} onRetry={refetch} />}
      {summary && (
        <RowList
          ref={list}
          testID="calendar-list"
          data={bowls}
          renderItem={({ item }) => <BowlRow bowl={item} onPress={handleOpen} />}
        >
          <MonthPager
            month={summary.month}
            onPage={handlePage}
            onPressTitle={() => setIsYearOpen(true)}
          />
          <MonthSummary total={summary.bowls.length} topSoups={summary.topSoups} />
          <MonthGrid
            summary={summary}
            today={today}
            chosenDay={day}
            onChoose={handleChoose}
            onPage={handlePage}
          />
          <SectionLabel>{day ? dayText(day) : monthText(summary.month)}</SectionLabel>
          {!hasBowls && (
            <AppText variant="small" tone="muted">
              {t(day ? "calendar.emptyDay" : "calendar.emptyMonth")}
            </AppText>
          )}
        </RowList>
      )}
      {isYearOpen && (
        <YearSheet
          month={month}
          onJump={(picked) => jumpTo({ month: picked, day: null })}
          onToday={() => jumpTo({ month: null, day: today })}
          onClose={() => setIsYearOpen(false)}
        />
      )}
    </Page>
  );
}
