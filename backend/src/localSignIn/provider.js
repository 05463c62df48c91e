import { generateKeyPairSync, randomUUID } from "node:crypto";
import Provider, { interactionPolicy } from "oidc-provider";
import { SIGN_IN_LIFE_MS } from "../config/limits.js";
import { CALLBACK_PATH } from "../services/signInService.js";
import { nameInSubject } from "../utils/subjects.js";
import { createMemoryStore } from "./memoryStore.js";
import { renderExpiredPage } from "./page.js";

const SHORT_LIVED = ["AccessToken", "Grant", "IdToken", "Interaction", "Session"];
const OFF = { enabled: false };

const policyWithAccountChoice = () => {
  const policy = interactionPolicy.base();
  policy.add(new interactionPolicy.Prompt({ name: "select_account", requestable: true }));
  return policy;
};

// The only client is this server, so there is no consent to ask for.
const grantProfile = async ({ oidc: { provider, client, session } }) => {
  const grant = new provider.Grant({ clientId: client.clientId, accountId: session.accountId });
  grant.addOIDCScope("openid profile");
  await grant.save();
  return grant;
};

export const createProvider = ({ issuer, clientId, clientSecret, hostnames }) => {
  const { privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const provider = new Provider(issuer, {
    adapter: createMemoryStore,
    jwks: { keys: [privateKey.export({ format: "jwk" })] },
    cookies: { keys: [randomUUID()], long: { sameSite: "lax" } },
    clients: [
      {
        client_id: clientId,
        client_secret: clientSecret,
        redirect_uris: [new URL(CALLBACK_PATH, issuer).href],
        token_endpoint_auth_method: "client_secret_post",
        id_token_signed_response_alg: "ES256",
      },
    ],
    claims: { openid: ["sub"], profile: ["name"] },
    conformIdTokenClaims: false,
    features: { devInteractions: OFF, rpInitiatedLogout: OFF, pushedAuthorizationRequests: OFF },
    ttl: Object.fromEntries(SHORT_LIVED.map((model) => [model, SIGN_IN_LIFE_MS / 1000])),
    clientBasedCORS: () => false,
    expiresWithSession: () => false,
    loadExistingGrant: grantProfile,
    interactions: {
      policy: policyWithAccountChoice(),
      url: (_ctx, { uid }) => `${new URL(issuer).pathname}/name/${uid}`,
    },
    findAccount: (_ctx, sub) => ({
      accountId: sub,
      claims: () => ({ sub, name: nameInSubject(sub) }),
    }),
    renderError: (ctx) => {
      ctx.type = "html";
      ctx.body = renderExpiredPage(ctx.req);
    },
  });

  // This server goes by several names, and a forwarded port has another number.
  provider.Client.prototype.redirectUriAllowed = (uri) => {
    const url = URL.parse(uri);
    return hostnames.includes(url?.hostname) && uri === `http://${url.host}${CALLBACK_PATH}`;
  };
  return provider;
};
