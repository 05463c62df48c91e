export const sendData = (res, message, data = null) => res.json({ status: 200, message, data });

export const sendRefusal = (res, { status, message, code, field }) =>
  res.status(status).json({ status, message, data: null, code, field });
