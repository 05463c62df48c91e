import { create } from "zustand";

import { reportCrash } from "@/device/crashReports";
import { errorCodeOf } from "@/utils/errors";
import { errorText } from "@/utils/errorText";

export const useNoticeStore = create(() => ({ notice: null }));

let lastNoticeId = 0;

const replaceNotice = (notice) => {
  const ended = useNoticeStore.getState().notice;
  useNoticeStore.setState({ notice });
  ended?.onEnd?.();
};

// {text, action?: {label, onPress}, onEnd?}. onEnd is called once, however the notice goes away.
export const showNotice = (notice) => replaceNotice({ ...notice, id: ++lastNoticeId });

export const dismissNotice = () => replaceNotice(null);

export const showError = (error, subject) => {
  if (errorCodeOf(error) === "unexpected") reportCrash(error);
  showNotice({ text: errorText(error, subject) });
};
