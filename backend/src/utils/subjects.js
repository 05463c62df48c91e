import { createHash } from "node:crypto";

// A subject is what a sign-in provider calls a person. The local provider's is made from a name.
const LOCAL_PREFIX = "local:";

export const MAX_NAME_LENGTH = 100;

export const localSubjectOf = (name) => LOCAL_PREFIX + encodeURIComponent(name.trim().normalize());

export const isLocalSubject = (subject) => subject.startsWith(LOCAL_PREFIX);

export const nameInSubject = (subject) => decodeURIComponent(subject.slice(LOCAL_PREFIX.length));

// It depends on nothing that the server stores, so a device knows the person after that is lost.
// The local provider's issuer is left out because it holds the port.
export const personHashOf = ({ google }, subject) =>
  createHash("sha256")
    .update(JSON.stringify([isLocalSubject(subject) ? "local" : google?.issuer, subject]))
    .digest("hex");
