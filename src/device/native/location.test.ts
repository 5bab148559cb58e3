import { getCurrentPositionAsync } from "expo-location";
import { nativeLocation } from "./location";

jest.mock("expo-location", () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 51.4, longitude: -2.5 } })),
}));

test("a position is mapped to coordinates", async () => {
  expect(await nativeLocation.getCoordinates()).toEqual({ lat: 51.4, lng: -2.5 });
});

test("the request shows no settings dialog", async () => {
  await nativeLocation.getCoordinates();

  expect(getCurrentPositionAsync).toHaveBeenLastCalledWith({ accuracy: 4, mayShowUserSettingsDialog: false });
});
