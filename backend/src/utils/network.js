import { once } from "node:events";
import { createServer } from "node:http";
import { OperatorError } from "../errors/errors.js";

const SHUTDOWN_GRACE_MS = 8000;
// Longer than proxies and phones keep an idle connection, so they never reuse a closing one.
const KEEP_ALIVE_MS = 65_000;

export const LOOPBACK_HOSTNAMES = ["localhost", "127.0.0.1", "[::1]"];

export const isLoopbackAddress = (address) => /^(::1|(::ffff:)?127(\.\d+){3})$/.test(address);

export const isWildcardAddress = (address) => address === "0.0.0.0" || address === "::";

// Where this machine reaches a server, given what its address() reports.
const originOfListener = ({ address, family, port }) => {
  if (isWildcardAddress(address)) return `http://127.0.0.1:${port}`;
  return `http://${family === "IPv6" ? `[${address}]` : address}:${port}`;
};

const explainListenFailure = ({ code }, { host, port }) =>
  new OperatorError(
    code === "EADDRINUSE"
      ? `Port ${port} is already in use. Stop the other program, or set PORT to another number`
      : `Cannot listen on HOST ${host}, PORT ${port}: ${code}`,
  );

// `stop` takes no more connections and lets the requests in progress finish.
export const listen = async ({ host, port }) => {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS });
  let inProgress = 0;
  const closeIfDrained = () => !server.listening && !inProgress && server.closeAllConnections();
  server.on("request", (_req, res) => {
    inProgress += 1;
    res.on("close", () => {
      inProgress -= 1;
      closeIfDrained();
    });
  });

  await once(server.listen(port, host), "listening").catch((error) => {
    throw explainListenFailure(error, { host, port });
  });

  const stop = async () => {
    const closed = new Promise((resolve) => server.close(resolve));
    const deadline = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS);
    closeIfDrained();
    await closed;
    clearTimeout(deadline);
  };
  return { server, url: originOfListener(server.address()), stop };
};
