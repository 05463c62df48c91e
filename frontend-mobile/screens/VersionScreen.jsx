export default function VersionScreen() {
  return null;
}
