import { createContext, use } from "react";

import { DEFAULT_ACCENT } from "@/constants/colors";
import { colorsFor } from "@/utils/theme";

export const ColorsContext = createContext(colorsFor("light", DEFAULT_ACCENT));

export const useColors = () => use(ColorsContext);
