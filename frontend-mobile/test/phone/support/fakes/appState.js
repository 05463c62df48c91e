const listeners = new Set();

const AppState = {
  currentState: "active",
  addEventListener: (type, listener) => {
    if (type === "change") listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};

export const setAppState = (state) => {
  AppState.currentState = state;
  [...listeners].forEach((listener) => listener(state));
};

export default AppState;
