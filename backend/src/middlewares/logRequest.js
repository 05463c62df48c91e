import { logLine } from "../utils/log.js";

// The query string is left out: it carries shop names and sign-in codes.
export const logRequest = (req, res, next) => {
  const { method, path } = req;
  const startedAt = performance.now();
  res.on("finish", () =>
    logLine(`${method} ${path} ${res.statusCode} ${Math.round(performance.now() - startedAt)} ms`),
  );
  next();
};
