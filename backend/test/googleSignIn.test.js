import assert from "node:assert/strict";
import { generateKeyPairSync } from "node:crypto";
import { after, describe, it } from "node:test";
import { callApi } from "./support/apiUser.js";
import { createBrowser } from "./support/browser.js";
import { startGoogleStandIn } from "./support/googleStandIn.js";
import { createAttempt, obtainIdToken, signIn } from "./support/signIn.js";
import { startTestServer } from "./support/testServer.js";

const AVATAR = "https://lh3.googleusercontent.com/a/avatar";
const PROFILES = {
  1001: { name: `${"あ".repeat(29)}👨‍👩‍👧 and more`, picture: AVATAR },
  1002: { picture: "javascript:void 0" },
};

describe("sign-in with Google configured", async () => {
  const google = await startGoogleStandIn(PROFILES);
  const { url, close } = await startTestServer({ ...google.env, NODE_ENV: "production" });
  after(() => Promise.all([close(), google.close()]));

  const post = (body) => callApi(url, null, "POST", "/auth/google", body);
  const postClaims = async (claims, key) => {
    const { nonce, verifier } = createAttempt(url);
    return post({ idToken: await google.signIdToken({ nonce, ...claims }, key), verifier });
  };

  it("asks for the profile only, and makes the user from it", async () => {
    const { user } = await signIn(url, "1001");
    assert.deepEqual([user.displayName, user.avatarUrl], [`${"あ".repeat(29)}👨‍👩‍👧`, AVATAR]);
    const asked = google.requests.find(({ pathname }) => pathname === "/auth").searchParams;
    assert.deepEqual(
      ["scope", "prompt", "response_type"].map((name) => asked.get(name)),
      ["openid profile", "select_account", "code"],
    );
  });

  it("gives a stand-in name where Google has none, and takes only an https avatar", async () => {
    const { user } = await signIn(url, "1002");
    assert.deepEqual([user.displayName, user.avatarUrl], ["Ramen lover", null]);
  });

  it("has no local provider", async () => {
    const { status } = await fetch(`${url}/local-sign-in/.well-known/openid-configuration`);
    assert.equal(status, 404);
  });

  it("takes an ID token only with its verifier, and only once", async () => {
    const proof = await obtainIdToken(url, "1001");
    assert.equal((await post({ ...proof, verifier: "a guess" })).status, 401);
    assert.equal((await post({ idToken: proof.idToken })).status, 400);
    const replies = await Promise.all([post(proof), post(proof)]);
    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 401]);
  });

  it("takes both spellings of the issuer as one account", async () => {
    const bare = await postClaims({ iss: google.env.GOOGLE_ISSUER.replace("http://", "") });
    assert.equal(bare.data.user.id, (await postClaims({})).data.user.id);
  });

  it("checks signature, issuer, audience, expiry and nonce", async () => {
    const longAgo = Math.floor(Date.now() / 1000) - 3600;
    const { privateKey } = generateKeyPairSync("rsa", { modulusLength: 2048 });
    const { nonce, verifier } = createAttempt(url);
    const [, payload] = (await google.signIdToken({ nonce })).split(".");
    const unsigned = `${Buffer.from('{"alg":"none"}').toString("base64url")}.${payload}.`;
    const replies = [
      await postClaims({}, privateKey),
      await postClaims({ iss: "https://issuer.example" }),
      await postClaims({ aud: "another-client" }),
      await postClaims({ exp: longAgo }),
      await postClaims({ iat: longAgo }),
      await postClaims({ nonce: undefined }),
      await post({ idToken: unsigned, verifier }),
      await post({ idToken: "not a token", verifier }),
    ];
    for (const { status, code } of replies) {
      assert.deepEqual([status, code], [401, "invalid_id_token"]);
    }
  });

  it("uses PUBLIC_URL for the callback and the return, whatever Host says", async (t) => {
    const hosted = await startTestServer({ ...google.env, PUBLIC_URL: "https://ramen.example/" });
    t.after(hosted.close);
    const { startUrl } = createAttempt(hosted.url, "https://ramen.example/signed-in");
    const { headers } = await fetch(startUrl, { redirect: "manual" });
    assert.equal(
      new URL(headers.get("Location")).searchParams.get("redirect_uri"),
      "https://ramen.example/auth/google/callback",
    );
  });

  it("tells the app to try again when the provider fails", async (t) => {
    t.mock.method(console, "error", () => {});
    const GOOGLE_ISSUER = `${google.env.GOOGLE_ISSUER}/nothing-here`;
    const cutOff = await startTestServer({ ...google.env, GOOGLE_ISSUER });
    t.after(cutOff.close);
    const { startUrl, state, verifier } = createAttempt(cutOff.url);
    const { outcome } = await createBrowser().visit(startUrl);
    assert.deepEqual(outcome, { error: "temporarily_unavailable", state });
    const proof = { idToken: await google.signIdToken({}), verifier };
    assert.equal((await callApi(cutOff.url, null, "POST", "/auth/google", proof)).status, 503);
  });
});
