import { Router } from "express";
import {
  continueSignIn,
  endNamedSession,
  finishSignIn,
  renewSession,
  signOut,
  startSignIn,
} from "../controllers/sessionController.js";
import { checkInput, jsonBody } from "../middlewares/checkInput.js";
import { requireOwnOrigin } from "../middlewares/ownOrigin.js";
import { limitFailedSignIns, limitSessionEndings } from "../middlewares/rateLimits.js";
import {
  idTokenSchema,
  providerReturnSchema,
  sessionIdSchema,
  signInStartSchema,
} from "../validation/sessionValidation.js";

export const createSessionRoutes = (signedIn) =>
  Router()
    .use("/google", limitFailedSignIns())
    .get("/google/start", requireOwnOrigin, checkInput("query", signInStartSchema), startSignIn)
    .get("/google/callback", checkInput("query", providerReturnSchema), continueSignIn)
    .post("/google", jsonBody(idTokenSchema), finishSignIn)
    .post("/renew", signedIn, renewSession)
    .post("/sign-out", signedIn, signOut)
    .post("/end-session", limitSessionEndings(), jsonBody(sessionIdSchema), endNamedSession);
