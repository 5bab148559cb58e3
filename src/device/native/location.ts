import * as Location from "expo-location";
import type { LocationService } from "../location";
import { toPermissionStatus } from "./permission-status";

export const nativeLocation: LocationService = {
  requestPermission: async () => toPermissionStatus(await Location.requestForegroundPermissionsAsync()),
  async getCoordinates() {
    const { coords } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      // That dialog asks the user to turn on network-based location.
      mayShowUserSettingsDialog: false,
    });
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
