import { LIMITS } from "@ramen-log/domain/records/fields";
import { cutToLength } from "@ramen-log/domain/text/length";

import { usePlaceSearch } from "@/hooks/queries/usePlaceQueries";
import { useShopSuggestionsQuery } from "@/hooks/queries/useShopQueries";

// The server's places that match `text`, in the shape of the user's own shops.
export const useListedShops = (text, near) =>
  usePlaceSearch(text, near).map(({ id, name, ...place }) => ({
    ...place,
    placeId: id,
    shopName: cutToLength(name, LIMITS.shopName),
  }));

// The user's own shops, then listed ones. Undefined until the journal has answered.
export const useShopOffers = (text, near) => {
  const { data: own } = useShopSuggestionsQuery(text, near);
  const listed = useListedShops(text, near);
  return (
    own && [
      ...own,
      ...listed.filter(({ placeId }) => !own.some((shop) => shop.placeId === placeId)),
    ]
  );
};
