export const LOOPBACK_HOSTNAMES = ["localhost", "127.0.0.1", "[::1]"];

export const isLoopbackAddress = (address) => /^(::1|(::ffff:)?127(\.\d+){3})$/.test(address);

export const isWildcardAddress = (address) => address === "0.0.0.0" || address === "::";

// Where this machine reaches a server, given what its address() reports.
export const originOfListener = ({ address, family, port }) => {
  if (isWildcardAddress(address)) return `http://127.0.0.1:${port}`;
  return `http://${family === "IPv6" ? `[${address}]` : address}:${port}`;
};
