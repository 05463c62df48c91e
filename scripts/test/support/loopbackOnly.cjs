// Preloaded into Expo, which would otherwise probe the network for this computer's address and
// call its own servers. Those calls go to the test's stand-in.
const http = require("node:http");
const https = require("node:https");

const lanNetwork = require("lan-network");

const loopback = () => ({ address: "127.0.0.1", gateway: null, iname: null, internal: true });
Object.assign(lanNetwork, { lanNetwork: loopback, lanNetworkSync: loopback });

https.request = ({ path, method, signal }) =>
  http.request({ host: "127.0.0.1", port: process.env.EXPO_STAND_IN_PORT, path, method, signal });
