// What logging a bowl needs: its record, its photo, and the listed shops.
import { readPhoto, storePhoto } from "../services/photoService.js";
import { listPlaceCredits, searchPlaces } from "../services/placeService.js";
import { eraseRecord, pullChanges, saveRecords } from "../services/recordService.js";
import { sendData } from "../utils/replies.js";

export const getRecords = async (req, res) =>
  sendData(res, "Changes listed.", await pullChanges(req.context, req.userId, req.input));

export const putRecords = async (req, res) =>
  sendData(res, "Batch stored.", await saveRecords(req.context, req.userId, req.input));

export const deleteRecord = async (req, res) =>
  sendData(res, "Record deleted.", await eraseRecord(req.context, req.userId, req.input.id));

export const putPhoto = async (req, res) => {
  await storePhoto(req.context, req.userId, req.input, req.pictures);
  sendData(res, "Photo stored.");
};

export const getPhoto = async (req, res) => {
  const { bytes, isEnlarged } = await readPhoto(req.context, req.userId, req.input);
  if (isEnlarged) res.set("Photo-Enlarged", "true");
  res.type("jpeg").send(bytes);
};

export const findPlaces = async (req, res) =>
  sendData(res, "Places found.", { places: await searchPlaces(req.context, req.input) });

export const showPlaceCredits = async (req, res) =>
  sendData(res, "Credits listed.", { credits: await listPlaceCredits(req.context) });
