export const loadMap = () => import("@/components/map/outline/OutlineMap");
