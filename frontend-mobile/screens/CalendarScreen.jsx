import { useEffect, useRef, useState } from "react";
import { StyleSheet } from "react-native";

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
import { LIST_END_SPACE, SPACE } from "@/constants/sizes";
import { useToday } from "@/hooks/calendar/useToday";
import { useBowlsOfDay, useMonthSummary } from "@/hooks/queries/calendar/useCalendarQueries";
import { dayText } from "@/utils/calendarText";
import { addMonths, monthOf } from "@/utils/months";

const ROOM_FOR_BOWLS = 100 + LIST_END_SPACE;

export default function CalendarScreen({ navigation }) {
  const { today, zoneOffset } = useToday();
  // null follows today, so that a calendar left open overnight moves on.
  const [view, setView] = useState(null);
  const [isJumping, setIsJumping] = useState(false);
  const list = useRef(null);
  const { month, day } = view ?? { month: monthOf(today), day: today };
  const { data: summary, error, refetch } = useMonthSummary(month, zoneOffset);
  const { data: bowls, isPlaceholderData } = useBowlsOfDay(day, zoneOffset);
  const hasBowls = !isPlaceholderData && bowls?.length > 0;

  const handlePage = (step) =>
    setView((shown) => ({ month: addMonths(shown?.month ?? monthOf(today), step) }));
  const handleChoose = (chosen) => setView({ month: monthOf(chosen), day: chosen });
  // On a short screen the bowls of a tapped day lie below the fold, or under the camera button.
  useEffect(() => {
    if (!list.current || !view?.day || !hasBowls) return;
    const offset =
      list.current.getFirstItemOffset() + ROOM_FOR_BOWLS - list.current.getWindowSize().height;
    if (offset > 0) list.current.scrollToOffset({ offset, animated: true });
  }, [view, hasBowls]);
  const handleOpen = ({ id }) => navigation.navigate("Bowl", { id });
  const renderBowl = ({ item }) => <BowlRow bowl={item} onPress={handleOpen} />;
  const jumpTo = (next) => {
    setView(next);
    setIsJumping(false);
  };

  return (
    <Page isTab title={t("tabs.calendar")}>
      {error && <LoadFailure error={error} onRetry={refetch} />}
      {summary && !error && (
        <RowList
          ref={list}
          data={bowls}
          keyExtractor={({ id }) => id}
          renderItem={renderBowl}
          contentContainerStyle={styles.list}
        >
          <MonthPager
            month={summary.month}
            onPage={handlePage}
            onPressTitle={() => setIsJumping(true)}
          />
          <MonthSummary total={summary.total} topSoups={summary.topSoups} />
          <MonthGrid
            month={summary.month}
            countByDay={summary.countByDay}
            today={today}
            chosenDay={day}
            onChoose={handleChoose}
            onPage={handlePage}
          />
          {day && <SectionLabel>{dayText(day)}</SectionLabel>}
          {!bowls?.length && (
            <AppText variant="small" tone="muted" style={!day && styles.hint}>
              {day ? bowls && t("calendar.emptyDay") : t("calendar.hint")}
            </AppText>
          )}
        </RowList>
      )}
      {isJumping && (
        <YearSheet
          month={month}
          onJump={(picked) => jumpTo({ month: picked })}
          onToday={() => jumpTo(null)}
          onClose={() => setIsJumping(false)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.md, paddingBottom: LIST_END_SPACE },
  hint: { paddingTop: SPACE.lg, textAlign: "center" },
});
