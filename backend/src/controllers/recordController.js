import { eraseRecord, pullChanges, saveRecords } from "../services/recordService.js";
import { sendData } from "../utils/envelope.js";

export const getRecords = async (req, res) =>
  sendData(res, "Changes listed.", await pullChanges(req.context, req.userId, req.input));

export const putRecords = async (req, res) =>
  sendData(res, "Batch stored.", await saveRecords(req.context, req.userId, req.input));

export const deleteRecord = async (req, res) =>
  sendData(res, "Record deleted.", await eraseRecord(req.context, req.userId, req.input.id));
