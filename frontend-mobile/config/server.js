// Undefined in a build that was given no address; the Sign-in screen then says so.
export const SERVER_URL = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, "");
