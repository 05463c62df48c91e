import { request } from "node:http";
import { text } from "node:stream/consumers";

const APP_ADDRESS = /^ramenlog:|\/signed-in#/;

// Follows redirects and keeps cookies, as far as a page or the return to the app. Whatever host
// an address names, the request goes to that port on loopback, with the name in its Host header.
export const createBrowser = (extraHeaders = {}) => {
  const cookies = new Map();

  const send = (url, form) =>
    new Promise((resolve, reject) => {
      const headers = {
        Host: url.host,
        Cookie: [...cookies].map((cookie) => cookie.join("=")).join("; "),
        ...(form && { "Content-Type": "application/x-www-form-urlencoded" }),
        ...extraHeaders,
      };
      const target = { host: "127.0.0.1", port: url.port, path: url.pathname + url.search };
      request({ ...target, method: form ? "POST" : "GET", headers, agent: false }, resolve)
        .on("error", reject)
        .end(form && String(new URLSearchParams(form)));
    });

  const visit = async (address, form) => {
    const url = new URL(address);
    const response = await send(url, form);
    const body = await text(response);
    for (const cookie of response.headers["set-cookie"] ?? []) {
      cookies.set(...cookie.match(/^([^=]+)=([^;]*)/).slice(1));
    }
    const { location } = response.headers;
    if (!location) return { url: url.href, status: response.statusCode, body };
    if (!APP_ADDRESS.test(location)) return visit(new URL(location, url));
    const [returnTo, fragment] = location.split("#");
    return { returnTo, outcome: Object.fromEntries(new URLSearchParams(fragment)) };
  };

  return { visit };
};
