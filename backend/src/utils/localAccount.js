const PREFIX = "local:";

export const MAX_NAME_LENGTH = 100;

export const localSubjectOf = (name) => PREFIX + encodeURIComponent(name.trim().normalize());

export const isLocalSubject = (subject) => subject.startsWith(PREFIX);

export const nameInSubject = (subject) => decodeURIComponent(subject.slice(PREFIX.length));
