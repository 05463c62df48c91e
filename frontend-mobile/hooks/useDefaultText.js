import { useState } from "react";
import { useWindowDimensions } from "react-native";

import { useColors } from "@/contexts/ColorsContext";

// The `defaultValue` of an input that owns its text. A phone puts that value back whenever the
// text's colour or size changes, as at sunset, so it then has to be what `readText()` gives now.
export const useDefaultText = (readText) => {
  const look = `${useColors().text} ${useWindowDimensions().fontScale}`;
  const [given, setGiven] = useState(() => ({ look, text: readText() }));
  if (given.look !== look) setGiven({ look, text: readText() });
  return given.text;
};
