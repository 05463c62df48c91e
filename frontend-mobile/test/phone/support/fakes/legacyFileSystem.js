import { Directory } from "expo-file-system";

export const readDirectoryAsync = async (uri) => new Directory(uri).list().map(({ name }) => name);
