import groupBy from "lodash/groupBy";
import { useState } from "react";

import { ActionButton } from "@/components/button/ActionButton";
import { IconAction } from "@/components/button/IconAction";
import { BlankSlate } from "@/components/common/BlankSlate";
import { LoadFailure } from "@/components/common/LoadFailure";
import { Page } from "@/components/common/Page";
import { AddFriendSheet } from "@/components/friends/AddFriendSheet";
import { FriendList } from "@/components/friends/FriendList";
import { LoadingRows } from "@/components/friends/LoadingRows";
import { OfflineBanner } from "@/components/friends/OfflineBanner";
import { t } from "@/constants/i18n";
import { useAccount } from "@/contexts/AccountContext";
import { useFriendList } from "@/hooks/queries/friends/useFriendQueries";
import { useFriendsBowls } from "@/hooks/queries/friends/useFriendsBowls";

export default function FriendsScreen({ navigation }) {
  const { user } = useAccount();
  const { data: list, error, isOffline, refetch, pull } = useFriendList();
  const { bowls } = useFriendsBowls(true);
  const [isAdding, setIsAdding] = useState(false);
  const adding = { label: t("friends.add"), onPress: () => setIsAdding(true) };

  return (
    <Page
      isTab
      title={t("tabs.friends")}
      actions={<IconAction testID="add-friend" icon="account-plus-outline" {...adding} />}
    >
      {!list && (error ? <LoadFailure error={error} onRetry={refetch} /> : <LoadingRows />)}
      {list && isOffline && <OfflineBanner />}
      {list && (
        <FriendList
          list={list}
          bowlsByFriend={groupBy(bowls, "friendId")}
          onOpen={({ id }) => navigation.navigate("Friend", { id })}
          ListEmptyComponent={
            <BlankSlate
              icon="account-multiple-outline"
              title={t("friends.emptyTitle")}
              hint={t("friends.emptyHint")}
            >
              <ActionButton {...adding} />
            </BlankSlate>
          }
          {...pull}
        />
      )}
      {isAdding && <AddFriendSheet ownCode={user.friendCode} onClose={() => setIsAdding(false)} />}
    </Page>
  );
}
