import { execSync } from "node:child_process";
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { AndroidConfig, XML } from "expo/config-plugins";

const folder = mkdtempSync(join(tmpdir(), "prebuild-"));
const inAndroid = (path) => join(folder, "android", path);
const readManifest = async (variant) =>
  (
    await AndroidConfig.Manifest.readAndroidManifestAsync(
      inAndroid(`app/src/${variant}/AndroidManifest.xml`),
    )
  ).manifest;
const named = (entries, ending) => entries.find(({ $ }) => $["android:name"].endsWith(ending));

function permissions(from, { removed }) {
  return from["uses-permission"]
    .filter(({ $ }) => ($["tools:node"] === "remove") === removed)
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""))
    .sort();
}

function run(command) {
  const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", CI: "1" };
  return execSync(command, { cwd: folder, env, encoding: "utf8", stdio: "pipe" });
}

let manifest;

beforeAll(async () => {
  for (const name of ["app.json", "package.json", "index.js", "assets", "lib", "modules"]) {
    cpSync(name, join(folder, name), { recursive: true });
  }
  symlinkSync(resolve("node_modules"), join(folder, "node_modules"), "junction");
  run("npx expo prebuild --no-install");
  manifest = await readManifest("main");
});

afterAll(() => rmSync(folder, { recursive: true }));

test("the app asks for what playback needs, and a release cannot reach the network", async () => {
  expect(permissions(manifest, { removed: false })).toEqual([
    "FOREGROUND_SERVICE",
    "FOREGROUND_SERVICE_MEDIA_PLAYBACK",
    "INTERNET",
    "MODIFY_AUDIO_SETTINGS",
    "POST_NOTIFICATIONS",
    "RECEIVE_BOOT_COMPLETED",
    "SCHEDULE_EXACT_ALARM",
    "VIBRATE",
    "WAKE_LOCK",
  ]);
  expect(permissions(manifest, { removed: true })).toEqual(
    expect.arrayContaining([
      "RECORD_AUDIO",
      "SYSTEM_ALERT_WINDOW",
      "READ_EXTERNAL_STORAGE",
      "WRITE_EXTERNAL_STORAGE",
    ]),
  );
  expect(permissions(await readManifest("release"), { removed: true })).toEqual(["INTERNET"]);
});

test("nothing goes to the cloud, and the database goes to a new phone", async () => {
  expect(manifest.application[0].$).toMatchObject({
    "android:allowBackup": "false",
    "android:dataExtractionRules": "@xml/keep_on_device",
  });
  const path = inAndroid("app/src/main/res/xml/keep_on_device.xml");
  const rules = (await XML.readXMLAsync({ path }))["data-extraction-rules"];
  const whole = (domain) => ({ $: { domain, path: "." } });
  expect(rules).toEqual({
    "cloud-backup": [
      { exclude: ["root", "file", "database", "sharedpref", "external"].map(whole) },
    ],
    "device-transfer": [{ include: [whole("database")] }],
  });
});

test("the receivers and the service are declared, and closed to other apps", () => {
  const { receiver, service } = manifest.application[0];
  expect([...receiver, ...service].map(({ $ }) => $["android:exported"])).toEqual(
    Array(4).fill("false"),
  );
  expect(named(service, "RNBackgroundActionsTask").$["android:foregroundServiceType"]).toBe(
    "mediaPlayback",
  );
  expect(named(receiver, ".WakeReceiver")["intent-filter"]).toBeUndefined();
  const actions = named(receiver, ".SystemChangeReceiver")["intent-filter"][0].action;
  expect(actions.map(({ $ }) => $["android:name"].split(".").at(-1))).toEqual([
    "BOOT_COMPLETED",
    "TIME_SET",
    "TIMEZONE_CHANGED",
    "MY_PACKAGE_REPLACED",
    "SCHEDULE_EXACT_ALARM_PERMISSION_STATE_CHANGED",
  ]);
});

test("a tap on a prompt goes through an activity that is closed to other apps", () => {
  expect(named(manifest.application[0].activity, ".PromptActivity").$).toMatchObject({
    "android:exported": "false",
    "android:excludeFromRecents": "true",
    "android:taskAffinity": "",
  });
});

test("Gradle targets API 36 and raises the storage cap", () => {
  expect(readFileSync(inAndroid("gradle.properties"), "utf8").split(/\r?\n/)).toEqual(
    expect.arrayContaining(["android.targetSdkVersion=36", "AsyncStorage_db_size_in_MB=256"]),
  );
});

test("the Kotlin module is linked, and the icon that it looks up by name exists", () => {
  expect(run("npx expo-modules-autolinking resolve --platform android --json")).toContain(
    "app.audioscheduler.wake.PlaybackWakeModule",
  );
  expect(existsSync(inAndroid("app/src/main/res/drawable-xhdpi/notification_icon.png"))).toBe(true);
});

test("iOS plays in the background, and asks for no microphone or push", () => {
  const read = (name) => readFileSync(join(folder, "ios/AudioScheduler", name), "utf8");
  expect(read("Info.plist")).toMatch(/UIBackgroundModes<\/key>\s*<array>\s*<string>audio/);
  expect(read("Info.plist")).not.toContain("NSMicrophoneUsageDescription");
  expect(read("AudioScheduler.entitlements")).not.toContain("aps-environment");
});
