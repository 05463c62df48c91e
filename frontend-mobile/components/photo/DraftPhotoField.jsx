export const DraftPhotoField = () => null;
