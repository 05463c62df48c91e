import { useQuery } from "@tanstack/react-query";

// The texts are long, so they are loaded only by the screen that shows it.
export const useLicences = () =>
  useQuery({
    queryKey: ["licences"],
    queryFn: async () => {
      const { packages, texts } = await import("@/generated/licences.json");
      return packages.map(({ textIndex, ...entry }) => ({ ...entry, text: texts[textIndex] }));
    },
    networkMode: "always",
    retry: false,
    staleTime: Infinity,
  });
