import { createHmac } from "node:crypto";
import { errors, jwtVerify, SignJWT } from "jose";

// The purpose keeps a token made for one job from passing as another.
export const signToken = (secret, purpose, claims, lifeMs) =>
  new SignJWT(claims)
    .setProtectedHeader({ alg: "HS256", typ: "JWT" })
    .setAudience(purpose)
    .setIssuedAt()
    .setExpirationTime(`${lifeMs / 1000}s`)
    .sign(secret);

// Gives null unless this server signed the token for that purpose. jose checks the expiry last.
export const readToken = (secret, purpose, token) =>
  jwtVerify(token, secret, { audience: purpose, algorithms: ["HS256"] }).then(
    ({ payload }) => payload,
    (error) => (error instanceof errors.JWTExpired ? { ...error.payload, isExpired: true } : null),
  );

export const deriveBytes = (secret, ...parts) =>
  createHmac("sha256", secret).update(JSON.stringify(parts)).digest();
