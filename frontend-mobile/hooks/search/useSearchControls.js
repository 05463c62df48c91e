import { useFocusEffect, useNavigation, useRoute } from "@react-navigation/native";
import { useCallback, useEffect, useMemo, useState } from "react";
import { BackHandler, Keyboard, Platform } from "react-native";

import { NO_FILTERS } from "@/database/search";
import { useBackStep } from "@/device/browser";
import { isFiltering } from "@/search/criteria";

// `revision` rises when the text changes without typing. `hasEdited` says that the editor has been
// open since the text last changed.
const NO_SEARCH = { text: "", filters: NO_FILTERS, isOpen: false, hasEdited: false, revision: 0 };

const controlsFor = (setState) => {
  const change = (changes) => setState((state) => ({ ...state, ...changes }));
  const fill = (text) =>
    setState((state) => ({
      ...state,
      text,
      isOpen: text !== "",
      hasEdited: false,
      revision: state.revision + 1,
    }));
  const unfilter = () => change({ filters: NO_FILTERS });
  const startOver = (text) => {
    fill(text);
    unfilter();
  };
  return {
    open: () => change({ isOpen: true }),
    type: (text) => change({ text, hasEdited: false }),
    noteEdit: () => change({ hasEdited: true }),
    filter: (filters) => change({ filters }),
    fill,
    unfilter,
    startOver,
    leave: () => startOver(""),
  };
};

// The search field's and the filters' state and actions, tied to Home's route and Android's Back.
export const useSearchControls = () => {
  const navigation = useNavigation();
  const asked = useRoute().params?.query;
  const [state, setState] = useState(NO_SEARCH);
  const controls = useMemo(() => controlsFor(setState), []);

  // The parameter is used up, so that tapping the same tag again searches again.
  useEffect(() => {
    if (!asked) return;
    controls.startOver(asked);
    navigation.setParams({ query: undefined });
  }, [asked, controls, navigation]);

  const isSearching = state.isOpen || isFiltering(state.filters);
  useBackStep(isSearching, controls.leave);

  // A search would hide the draft, the batch or the bowl that comes of opening the camera.
  useEffect(() => {
    if (!isSearching) return undefined;
    return navigation.getParent()?.addListener("state", ({ data }) => {
      const screens = data.state.routes.map(({ name }) => name);
      if (screens.includes("Camera")) controls.leave();
      else if (screens.includes("Editor")) controls.noteEdit();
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
