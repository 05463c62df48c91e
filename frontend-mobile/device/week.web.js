import { getCalendars } from "expo-localization";

// 0 for Sunday. Browsers number the days from Monday = 1, and some do not say.
export const firstWeekday = () => (getCalendars()[0].firstWeekday ?? 0) % 7;
