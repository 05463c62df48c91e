import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto";

import { checkHealthApi, signInApi, signInPageUrl } from "@/api/auth";
import { createClient } from "@/api/client";
import { SERVER_URL } from "@/config/server";
import { forgetSecret, readSecret, saveSecret } from "@/device/secrets";
import { findReturnAtLaunch, reserveSignInBrowser, returnAddress } from "@/device/signInBrowser";
import { AppError } from "@/utils/errors";

// Stored, because the app may be ended while the browser is in front.
const ATTEMPT = "signInAttempt";

const client = createClient({ serverUrl: SERVER_URL });

const replyIn = (returnUrl) => new URLSearchParams(returnUrl.split("#")[1]);

const redeem = async (reply, { verifier, state }) => {
  if (reply.get("state") !== state) throw new AppError("sign_in_failed");
  if (reply.get("error") === "access_denied") return null;
  if (!reply.has("id_token")) throw new AppError("sign_in_failed");
  return signInApi(client, { idToken: reply.get("id_token"), verifier });
};

// Resolves to {token, user}, or to null when the user cancels.
export const signInThroughBrowser = async () => {
  if (!SERVER_URL) throw new AppError("no_server");
  const browser = reserveSignInBrowser();
  try {
    // Otherwise a network failure would be the browser's error page, and then look like a cancel.
    await checkHealthApi(client);
    const attempt = { verifier: `${randomUUID()}${randomUUID()}`, state: randomUUID() };
    await saveSecret(ATTEMPT, JSON.stringify(attempt));
    const returnUrl = await browser.open(
      signInPageUrl(SERVER_URL, {
        nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, attempt.verifier),
        state: attempt.state,
        returnTo: returnAddress(),
      }),
    );
    return returnUrl && (await redeem(replyIn(returnUrl), attempt));
  } finally {
    browser.close();
    await forgetSecret(ATTEMPT);
  }
};

// When a return link started the app, resolves to the function that finishes that sign-in.
export const findInterruptedSignIn = async () => {
  const returnUrl = await findReturnAtLaunch();
  const attempt = returnUrl && JSON.parse(await readSecret(ATTEMPT));
  // The launch link stays the same all run, so it may belong to an attempt long finished.
  if (!attempt || replyIn(returnUrl).get("state") !== attempt.state) return null;
  await forgetSecret(ATTEMPT);
  return () => redeem(replyIn(returnUrl), attempt);
};
