import { useDeferredValue } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { FormSection } from "@/components/editor/FormSection";
import { MemoField } from "@/components/editor/MemoField";
import { NewTagField } from "@/components/editor/NewTagField";
import { PhotoHeader } from "@/components/editor/PhotoHeader";
import { PlaceField } from "@/components/editor/PlaceField";
import { SaveBar } from "@/components/editor/SaveBar";
import { ShopField } from "@/components/editor/ShopField";
import { SoupPicker } from "@/components/editor/SoupPicker";
import { StarPicker } from "@/components/editor/StarPicker";
import { TagPicker } from "@/components/editor/TagPicker";
import { TimeField } from "@/components/editor/TimeField";
import { SPACE } from "@/constants/sizes";
import { submitForm, useDraftForm } from "@/hooks/editor/useDraftForm";
import { useSectionScroll } from "@/hooks/editor/useSectionScroll";
import { useShotPosition } from "@/hooks/editor/useShotPosition";

// In the order in which they appear. A section is named after the field whose error it shows.
const CHECKED_SECTIONS = ["shopName", "stars", "memo", "soupTags", "eatenAt"];

export const BowlForm = ({ draft, onSave }) => {
  const form = useDraftForm(draft);
  const { control } = form;
  const position = useShotPosition(draft, form);
  const { scrollProps, ...scroll } = useSectionScroll();
  // What a quick bowl does without is drawn after the form has begun to take input.
  const isOpened = useDeferredValue(true, false);

  const revealFirstProblem = (errors) =>
    scroll.noteUse(CHECKED_SECTIONS.find((name) => errors[name]));

  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.form}
        {...scrollProps}
      >
        <PhotoHeader draft={draft} form={form} />
        <FormSection name="shopName" scroll={scroll}>
          {(focus) => <ShopField form={form} position={position} {...focus} />}
        </FormSection>
        <FormSection name="stars" scroll={scroll}>
          {() => <StarPicker control={control} />}
        </FormSection>
        <SoupPicker control={control} />
        {isOpened && (
          <>
            <FormSection name="memo" scroll={scroll}>
              {(focus) => <MemoField control={control} {...focus} />}
            </FormSection>
            <TagPicker control={control} />
            <FormSection name="soupTags" scroll={scroll}>
              {(focus) => <NewTagField form={form} {...focus} />}
            </FormSection>
            <FormSection name="eatenAt" scroll={scroll}>
              {() => <TimeField form={form} />}
            </FormSection>
            <PlaceField form={form} position={position} />
          </>
        )}
      </ScrollView>
      <SaveBar control={control} onSave={() => submitForm(form, onSave, revealFirstProblem)} />
    </>
  );
};

const styles = StyleSheet.create({
  form: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm, paddingBottom: SPACE.xl },
});
