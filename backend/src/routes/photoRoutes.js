import { Router } from "express";
import { getPhoto, putPhoto } from "../controllers/photoController.js";
import { checkInput } from "../middlewares/checkInput.js";
import { photoUpload } from "../middlewares/photoUpload.js";
import { photoKeySchema, photoSizeSchema } from "../validation/commonValidation.js";

const checkKeyAndSize = [
  checkInput("params", photoKeySchema),
  checkInput("query", photoSizeSchema),
];

export const createPhotoRoutes = () =>
  Router()
    .get("/:key", checkKeyAndSize, getPhoto)
    .put("/:key", checkKeyAndSize, photoUpload, putPhoto);
