import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";

import { LoadFailure } from "@/components/common/LoadFailure";
import { LoadingRows } from "@/components/friends/LoadingRows";
import { OfflineBanner } from "@/components/friends/OfflineBanner";
import { SharedBowlSheet } from "@/components/friends/SharedBowlSheet";
import { SharedLists } from "@/components/friends/SharedLists";
import { bowlsOfFriend, distinctBowlsOf } from "@/friends/sharedBowls";
import { useSharedBowls } from "@/hooks/queries/friends/useFriendQueries";
import { useOwnPosition } from "@/hooks/queries/useOwnPosition";

// It is kept while a new fix is awaited, so that the shops keep their order after a visit to Maps.
const useLastPosition = () => {
  const position = useOwnPosition();
  const [last, setLast] = useState(position);
  if (position && position !== last) setLast(position);
  return last;
};

// All that one friend shares, with the bowl `firstBowlId` open if one is given. `footer` ends each list.
export const SharedBowls = ({ friend, firstBowlId, footer }) => {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const here = useLastPosition();
  const { data: shared, error, isOffline, refetch, pull } = useSharedBowls(friend.id);
  const [openId, setOpenId] = useState(firstBowlId);
  const [choice, setChoice] = useState(null);
  const bowls = useMemo(
    () => shared && bowlsOfFriend(friend, distinctBowlsOf(shared)),
    [friend, shared],
  );

  if (!shared) {
    return (
      <>
        {error ? <LoadFailure error={error} onRetry={refetch} /> : <LoadingRows />}
        {error && footer}
      </>
    );
  }
  const open = bowls.find(({ id }) => id === openId);

  const showShop = (atShop) => {
    setChoice({ list: "shop", ids: new Set(atShop.map(({ id }) => id)) });
    setOpenId(null);
  };

  return (
    <>
      {isOffline && <OfflineBanner />}
      <SharedLists
        friend={friend}
        shared={shared}
        bowls={bowls}
        here={here}
        choice={choice ?? { list: shared.favourites.length > 0 ? "favourites" : "recent" }}
        footer={footer}
        onChoose={setChoice}
        onOpen={setOpenId}
        {...pull}
      />
      {/* A sheet would cover the zoomed photo, so it is hidden until this screen is back. */}
      {open && isFocused && (
        <SharedBowlSheet
          bowl={open}
          here={here}
          bowls={bowls}
          onShowShop={showShop}
          onZoom={() =>
            navigation.navigate("PhotoZoom", { photoKey: open.photoKey, friendId: friend.id })
          }
          onClose={() => setOpenId(null)}
        />
      )}
    </>
  );
};
