import { generateKeyPairSync } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";
import { SignJWT } from "jose";
import Provider, { interactionPolicy } from "oidc-provider";
import { createMemoryStore } from "../../src/localSignIn/memoryStore.js";

const CLIENT = { client_id: "web-client", client_secret: "web-client-secret" };
const MODELS = ["AccessToken", "Grant", "IdToken", "Interaction", "Session"];

// A second real OpenID provider on loopback, signing with RS256 as Google does. Its page takes a
// `name`, which becomes the subject; `profiles` gives the other claims for each subject.
export const startGoogleStandIn = async (profiles = {}) => {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const issuer = `http://127.0.0.1:${server.address().port}`;
  const { privateKey } = generateKeyPairSync("rsa", { modulusLength: 2048 });
  const policy = interactionPolicy.base();
  policy.add(new interactionPolicy.Prompt({ name: "select_account", requestable: true }));

  const provider = new Provider(issuer, {
    adapter: createMemoryStore,
    jwks: { keys: [privateKey.export({ format: "jwk" })] },
    cookies: { keys: ["cookie key"] },
    // A native client may return to any port on loopback, and each test server has its own.
    clients: [
      {
        ...CLIENT,
        application_type: "native",
        token_endpoint_auth_method: "client_secret_post",
        redirect_uris: ["http://127.0.0.1/auth/google/callback"],
      },
    ],
    claims: { openid: ["sub"], profile: ["name", "picture"] },
    conformIdTokenClaims: false,
    features: { devInteractions: { enabled: false } },
    ttl: Object.fromEntries(MODELS.map((model) => [model, 600])),
    expiresWithSession: () => false,
    interactions: { policy },
    findAccount: (_ctx, sub) => ({ accountId: sub, claims: () => ({ sub, ...profiles[sub] }) }),
  });

  const answer = provider.callback();
  const requests = [];
  server.on("request", async (req, res) => {
    requests.push(new URL(req.url, issuer));
    if (!req.url.startsWith("/interaction/")) return answer(req, res);
    if (req.method === "GET") return res.end("Choose an account");
    const accountId = new URLSearchParams(await text(req)).get("name");
    const grant = new provider.Grant({ accountId, clientId: CLIENT.client_id });
    grant.addOIDCScope("openid profile");
    const consent = { grantId: await grant.save() };
    const result = { login: { accountId }, select_account: {}, consent };
    await provider.interactionFinished(req, res, result);
  });

  // An ID token with any claims, for those that the provider would never issue.
  const signIdToken = (claims, key = privateKey) => {
    const now = Math.floor(Date.now() / 1000);
    const usual = { iss: issuer, aud: CLIENT.client_id, sub: "1", iat: now, exp: now + 600 };
    return new SignJWT({ ...usual, ...claims }).setProtectedHeader({ alg: "RS256" }).sign(key);
  };

  return {
    env: {
      GOOGLE_ISSUER: issuer,
      GOOGLE_CLIENT_ID: CLIENT.client_id,
      GOOGLE_CLIENT_SECRET: CLIENT.client_secret,
    },
    requests,
    signIdToken,
    close: () => new Promise((resolve) => server.close(resolve).closeAllConnections()),
  };
};
