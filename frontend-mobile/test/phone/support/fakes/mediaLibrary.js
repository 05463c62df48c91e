import { createPermission } from "./permission";

export const libraryPermission = createPermission();
export const getPermissionsAsync = libraryPermission.get;
export const requestPermissionsAsync = libraryPermission.request;
export const Asset = { create: jest.fn(async () => {}) };
