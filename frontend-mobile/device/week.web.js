// 0 for Sunday. Browsers number the days from Monday = 1, and some do not say.
// expo-localization reads only `weekInfo`, which today's browsers have made a method.
export const firstWeekday = () => {
  const locale = new Intl.Locale(navigator.language);
  return ((locale.getWeekInfo?.() ?? locale.weekInfo)?.firstDay ?? 0) % 7;
};
