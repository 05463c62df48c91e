import {
  HttpError,
  serverFull,
  tooLarge,
  unavailable,
  unreadableEncoding,
} from "../errors/errors.js";
import { isDatabaseUnavailable, isFullDisk } from "../errors/systemFailures.js";
import { sendRefusal } from "../utils/replies.js";
import { logFailure } from "../utils/log.js";

export const refuseUnknownPath = () => {
  throw new HttpError(404, "not_found", "There is nothing at this address.");
};

// Other errors' own messages may quote the request, so none of them is passed on.
const toRefusal = (error) => {
  if (error instanceof HttpError) return error;
  if (error.status === 413) return tooLarge(error.limit);
  if (error.status === 415) return unreadableEncoding();
  if (error.status >= 400 && error.status < 500) {
    return new HttpError(error.status, "malformed", "The request could not be read.");
  }
  logFailure("A request", error);
  if (isFullDisk(error)) return serverFull();
  if (isDatabaseUnavailable(error)) return unavailable();
  return new HttpError(500, "server_error", "The server could not finish this request.");
};

export const answerFailure = (error, req, res, _next) => {
  // A stop does not wait for a request whose caller has left, which then finds the database closed.
  if (req.context.isClosed) return;
  const refusal = toRefusal(error);
  if (res.headersSent) return res.destroy();
  if (refusal.status === 401) res.set("WWW-Authenticate", "Bearer");
  if (refusal.retryAfterSeconds) res.set("Retry-After", refusal.retryAfterSeconds);
  sendRefusal(res, refusal);
};
