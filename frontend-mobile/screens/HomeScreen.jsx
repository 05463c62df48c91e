import { useEffect, useState } from "react";
import { Keyboard } from "react-native";

import { Page } from "@/components/common/Page";
import { SectionLabel } from "@/components/common/SectionLabel";
import { DraftShelf } from "@/components/drafts/DraftShelf";
import { StorageWarning } from "@/components/install/StorageWarning";
import { ImportProgress } from "@/components/photo/ImportProgress";
import { BowlList } from "@/components/search/BowlList";
import { FilterBar } from "@/components/search/FilterBar";
import { RecentSearches } from "@/components/search/RecentSearches";
import { SearchField } from "@/components/search/SearchField";
import { ShopList } from "@/components/search/ShopList";
import { ShopRow } from "@/components/shop/ShopRow";
import { SyncProgress } from "@/components/sync/SyncProgress";
import { t } from "@/constants/i18n";
import { useAccount } from "@/contexts/AccountContext";
import { prepareSearch } from "@/database/searchWords";
import { useBackgroundPhotoWork } from "@/hooks/image/useBackgroundPhotoWork";
import { useYearsQuery } from "@/hooks/queries/useBowlQueries";
import { useShopHere } from "@/hooks/queries/useShopQueries";
import { useRecentSearches } from "@/hooks/search/useRecentSearches";
import { useSearchControls } from "@/hooks/search/useSearchControls";
import { showError } from "@/hooks/store/useNoticeStore";
import { isFiltering } from "@/search/criteria";

// At the ticket machine, an empty search offers the shop's page, with what was ordered before.
const ShopHere = () => {
  const shop = useShopHere(true);
  return (
    shop && (
      <>
        <SectionLabel>{t("home.here")}</SectionLabel>
        <ShopRow testID="shop-here" shop={shop} onOpen={Keyboard.dismiss} />
      </>
    )
  );
};

export default function HomeScreen({ navigation }) {
  const { journal } = useAccount();
  const [{ text, filters, isOpen, hasEdited, revision }, controls] = useSearchControls();
  const { searches, remember, forget } = useRecentSearches();
  const { data: years } = useYearsQuery();
  const [listsShops, setListsShops] = useState(false);
  const List = listsShops ? ShopList : BowlList;
  useBackgroundPhotoWork();

  // A search that led somewhere is worth offering again.
  useEffect(
    () => navigation.addListener("blur", () => remember(text)),
    [navigation, remember, text],
  );

  const handleOpenSearch = () => {
    controls.open();
    // While the keyboard rises.
    prepareSearch(journal).catch(showError);
  };

  return (
    <Page title={t("appName")} isTab>
      <SearchField
        key={revision}
        text={text}
        isOpen={isOpen}
        onOpen={handleOpenSearch}
        onType={controls.type}
        onSubmit={() => remember(text)}
        onLeave={controls.leave}
      />
      {(years?.length > 0 || isFiltering(filters)) && (
        <FilterBar
          filters={filters}
          years={years}
          listsShops={listsShops}
          onChange={controls.filter}
          onListShops={setListsShops}
        />
      )}
      <SyncProgress />
      <List
        search={{ text: text.trim(), filters }}
        whileSearching={hasEdited && <DraftShelf />}
        onUnfilter={controls.unfilter}
      >
        {isOpen && <ShopHere />}
        {isOpen && <RecentSearches searches={searches} onPick={controls.fill} onForget={forget} />}
        <ImportProgress />
        <DraftShelf />
        <StorageWarning />
      </List>
    </Page>
  );
}
