export default function FriendScreen() {
  return null;
}
