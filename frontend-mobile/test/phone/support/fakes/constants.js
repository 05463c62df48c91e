// The app's own config, as a native build carries it.
export const ExecutionEnvironment = { Bare: "bare", StoreClient: "storeClient" };

export default { executionEnvironment: "bare", expoConfig: JSON.parse(host.appConfig) };
