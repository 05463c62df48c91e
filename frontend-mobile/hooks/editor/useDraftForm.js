import { LIMITS, tidyContent } from "@ramen-log/domain/records/fields";
import { findContentProblems } from "@ramen-log/domain/records/validation";
import isEqual from "lodash/isEqual";
import { createContext, use, useEffect, useState } from "react";
import { useForm, useFormState, useWatch } from "react-hook-form";

import { t } from "@/constants/i18n";
import { useAccount } from "@/contexts/AccountContext";
import { changeDraftQuietly, findDraft, valuesOf } from "@/database/drafts";
import { TOPICS } from "@/database/topics";
import { useJournalQuery } from "@/hooks/queries/useJournalQuery";
import { showError } from "@/hooks/store/useNoticeStore";
import { devicePartOf, reviseDraft, userPartOf } from "@/utils/draftEvidence";
import { addingTypedTag } from "@/utils/tagRules";

export const DraftFormContext = createContext(null);

export const problemText = ({ field, code }) =>
  t(`editor.problems.${field}.${code}`, { ...LIMITS, defaults: [{ scope: "editor.invalid" }] });

// A write takes the values as they are when its turn comes, so fast typing never piles up.
const createWriter = (journal, id, readChanges) => {
  let stored = readChanges();
  let isQueued = false;
  return () => {
    if (isQueued || isEqual(readChanges(), stored)) return;
    isQueued = true;
    journal
      .transaction((tx) => {
        isQueued = false;
        stored = readChanges();
        return changeDraftQuietly(tx, id, stored);
      })
      .catch((error) => {
        isQueued = false;
        stored = null;
        showError(error);
      });
  };
};

const createDraftForm = (form, journal, { id, bowlId }) => {
  const { control, getValues } = form;
  const write = createWriter(journal, id, () => userPartOf(getValues()));
  const revise = (changes) => form.setValues(reviseDraft(getValues(), changes));
  let isClosing = false;

  const clearErrors = (fields) => {
    const faulty = fields.filter((field) => form.getFieldState(field).invalid);
    if (faulty.length > 0) form.clearErrors(faulty);
  };

  return {
    id,
    bowlId,
    control,
    getValues,
    clearErrors,
    change: (changes) => {
      revise(changes);
      clearErrors(Object.keys(changes));
      write();
    },
    // Shows each problem under its field, and gives the names of those fields.
    check: (onlyField) => {
      const content = tidyContent({ ...getValues(), ...addingTypedTag(getValues()) });
      const problems = findContentProblems(content).filter(
        ({ field }) => field === (onlyField ?? field),
      );
      for (const problem of problems) {
        form.setError(problem.field, { type: problem.code, message: problemText(problem) });
      }
      return problems.map(({ field }) => field);
    },
    readDevicePart: async () => {
      const stored = !isClosing && (await findDraft(journal, id));
      if (stored) revise(devicePartOf(valuesOf(stored)));
    },
    isClosing: () => isClosing,
    setClosing: (value) => {
      isClosing = value;
    },
  };
};

// The editor's form, for DraftFormContext. Every change goes to the stored draft as it is made, and
// other screens hear of it when the editor closes.
export const useNewDraftForm = (draft) => {
  const { journal } = useAccount();
  const [defaultValues] = useState(() => reviseDraft({ newTag: "", ...valuesOf(draft) }, {}));
  const fields = useForm({ defaultValues });
  const [form] = useState(() => createDraftForm(fields, journal, draft));

  useEffect(() => {
    const read = () => form.readDevicePart().catch(showError);
    read();
    return journal.subscribe((topic) => topic === TOPICS.drafts && read());
  }, [form, journal]);

  return form;
};

export const useDraftForm = () => use(DraftFormContext);

// What `select` makes of the form's values. The caller draws again only when that differs.
export const useDraftValue = (select) =>
  useWatch({ control: useDraftForm().control, compute: select });

export const useFieldError = (name) =>
  useFormState({ control: useDraftForm().control, name }).errors[name]?.message;

// A journal read that stops following its topic at Save, so that Home's reads come first.
export const useEditorQuery = (queryKey, read, { enabled = true, ...options } = {}) => {
  const { isClosing } = useDraftForm();
  return useJournalQuery(queryKey, read, {
    gcTime: 0,
    enabled: () => enabled && !isClosing(),
    ...options,
  });
};
