import { LIMITS } from "@ramen-log/domain/records/fields";
import { createNameMatcher } from "@ramen-log/domain/search/nameMatcher";
import { cutToLength } from "@ramen-log/domain/text/length";
import { keepPreviousData } from "@tanstack/react-query";
import once from "lodash/once";
import { useMemo } from "react";

import { suggestShops } from "@/database/shops";
import { TOPICS } from "@/database/topics";
import { useDraftForm, useDraftValue, useEditorQuery } from "@/hooks/editor/useDraftForm";
import { useFriendsBowls } from "@/hooks/queries/friends/useFriendsBowls";
import { usePlaceSearch } from "@/hooks/queries/usePlaceQueries";
import { placeFrom } from "@/utils/draftPlace";
import { arrangeOffers, friendsOffers, listedOffer, ownOffer } from "@/utils/shopOffers";

const matcherOf = (shops) => {
  const matcher = createNameMatcher();
  for (const shop of shops) matcher.add(shop, { name: shop.shopName, reading: shop.shopReading });
  return matcher;
};

const useFriendsOffers = (text) => {
  const { bowls } = useFriendsBowls(true, { isLive: false });
  const shops = useMemo(() => friendsOffers(bowls), [bowls]);
  const matcher = useMemo(() => once(() => matcherOf(shops)), [shops]);
  const { data: matches = [] } = useEditorQuery(
    ["friendsShops", text, shops.length],
    async () => (await matcher().find(text)).flat(),
    { enabled: text !== "" && shops.length > 0 },
  );
  return text ? matches : shops;
};

// The user's, their friends' and listed shops that match `typed`. `offers` is undefined until the
// journal has answered, and `isBehind` while the user's own are still those of an earlier text.
export const useShopOffers = (typed, near) => {
  const text = cutToLength(typed.trim(), LIMITS.shopName);
  const { data: own, isPlaceholderData: isBehind } = useEditorQuery(
    [TOPICS.bowls, "shopOffers", text, near],
    async (journal) => (await suggestShops(journal, { text, near })).map(ownOffer),
    { placeholderData: keepPreviousData },
  );
  const ofFriends = useFriendsOffers(text);
  const { places, status } = usePlaceSearch(text, near);
  const listed = places.map(listedOffer);
  return {
    offers: own && arrangeOffers({ own, ofFriends, listed, near, isTyped: text !== "" }),
    isBehind,
    listingStatus: status,
  };
};

const visitOf = (values) => ({
  shopName: cutToLength(values.shopName.trim(), LIMITS.shopName),
  eatenAt: values.eatenAt,
  ...placeFrom(values),
});

// What `read(journal, bowl)` finds about the draft's shop, or undefined until then.
export const useShopHistory = (name, read) => {
  const { id, bowlId } = useDraftForm();
  const bowl = { ...useDraftValue(visitOf), id: bowlId ?? id };
  return useEditorQuery([TOPICS.bowls, name, bowl], (journal) => read(journal, bowl), {
    enabled: bowl.shopName !== "",
    // A better fix changes the key, and the same answer should not blink meanwhile.
    placeholderData: (last, query) =>
      query?.queryKey[2].shopName === bowl.shopName ? last : undefined,
  }).data;
};
