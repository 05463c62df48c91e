import { useEffect } from "react";
import { Keyboard } from "react-native";

import { Page } from "@/components/common/Page";
import { DraftShelf } from "@/components/drafts/DraftShelf";
import { ImportProgress } from "@/components/photo/ImportProgress";
import { FeedView } from "@/components/search/FeedView";
import { FilterBar } from "@/components/search/FilterBar";
import { RecentSearches } from "@/components/search/RecentSearches";
import { SearchField } from "@/components/search/SearchField";
import { SyncProgress } from "@/components/sync/SyncProgress";
import { t } from "@/constants/i18n";
import { useBackgroundPhotoWork } from "@/hooks/image/useBackgroundPhotoWork";
import { useYearsQuery } from "@/hooks/queries/useBowlQueries";
import { useRecentSearches } from "@/hooks/search/useRecentSearches";
import { useSearchControls } from "@/hooks/search/useSearchControls";
import { usePullToSync } from "@/hooks/sync/usePullToRefresh";
import { isFiltering } from "@/search/criteria";

export default function HomeScreen({ navigation }) {
  const [{ text, filters, isOpen, revision }, controls] = useSearchControls();
  const { searches, remember, forget } = useRecentSearches();
  const { data: years } = useYearsQuery();
  const { refreshControl } = usePullToSync();
  useBackgroundPhotoWork();

  // A search that led somewhere is worth offering again.
  useEffect(
    () => navigation.addListener("blur", () => remember(text)),
    [navigation, remember, text],
  );

  const handleOpen = ({ id }) => {
    Keyboard.dismiss();
    navigation.navigate("Bowl", { id });
  };

  return (
    <Page title={t("appName")} isTab>
      <SearchField
        key={revision}
        text={text}
        isOpen={isOpen}
        onOpen={controls.open}
        onType={controls.type}
        onSubmit={() => remember(text)}
        onLeave={controls.leave}
      />
      {(years?.length > 0 || isFiltering(filters)) && (
        <FilterBar filters={filters} years={years} onChange={controls.filter} />
      )}
      <SyncProgress />
      <FeedView
        search={{ text: text.trim(), filters }}
        refreshControl={refreshControl}
        onOpen={handleOpen}
        onUnfilter={controls.unfilter}
        onCamera={() => navigation.navigate("Camera")}
      >
        {isOpen && <RecentSearches searches={searches} onPick={controls.fill} onForget={forget} />}
        <ImportProgress />
        <DraftShelf />
      </FeedView>
    </Page>
  );
}
