import { eraseAccount, findDeletedAccounts } from "../services/accountService.js";
import { proveDeletions, repeatDeletions } from "../services/deletionProofService.js";
import { endSession, prolongSession } from "../services/sessionService.js";
import { beginSignIn, exchangeIdToken, returnFromProvider } from "../services/signInService.js";
import { sendData } from "../utils/replies.js";

// res.redirect would repeat the address, ID token included, in the body.
const sendTo = (res, address) => res.status(302).location(address).end();

export const startSignIn = async (req, res) =>
  sendTo(res, await beginSignIn(req.context, { ...req.input, origin: req.ownOrigin }));

export const continueSignIn = async (req, res) =>
  sendTo(res, await returnFromProvider(req.context, req.input));

export const finishSignIn = async (req, res) =>
  sendData(res, "Signed in.", await exchangeIdToken(req.context, req.input));

export const renewSession = async (req, res) =>
  sendData(res, "Session renewed.", { token: await prolongSession(req.context, req.session) });

export const signOut = async (req, res) => {
  await endSession(req.context, req.session);
  sendData(res, "Signed out.");
};

// For a device that signed out offline and kept no token. An unknown id gets the same reply.
export const endNamedSession = async (req, res) => {
  await endSession(req.context, { id: req.input.sessionId });
  sendData(res, "Session ended.");
};

export const deleteAccount = async (req, res) => {
  await eraseAccount(req.context, req.userId);
  sendData(res, "Account deleted.");
};

// For a signed-out device that still holds these accounts' journals.
export const listDeletedAccounts = async (req, res) => {
  const userIds = await findDeletedAccounts(req.context, req.input.userIds);
  sendData(res, "Deleted accounts listed.", { userIds });
};

export const listDeletionProofs = async (req, res) => {
  const proofs = await proveDeletions(req.context, req.input.userIds);
  sendData(res, "Deletions proved.", { proofs });
};

export const takeDeletionProofs = async (req, res) => {
  await repeatDeletions(req.context, req.input.proofs);
  sendData(res, "Deletions repeated.");
};
