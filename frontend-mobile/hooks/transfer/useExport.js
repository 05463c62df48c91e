import { useEffect } from "react";

import { useAccount } from "@/contexts/AccountContext";
import { listDraftIds } from "@/database/drafts";
import { saveFile } from "@/device/sharing";
import { showError } from "@/hooks/store/useNoticeStore";
import { useTask } from "@/hooks/transfer/useTask";
import { wait } from "@/transfer/tasks";

// Enough to hear of bowls from another device. A long upload need not end first.
const SYNC_WAIT_MS = 3000;

export const hasGaps = ({ small, missing, mayLackBowls }) => small + missing > 0 || mayLackBowls;

const save = (zip) => saveFile(zip).catch(showError);

const exportAndSave = async (account, task) => {
  const { writeExport } = await import("@/transfer/accountTransfer");
  await Promise.race([account.sync.now(), wait(SYNC_WAIT_MS)]);
  const result = {
    mayLackBowls: !account.sync.status.getState().hasPulledAll,
    drafts: (await listDraftIds(account.journal)).length,
    ...(await writeExport(account, task)),
  };
  if (!hasGaps(result)) save(result.zip);
  return result;
};

// Starts by itself. A whole export is handed over at once; one with gaps waits for `save`.
export const useExport = () => {
  const account = useAccount();
  const { start, progress, result, error } = useTask((task) => exportAndSave(account, task));
  useEffect(() => start(), [start]);
  return { progress, result, error, retry: () => start(), save: () => save(result.zip) };
};
