import { Linking, Platform } from "react-native";

// Only Android has alarm and battery settings.
export const system = {
  name: Platform.OS,
  allowsExactAlarms: () => true,
  openAppSettings: () => Linking.openSettings(),
};
