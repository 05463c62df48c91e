import { Router } from "express";
import {
  continueSignIn,
  endNamedSession,
  finishSignIn,
  listDeletedAccounts,
  renewSession,
  signOut,
  startSignIn,
} from "../controllers/accountController.js";
import { requireOwnOrigin } from "../middlewares/callers.js";
import { checkInput, jsonBody } from "../middlewares/checkInput.js";
import { limitCallsByAddress, limitFailedSignIns } from "../middlewares/rateLimits.js";
import {
  idTokenSchema,
  providerReturnSchema,
  sessionIdSchema,
  signInStartSchema,
  userIdsSchema,
} from "../validation/accountValidation.js";

export const createSessionRoutes = (signedIn) =>
  Router()
    .use("/google", limitFailedSignIns())
    .get("/google/start", requireOwnOrigin, checkInput("query", signInStartSchema), startSignIn)
    .get("/google/callback", checkInput("query", providerReturnSchema), continueSignIn)
    .post("/google", jsonBody(idTokenSchema), finishSignIn)
    .post("/renew", signedIn, renewSession)
    .post("/sign-out", signedIn, signOut)
    .post("/end-session", limitCallsByAddress(), jsonBody(sessionIdSchema), endNamedSession)
    .post("/deleted-accounts", limitCallsByAddress(), jsonBody(userIdsSchema), listDeletedAccounts);
