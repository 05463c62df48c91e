export const secrets = new Map();

const checked = (key) => {
  if (!/^[\w.-]+$/.test(key)) throw new Error("Invalid key provided to SecureStore");
  return key;
};

export const getItem = (key) => secrets.get(checked(key)) ?? null;
export const getItemAsync = async (key) => getItem(key);
export const setItemAsync = async (key, value) => void secrets.set(checked(key), value);
export const deleteItemAsync = async (key) => void secrets.delete(checked(key));
