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

export const createApiRoutes = (context) => {
  const signedIn = [
    requireSession,
    limitRequests(context.settings.requestsPerMinute),
    queueRequests(),
  ];
  const resources = {
    "/health": Router().get("/", reportHealth),
    "/auth": createSessionRoutes(signedIn),
    "/account": [signedIn, Router().delete("/", deleteAccount)],
    "/records": [signedIn, createRecordRoutes()],
    "/photos": [signedIn, createPhotoRoutes()],
    "/friends": [signedIn, createFriendshipRoutes()],
    "/places": [signedIn, createPlaceRoutes()],
  };

  const router = Router();
  for (const [path, handlers] of Object.entries(resources)) {
    router.use(path, forbidCaching, handlers, refuseUnknownPath);
  }
  return router;
};
