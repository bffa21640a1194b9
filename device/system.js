import { Linking, Platform } from "react-native";

// Only Android has alarm, battery and hibernation settings.
export const system = {
  name: Platform.OS,
  allowsExactAlarms: () => true,
  mayHibernate: () => false,
  openAppSettings: () => Linking.openSettings(),
};
