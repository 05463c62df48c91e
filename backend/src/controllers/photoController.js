import { readPhoto, storePhoto } from "../services/photoService.js";
import { sendData } from "../utils/envelope.js";

export const putPhoto = async (req, res) => {
  await storePhoto(req.context, req.userId, req.input, req.pictures);
  sendData(res, "Photo stored.");
};

export const getPhoto = async (req, res) => {
  const { bytes, isEnlarged } = await readPhoto(req.context, req.userId, req.input);
  if (isEnlarged) res.set("Photo-Enlarged", "true");
  res.type("jpeg").send(bytes);
};
