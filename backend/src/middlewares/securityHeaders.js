import helmet from "helmet";

const OWN_DATA = ["'self'", "blob:", "data:"];

export const securityHeaders = ({ sentryOrigin }) =>
  helmet({
    // The sign-in popup has to stay connected to the app that opened it.
    crossOriginOpenerPolicy: false,
    contentSecurityPolicy: {
      useDefaults: false,
      // No form-action: browsers apply it to redirects, and sign-in ends at the app's own scheme.
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        workerSrc: ["'self'", "blob:"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: OWN_DATA,
        mediaSrc: OWN_DATA,
        imgSrc: [...OWN_DATA, "https://*.googleusercontent.com"],
        connectSrc: sentryOrigin ? [...OWN_DATA, sentryOrigin] : OWN_DATA,
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        frameAncestors: ["'self'"],
      },
    },
  });
