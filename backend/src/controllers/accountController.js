import { eraseAccount } from "../services/accountService.js";
import { sendData } from "../utils/envelope.js";

export const deleteAccount = async (req, res) => {
  await eraseAccount(req.context, req.userId);
  sendData(res, "Account deleted.");
};
