import { readPhoto, storePhoto } from "../services/photoService.js";
import { sendData } from "../utils/envelope.js";

export const putPhoto = async (req, res) => {
  await storePhoto(req.context, req.userId, req.input.key, req.pictures);
  sendData(res, "Photo stored.");
};

export const getPhoto = async (req, res) => {
  const bytes = await readPhoto(req.context, req.userId, req.input.key, req.input.size);
  res.type("jpeg").send(bytes);
};
