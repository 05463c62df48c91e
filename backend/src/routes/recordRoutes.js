import { Router } from "express";
import { MAX_BYTES } from "../config/limits.js";
import { deleteRecord, getRecords, putRecords } from "../controllers/recordController.js";
import { checkInput, jsonBody } from "../middlewares/checkInput.js";
import { idSchema } from "../validation/commonValidation.js";
import { batchSchema, pullSchema } from "../validation/recordValidation.js";

export const createRecordRoutes = () =>
  Router()
    .get("/", checkInput("query", pullSchema), getRecords)
    .put("/", jsonBody(batchSchema, MAX_BYTES.recordBatch), putRecords)
    .delete("/:id", checkInput("params", idSchema), deleteRecord);
