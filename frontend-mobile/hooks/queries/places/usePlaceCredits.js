import { useQuery } from "@tanstack/react-query";

import { fetchPlaceCredits } from "@/api/places";
import { t } from "@/constants/i18n";
import { useAccount } from "@/contexts/AccountContext";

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
