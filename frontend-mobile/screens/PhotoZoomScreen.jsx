export default function PhotoZoomScreen() {
  return null;
}
