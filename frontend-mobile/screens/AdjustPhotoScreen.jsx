export default function AdjustPhotoScreen() {
  return null;
}
