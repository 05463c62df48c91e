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
import { useBowlFeed } from "@/hooks/search/useBowlFeed";
import { useRecentSearches } from "@/hooks/search/useRecentSearches";
import { useSearchControls } from "@/hooks/search/useSearchControls";
import { usePullToSync } from "@/hooks/sync/usePullToRefresh";

export default function HomeScreen({ navigation }) {
  const feed = useBowlFeed();
  const [{ isOpen, filters, isFiltered, revision }, controls] = useSearchControls(feed);
  const { searches, remember, forget } = useRecentSearches();
  const { data: years } = useYearsQuery();
  const { refreshControl } = usePullToSync();
  useBackgroundPhotoWork();

  const handleOpen = ({ id }) => {
    Keyboard.dismiss();
    navigation.navigate("Bowl", { id });
    remember(controls.query());
  };

  return (
    <Page title={t("appName")} isTab>
      <SearchField
        key={revision}
        readText={controls.query}
        isOpen={isOpen}
        onOpen={controls.open}
        onType={controls.type}
        onSubmit={() => remember(controls.query())}
        onLeave={controls.leave}
      />
      {(years?.length > 0 || isFiltered) && (
        <FilterBar filters={filters} years={years} onChange={controls.filter} />
      )}
      <SyncProgress />
      <FeedView
        feed={feed}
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
