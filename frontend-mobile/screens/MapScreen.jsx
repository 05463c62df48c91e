import { useIsFocused } from "@react-navigation/native";
import { useCallback, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { LoadFailure } from "@/components/common/LoadFailure";
import { Page } from "@/components/common/Page";
import { OfflineBanner } from "@/components/friends/OfflineBanner";
import { MapFrame } from "@/components/map/MapFrame";
import { MapOverlay, WhereIAmButton } from "@/components/map/MapOverlay";
import { PinCard } from "@/components/map/PinCard";
import { t } from "@/constants/i18n";
import { useFriendsBowls } from "@/hooks/queries/friends/useFriendsBowls";
import { useOwnBowlsAt, useOwnPins } from "@/hooks/queries/useShopQueries";
import { setPrefs, usePrefsStore } from "@/hooks/store/usePrefsStore";
import { useMapFocus } from "@/hooks/useMapFocus";
import { isInArea } from "@/utils/mapAreas";
import { bowlsAtPins, pinsOfBowls, pinsWithIds } from "@/utils/pins";

export default function MapScreen({ navigation, route }) {
  const showsFriends = usePrefsStore((prefs) => prefs.mapFriendLayer);
  // Out of sight the map reads nothing, so it never slows a save or a sync.
  const isFocused = useIsFocused();
  const own = useOwnPins(isFocused);
  const friends = useFriendsBowls(showsFriends && isFocused);
  const friendPins = useMemo(() => pinsOfBowls(friends.bowls), [friends.bowls]);
  const pins = useMemo(() => [...(own.data ?? []), ...friendPins], [own.data, friendPins]);
  const { view, here, isLocating, moveTo, goToHere } = useMapFocus(own.data, route.params?.place);

  // From turning Friends on until one of their pins has been in view.
  const [isSeekingFriends, setSeekingFriends] = useState(false);
  const [area, setArea] = useState(null);
  if (isSeekingFriends && area && friendPins.some((pin) => isInArea(pin, area))) {
    setSeekingFriends(false);
  }
  const areFriendsElsewhere = isSeekingFriends && area !== null && friendPins.length > 0;
  const toggleFriends = () => {
    setPrefs({ mapFriendLayer: !showsFriends });
    setSeekingFriends(!showsFriends);
  };

  const [openPins, setOpenPins] = useState([]);
  const ownBowls = useOwnBowlsAt(openPins).data;
  const openBowls = ownBowls ? [...ownBowls, ...bowlsAtPins(openPins)] : [];
  const handlePressPins = useCallback((ids) => setOpenPins(pinsWithIds(pins, ids)), [pins]);

  const handlePressBowl = ({ id, friendId }) => {
    setOpenPins([]);
    if (friendId) navigation.navigate("Friend", { id: friendId, bowlId: id });
    else navigation.navigate("Bowl", { id });
  };

  return (
    <Page isTab title={t("tabs.map")}>
      {friends.isOffline && <OfflineBanner />}
      {own.isLoadingError ? (
        <LoadFailure error={own.error} onRetry={own.refetch} />
      ) : (
        <View style={styles.fill}>
          <MapFrame
            pins={pins}
            {...view}
            here={here}
            onMove={setArea}
            onPressPins={handlePressPins}
            style={styles.fill}
          />
          <MapOverlay
            isEmpty={own.isSuccess && pins.length === 0}
            showsFriends={showsFriends}
            onToggleFriends={toggleFriends}
            onShowFriends={areFriendsElsewhere ? () => moveTo(friendPins, "town") : null}
          />
          <WhereIAmButton isLocating={isLocating} onPress={goToHere} />
        </View>
      )}
      {openBowls.length > 0 && (
        <PinCard
          pins={openPins}
          bowls={openBowls}
          onPressBowl={handlePressBowl}
          onClose={() => setOpenPins([])}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
