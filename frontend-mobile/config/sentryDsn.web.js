// One web build fits every server, so the server says where reports go.
export const readSentryDsn = async () => {
  const response = await fetch("/app-settings.json");
  return (await response.json()).sentryDsn;
};
