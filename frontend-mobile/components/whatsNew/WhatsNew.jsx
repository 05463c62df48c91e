export const WhatsNew = () => null;
