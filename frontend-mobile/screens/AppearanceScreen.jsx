export default function AppearanceScreen() {
  return null;
}
