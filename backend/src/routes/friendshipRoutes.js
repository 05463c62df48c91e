import { Router } from "express";
import {
  getFriendships,
  getSharedRecords,
  postEndings,
  postRequest,
  respondWith,
  unfriend,
} from "../controllers/friendshipController.js";
import { checkInput, jsonBody } from "../middlewares/checkInput.js";
import { endingsSchema, friendCodeSchema } from "../validation/accountValidation.js";
import { idSchema } from "../validation/commonValidation.js";

const checkId = checkInput("params", idSchema);

export const createFriendshipRoutes = () =>
  Router()
    .get("/", getFriendships)
    .post("/request", jsonBody(friendCodeSchema), postRequest)
    .post("/ended", jsonBody(endingsSchema), postEndings)
    .post("/:id/accept", checkId, respondWith("accepted"))
    .post("/:id/decline", checkId, respondWith("declined"))
    .delete("/:id", checkId, unfriend)
    .get("/:id/records", checkId, getSharedRecords);
