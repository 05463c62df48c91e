import {
  endFriendship,
  listFriendships,
  repeatEndings,
  requestFriendship,
  respondToRequest,
} from "../services/friendshipService.js";
import { readSharedRecords } from "../services/visibilityService.js";
import { sendData } from "../utils/replies.js";

export const getFriendships = async (req, res) =>
  sendData(res, "Friends listed.", await listFriendships(req.context, req.userId));

export const postRequest = async (req, res) =>
  sendData(res, "Request sent.", await requestFriendship(req.context, req.userId, req.input.code));

export const respondWith = (status) => async (req, res) => {
  const friendship = await respondToRequest(req.context, req.userId, req.input.id, status);
  sendData(res, `Request ${status}.`, friendship);
};

export const unfriend = async (req, res) => {
  await endFriendship(req.context, req.userId, req.input.id);
  sendData(res, "Friendship ended.");
};

export const postEndings = async (req, res) => {
  await repeatEndings(req.context, req.userId, req.input.endings);
  sendData(res, "Friendships ended.");
};

export const getSharedRecords = async (req, res) =>
  sendData(res, "Bowls listed.", await readSharedRecords(req.context, req.userId, req.input.id));
