export const CrashBoundary = ({ children }) => children;
