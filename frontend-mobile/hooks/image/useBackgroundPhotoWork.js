import { useEffect } from "react";
import { Platform } from "react-native";
import { useStore } from "zustand";

import { useAccount } from "@/contexts/AccountContext";
import { takeInterruptedPicks } from "@/device/photoLibrary";
import { showError } from "@/hooks/store/useNoticeStore";
import { loadMetadataReader } from "@/photos/inspection";

const showPhotoError = (error) => showError(error, "photo");

// Takes up a batch that Android interrupted, and shows failed jobs.
export const useBackgroundPhotoWork = () => {
  const { photos } = useAccount();
  const { error } = useStore(photos.problems);

  // Fetched once Home is drawn, so that picking works if the signal goes. A pick tries again.
  useEffect(() => {
    if (Platform.OS === "web") loadMetadataReader().catch(() => {});
  }, []);

  useEffect(() => {
    takeInterruptedPicks()
      .then((picks) => picks.length > 0 && photos.startBatch(picks, "none"))
      .catch(showPhotoError);
  }, [photos]);

  useEffect(() => {
    if (!error) return;
    showPhotoError(error);
    photos.problems.setState({ error: null });
  }, [photos, error]);
};
