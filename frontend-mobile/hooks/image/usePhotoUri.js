import { useQuery } from "@tanstack/react-query";

import { useAccount } from "@/contexts/AccountContext";

const RETRY_EVERY_MS = 30_000;

// A query for where a photo can be shown from. It waits for one that is being made or fetched.
export const usePhotoUri = (photoKey, kind, friendId) => {
  const { photos } = useAccount();
  return useQuery({
    queryKey: ["photoUri", photoKey, kind, friendId],
    queryFn: () => photos.uriOf(photoKey, kind, friendId),
    networkMode: "always",
    retry: false,
    // Only a photo that failed is ever asked for again. A friend's file may be removed once unseen.
    staleTime: Infinity,
    ...(friendId && { gcTime: 0 }),
    refetchOnReconnect: true,
    refetchInterval: ({ state }) => state.status === "error" && RETRY_EVERY_MS,
  });
};
