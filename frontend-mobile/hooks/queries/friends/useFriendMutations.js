import { useMutation, useQueryClient } from "@tanstack/react-query";

import { deleteFriendship, postFriendRequest, postRequestAnswer } from "@/api/friends";
import { useAccount } from "@/contexts/AccountContext";
import { forgetPerson, FRIEND_LIST_KEY } from "@/friends/friendQueries";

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

// Also withdraws a request.
export const useEndFriendship = (userId) => {
  const account = useAccount();
  const queryClient = useQueryClient();
  const mutationFn = async () => {
    await deleteFriendship(account.client, userId);
    await forgetPerson(queryClient, account, userId);
    // With a cursor from after the ending, this device notices a server that has forgotten it.
    account.sync.now();
  };
  return useMutation({ mutationFn });
};
