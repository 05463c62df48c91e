import { Router } from "express";
import { findPlaces, showPlaceCredits } from "../controllers/placeController.js";
import { checkInput } from "../middlewares/checkInput.js";
import { placeSearchSchema } from "../validation/placeValidation.js";

export const createPlaceRoutes = () =>
  Router()
    .get("/", checkInput("query", placeSearchSchema), findPlaces)
    .get("/credits", showPlaceCredits);
