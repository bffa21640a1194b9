// What the app's imports of native libraries resolve to in one process of the fake phone.
import { loadTagReader } from "./bundle.mjs";

const RINGER_MODE = { silent: 0, vibrate: 1, normal: 2 };

/** A dead process reaches nothing. `phone.sabotage[name]`, if set, runs first and may throw. */
function guarded(phone, process, functions) {
  const guard =
    (name, call) =>
    (...values) => {
      process.checkAlive();
      phone.sabotage[name]?.(...values);
      return call(...values);
    };
  return Object.fromEntries(
    Object.entries(functions).map(([name, call]) => [name, guard(name, call)]),
  );
}

function notifications(phone, guard) {
  const channels = new Set();
  const permission = async () => ({ granted: phone.allowsNotifications });
  return {
    AndroidImportance: { DEFAULT: 5 },
    ...guard({
      setNotificationChannelAsync: async (id) => channels.add(id),
      getPermissionsAsync: permission,
      requestPermissionsAsync: permission,
      async scheduleNotificationAsync({ content, trigger }) {
        if (!channels.has(trigger.channelId)) phone.misuses.push("a notice had no channel");
        phone.postNotice(content);
      },
    }),
  };
}

function reactNative(phone, process) {
  return {
    Platform: {
      OS: "android",
      Version: phone.androidVersion,
      constants: { Manufacturer: phone.maker },
      select: (choices) => choices.android,
    },
    Linking: { openSettings: () => phone.openedSettings.push("app") },
    AppRegistry: { registerHeadlessTask: (name, provider) => process.tasks.set(name, provider) },
    AppState: {
      get currentState() {
        return process.onScreen ? "active" : "background";
      },
      addEventListener(event, listener) {
        process.appStateListeners.add(listener);
        return { remove: () => process.appStateListeners.delete(listener) };
      },
    },
  };
}

export function librariesFor(phone, process) {
  const guard = (functions) => guarded(phone, process, functions);
  const { getAllKeys, getItem, multiSet } = phone.keyValue;
  const wakeModule = guard(phone.wakeSystem.moduleFor(process));
  return {
    react: { createElement() {} },
    "react-native": reactNative(phone, process),
    expo: {
      registerRootComponent() {},
      requireNativeModule: (name) => ({ PlaybackWake: wakeModule })[name],
    },
    "expo-audio": guard(process.audio.module),
    "expo-document-picker": guard({
      getDocumentAsync: async () => ({ canceled: !phone.picked, assets: phone.picked }),
    }),
    "expo-file-system": phone.files.fileSystem,
    "expo-localization": {
      getLocales: () => [{ regionCode: phone.region }],
      getCalendars: () => [{ uses24hourClock: phone.uses24Hours }],
    },
    "expo-notifications": notifications(phone, guard),
    "react-native-volume-manager": {
      RINGER_MODE,
      ...guard({
        getRingerMode: async () => RINGER_MODE[phone.ringer],
        getVolume: async () => ({ volume: phone.mediaVolume }),
      }),
    },
    "@react-native-async-storage/async-storage": guard({ getAllKeys, getItem, multiSet }),
    get "music-metadata"() {
      phone.sabotage.loadTagReader?.();
      return loadTagReader();
    },
    get "../assets/holidays.json"() {
      phone.holidayFileReads += 1;
      return phone.holidayFile();
    },
  };
}
