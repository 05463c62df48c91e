import { useState } from "react";

import { MonthGrid } from "@/components/calendar/MonthGrid";
import { MonthPager } from "@/components/calendar/MonthPager";
import { MonthSummary } from "@/components/calendar/MonthSummary";
import { YearSheet } from "@/components/calendar/YearSheet";
import { LoadFailure } from "@/components/common/LoadFailure";
import { useMonthSummary } from "@/hooks/queries/useCalendarQueries";
import { addMonths, monthOf } from "@/utils/months";

// Keeps the month to itself, so that paging draws nothing else. Leaving a month chooses null.
// `children` stand below the month, and appear with it.
export const MonthBrowser = ({ today, zoneOffset, chosenDay, onChoose, onToday, children }) => {
  const [pagedTo, setPagedTo] = useState(null);
  const [isJumping, setIsJumping] = useState(false);
  const month = chosenDay ? monthOf(chosenDay) : pagedTo;
  const { data: summary, error, refetch } = useMonthSummary(month, zoneOffset);

  const handlePage = (step) => {
    setPagedTo((last) => addMonths(chosenDay ? monthOf(chosenDay) : last, step));
    if (chosenDay) onChoose(null);
  };
  const handleJump = (picked) => {
    setPagedTo(picked);
    setIsJumping(false);
    onChoose(null);
  };
  const handleToday = () => {
    setIsJumping(false);
    onToday();
  };

  if (error) return <LoadFailure error={error} onRetry={refetch} />;
  if (!summary) return null;
  return (
    <>
      <MonthPager
        month={summary.month}
        onPage={handlePage}
        onPressTitle={() => setIsJumping(true)}
      />
      <MonthSummary total={summary.total} topSoups={summary.topSoups} />
      <MonthGrid
        summary={summary}
        today={today}
        chosenDay={chosenDay}
        onChoose={onChoose}
        onPage={handlePage}
      />
      {children}
      {isJumping && (
        <YearSheet
          month={month}
          onJump={handleJump}
          onToday={handleToday}
          onClose={() => setIsJumping(false)}
        />
      )}
    </>
  );
};
