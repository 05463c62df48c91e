import { useFocusEffect, useNavigation, useRoute } from "@react-navigation/native";
import { useCallback, useEffect, useMemo } from "react";
import { BackHandler, Keyboard, Platform } from "react-native";
import { useStore } from "zustand";

import { createSearchControls } from "@/search/searchControls";

// The search field's and the filters' state and actions, tied to Home's route and Android's Back.
export const useSearchControls = (feed) => {
  const navigation = useNavigation();
  const asked = useRoute().params?.query;
  const controls = useMemo(() => createSearchControls(feed), [feed]);
  const state = useStore(controls.store);

  // The parameter is used up, so that tapping the same tag again searches again.
  useEffect(() => {
    if (!asked) return;
    controls.startOver(asked);
    navigation.setParams({ query: undefined });
  }, [asked, controls, navigation]);

  const isSearching = state.isOpen || state.isFiltered;

  // A search would hide the draft, the batch or the bowl that comes of opening the camera.
  useEffect(() => {
    if (!isSearching) return undefined;
    return navigation.getParent()?.addListener("state", ({ data }) => {
      if (data.state.routes[1]?.name === "Camera") controls.leave();
    });
  }, [isSearching, controls, navigation]);

  useFocusEffect(
    useCallback(() => {
      if (!isSearching || Platform.OS !== "android") return undefined;
      const listener = BackHandler.addEventListener("hardwareBackPress", () => {
        Keyboard.dismiss();
        controls.leave();
        return true;
      });
      return () => listener.remove();
    }, [isSearching, controls]),
  );

  return [state, controls];
};
