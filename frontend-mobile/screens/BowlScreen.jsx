export default function BowlScreen() {
  return null;
}
