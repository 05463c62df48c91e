import { useEffect, useRef, useState } from "react";
import { StyleSheet } from "react-native";

import { BowlRow } from "@/components/bowl/BowlRow";
import { MonthBrowser } from "@/components/calendar/MonthBrowser";
import { Page } from "@/components/common/Page";
import { RowList } from "@/components/common/RowList";
import { SectionLabel } from "@/components/common/SectionLabel";
import { AppText } from "@/components/themed/AppText";
import { t } from "@/constants/i18n";
import { LIST_END_SPACE, SPACE } from "@/constants/sizes";
import { useBowlsOfDay } from "@/hooks/queries/useCalendarQueries";
import { useToday } from "@/hooks/useToday";
import { dayText } from "@/utils/dateText";

const ROOM_FOR_BOWLS = 100 + LIST_END_SPACE;

export default function CalendarScreen({ navigation }) {
  const { today, zoneOffset } = useToday();
  // null follows today, so that a calendar left open overnight moves on.
  const [choice, setChoice] = useState(null);
  const list = useRef(null);
  const day = choice ? choice.day : today;
  const { data: bowls, isPlaceholderData } = useBowlsOfDay(day, zoneOffset);
  const hasBowls = !isPlaceholderData && bowls?.length > 0;

  // On a short screen the bowls of a tapped day lie below the fold, or under the camera button.
  useEffect(() => {
    if (!choice?.day || !hasBowls) return;
    const offset =
      list.current.getFirstItemOffset() + ROOM_FOR_BOWLS - list.current.getWindowSize().height;
    if (offset > 0) list.current.scrollToOffset({ offset, animated: true });
  }, [choice, hasBowls]);
  const handleOpen = ({ id }) => navigation.navigate("Bowl", { id });
  const renderBowl = ({ item }) => <BowlRow bowl={item} onPress={handleOpen} />;

  return (
    <Page isTab title={t("tabs.calendar")}>
      <RowList
        ref={list}
        data={bowls}
        keyExtractor={({ id }) => id}
        renderItem={renderBowl}
        contentContainerStyle={styles.list}
      >
        <MonthBrowser
          today={today}
          zoneOffset={zoneOffset}
          chosenDay={day}
          onChoose={(chosen) => setChoice({ day: chosen })}
          onToday={() => setChoice(null)}
        >
          {day && <SectionLabel>{dayText(day)}</SectionLabel>}
          {!bowls?.length && (
            <AppText variant="small" tone="muted" style={!day && styles.hint}>
              {day ? bowls && t("calendar.emptyDay") : t("calendar.hint")}
            </AppText>
          )}
        </MonthBrowser>
      </RowList>
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.md, paddingBottom: LIST_END_SPACE },
  hint: { paddingTop: SPACE.lg, textAlign: "center" },
});
