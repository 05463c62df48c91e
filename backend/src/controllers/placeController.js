import { listPlaceCredits, searchPlaces } from "../services/placeService.js";
import { sendData } from "../utils/envelope.js";

export const findPlaces = async (req, res) =>
  sendData(res, "Places found.", { places: await searchPlaces(req.context, req.input) });

export const showPlaceCredits = async (req, res) =>
  sendData(res, "Credits listed.", { credits: await listPlaceCredits(req.context) });
