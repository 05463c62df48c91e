import { UNRATED_TAG } from "@ramen-log/domain/records/soupTags";
import { useNavigation } from "@react-navigation/native";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import uniqueId from "lodash/uniqueId";
import { useEffect, useState } from "react";
import { create } from "zustand";

import { language } from "@/constants/i18n";
import { useAccount } from "@/contexts/AccountContext";
import { findLastImport } from "@/database/imports";
import { TOPICS } from "@/database/topics";
import { pickFile } from "@/device/filePicker";
import { JOURNAL_READ, useJournalQuery } from "@/hooks/queries/useJournalQuery";
import { showError } from "@/hooks/store/useNoticeStore";
import { useTask } from "@/hooks/transfer/useTask";

const FILE_READ = { ...JOURNAL_READ, gcTime: 0, structuralSharing: false };

// A file cannot be a route's parameter.
const usePickedStore = create(() => ({ file: null }));

const replacePickedFile = (file) => {
  usePickedStore.getState().file?.discard();
  usePickedStore.setState({ file });
};

// Call the result straight from a tap, or a browser will not open its picker.
export const useChooseFile = () => {
  const navigation = useNavigation();
  return async () => {
    const file = await pickFile().catch(showError);
    if (!file) return;
    replacePickedFile({ ...file, id: uniqueId() });
    navigation.navigate("Import");
  };
};

export const usePickedFile = () => {
  useEffect(() => () => replacePickedFile(null), []);
  return usePickedStore((state) => state.file);
};

export const useLastImportQuery = () =>
  useJournalQuery([TOPICS.bowls, "lastImport"], findLastImport);

const openFile = async (account, file) =>
  (await import("@/transfer/accountTransfer")).openImport(account, file);

// The preview of `file` under the user's choices, and the task that imports it.
export const useImport = (file) => {
  const account = useAccount();
  const [choices, setChoices] = useState({
    encoding: "UTF-8",
    unratedTag: UNRATED_TAG[language],
  });
  const opening = useQuery({
    ...FILE_READ,
    queryKey: ["import", file.id],
    queryFn: () => openFile(account, file),
  });
  const source = opening.data;
  const previewing = useQuery({
    ...FILE_READ,
    queryKey: ["import", file.id, choices],
    queryFn: () => source.preview(choices),
    enabled: Boolean(source),
    placeholderData: keepPreviousData,
  });

  return {
    choices,
    choose: (changes) => setChoices({ ...choices, ...changes }),
    isText: Boolean(source?.isText),
    preview: previewing.data,
    refusal: opening.error ?? previewing.error,
    task: useTask((task) => source.run(choices, task)),
  };
};
