import { useQuery } from "@tanstack/react-query";

import { knownPosition, quietFix } from "@/device/location";

const FRESH_FOR_MS = 60_000;
const GOOD_ENOUGH_METRES = 100;

const locate = async () => {
  const known = await knownPosition(FRESH_FOR_MS);
  return known?.accuracy <= GOOD_ENOUGH_METRES ? known : ((await quietFix()) ?? known);
};

// Where the user is, as {lat, lng, accuracy}, or null. Never prompts.
export const useOwnPosition = (enabled = true) => {
  const { data, isFetching } = useQuery({
    queryKey: ["ownPosition"],
    queryFn: locate,
    enabled,
    networkMode: "always",
    staleTime: ({ state }) => (state.data ? FRESH_FOR_MS : 0),
  });
  // While a new fix is awaited, the last one may be hours old.
  return (!isFetching && data) || null;
};
