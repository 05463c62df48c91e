// A refusal whose message, code and field are safe to send to the caller.
export class HttpError extends Error {
  constructor(status, code, message, field) {
    super(message);
    Object.assign(this, { status, code, field });
  }
}

// A mistake that whoever runs a command can fix. It is printed as one line, with no stack.
export class OperatorError extends Error {}

export const tooLarge = (limit, field) =>
  new HttpError(413, "too_large", `The ${field ?? "body"} is larger than ${limit} bytes.`, field);

export const unreadableEncoding = () =>
  new HttpError(415, "malformed", "Send the body as UTF-8, without compression.");

export const tooManyRequests = (until) =>
  Object.assign(new HttpError(429, "rate_limited", "Too many requests. Wait, then try again."), {
    retryAfterSeconds: Math.max(1, Math.ceil((until - Date.now()) / 1000)),
  });

export const serverFull = () => new HttpError(507, "server_full", "The server's disk is full.");

export const unavailable = () =>
  new HttpError(503, "unavailable", "The database does not answer. Try again shortly.");
