import { Platform } from "react-native";

const CHANNEL = "playback-notices";

/** Required on demand, to keep it off the path from alarm to sound. */
export function notifications() {
  return require("expo-notifications");
}

/** Android asks for the notification permission only once the app has a channel. */
async function createChannel() {
  if (Platform.OS !== "android") return;
  const { AndroidImportance, setNotificationChannelAsync } = notifications();
  await setNotificationChannelAsync(CHANNEL, {
    name: "Skipped or failed playback",
    importance: AndroidImportance.DEFAULT,
    sound: null,
  });
}

export const notices = {
  async post({ title, body }) {
    await createChannel();
    await notifications().scheduleNotificationAsync({
      content: { title, body, sound: false },
      trigger: Platform.OS === "android" ? { channelId: CHANNEL } : null,
    });
  },

  /** The system shows notices here, so the screens have none to show. */
  onPost: () => () => {},

  areAllowed: async () => (await notifications().getPermissionsAsync()).granted,

  async askPermission() {
    await createChannel();
    await notifications().requestPermissionsAsync();
  },
};
