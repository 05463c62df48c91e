import { identifySession } from "../services/sessionService.js";

export const requireSession = async (req, _res, next) => {
  const token = /^Bearer (.+)$/i.exec(req.get("Authorization"))?.[1];
  req.session = await identifySession(req.context, token);
  req.userId = req.session.userId;
  next();
};
