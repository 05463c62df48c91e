import { hasPosition } from "@ramen-log/domain/geo/distance";
import { findQueryProblem } from "@ramen-log/domain/text/query";
import { useQuery } from "@tanstack/react-query";
import round from "lodash/round";
import { useEffect, useState } from "react";

import { fetchPlaceCredits, fetchPlaces } from "@/api/places";
import { t } from "@/constants/i18n";
import { useAccount } from "@/contexts/AccountContext";

const TYPING_PAUSE_MS = 250;
const FRESH_FOR_MS = 60_000;
// About 100 m: close enough to order shops, and a drifting fix does not search again.
const POSITION_DECIMALS = 3;
const NO_PLACES = [];

// The server's shops that match `text`, nearest first. With no text, those around `near`.
// `status` is "idle", "pending", "success" or "error", and the places are never an earlier text's.
export const usePlaceSearch = (text, near) => {
  const { client } = useAccount();
  const q = text.trim();
  const [pausedAt, setPausedAt] = useState(q);
  useEffect(() => {
    const timer = setTimeout(() => setPausedAt(q), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [q]);

  const search = {
    ...(q && { q }),
    ...(hasPosition(near) && {
      lat: round(near.lat, POSITION_DECIMALS),
      lng: round(near.lng, POSITION_DECIMALS),
    }),
  };
  const isSearchable = q ? !findQueryProblem(q) : hasPosition(near);
  const { data, status } = useQuery({
    queryKey: ["places", search],
    queryFn: ({ signal }) => fetchPlaces(client, search, signal),
    enabled: isSearchable && pausedAt === q,
    staleTime: FRESH_FOR_MS,
    networkMode: "always",
    refetchOnReconnect: true,
    retry: false,
  });
  return { places: data?.places ?? NO_PLACES, status: isSearchable ? status : "idle" };
};

// The credits for what is bundled, then those of the lists that the server has imported.
export const usePlaceCredits = () => {
  const { client } = useAccount();
  const { data } = useQuery({
    queryKey: ["placeCredits"],
    queryFn: ({ signal }) => fetchPlaceCredits(client, signal),
    staleTime: 0,
    retry: false,
  });
  return [t("map.outlineCredit"), t("map.starterCredit"), ...(data?.credits ?? [])];
};
