export const timestampIn = (milliseconds) => new Date(Date.now() + milliseconds).toISOString();

export const timestampNow = () => timestampIn(0);
