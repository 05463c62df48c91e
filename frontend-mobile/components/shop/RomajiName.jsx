import { AppText } from "@/components/themed/AppText";
import { romajiNameOf } from "@/utils/shopText";

// Stands under the name of a shop, or of a bowl's shop.
export const RomajiName = ({ shop, ...props }) => {
  const romaji = romajiNameOf(shop);
  if (!romaji) return null;
  return (
    <AppText testID="romaji-name" variant="small" tone="muted" numberOfLines={1} {...props}>
      {romaji}
    </AppText>
  );
};
