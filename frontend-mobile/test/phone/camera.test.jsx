import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Linking, Text } from "react-native";

import { listDrafts } from "@/database/drafts";
import CameraScreen from "@/screens/CameraScreen";

import { setAppState } from "./support/fakes/appState";
import { cameraPermission } from "./support/fakes/camera";
import { launchImageLibraryAsync, pickerResultOf } from "./support/fakes/imagePicker";
import { openPhotoAccount } from "./support/photoAccount";

let mockAccount;
jest.mock("@/contexts/AccountContext", () => ({ useAccount: () => mockAccount }));

const Stack = createNativeStackNavigator();
const Editor = ({ route }) => <Text>Editing {route.params.draftId}</Text>;

const openCamera = () =>
  render(
    <QueryClientProvider
      client={new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } })}
    >
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen name="Camera" component={CameraScreen} />
          <Stack.Screen name="Editor" component={Editor} />
        </Stack.Navigator>
      </NavigationContainer>
    </QueryClientProvider>,
  );

beforeEach(async () => {
  Object.assign(cameraPermission, { grants: true, status: "undetermined" });
  mockAccount = await openPhotoAccount();
});
afterEach(async () => {
  await mockAccount.photos.resumeJobs();
  await mockAccount.photos.close();
});

test("two taps on the shutter before the camera is ready make one draft", async () => {
  openCamera();
  fireEvent.press(screen.getByTestId("filter-rich"));
  fireEvent.press(screen.getByTestId("shutter"));
  fireEvent.press(screen.getByTestId("shutter"));
  await screen.findByText(/Editing/);

  const drafts = await listDrafts(mockAccount.journal);
  expect(drafts).toMatchObject([{ origin: "camera", content: { filter: "rich" } }]);
  expect(screen.getByText(`Editing ${drafts[0].id}`)).toBeOnTheScreen();
});

test("without permission the library still works", async () => {
  cameraPermission.grants = false;
  launchImageLibraryAsync.mockResolvedValueOnce(pickerResultOf(await host.bowlPicture()));
  openCamera();
  await screen.findByText("Camera access is off");
  fireEvent.press(screen.getByTestId("pick-photo"));
  await screen.findByText(/Editing/);
  expect(await listDrafts(mockAccount.journal)).toMatchObject([{ origin: "library" }]);
});

test("the camera starts on coming back from the settings with permission", async () => {
  cameraPermission.grants = false;
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  openCamera();
  fireEvent.press(await screen.findByText("Open settings"));
  expect(openSettings).toHaveBeenCalled();

  cameraPermission.status = "granted";
  await act(async () => setAppState("active"));
  expect(await screen.findByTestId("torch")).toBeOnTheScreen();
});
