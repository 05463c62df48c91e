import { Keyboard } from "react-native";

import { Page } from "@/components/common/Page";
import { DraftShelf } from "@/components/drafts/DraftShelf";
import { ImportProgress } from "@/components/photo/ImportProgress";
import { BowlList } from "@/components/search/BowlList";
import { FilterBar } from "@/components/search/FilterBar";
import { NoBowls } from "@/components/search/NoBowls";
import { RecentSearches } from "@/components/search/RecentSearches";
import { ResultCount } from "@/components/search/ResultCount";
import { SearchField } from "@/components/search/SearchField";
import { SyncProgress } from "@/components/sync/SyncProgress";
import { t } from "@/constants/i18n";
import { useRecentSearches } from "@/hooks/queries/search/useRecentSearches";
import { useYearsQuery } from "@/hooks/queries/search/useYearsQuery";
import { useBowlFeed } from "@/hooks/search/useBowlFeed";
import { useSearchControls } from "@/hooks/search/useSearchControls";
import { usePullToSync } from "@/hooks/sync/usePullToSync";

export default function HomeScreen({ navigation }) {
  const [{ criteria, bowls, hiddenByFilters, error }, feed] = useBowlFeed();
  const [{ isOpen, filters, isFiltered, preset }, controls] = useSearchControls(feed);
  const { searches, remember, forget } = useRecentSearches();
  const { data: years } = useYearsQuery();
  const { refreshControl } = usePullToSync();

  const handleOpen = ({ id }) => {
    Keyboard.dismiss();
    navigation.navigate("Bowl", { id });
    remember(controls.query());
  };
  const isBrowsing = !criteria?.isNarrowed && !criteria?.problem;

  return (
    <Page title={t("appName")} isTab>
      <SearchField
        key={preset.turn}
        startText={preset.text}
        hasText={Boolean(criteria?.text)}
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
      <BowlList
        bowls={bowls}
        criteria={criteria}
        onOpen={handleOpen}
        onScrolledTo={feed.scrolledTo}
        refreshControl={refreshControl}
      >
        {isOpen && isBrowsing && (
          <RecentSearches searches={searches} onPick={controls.fill} onForget={forget} />
        )}
        {isBrowsing && (
          <>
            <ImportProgress />
            <DraftShelf />
          </>
        )}
        {criteria?.isNarrowed && bowls.length > 0 && (
          <ResultCount store={feed.store} atLeast={bowls.length} />
        )}
        {bowls.length === 0 && (
          <NoBowls
            criteria={criteria}
            hiddenByFilters={hiddenByFilters}
            error={error}
            onRetry={feed.refresh}
            onUnfilter={controls.unfilter}
            onCamera={() => navigation.navigate("Camera")}
          />
        )}
      </BowlList>
    </Page>
  );
}
