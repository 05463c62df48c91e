import { HttpError } from "../errors/errors.js";
import { identifySession } from "../services/sessionService.js";
import { LOOPBACK_HOSTNAMES, isLoopbackAddress } from "../utils/network.js";

const isFromThisMachine = (req) =>
  isLoopbackAddress(req.socket.remoteAddress) &&
  !req.get("Forwarded") &&
  !req.get("X-Forwarded-For");

// Sets `req.ownOrigin`, the address by which the browser knows this server. A foreign Host header
// is refused: it would let a web page reach a private server under a name of its own.
export const requireOwnOrigin = (req, _res, next) => {
  const { publicUrl, localNetworkHost } = req.context.settings;
  const requested = URL.parse(`http://${req.headers.host}`);
  req.isLocal = LOOPBACK_HOSTNAMES.includes(requested?.hostname) && isFromThisMachine(req);
  const isFromPhone = Boolean(localNetworkHost) && requested?.hostname === localNetworkHost;
  if (!publicUrl && !req.isLocal && !isFromPhone) {
    throw new HttpError(403, "foreign_host", "Sign-in is not offered at this address.");
  }
  req.ownOrigin = publicUrl ?? requested.origin;
  next();
};

export const requireSession = async (req, _res, next) => {
  const token = /^Bearer (.+)$/i.exec(req.get("Authorization"))?.[1];
  req.session = await identifySession(req.context, token);
  req.userId = req.session.userId;
  next();
};
