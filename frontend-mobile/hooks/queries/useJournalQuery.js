import { useQuery } from "@tanstack/react-query";

import { useAccount } from "@/contexts/AccountContext";

// A journal read is never stale until its topic is announced, and needs no network.
export const JOURNAL_READ = { networkMode: "always", staleTime: Infinity, retry: false };

// `queryKey` starts with one of the journal's topics; `read` gets the journal.
export const useJournalQuery = (queryKey, read, options) => {
  const { journal } = useAccount();
  return useQuery({ ...JOURNAL_READ, queryKey, queryFn: () => read(journal), ...options });
};
