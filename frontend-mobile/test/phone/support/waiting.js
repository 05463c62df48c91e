import { configure } from "@testing-library/react-native";

// These only end a test that hangs. A first run also compiles React Native within them.
jest.setTimeout(300_000);
configure({ asyncUtilTimeout: 60_000 });

// The app runs on real SQLite, HTTP and timers, so it also draws while a test awaits something
// else, and no act() could cover that. As React advises for such tests, it schedules its own work
// here, and tests wait with findBy and waitFor. render, fireEvent and act still finish theirs at once.
beforeAll(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});
