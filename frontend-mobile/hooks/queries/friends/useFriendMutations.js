import { useMutation, useQueryClient } from "@tanstack/react-query";

import { deleteFriendship, postFriendRequest, postRequestAnswer } from "@/api/friends";
import { useAccount } from "@/contexts/AccountContext";
import { forgetFriend, FRIEND_LIST_KEY } from "@/friends/friendQueries";

// Stays pending until the list shows the change. A refusal may mean that the list is out of date.
const useListChange = (mutationFn) => {
  const queryClient = useQueryClient();
  const reload = () => queryClient.invalidateQueries({ queryKey: FRIEND_LIST_KEY });
  return useMutation({ mutationFn, onSuccess: reload, onError: () => void reload() });
};

export const useSendRequest = () => {
  const { client } = useAccount();
  return useListChange((code) => postFriendRequest(client, code));
};

export const useAnswerRequest = (userId) => {
  const { client } = useAccount();
  return useListChange((answer) => postRequestAnswer(client, userId, answer));
};

export const useEndFriendship = (friendId) => {
  const account = useAccount();
  const queryClient = useQueryClient();
  const mutationFn = async () => {
    await deleteFriendship(account.client, friendId);
    await queryClient.cancelQueries({ queryKey: FRIEND_LIST_KEY });
    await forgetFriend(queryClient, account, friendId);
  };
  return useMutation({ mutationFn });
};
