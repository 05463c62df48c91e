import { create as createAxios } from "axios";

import { AppError } from "@/utils/errors";

const TIMEOUT_MS = 20_000;
const USUAL_RETRY_AFTER_S = 60;

// `code` is "offline" when no reply of our server's came; `status` is then undefined.
export class ApiError extends AppError {
  constructor({ code, status, field, retryAfterMs }) {
    super(code);
    this.name = "ApiError";
    this.status = status;
    this.field = field;
    this.retryAfterMs = retryAfterMs;
  }
}

const hasType = (response, type) => Boolean(response.headers["content-type"]?.startsWith(type));

const envelopeOf = (response) => {
  if (!hasType(response, "application/json")) return null;
  try {
    const { data } = response;
    const body = JSON.parse(typeof data === "string" ? data : new TextDecoder().decode(data));
    return body.status === response.status && typeof body.message === "string" ? body : null;
  } catch {
    return null;
  }
};

// A Wi-Fi login page can answer with any status, so only our envelope is believed. A proxy's
// 429 or 413 is the exception: heeding one can do no harm.
const readReply = (response) => {
  const { status, headers, config } = response;
  if (status === 429) {
    const retryAfterMs = 1000 * (Number(headers["retry-after"]) || USUAL_RETRY_AFTER_S);
    throw new ApiError({ code: "rate_limited", status, retryAfterMs });
  }
  if (status === 413) throw new ApiError({ code: "too_large", status });
  const wantsBytes = config.responseType === "arraybuffer";
  if (wantsBytes && status === 200 && hasType(response, "image/jpeg")) {
    const bytes = new Uint8Array(response.data);
    return headers["photo-enlarged"] ? Object.assign(bytes, { isEnlarged: true }) : bytes;
  }
  const envelope = envelopeOf(response);
  if (!envelope || (wantsBytes && status < 400)) throw new ApiError({ code: "offline" });
  if (status < 400) return envelope.data;
  throw new ApiError({ code: envelope.code ?? "unexpected", status, field: envelope.field });
};

// An axios instance whose calls resolve to the envelope's `data`, or fail with an ApiError.
// Once `signal` aborts, calls in flight and later ones fail, so that no late reply lands.
export const createClient = ({ serverUrl, getToken, onUnauthorized, signal }) => {
  const client = createAxios({
    baseURL: serverUrl,
    timeout: TIMEOUT_MS,
    signal,
    transformResponse: [],
    validateStatus: null,
  });
  client.interceptors.request.use((config) => {
    if (getToken) config.headers.Authorization = `Bearer ${getToken()}`;
    return config;
  });
  client.interceptors.response.use(
    (response) => {
      // A call that brought a signal of its own was not aborted with the rest.
      if (signal?.aborted) throw new ApiError({ code: "offline" });
      try {
        return readReply(response);
      } catch (error) {
        if (error.status === 401) onUnauthorized?.(error);
        throw error;
      }
    },
    // axios's own error holds the token and the body, so it is not passed on.
    () => Promise.reject(new ApiError({ code: "offline" })),
  );
  return client;
};
