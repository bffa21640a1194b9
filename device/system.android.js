import { Linking, Platform } from "react-native";
import { PlaybackWake } from "./playbackWake";

export const system = {
  name: "android",
  maker: () => Platform.constants.Manufacturer,
  allowsExactAlarms: () => PlaybackWake.canScheduleExactAlarms(),
  mayHibernate: () => PlaybackWake.mayHibernate(),
  openAlarmSettings: () => PlaybackWake.openAlarmSettings(),
  openBatterySettings: () => PlaybackWake.openBatterySettings(),
  openAppSettings: () => Linking.openSettings(),
};
