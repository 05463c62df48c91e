import compression from "compression";
import express from "express";
import { answerFailure, refuseUnknownPath } from "./middlewares/failures.js";
import { securityHeaders } from "./middlewares/securityHeaders.js";
import { createApiRoutes } from "./routes/apiRoutes.js";
import { createPrivacyRoutes } from "./routes/privacyRoutes.js";
import { createWebAppRoutes } from "./routes/webAppRoutes.js";
import { logRequest } from "./utils/log.js";

// A compressed reply leaves only after the next request's work, which stalls a sync's receipts.
// That of a full batch is just under the threshold.
const COMPRESSION = { level: 1, threshold: "32kb" };

// `context` is what services work with: {settings, db, photoFolder, secretFile, secret, openId}.
export const createApp = (context, localSignInRoutes) => {
  const { settings } = context;
  const app = express().set("trust proxy", settings.trustedProxies).set("etag", false);
  app.request.context = context;

  if (settings.logsRequests) app.use(logRequest);
  app.use(securityHeaders(settings), compression(COMPRESSION));
  app.use(createApiRoutes(context), createPrivacyRoutes());
  if (localSignInRoutes) app.use(localSignInRoutes);
  return app.use(createWebAppRoutes(settings), refuseUnknownPath, answerFailure);
};
