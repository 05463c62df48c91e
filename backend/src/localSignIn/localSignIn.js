import { randomUUID } from "node:crypto";
import { Router } from "express";
import { requireOwnOrigin } from "../middlewares/callers.js";
import { LOOPBACK_HOSTNAMES } from "../utils/network.js";
import { createPairing } from "./pairing.js";

const MOUNT_PATH = "/local-sign-in";

// An OpenID provider that stands where Google would. `client` is this server's registration there.
export const createLocalSignIn = (serverUrl, { localNetworkHost }) => {
  const client = {
    issuer: serverUrl + MOUNT_PATH,
    clientId: "ramen-tasting-log",
    clientSecret: randomUUID(),
    hostnames: LOOPBACK_HOSTNAMES.concat(localNetworkHost ?? []),
  };
  const pairing = createPairing();

  // The provider is the slowest module to load, and most starts never need it.
  let loading;
  const routes = Router().use(MOUNT_PATH, requireOwnOrigin, async (req, res, next) => {
    loading ??= import("./providerRoutes.js").then(({ createProviderRoutes }) =>
      createProviderRoutes(client, pairing),
    );
    (await loading)(req, res, next);
  });

  return { client, routes, pairingCode: pairing.code };
};
