const logLine = (line) => console.log(`${new Date().toISOString()} ${line}`);

// A database's message can quote a memo, so only the error's kind and stack frames are logged.
export const logFailure = (during, error) => {
  const frames = error.stack?.replace(error.message, "").match(/^ +at .*$/gm) ?? [];
  const kind = [error.name, error.code ?? error.cause?.code].filter(Boolean).join(" ");
  console.error([`${new Date().toISOString()} ${during} failed: ${kind}`, ...frames].join("\n"));
};

// The query string is left out: it carries shop names and sign-in codes.
export const logRequest = (req, res, next) => {
  const { method, path } = req;
  const startedAt = performance.now();
  res.on("finish", () =>
    logLine(`${method} ${path} ${res.statusCode} ${Math.round(performance.now() - startedAt)} ms`),
  );
  next();
};
