export const AccountProvider = ({ children }) => children;
export const useAccountState = () => ({ status: "signedOut" });
export const useAccount = () => null;
