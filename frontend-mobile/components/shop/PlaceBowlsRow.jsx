import { ListRow } from "@/components/common/ListRow";
import { t } from "@/constants/i18n";
import { listUnplaced } from "@/database/shopEdits";
import { showError } from "@/hooks/store/useNoticeStore";
import { useShopEdits } from "@/hooks/useShopEdits";
import { placeFrom } from "@/utils/draftPlace";

// Imported bowls rarely have a place. They get the shop's only when asked, since a chain's name
// alone does not say which branch it was.
export const PlaceBowlsRow = ({ shop }) => {
  const { edit } = useShopEdits();
  const ids = listUnplaced(shop.bowls).map(({ id }) => id);
  if (ids.length === 0) return null;
  return (
    <ListRow
      testID="place-bowls"
      icon="map-marker-plus-outline"
      tone="accent"
      label={t("shop.placeBowls", { count: ids.length })}
      detail={t("shop.placeBowlsHint")}
      trailingIcon={null}
      onPress={() => edit(ids, placeFrom(shop)).catch(showError)}
    />
  );
};
