import { getAdapter } from "axios";

const sendOverHttp = getAdapter("http");

const answer = (config, status, headers, data) => ({ config, status, headers, data });

// What a network can do to a call. `send()` hands the call to the real server.
export const FAULTS = {
  dropRequest: () => Promise.reject(new Error("timeout")),
  loseReply: async ({ send }) => {
    await send();
    throw new Error("connection reset");
  },
  loginPage: ({ config }) => answer(config, 200, { "content-type": "text/html" }, "<h1>Wi-Fi</h1>"),
  proxyWantsPassword: ({ config }) =>
    answer(config, 401, { "content-type": "application/json" }, '{"error":"log in"}'),
  badGateway: ({ config }) => answer(config, 502, { "content-type": "text/plain" }, "Bad Gateway"),
  tooLarge: ({ config }) => answer(config, 413, { "content-type": "text/html" }, "Too Large"),
  tooManyRecords: ({ config }) => {
    const envelope = { status: 400, message: "Too many", code: "too_many", field: "records" };
    return answer(config, 400, { "content-type": "application/json" }, JSON.stringify(envelope));
  },
  tooManyRequests: ({ config }) => answer(config, 429, { "retry-after": "30" }, ""),
};

// "PUT /photos", without the key.
const routeOf = ({ method, url }) => `${method.toUpperCase()} /${url.split("/")[1]}`;

const sendTranslated = async (config, translate) => {
  const body = config.data && JSON.parse(config.data);
  const data = body && JSON.stringify({ ...body, records: body.records.map(translate.request) });
  const response = await sendOverHttp({ ...config, data });
  const envelope = JSON.parse(response.data);
  envelope.data &&= translate.reply(envelope.data);
  return { ...response, data: JSON.stringify(envelope) };
};

// Sits between a client and the server. `meddle({route, config, send})` may answer in its place.
export const createNetwork = () => {
  const network = {
    isOnline: true,
    routes: [],
    meddle: null,
    // {request(record), reply(data)}, applied to the calls for records.
    translate: null,
    // Applies `fault` to the next call on that route only.
    once: (route, fault) => {
      network.meddle = (call) => {
        if (call.route !== route) return call.send();
        network.meddle = null;
        return fault(call);
      };
    },
    countOf: (route) => network.routes.filter((called) => called === route).length,
    adapter: async (config) => {
      const route = routeOf(config);
      network.routes.push(route);
      if (!network.isOnline) throw new Error("no network");
      // Without the signal, a call goes on after the app has hung up, as a slow one does.
      const sent = { ...config, proxy: false, signal: undefined };
      const translate = route.endsWith("/records") && network.translate;
      const send = () => (translate ? sendTranslated(sent, translate) : sendOverHttp(sent));
      return network.meddle ? network.meddle({ route, config, send }) : send();
    },
  };
  return network;
};
