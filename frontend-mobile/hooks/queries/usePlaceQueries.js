import { hasPosition } from "@ramen-log/domain/geo/distance";
import { findQueryProblem } from "@ramen-log/domain/text/query";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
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

const isSearchable = (text) => text !== "" && !findQueryProblem(text);

// The server's shops that match `text`, nearest first. Offline there are none, and no error.
export const usePlaceSearch = (text, near) => {
  const { client } = useAccount();
  const typed = text.trim();
  const [q, setQ] = useState("");
  useEffect(() => {
    const timer = setTimeout(() => setQ(typed), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  const search = hasPosition(near)
    ? { q, lat: round(near.lat, POSITION_DECIMALS), lng: round(near.lng, POSITION_DECIMALS) }
    : { q };
  const isWanted = isSearchable(typed) && isSearchable(q);
  const { data } = useQuery({
    queryKey: ["places", search],
    queryFn: ({ signal }) => fetchPlaces(client, search, signal),
    enabled: isWanted,
    placeholderData: keepPreviousData,
    staleTime: FRESH_FOR_MS,
    networkMode: "always",
    retry: false,
  });
  return (isWanted && data?.places) || NO_PLACES;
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
