// What Node or a browser has and Hermes, with React Native's and Expo's additions, cannot be
// counted on for. The lint forbids these in the phone's code, and the core job runs without them.
export const BROWSER_GLOBALS = [
  "BroadcastChannel",
  "Buffer",
  "CompressionStream",
  "crypto",
  "document",
  "FinalizationRegistry",
  "indexedDB",
  "localStorage",
  "location",
  "MessageChannel",
  "SharedArrayBuffer",
  "WebAssembly",
  "Worker",
];

export const NEWER_METHODS = {
  Array: ["fromAsync"],
  "Array.prototype": ["toReversed", "toSorted", "toSpliced"],
  Intl: ["DisplayNames", "ListFormat", "Locale", "PluralRules", "RelativeTimeFormat", "Segmenter"],
  "Intl.DateTimeFormat.prototype": ["formatRange"],
  Map: ["groupBy"],
  Object: ["groupBy"],
  Promise: ["withResolvers"],
  "String.prototype": ["isWellFormed", "toWellFormed"],
};
