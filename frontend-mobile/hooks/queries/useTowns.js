import { hasPosition } from "@ramen-log/domain/geo/distance";
import { loadTowns, townText } from "@ramen-log/domain/geo/towns";
import { useQuery } from "@tanstack/react-query";

import { language } from "@/constants/i18n";

// For a part of the app that a browser fetches when first needed. Offline, that fails.
export const LOADED_ONCE = {
  networkMode: "always",
  refetchOnReconnect: true,
  retry: false,
  staleTime: Infinity,
  gcTime: Infinity,
};

// Gives a function from a position to "Ikebukuro, Tokyo", or to "" while no town is known.
export const useTownTexts = (enabled = true) => {
  const { data: towns } = useQuery({
    ...LOADED_ONCE,
    queryKey: ["towns"],
    queryFn: loadTowns,
    enabled,
  });
  return (position) => {
    const town = towns?.nearest(position);
    return town ? townText(town, language) : "";
  };
};

export const useTownText = (position) => useTownTexts(hasPosition(position))(position);
