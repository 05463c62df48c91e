export const PlacePicker = () => null;
