// What logging a bowl needs: its record, its photo, and the listed shops.
import { Router } from "express";
import { MAX_BYTES } from "../config/limits.js";
import {
  deleteRecord,
  findPlaces,
  getPhoto,
  getRecords,
  putPhoto,
  putRecords,
  showPlaceCredits,
} from "../controllers/bowlController.js";
import { checkInput, jsonBody } from "../middlewares/checkInput.js";
import { photoUpload } from "../middlewares/photoUpload.js";
import {
  batchSchema,
  photoKeySchema,
  photoSizeSchema,
  placeSearchSchema,
  pullSchema,
} from "../validation/bowlValidation.js";
import { idSchema } from "../validation/commonValidation.js";

export const createRecordRoutes = () =>
  Router()
    .get("/", checkInput("query", pullSchema), getRecords)
    .put("/", jsonBody(batchSchema, MAX_BYTES.recordBatch), putRecords)
    .delete("/:id", checkInput("params", idSchema), deleteRecord);

const checkKeyAndSize = [
  checkInput("params", photoKeySchema),
  checkInput("query", photoSizeSchema),
];

export const createPhotoRoutes = () =>
  Router()
    .get("/:key", checkKeyAndSize, getPhoto)
    .put("/:key", checkKeyAndSize, photoUpload, putPhoto);

export const createPlaceRoutes = () =>
  Router()
    .get("/", checkInput("query", placeSearchSchema), findPlaces)
    .get("/credits", showPlaceCredits);
