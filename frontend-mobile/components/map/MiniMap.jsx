export const MiniMap = () => null;
