import { hasGoogleTiles } from "@/device/mapTiles";

// Both maps take the same props, which MapFrame describes.
export const loadMap = () =>
  hasGoogleTiles()
    ? import("@/components/map/google/GoogleMap")
    : import("@/components/map/outline/OutlineMap");
