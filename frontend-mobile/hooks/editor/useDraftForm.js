import { hasPosition } from "@ramen-log/domain/geo/distance";
import { LIMITS, tidyContent } from "@ramen-log/domain/records/fields";
import { findContentProblems } from "@ramen-log/domain/records/validation";
import isEmpty from "lodash/isEmpty";
import isEqual from "lodash/isEqual";
import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";

import { t } from "@/constants/i18n";
import { useAccount } from "@/contexts/AccountContext";
import { changeDraftQuietly } from "@/database/drafts";
import { showError } from "@/hooks/store/useNoticeStore";
import { fixOfPhoto, withFix } from "@/utils/draftRules";
import { withTypedTag } from "@/utils/tagRules";

export const problemText = ({ field, code }) =>
  t(`editor.problems.${field}.${code}`, { ...LIMITS, defaults: [{ scope: "editor.invalid" }] });

// A tag that was typed but never added is saved too.
const resolver = (entered) => {
  const values = { ...entered, soupTags: withTypedTag(entered.soupTags, entered.newTag) };
  const errors = findContentProblems(tidyContent(values)).map((problem) => [
    problem.field,
    { type: problem.code, message: problemText(problem) },
  ]);
  return { values, errors: Object.fromEntries(errors) };
};

// The photo is not the form's: the camera and the photo tools write it to the draft themselves.
const firstValuesOf = ({ origin, content: { photoKey, filter, shotAt, ...content } }) => ({
  newTag: "",
  ...(origin === "library" && hasPosition(content) && withFix({}, fixOfPhoto(content))),
  ...content,
});

// The editor's form. Every change goes to the stored draft as it is made, and other screens hear
// of it when the editor closes.
export const useDraftForm = (draft) => {
  const { journal } = useAccount();
  const [defaultValues] = useState(() => firstValuesOf(draft));
  const form = useForm({ defaultValues, resolver });
  const { subscribe, getValues } = form;

  useEffect(() => {
    let stored = defaultValues;
    let isQueued = false;
    // A write takes the values as they are when its turn comes, so fast typing never piles up.
    const keep = () => {
      if (isQueued || isEqual(getValues(), stored)) return;
      isQueued = true;
      journal
        .transaction((tx) => {
          isQueued = false;
          stored = getValues();
          return changeDraftQuietly(tx, draft.id, stored);
        })
        .catch((error) => {
          isQueued = false;
          stored = null;
          showError(error);
        });
    };
    return subscribe({ formState: { values: true }, callback: keep });
  }, [defaultValues, draft.id, getValues, journal, subscribe]);

  return form;
};

// The form's own submit draws every field again, which only a problem calls for.
export const submitForm = (form, onValid, onInvalid) => {
  const { values, errors } = resolver(form.getValues());
  return isEmpty(errors) ? onValid(values) : form.handleSubmit(onValid, onInvalid)();
};

export const applyChanges = (form, changes) => {
  Object.entries(changes).forEach(([field, value]) => form.setValue(field, value));
  form.clearErrors(Object.keys(changes));
};
