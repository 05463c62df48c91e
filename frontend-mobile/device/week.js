import { getCalendars } from "expo-localization";

// 0 for Sunday. Phones number the days from Sunday = 1.
export const firstWeekday = () => getCalendars()[0].firstWeekday - 1;
