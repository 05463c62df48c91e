import { Router } from "express";
import { MAX_BYTES } from "../config/limits.js";
import {
  continueSignIn,
  endNamedSession,
  finishSignIn,
  listDeletedAccounts,
  listDeletionProofs,
  renewSession,
  signOut,
  startSignIn,
  takeDeletionProofs,
} from "../controllers/accountController.js";
import { requireOwnOrigin } from "../middlewares/callers.js";
import { checkInput, jsonBody } from "../middlewares/checkInput.js";
import { limitCallsByAddress, limitFailedSignIns } from "../middlewares/rateLimits.js";
import {
  idTokenSchema,
  proofsSchema,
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
    .post("/deleted-accounts", limitCallsByAddress(), jsonBody(userIdsSchema), listDeletedAccounts)
    .post("/deletion-proofs", limitCallsByAddress(), jsonBody(userIdsSchema), listDeletionProofs)
    .post(
      "/repeat-deletions",
      limitCallsByAddress(),
      jsonBody(proofsSchema, MAX_BYTES.proofs),
      takeDeletionProofs,
    );
