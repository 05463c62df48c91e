import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import mapValues from "lodash/mapValues";
import { useEffect, useMemo } from "react";
import { Appearance, useColorScheme } from "react-native";
import { DefaultTheme, ThemeProvider } from "react-native-paper";

import { TYPEFACE } from "@/components/themed/AppText";
import { RADIUS } from "@/constants/sizes";
import { ColorsContext } from "@/contexts/ColorsContext";
import { setBrowserBarColor } from "@/device/browser";
import { usePrefsStore } from "@/hooks/store/usePrefsStore";
import { colorsFor } from "@/utils/theme";

// Importing Paper's dark theme would bundle all of Paper, so each colour that it draws is set here.
const paperThemeFor = (colors, inverse) => ({
  ...DefaultTheme,
  dark: colors.isDark,
  roundness: RADIUS.input,
  fonts: mapValues(DefaultTheme.fonts, (font) => ({ ...font, ...TYPEFACE })),
  colors: {
    ...DefaultTheme.colors,
    primary: colors.accent,
    background: colors.page,
    surface: colors.card,
    onSurface: colors.text,
    onSurfaceVariant: colors.muted,
    outline: colors.outline,
    error: colors.error,
    inverseSurface: inverse.fill,
    inverseOnSurface: inverse.text,
    inversePrimary: inverse.accent,
  },
});

export const ColorsProvider = ({ children }) => {
  const theme = usePrefsStore((prefs) => prefs.theme);
  const accent = usePrefsStore((prefs) => prefs.accent);
  const systemScheme = useColorScheme();
  const isDark = (theme === "system" ? systemScheme : theme) === "dark";
  const colors = colorsFor(isDark ? "dark" : "light", accent);
  const inverse = colorsFor(isDark ? "light" : "dark", accent);
  const paperTheme = useMemo(() => paperThemeFor(colors, inverse), [colors, inverse]);

  // The keyboard and the system's pickers follow the chosen theme too. Browsers have no such call.
  useEffect(() => {
    Appearance.setColorScheme?.(theme === "system" ? "unspecified" : theme);
  }, [theme]);
  useEffect(() => {
    setBackgroundColorAsync(colors.page);
    setBrowserBarColor(colors.bar);
  }, [colors]);

  return (
    <ColorsContext value={colors}>
      <ThemeProvider theme={paperTheme}>
        <StatusBar style={isDark ? "light" : "dark"} />
        {children}
      </ThemeProvider>
    </ColorsContext>
  );
};
