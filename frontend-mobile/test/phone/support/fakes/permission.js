import { createPermissionHook } from "expo-modules-core";

// Undetermined until the app asks. Then the user answers as `grants` says.
export const createPermission = () => {
  const permission = { grants: true, status: "undetermined" };
  permission.get = async () => ({
    status: permission.status,
    granted: permission.status === "granted",
    canAskAgain: permission.status !== "denied",
    expires: "never",
  });
  permission.request = jest.fn(() => {
    permission.status = permission.grants ? "granted" : "denied";
    return permission.get();
  });
  permission.use = createPermissionHook({
    getMethod: permission.get,
    requestMethod: permission.request,
  });
  return permission;
};
