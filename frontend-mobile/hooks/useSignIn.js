import { useCallback, useEffect, useState } from "react";

import { findWaitingSignIn, signInThroughBrowser } from "@/account/signInFlow";
import { useAccountActions } from "@/contexts/AccountContext";
import { useReturnLink } from "@/device/signInBrowser";

export const useSignIn = () => {
  const { enter } = useAccountActions();
  const [{ isBusy, error }, setState] = useState({ isBusy: false, error: null });
  const link = useReturnLink();

  const follow = useCallback(
    async (flow) => {
      setState({ isBusy: true, error: null });
      try {
        const session = await flow();
        if (session) await enter(session);
        setState({ isBusy: false, error: null });
      } catch (failure) {
        setState({ isBusy: false, error: failure });
      }
    },
    [enter],
  );

  // While the browser is open, the link is left to the flow that opened it.
  useEffect(() => {
    if (link && !isBusy) findWaitingSignIn(link).then((finish) => finish && follow(finish));
  }, [link, isBusy, follow]);

  return { signIn: () => follow(signInThroughBrowser), isBusy, error };
};
