import path from "node:path";
import envPaths from "env-paths";
import Joi from "joi";
import { OperatorError } from "../errors/errors.js";
import { isLoopbackAddress, isWildcardAddress } from "../utils/network.js";
import { MB } from "./limits.js";

const APP_RETURN_URL = "ramenlog://signed-in";
const BUILT_APP_DIR = path.join(import.meta.dirname, "../../../frontend-mobile/dist");

const text = Joi.string().trim().empty("");
const whole = Joi.number().integer().min(0).empty("");
const webAddress = text.uri({ scheme: ["http", "https"] });

const environmentSchema = Joi.object({
  NODE_ENV: text,
  PORT: whole.max(65535).default(3001),
  HOST: text.hostname(),
  DATA_DIR: text.default(envPaths("ramen-tasting-log", { suffix: "" }).data),
  APP_DIR: text.default(BUILT_APP_DIR),
  DATABASE_URL: text
    .pattern(/^postgres(ql)?:\/\//)
    .message("DATABASE_URL must start with postgres://"),
  PUBLIC_URL: webAddress
    .pattern(/^\w+:\/\/[^/?#]+\/?$/)
    .message("PUBLIC_URL must have no path, as in https://ramen.example.com"),
  GOOGLE_CLIENT_ID: text,
  GOOGLE_CLIENT_SECRET: text,
  GOOGLE_ISSUER: webAddress.default("https://accounts.google.com"),
  RETURN_URLS: Joi.array().items(text.uri().label("Each address in RETURN_URLS")),
  LOCAL_NETWORK_HOST: text.hostname().lowercase(),
  TRUSTED_PROXIES: whole.default(0),
  REQUESTS_PER_MINUTE: whole.min(1).default(12_000),
  ACCOUNT_STORAGE_MB: whole.min(1).default(10_000),
  DISK_RESERVE_MB: whole.default(500),
  SIGN_UP: text.lowercase().valid("open", "closed").default("open"),
  LOG_REQUESTS: Joi.boolean().truthy("1").falsy("0").empty("").default(false),
  SENTRY_DSN: webAddress,
})
  .and("GOOGLE_CLIENT_ID", "GOOGLE_CLIENT_SECRET")
  .messages({ "object.and": "Set GOOGLE_CLIENT_ID and GOOGLE_CLIENT_SECRET together" })
  .prefs({ stripUnknown: true, errors: { wrap: { label: false } } });

// A backup has the same layout as the server's own data folder.
export const dataPathsIn = (dataDir) => ({
  dataDir,
  sqliteFile: path.join(dataDir, "server.sqlite"),
  photoDir: path.join(dataDir, "photos"),
  secretFile: path.join(dataDir, "signing-secret"),
});

// Without Google, anyone who reaches the sign-in page can be anyone.
export const checkSafeToServe = ({ google, isProduction, publicUrl, host }) => {
  if (google) return;
  const needsGoogle = (cause) =>
    new OperatorError(`${cause} needs Google: set GOOGLE_CLIENT_ID and GOOGLE_CLIENT_SECRET`);
  if (isProduction) throw needsGoogle("A production server");
  if (publicUrl) throw needsGoogle("A server with a PUBLIC_URL");
  if (host !== "localhost" && !isLoopbackAddress(host) && !isWildcardAddress(host)) {
    throw needsGoogle(`HOST=${host} leaves out loopback, so it`);
  }
};

export const readSettings = (env) => {
  const { value, error } = environmentSchema.validate({
    ...env,
    RETURN_URLS: env.RETURN_URLS?.split(/[\s,]+/).filter(Boolean) ?? [],
  });
  if (error) throw new OperatorError(error.message);

  return {
    isProduction: value.NODE_ENV === "production",
    port: value.PORT,
    host: value.HOST ?? (value.LOCAL_NETWORK_HOST ? "0.0.0.0" : "127.0.0.1"),
    ...dataPathsIn(path.resolve(value.DATA_DIR)),
    appDir: path.resolve(value.APP_DIR),
    databaseUrl: value.DATABASE_URL,
    publicUrl: value.PUBLIC_URL && new URL(value.PUBLIC_URL).origin,
    google: value.GOOGLE_CLIENT_ID && {
      issuer: value.GOOGLE_ISSUER.replace(/\/$/, ""),
      clientId: value.GOOGLE_CLIENT_ID,
      clientSecret: value.GOOGLE_CLIENT_SECRET,
    },
    returnUrls: [APP_RETURN_URL, ...value.RETURN_URLS],
    localNetworkHost: value.LOCAL_NETWORK_HOST,
    trustedProxies: value.TRUSTED_PROXIES,
    requestsPerMinute: value.REQUESTS_PER_MINUTE,
    accountStorageBytes: value.ACCOUNT_STORAGE_MB * MB,
    diskReserveBytes: value.DISK_RESERVE_MB * MB,
    isSignUpOpen: value.SIGN_UP === "open",
    logsRequests: value.LOG_REQUESTS,
    sentryDsn: value.SENTRY_DSN,
    sentryOrigin: value.SENTRY_DSN && new URL(value.SENTRY_DSN).origin,
  };
};
