export const logLine = (line) => console.log(`${new Date().toISOString()} ${line}`);

// A database's message can quote a memo, so only the error's kind and stack frames are logged.
export const logFailure = (during, error) => {
  const frames = error.stack?.replace(error.message, "").match(/^ +at .*$/gm) ?? [];
  const kind = [error.name, error.code ?? error.cause?.code].filter(Boolean).join(" ");
  console.error([`${new Date().toISOString()} ${during} failed: ${kind}`, ...frames].join("\n"));
};
