// Expo compiles import.meta to this global, but defines it only on the page.
globalThis.__ExpoImportMetaRegistry = { url: self.location.href };
