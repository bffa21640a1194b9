// `makers` is matched against the phone's manufacturer. The last entry takes every other phone.
export const BATTERY_STEPS = [
  {
    name: "Samsung",
    makers: /samsung/i,
    steps: [
      "In this app's settings, choose Battery, then Unrestricted.",
      "In the phone's Settings, open Battery, then Background usage limits, and take this app out of the sleeping lists.",
    ],
  },
  {
    name: "Xiaomi",
    makers: /xiaomi|redmi|poco/i,
    steps: [
      "In this app's settings, switch on Autostart.",
      "Choose Battery saver, then No restrictions.",
    ],
  },
  {
    name: "Huawei",
    makers: /huawei|honor/i,
    steps: [
      "In this app's settings, choose Power usage details, then App launch.",
      "Switch off Manage automatically, and allow Auto-launch and Run in background.",
    ],
  },
  {
    name: "OnePlus/Oppo",
    makers: /oneplus|oppo|realme/i,
    steps: [
      "In this app's settings, choose Battery usage.",
      "Allow background activity and auto launch.",
    ],
  },
  {
    name: "Pixel",
    makers: /google/i,
    steps: [
      "In this app's settings, choose App battery usage.",
      "Open Allow background usage, and choose Unrestricted.",
    ],
  },
  {
    name: "Other",
    makers: /^/,
    steps: [
      "In this app's settings, choose Battery, then Unrestricted or Don't optimise.",
      "If the phone has an Autostart setting, allow this app there too.",
    ],
  },
];

// What stands between a schedule and its sound, on each platform.
export const BACKGROUND_ADVICE = {
  android: {
    title: "Battery saving can stop playback",
    summary: "Remove this app's battery limits so that schedules start on time.",
    facts: [
      "After the phone restarts, nothing plays until it has been unlocked once.",
      "After a force-stop, nothing plays until the app is opened again.",
      "Android pauses an app that isn't opened for a few months. In this app's settings, switch off “Pause app activity if unused”.",
      "A schedule's start counts as an alarm, so it can end Do Not Disturb. To prevent that, open your Do Not Disturb schedule and switch off “Alarm can override end time”.",
      "The steps vary with the phone's maker and system version.",
    ],
  },
  ios: {
    title: "iPhone needs a tap to start",
    summary:
      "A schedule starts by itself while the app is open. Otherwise, tap the notification at the start time.",
    facts: ["Once started, playback goes on in the background and stops at the end time."],
  },
  web: {
    title: "Battery saving can stop playback",
    summary: "In a browser, schedules play while this tab is open and the computer is awake.",
    facts: [
      "Exempt this page from the browser's memory or battery saver.",
      "After a reload, click the page once, or the browser may not let the sound start.",
    ],
  },
};

export function batteryStepsFor(manufacturer) {
  return BATTERY_STEPS.find(({ makers }) => makers.test(manufacturer));
}
