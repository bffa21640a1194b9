// The fake speaker behaves as the patched expo-audio does, so the patch has to be in what is built.
import { execFileSync, execSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";

const SOURCES = "node_modules/expo-audio/android/src/main/java/expo/modules/audio";

const read = (path) => readFileSync(path, "utf8");
const { version } = JSON.parse(read("node_modules/expo-audio/package.json"));

test("the patch is for the installed version, and all of it has been applied", () => {
  const folder = mkdtempSync(join(tmpdir(), "patch-"));
  cpSync(SOURCES, join(folder, SOURCES), { recursive: true });
  const patch = resolve(`patches/expo-audio+${version}.patch`);
  const undo = () =>
    execFileSync("git", ["apply", "--reverse", patch], { cwd: folder, stdio: "pipe" });
  try {
    expect(undo).not.toThrow();
    // Shows that the first one changed the files, and did not merely skip them.
    expect(undo).toThrow("patch does not apply");
  } finally {
    rmSync(folder, { recursive: true });
  }
});

test("an install stops when a patch does not apply", () => {
  expect(JSON.parse(read("package.json")).scripts.postinstall).toContain(
    "patch-package --error-on-fail",
  );
});

test("expo-audio is built from its source, and not taken prebuilt", () => {
  const { configuration } = JSON.parse(
    execSync("npx expo-modules-autolinking resolve --platform android --json"),
  );
  expect(configuration?.buildFromSource).toContain("expo-audio");
});

test.each([
  ["raw AAC can seek", "AudioPlaylist.kt", "setConstantBitrateSeekingEnabled(true)"],
  ["a brief loss of focus is reported", "AudioPlaylist.kt", '"isInterrupted" to isPaused'],
  ["a pause while loading is reported", "AudioPlaylist.kt", '"playWhenReady" to ref.playWhenReady'],
  ["a track that ran out is reported", "AudioPlaylist.kt", '"didAutoAdvance" to didAutoAdvance'],
  [
    "a swipe from Recents does not pause, and stops an idle service",
    "service/AudioControlsService.kt",
    "onTaskRemoved(rootIntent: Intent?) {\n    if (currentPlayable == null) stopSelf()\n  }",
  ],
  [
    "a lock-screen pause outlasts a brief loss of focus",
    "service/AudioControlsService.kt",
    "override fun pause() = pauseWithoutResume(playable)",
  ],
  ["the speakerphone is left alone", "AudioModule.kt", "mode.shouldRouteThroughEarpiece?.let"],
])("in the installed source, %s", (mend, file, line) => {
  expect(read(`${SOURCES}/${file}`)).toContain(line);
});

test("the app never asks for the routing that would set the speakerphone", () => {
  expect(read("device/speaker.js")).not.toContain("shouldRouteThroughEarpiece");
});
