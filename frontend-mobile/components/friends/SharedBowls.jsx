import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useCallback, useState } from "react";

import { LoadFailure } from "@/components/common/LoadFailure";
import { LoadingRows } from "@/components/friends/LoadingRows";
import { OfflineBanner } from "@/components/friends/OfflineBanner";
import { SharedBowlSheet } from "@/components/friends/SharedBowlSheet";
import { SharedShelves } from "@/components/friends/SharedShelves";
import { distinctBowlsOf } from "@/friends/friendQueries";
import { useSharedBowls } from "@/hooks/queries/friends/useFriendQueries";

// All that one friend shares, with the bowl `firstBowlId` open if one is given.
export const SharedBowls = ({ friend, firstBowlId }) => {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { data: shared, error, isOffline, refetch, pull } = useSharedBowls(friend.id);
  const [openId, setOpenId] = useState(firstBowlId);
  const handleOpen = useCallback(({ id }) => setOpenId(id), []);

  if (!shared) return error ? <LoadFailure error={error} onRetry={refetch} /> : <LoadingRows />;
  const open = openId && distinctBowlsOf(shared).find(({ id }) => id === openId);
  return (
    <>
      {isOffline && <OfflineBanner />}
      <SharedShelves friend={friend} shared={shared} onOpen={handleOpen} {...pull} />
      {/* A sheet would cover the zoomed photo, so it steps aside until this screen is back. */}
      {open && isFocused && (
        <SharedBowlSheet
          bowl={open}
          friendId={friend.id}
          onZoom={() =>
            navigation.navigate("PhotoZoom", { photoKey: open.photoKey, friendId: friend.id })
          }
          onClose={() => setOpenId(null)}
        />
      )}
    </>
  );
};
