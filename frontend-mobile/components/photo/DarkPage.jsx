import { StatusBar } from "expo-status-bar";

import { Page } from "@/components/common/Page";
import { ColorsContext } from "@/contexts/ColorsContext";
import { usePrefsStore } from "@/hooks/store/usePrefsStore";
import { colorsFor } from "@/utils/theme";

// A photo is judged best on a dark ground, whatever the theme.
export const DarkPage = (props) => {
  const accent = usePrefsStore((prefs) => prefs.accent);
  return (
    <ColorsContext value={colorsFor("dark", accent)}>
      <StatusBar style="light" />
      <Page {...props} />
    </ColorsContext>
  );
};
