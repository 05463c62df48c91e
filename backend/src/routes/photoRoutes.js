import { Router } from "express";
import { getPhoto, putPhoto } from "../controllers/photoController.js";
import { checkInput } from "../middlewares/checkInput.js";
import { photoUpload } from "../middlewares/photoUpload.js";
import { photoKeySchema, photoSizeSchema } from "../validation/photoValidation.js";

const checkKey = checkInput("params", photoKeySchema);

export const createPhotoRoutes = () =>
  Router()
    .get("/:key", checkKey, checkInput("query", photoSizeSchema), getPhoto)
    .put("/:key", checkKey, photoUpload, putPhoto);
