// Preloaded into Expo, which would otherwise probe the network for this computer's address.
const lanNetwork = require("lan-network");

const loopback = () => ({ address: "127.0.0.1", gateway: null, iname: null, internal: true });
Object.assign(lanNetwork, { lanNetwork: loopback, lanNetworkSync: loopback });
