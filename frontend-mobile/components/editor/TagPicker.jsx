import { LIMITS } from "@ramen-log/domain/records/fields";
import { useState } from "react";

import { SectionLabel } from "@/components/common/SectionLabel";
import { Chip, ChipGroup } from "@/components/input/Chip";
import { language, t } from "@/constants/i18n";
import { listMostUsedTags } from "@/database/editorHints";
import { TOPICS } from "@/database/topics";
import {
  problemText,
  useDraftForm,
  useDraftValue,
  useEditorQuery,
} from "@/hooks/editor/useDraftForm";
import { showNotice } from "@/hooks/store/useNoticeStore";
import { tagIdentity, tagLabel, tagsOnOffer } from "@/utils/tagRules";

const SHOWN_AT_FIRST = 10;

export const TagPicker = () => {
  const { change } = useDraftForm();
  const chosen = useDraftValue(({ soupTags }) => soupTags);
  const { data: mostUsed = [] } = useEditorQuery([TOPICS.bowls, "tags"], listMostUsedTags);
  const [showsAll, setShowsAll] = useState(false);
  const identities = new Set(chosen.map(tagIdentity));
  const isChosen = (tag) => identities.has(tagIdentity(tag));
  const offered = tagsOnOffer({ chosen, mostUsed, language });
  const shown = offered.filter((tag, index) => showsAll || index < SHOWN_AT_FIRST || isChosen(tag));

  const handleToggle = (tag) => {
    const others = chosen.filter((own) => tagIdentity(own) !== tagIdentity(tag));
    if (isChosen(tag)) change({ soupTags: others });
    else if (chosen.length < LIMITS.tagCount) change({ soupTags: [...chosen, tag] });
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
            text={tagLabel(tag, language)}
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
