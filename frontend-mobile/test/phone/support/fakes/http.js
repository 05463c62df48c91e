import { Buffer } from "node:buffer";
import { EventEmitter } from "node:events";

import convertRequestBody from "react-native/Libraries/Network/convertRequestBody";

import { readFile } from "./cacheFiles";
import { networkState } from "./network";

const events = new EventEmitter().setMaxListeners(0);
let lastRequestId = 0;

const toHostBody = ({ string, base64, formData }) => {
  if (!formData) return base64 ? Buffer.from(base64, "base64") : string;
  const form = new host.FormData();
  for (const { fieldName, string: text, uri, name, headers } of formData) {
    if (text !== undefined) form.append(fieldName, text);
    else if (!uri || !headers["content-type"]) throw new Error("A file part needs a uri and type");
    else {
      const file = new host.Blob([readFile(uri)], { type: headers["content-type"] });
      form.append(fieldName, file, name);
    }
  }
  return form;
};

const exchange = async (id, { method, url, headers, data, responseType }) => {
  if (!networkState.isConnected) throw new Error("The Internet connection appears to be offline");
  const body = convertRequestBody(data) ?? {};
  if (body.formData) {
    if (!/^(multipart\/|undefined)/.test(headers["content-type"])) {
      throw new Error(`Android refuses to send a form as ${headers["content-type"]}`);
    }
    delete headers["content-type"];
  }
  const response = await host.fetch(url, { method, headers, body: toHostBody(body) });
  const bytes = Buffer.from(await response.arrayBuffer());
  const replyHeaders = Object.fromEntries(response.headers);
  events.emit("didReceiveNetworkResponse", [id, response.status, replyHeaders, url]);
  events.emit("didReceiveNetworkData", [
    id,
    bytes.toString(responseType === "text" ? "utf8" : "base64"),
  ]);
};

// The native half of React Native's XMLHttpRequest, over real HTTP.
export default {
  addListener: (type, listener) => {
    events.on(type, listener);
    return { remove: () => events.off(type, listener) };
  },
  sendRequest: (method, _name, url, headers, data, responseType, _partial, _timeout, onStart) => {
    const id = ++lastRequestId;
    onStart(id);
    exchange(id, { method, url, headers: { ...headers }, data, responseType }).then(
      () => events.emit("didCompleteNetworkResponse", [id, null, false]),
      (error) => events.emit("didCompleteNetworkResponse", [id, error.message, false]),
    );
  },
  abortRequest() {},
};
