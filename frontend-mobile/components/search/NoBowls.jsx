import { QUERY_LIMITS } from "@ramen-log/domain/text/query";
import { useNavigation } from "@react-navigation/native";

import { ActionButton } from "@/components/button/ActionButton";
import { BlankSlate } from "@/components/common/BlankSlate";
import { LoadFailure } from "@/components/common/LoadFailure";
import { t } from "@/constants/i18n";
import { useAccount } from "@/contexts/AccountContext";
import { useYearsQuery } from "@/hooks/queries/useBowlQueries";
import { useSyncState } from "@/hooks/sync/useSyncState";
import { useChooseFile } from "@/hooks/transfer/useImport";

// Until one pull has reached its end, an empty journal says nothing about the diary.
const EmptyJournal = ({ listsShops }) => {
  const navigation = useNavigation();
  const chooseFile = useChooseFile();
  const { sync } = useAccount();
  const hasPulledAll = useSyncState((status) => status.hasPulledAll);
  const problem = useSyncState((status) => status.problem);
  const { data: years } = useYearsQuery();
  if (hasPulledAll === undefined) return null;
  if (listsShops && years?.length > 0) {
    return <BlankSlate title={t("home.noShops")} hint={t("home.noShopsHint")} />;
  }
  if (!hasPulledAll && !problem) return <BlankSlate title={t("home.fetching")} />;
  if (!hasPulledAll) {
    return (
      <BlankSlate
        icon="cloud-off-outline"
        title={t("home.notFetched")}
        hint={t("home.notFetchedHint")}
      >
        <ActionButton testID="retry-pull" label={t("retry")} onPress={sync.now} />
      </BlankSlate>
    );
  }
  return (
    <BlankSlate title={t("search.noBowls")} hint={t("search.firstBowl")}>
      <ActionButton
        testID="first-bowl"
        icon="camera"
        label={t("search.start")}
        onPress={() => navigation.navigate("Camera")}
      />
      <ActionButton
        testID="first-import"
        kind="plain"
        label={t("home.import")}
        onPress={chooseFile}
      />
    </BlankSlate>
  );
};

// Says why Home's list is empty, and offers the way out.
export const NoBowls = ({ criteria, hiddenByFilters, listsShops, error, onRetry, onUnfilter }) => {
  if (error) return <LoadFailure error={error} onRetry={onRetry} />;
  if (!criteria) return null;
  if (criteria.problem) {
    return (
      <BlankSlate
        icon="text-long"
        title={t("search.tooMuch")}
        hint={t(`search.problems.${criteria.problem}`, QUERY_LIMITS)}
      />
    );
  }
  if (hiddenByFilters > 0) {
    return (
      <BlankSlate
        icon="filter-outline"
        title={t("search.noMatches")}
        hint={t("search.hidden", { count: hiddenByFilters })}
      >
        <ActionButton testID="clear-filters" label={t("search.unfilter")} onPress={onUnfilter} />
      </BlankSlate>
    );
  }
  if (criteria.words.length > 0) {
    return <BlankSlate icon="magnify" title={t("search.noMatches")} hint={t("search.tryOther")} />;
  }
  return <EmptyJournal listsShops={listsShops} />;
};
