// Config plugin: what the Android app needs to start playing while it is closed.
const { AndroidConfig, withAndroidManifest, withGradleProperties } = require("expo/config-plugins");

const PERMISSIONS = [
  "SCHEDULE_EXACT_ALARM",
  "RECEIVE_BOOT_COMPLETED",
  "WAKE_LOCK",
  "FOREGROUND_SERVICE",
  "FOREGROUND_SERVICE_MEDIA_PLAYBACK",
  "POST_NOTIFICATIONS",
].map((name) => `android.permission.${name}`);

const SYSTEM_CHANGES = [
  "android.intent.action.BOOT_COMPLETED",
  "android.intent.action.TIME_SET",
  "android.intent.action.TIMEZONE_CHANGED",
  "android.intent.action.MY_PACKAGE_REPLACED",
  "android.app.action.SCHEDULE_EXACT_ALARM_PERMISSION_STATE_CHANGED",
];

const GRADLE_PROPERTIES = {
  // At 37, Android 17 mutes media that an alarm started, with no error.
  "android.targetSdkVersion": "36",
  // The default of 6 MB would fill up with a few years of history.
  AsyncStorage_db_size_in_MB: "256",
};

/** Not exported: the system can still reach it, and no other app can. */
function component(name, attributes, children) {
  return { $: { "android:name": name, "android:exported": "false", ...attributes }, ...children };
}

const RECEIVERS = [
  component("app.audioscheduler.wake.WakeReceiver"),
  component(
    "app.audioscheduler.wake.SystemChangeReceiver",
    {},
    {
      "intent-filter": [
        { action: SYSTEM_CHANGES.map((name) => ({ $: { "android:name": name } })) },
      ],
    },
  ),
];

// Invisible, and in a task of its own, so that it leaves nothing behind in Recents.
const ACTIVITIES = [
  component("app.audioscheduler.wake.PromptActivity", {
    "android:theme": "@android:style/Theme.Translucent.NoTitleBar",
    "android:excludeFromRecents": "true",
    "android:noHistory": "true",
    "android:taskAffinity": "",
  }),
];

const SERVICES = [
  component("com.asterinet.react.bgactions.RNBackgroundActionsTask", {
    "android:foregroundServiceType": "mediaPlayback",
  }),
];

function replaceByName(existing = [], added) {
  const names = added.map((entry) => entry.$["android:name"]);
  return [...existing.filter((entry) => !names.includes(entry.$["android:name"])), ...added];
}

function withComponents(config) {
  return withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.activity = replaceByName(application.activity, ACTIVITIES);
    application.receiver = replaceByName(application.receiver, RECEIVERS);
    application.service = replaceByName(application.service, SERVICES);
    return mod;
  });
}

function withProperties(config) {
  return withGradleProperties(config, (mod) => {
    mod.modResults = [
      ...mod.modResults.filter((line) => !(line.key in GRADLE_PROPERTIES)),
      ...Object.entries(GRADLE_PROPERTIES).map(([key, value]) => ({
        type: "property",
        key,
        value,
      })),
    ];
    return mod;
  });
}

module.exports = function withScheduledPlayback(config) {
  return withProperties(
    withComponents(AndroidConfig.Permissions.withPermissions(config, PERMISSIONS)),
  );
};
