// Config plugin: the Android app's data leaves the phone only when its owner moves to a new one.
const { mkdirSync, writeFileSync } = require("node:fs");
const { dirname, join } = require("node:path");
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

// Expo's template and the libraries ask for these.
const UNUSED_PERMISSIONS = [
  "android.permission.RECORD_AUDIO",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  "com.google.android.c2dm.permission.RECEIVE",
];

const EXCLUDE_ALL = ["root", "file", "database", "sharedpref", "external"]
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join("\n");

const FILES = {
  // Only in release builds: a development build loads its JavaScript over the network.
  "app/src/release/AndroidManifest.xml": `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`,
  // From Android 12, allowBackup="false" stops only the cloud backup, and this rules the transfer.
  // The database is all that was stored. Alarms and access to files belong to the old phone.
  "app/src/main/res/xml/keep_on_device.xml": `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUDE_ALL}
  </cloud-backup>
  <device-transfer>
    <include domain="database" path="." />
  </device-transfer>
</data-extraction-rules>
`,
};

function withoutCloudBackup(config) {
  return withAndroidManifest(
    { ...config, android: { ...config.android, allowBackup: false } },
    (mod) => {
      const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
      application.$["android:dataExtractionRules"] = "@xml/keep_on_device";
      return mod;
    },
  );
}

function withFiles(config) {
  return withDangerousMod(config, [
    "android",
    (mod) => {
      for (const [name, text] of Object.entries(FILES)) {
        const path = join(mod.modRequest.platformProjectRoot, name);
        mkdirSync(dirname(path), { recursive: true });
        writeFileSync(path, text);
      }
      return mod;
    },
  ]);
}

module.exports = function withDataKeptOnDevice(config) {
  const blocked = AndroidConfig.Permissions.withBlockedPermissions(config, UNUSED_PERMISSIONS);
  return withFiles(withoutCloudBackup(blocked));
};
