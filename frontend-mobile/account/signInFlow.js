import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto";

import { checkHealthApi, signInApi, signInPageUrl } from "@/api/account";
import { createClient } from "@/api/client";
import { SERVER_URL } from "@/config/server";
import { forgetSecret, readSecret, saveSecret } from "@/device/secrets";
import { reserveSignInBrowser, returnAddress } from "@/device/signInBrowser";
import { AppError } from "@/utils/errors";

// Stored until its reply comes, which can be after the browser has closed or the app has ended.
const ATTEMPT = "signInAttempt";

const client = createClient({ serverUrl: SERVER_URL });

const replyIn = (returnUrl) => new URLSearchParams(returnUrl.split("#")[1]);

const redeem = async (reply, { verifier, state }) => {
  await forgetSecret(ATTEMPT);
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
  }
};

// Resolves to the function that finishes the sign-in which waits for this link, if one does.
export const findWaitingSignIn = async (returnUrl) => {
  const attempt = JSON.parse(await readSecret(ATTEMPT));
  const reply = replyIn(returnUrl);
  // The latest link is kept all run, so it may belong to an attempt long finished.
  return attempt?.state === reply.get("state") ? () => redeem(reply, attempt) : null;
};
