// No compiler sees both sides of these names, so a rename on one side has to fail here.
import { existsSync, readdirSync, readFileSync } from "node:fs";
import { SIGNALS } from "../../constants/signals";
import { createWakeSystem, NATIVE_CONSTANTS } from "../support/phone/wakeModule.mjs";

const KOTLIN_ROOT = "modules/playback-wake/android/src/main/java";
const LIBRARY_ROOT = "node_modules/react-native-background-actions/android/src/main/java";

const read = (path) => readFileSync(path, "utf8");
const readAll = (folder) =>
  readdirSync(folder)
    .map((name) => read(`${folder}/${name}`))
    .join("\n");
const captures = (text, pattern) =>
  [...new Set([...text.matchAll(pattern)].map((match) => match[1]))].sort();
const pathOf = (root, className, extension) =>
  `${root}/${className.replaceAll(".", "/")}.${extension}`;

const kotlin = readAll(`${KOTLIN_ROOT}/app/audioscheduler/wake`);
const library = readAll(`${LIBRARY_ROOT}/com/asterinet/react/bgactions`);
const deviceFiles = readAll("device");
const plugin = read("lib/withScheduledPlayback.js");

function kotlinConstant(name) {
  const literal = kotlin.match(new RegExp(`const val ${name} = (.+)`))[1];
  return JSON.parse(literal.startsWith('"') ? literal : literal.replace(/[_L]/g, ""));
}

test("JavaScript calls exactly the functions that the module and its fake have", () => {
  const defined = captures(kotlin, /Function\("(\w+)"\)/g);
  const { addListener, ...faked } = createWakeSystem({}).moduleFor({});
  expect(captures(deviceFiles, /PlaybackWake\.(\w+)\(/g)).toEqual(
    [...defined, "addListener"].sort(),
  );
  expect(Object.keys(faked).sort()).toEqual(defined);
});

test("the module, its event and its signals have the same names on both sides", () => {
  expect(captures(kotlin, /\bName\("(\w+)"\)/g)).toEqual(
    captures(deviceFiles, /requireNativeModule\("(\w+)"\)/g),
  );
  const [, event, field] = deviceFiles.match(/PlaybackWake\.addListener\("(\w+)", \(\{ (\w+) \}\)/);
  expect(kotlin).toContain(`Events("${event}")`);
  expect(kotlin).toContain(`sendEvent("${event}", mapOf("${field}" to`);
  expect(captures(kotlin, /signal\("(\w+)"\)/g)).toEqual(Object.values(SIGNALS).sort());
});

test("the task has one name, and the fake has the module's numbers", () => {
  expect(captures(deviceFiles, /TASK_NAME = "(\w+)"/g)).toEqual([kotlinConstant("TASK_NAME")]);
  for (const [name, value] of Object.entries(NATIVE_CONSTANTS))
    expect(kotlinConstant(name)).toBe(value);
});

test("the service is started with the class, extras and notification that the library has", () => {
  expect(existsSync(pathOf(LIBRARY_ROOT, kotlinConstant("SERVICE_CLASS"), "java"))).toBe(true);
  expect(plugin).toContain(`"${kotlinConstant("SERVICE_CLASS")}"`);
  const extras = captures(kotlin, /Extra\("(\w+)"/g);
  expect(extras).toEqual([
    "color",
    "foregroundServiceType",
    "iconInt",
    "taskDesc",
    "taskName",
    "taskTitle",
  ]);
  expect(captures(library, /extras\.get\w+\("(\w+)"/g)).toEqual(expect.arrayContaining(extras));
  expect(library).toContain(`"${captures(kotlin, /arrayListOf\("(\w+)"\)/g)}"`);
  expect(library).toContain(
    `SERVICE_NOTIFICATION_ID = ${kotlinConstant("SERVICE_NOTIFICATION_ID")};`,
  );
  expect(library).toContain(`CHANNEL_ID = "${kotlinConstant("SERVICE_CHANNEL")}"`);
});

test("every class that the plugin or the module's config names exists", () => {
  const config = plugin + read("modules/playback-wake/expo-module.config.json");
  const classNames = captures(config, /"(app\.audioscheduler\.wake\.\w+)"/g);
  expect(classNames).toHaveLength(4);
  for (const name of classNames) {
    expect(read(pathOf(KOTLIN_ROOT, name, "kt"))).toContain(`class ${name.split(".").at(-1)} `);
  }
});
