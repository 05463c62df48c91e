import { useCallback, useEffect, useState } from "react";

import { useAccountActions } from "@/contexts/AccountContext";
import { findInterruptedSignIn, signInThroughBrowser } from "@/hooks/account/signInFlow";

export const useSignIn = () => {
  const { enter } = useAccountActions();
  const [{ isBusy, error }, setState] = useState({ isBusy: false, error: null });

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

  useEffect(() => {
    findInterruptedSignIn().then((finish) => finish && follow(finish));
  }, [follow]);

  return { signIn: () => follow(signInThroughBrowser), isBusy, error };
};
