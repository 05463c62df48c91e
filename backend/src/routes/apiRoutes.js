import { Router } from "express";
import { deleteAccount } from "../controllers/accountController.js";
import { isAnswering } from "../database/connection.js";
import { unavailable } from "../errors/errors.js";
import { requireSession } from "../middlewares/callers.js";
import { refuseUnknownPath } from "../middlewares/failures.js";
import { limitRequests } from "../middlewares/rateLimits.js";
import { queueRequests } from "../middlewares/requestQueues.js";
import { sendData } from "../utils/replies.js";
import { timestampNow } from "../utils/time.js";
import { createPhotoRoutes, createPlaceRoutes, createRecordRoutes } from "./bowlRoutes.js";
import { createFriendshipRoutes } from "./friendshipRoutes.js";
import { createSessionRoutes } from "./sessionRoutes.js";

const forbidCaching = (_req, res, next) => {
  res.set("Cache-Control", "no-store");
  next();
};

const reportHealth = async (req, res) => {
  if (!(await isAnswering(req.context.db))) throw unavailable();
  sendData(res, "Ready.", { time: timestampNow() });
};

const RESOURCES = {
  "/health": () => Router().get("/", reportHealth),
  "/auth": createSessionRoutes,
  "/account": (signedIn) => [signedIn, Router().delete("/", deleteAccount)],
  "/records": (signedIn) => [signedIn, createRecordRoutes()],
  "/photos": (signedIn) => [signedIn, createPhotoRoutes()],
  "/friends": (signedIn) => [signedIn, createFriendshipRoutes()],
  "/places": (signedIn) => [signedIn, createPlaceRoutes()],
};

export const API_PATHS = Object.keys(RESOURCES);

export const createApiRoutes = (context) => {
  const signedIn = [
    requireSession,
    limitRequests(context.settings.requestsPerMinute),
    queueRequests(),
  ];
  const router = Router();
  for (const [path, createHandlers] of Object.entries(RESOURCES)) {
    router.use(path, forbidCaching, createHandlers(signedIn), refuseUnknownPath);
  }
  return router;
};
