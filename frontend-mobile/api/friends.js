import { postList } from "@/api/account";

export const fetchFriendList = (client, signal) => client.get("/friends", { signal });

export const fetchSharedBowls = (client, friendId, signal) =>
  client.get(`/friends/${friendId}/records`, { signal });

export const postFriendRequest = (client, code) => client.post("/friends/request", { code });

// `answer` is "accept" or "decline".
export const postRequestAnswer = (client, userId, answer) =>
  client.post(`/friends/${userId}/${answer}`);

export const deleteFriendship = (client, userId) => client.delete(`/friends/${userId}`);

// `endings` is a list of {id, endedAt}.
export const postEndedFriendships = (client, endings) =>
  postList(client, "/friends/ended", "endings", endings);
