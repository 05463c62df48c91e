export default function MapScreen() {
  return null;
}
