import { Buffer } from "node:buffer";

import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Linking, Platform, Text } from "react-native";

import { listDrafts } from "@/database/drafts";
import CameraScreen from "@/screens/CameraScreen";

import { setAppState } from "./support/fakes/appState";
import { camera, cameraPermission } from "./support/fakes/camera";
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
  Object.assign(camera, { scene: null, degrees: 0, isBusy: false });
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

test.each([0, 90, 180, 270])(
  "the circle is all in the photo with the phone turned %i°",
  async (degrees) => {
    // The guide's radius is 136 in a frame 400 wide.
    const bowl = '<circle cx="600" cy="800" r="408" fill="white"/>';
    const scene = `<svg width="1200" height="1600"><rect width="1200" height="1600"/>${bowl}</svg>`;
    Object.assign(camera, { degrees, scene: Buffer.from(scene) });
    openCamera();
    fireEvent.press(screen.getByTestId("shutter"));
    await screen.findByText(/Editing/);

    const [{ content }] = await listDrafts(mockAccount.journal);
    const photo = host.sharp(
      Buffer.from(await mockAccount.photos.readPhoto(content.photoKey, "thumbnail")),
    );
    const { info } = await photo.trim({ threshold: 128 }).toBuffer({ resolveWithObject: true });
    expect(Math.abs(info.width - info.height)).toBeLessThanOrEqual(2);
    expect(info.height).toBeLessThan(300);
    expect(camera.onShot.mock.lastCall[0].shutterSound).toBe(Platform.OS === "ios");
  },
);

test.each([
  ["no-photo", []],
  ["pick-photo", ["library"]],
])("%s works while a tap on the shutter waits for a busy camera", async (testID, origins) => {
  camera.isBusy = true;
  if (origins[0])
    launchImageLibraryAsync.mockResolvedValueOnce(pickerResultOf(await host.bowlPicture()));
  openCamera();
  fireEvent.press(screen.getByTestId("shutter"));
  fireEvent.press(screen.getByTestId(testID));
  await screen.findByText(/Editing/);
  expect((await listDrafts(mockAccount.journal)).map(({ origin }) => origin)).toEqual(origins);
});

test("a busy camera says so, and starts without a late shot once it is free", async () => {
  camera.isBusy = true;
  camera.onShot.mockClear();
  openCamera();
  fireEvent.press(screen.getByTestId("shutter"));
  await screen.findByText("The camera did not start");

  await act(async () => camera.becomeFree());
  expect(screen.getByTestId("shutter")).not.toBeBusy();
  expect(camera.onShot).not.toHaveBeenCalled();
});
