import { LIMITS } from "@ramen-log/domain/records/fields";
import { useState } from "react";
import { useController } from "react-hook-form";

import { SectionLabel } from "@/components/common/SectionLabel";
import { Chip } from "@/components/input/Chip";
import { ChipGroup } from "@/components/input/ChipGroup";
import { language, t } from "@/constants/i18n";
import { problemText } from "@/hooks/editor/useDraftForm";
import { useMostUsedTagsQuery } from "@/hooks/queries/useShopQueries";
import { showNotice } from "@/hooks/store/useNoticeStore";
import { tagIdentity, tagsOnOffer } from "@/utils/tagRules";

const SHOWN_AT_FIRST = 10;

export const TagPicker = ({ control }) => {
  const { field } = useController({ control, name: "soupTags" });
  const { data: mostUsed = [] } = useMostUsedTagsQuery();
  const [showsAll, setShowsAll] = useState(false);
  const chosen = field.value;
  const identities = new Set(chosen.map(tagIdentity));
  const isChosen = (tag) => identities.has(tagIdentity(tag));
  const offered = tagsOnOffer({ chosen, mostUsed, language });
  const shown = offered.filter((tag, index) => showsAll || index < SHOWN_AT_FIRST || isChosen(tag));

  const handleToggle = (tag) => {
    if (isChosen(tag))
      field.onChange(chosen.filter((own) => tagIdentity(own) !== tagIdentity(tag)));
    else if (chosen.length < LIMITS.tagCount) field.onChange([...chosen, tag]);
    else showNotice({ text: problemText({ field: "soupTags", code: "too_many" }) });
  };

  return (
    <>
      <SectionLabel>{t("bowl.tags")}</SectionLabel>
      <ChipGroup>
        {shown.map((tag) => (
          <Chip
            key={tag}
            testID="tag"
            text={tag}
            isOn={isChosen(tag)}
            onPress={() => handleToggle(tag)}
          />
        ))}
        {shown.length < offered.length && (
          <Chip
            testID="more-tags"
            text={t("editor.moreTags")}
            trailingIcon="chevron-down"
            onPress={() => setShowsAll(true)}
          />
        )}
      </ChipGroup>
    </>
  );
};
