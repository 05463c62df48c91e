import { BowlRow } from "@/components/bowl/BowlRow";
import { ActionButton } from "@/components/button/ActionButton";
import { SectionLabel } from "@/components/common/SectionLabel";
import { t } from "@/constants/i18n";
import { useShopQuery } from "@/hooks/queries/useShopQueries";

const SHOWN = 10;

export const OtherVisits = ({ bowl, onOpen, onSeeAll }) => {
  const { data: shop } = useShopQuery(bowl.id);
  const visits = shop?.bowls.filter(({ id }) => id !== bowl.id) ?? [];
  if (visits.length === 0) return null;
  return (
    <>
      <SectionLabel>{t("bowl.otherVisits")}</SectionLabel>
      {visits.slice(0, SHOWN).map((visit) => (
        <BowlRow key={visit.id} testID="other-visit" bowl={visit} onPress={onOpen} />
      ))}
      {visits.length > SHOWN && (
        <ActionButton kind="plain" label={t("bowl.allVisits")} onPress={onSeeAll} />
      )}
    </>
  );
};
