export const ZoomablePhoto = () => null;
