export const xmlParser = new DOMParser();
