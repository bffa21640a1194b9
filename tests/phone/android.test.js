// The real index.js and Android device files, with no screen, against fakes of the native modules.
import { familyWith, tracksOf } from "../support/family.mjs";
import { storedValue } from "../support/phone/scenario.mjs";
import { seoul } from "../support/seoul.mjs";

let family;
let phone;

async function setUp(options) {
  family = await familyWith({ bootRefusalMs: 45_000, ...options });
  ({ phone } = family);
}

afterEach(async () => {
  await family.until(Math.max(phone.timeline.now, seoul(0, "12:00")));
  expect(phone.serviceIsRunning()).toBe(false);
  expect(phone.misuses).toEqual([]);
});

test("an alarm starts the closed app once, reading no history and no holiday file", async () => {
  await setUp({
    region: "KR",
    stored: { "PlaySession:2026-12": "[]", "PlaySession:2027-01": "[]" },
  });
  await family.until("06:59:59");
  expect(phone.process).toBeNull();
  let readBeforeSound;
  [phone.keyValue.reads.length, phone.holidayFileReads] = [0, 0];
  phone.sabotage.setAudioModeAsync = () => (readBeforeSound = [...phone.keyValue.reads]);

  expect(await family.soundAt("07:00:01")).toEqual(["a1", 1]);
  expect(readBeforeSound.filter((key) => key.startsWith("PlaySession"))).toEqual([]);
  expect(phone.lockScreen().lockScreen).toMatchObject({
    metadata: { title: "a1", artist: "Mina · Music" },
    options: { showNextTrack: true, showPreviousTrack: true },
  });
  expect(phone.sessionNotice).toEqual({
    title: "Story",
    text: "Mina",
    buttons: ["Restart", "Stop for today"],
  });
  await family.until("08:00");
  expect([phone.serviceStarts, phone.holidayFileReads]).toEqual([1, 0]);
  expect(phone.wakeSystem.armedAlarms()).toEqual({ wake: seoul(1, "07:00") });
  expect(phone.wakeSystem.plannedWakes()).toHaveLength(14);
});

test("a start that passes in the middle of a run is not planned away", async () => {
  await setUp();
  await family.until(seoul(0, "07:00") - 1);
  phone.sabotage.utcOffsetMinutes = () => {
    phone.timeline.now = Math.max(phone.timeline.now, seoul(0, "07:00") + 1);
  };
  phone.startProcess();
  expect(await family.soundAt("07:00:01")).toEqual(["a1", 1]);
});

test("the notification's buttons restart the track and stop for today", async () => {
  await setUp();
  await family.until("07:01");
  phone.wakeSystem.signal("restart");
  expect(await family.soundAt("07:01:02")).toEqual(["a1", 2]);
  phone.wakeSystem.signal("stop");
  expect(await family.soundAt("07:01:03")).toBeNull();
  expect(storedValue(phone, "SkipDay")).toMatchObject([{ date: "2027-01-04" }]);
});

test("when focus is refused it plays without, and watches for calls itself", async () => {
  await setUp({ refusesFocus: true });
  expect(await family.soundAt("07:00:10")).toEqual(["a1", 8]);
  await family.at("07:01", "callStart");
  expect(await family.soundAt("07:01:01")).toBeNull();
  await family.at("07:02", "callEnd");
  expect(await family.soundAt("07:02:01")).toEqual(["a1", 59]);
});

test("when nothing will sound it says Tap to play, keeps trying, and then takes that back", async () => {
  await setUp({ blocksSound: true });
  await family.until("07:03");
  expect([family.notices(), phone.promptShown]).toEqual([
    [expect.stringMatching(/^Tap to play.*didn't let/)],
    true,
  ]);
  phone.blocksSound = false;
  expect(await family.soundAt("07:03:35")).not.toBeNull();
  expect([phone.promptShown, family.results().missing]).toEqual([false, []]);
});

test("a slow file is waited for, with focus", async () => {
  await setUp({ loadingMs: 5000 });
  expect(await family.soundAt("07:00:06")).toEqual(["a1", 1]);
  await family.at("07:01", "focusLost", { lasting: true });
  expect(await family.soundAt("07:01:01")).toBeNull();
});

test("after a load error the playlist is built anew, with its lock-screen controls", async () => {
  await setUp({ tracks: tracksOf(3, 60), loadingMs: 40 });
  await family.at("07:00:30", "deleteFile", { track: "a2" });
  expect(await family.soundAt("07:01:02")).toEqual(["a3", 2]);
  expect([phone.playlistsBuilt, phone.lockScreen().lockScreen.metadata.title]).toEqual([2, "a3"]);
});

test("lock-screen next and previous follow one order across a reshuffle", async () => {
  await setUp({ tracks: tracksOf(4, 600), plan: { order: "random" } });
  const shown = [(await family.soundAt("07:00:01"))[0]];
  for (const button of [...Array(7).fill("next"), ...Array(7).fill("previous")]) {
    phone.lockScreen()[button]();
    const [track] = await family.soundAt(phone.timeline.now + 1000);
    expect(phone.lockScreen().lockScreen.metadata.title).toBe(track);
    shown.push(track);
  }
  expect([new Set(shown.slice(0, 4)).size, new Set(shown.slice(4, 8)).size]).toEqual([4, 4]);
  expect(shown.slice(7)).toEqual(shown.slice(0, 8).reverse());
});

test("lock-screen pause and play are followed, and stored", async () => {
  await setUp();
  await family.until("07:01");
  phone.lockScreen().setPlayWhenReady(false);
  await family.until("07:05");
  expect(family.states()).toEqual(["paused"]);
  phone.lockScreen().play();
  expect([await family.soundAt("07:05:01"), family.states()]).toEqual([["a1", 61], ["playing"]]);
});

test("Play works after a Stop from a headset", async () => {
  await setUp();
  await family.until("07:01");
  phone.lockScreen().stopFromOutside();
  await family.at("07:02", "play");
  expect(await family.soundAt("07:02:01")).toEqual(["a1", 61]);
});

test("a call across the end time is followed by silence", async () => {
  await setUp({ keepsIdleProcess: true });
  await family.at("07:19", "callStart");
  await family.at("07:25", "callEnd");
  expect([await family.soundAt("07:25:02"), family.states()]).toEqual([null, ["ended"]]);
});

test("a reboot inside a window plays on a minute after boot", async () => {
  await setUp();
  await family.at("07:05", "powerOff");
  await family.at("07:06", "powerOn");
  expect(await family.soundAt("07:07:01")).toEqual(["a1", 291]);
});

test("a start that is refused just after boot is tried again", async () => {
  await setUp();
  await family.at("06:00", "powerOff");
  await family.at("06:59:30", "powerOn");
  expect(await family.soundAt("07:00:21")).toEqual(["a1", 1]);
});

test("a service that is refused every time ends in Tap to play, and the tap plays", async () => {
  await setUp();
  phone.refusesServiceUntil = Infinity;
  await family.until("07:05");
  expect(family.notices()).toEqual(["Tap to play "]);
  await phone.use(() => {});
  expect([await family.soundAt("07:05:01"), phone.promptShown]).toEqual([["a1", 1], false]);
});

test("a zone change reaches a process that is still alive", async () => {
  await setUp({ keepsIdleProcess: true });
  const { process } = phone;
  await family.at("07:05", "setZone", { zone: "Asia/Bangkok" });
  expect(await family.soundAt("07:05:01")).toBeNull();
  expect(await family.soundAt("09:00:01")).toEqual(["a1", 291]);
  expect(phone.process).toBe(process);
});

test("a swipe from Recents does not pause it, nor undo the listener's pause", async () => {
  await setUp();
  await family.until("07:01");
  phone.swipeFromRecents();
  expect(await family.soundAt("07:01:10")).toEqual(["a1", 70]);
  await family.at("07:02", "pause");
  phone.swipeFromRecents();
  expect(await family.soundAt("07:02:10")).toBeNull();
});

test("without the alarm permission it says Tap to play, and granting it starts the window", async () => {
  await setUp({ allowsExactAlarms: false });
  expect(await family.soundAt("07:10")).toBeNull();
  expect(family.notices()).toEqual(["Tap to play "]);
  phone.setExactAlarms(true);
  expect(await family.soundAt("07:10:03")).toEqual(["a1", 2]);
});

test("without the notification permission it still plays", async () => {
  await setUp({ allowsNotifications: false, mediaVolume: 0 });
  expect(await family.soundAt("07:00:01")).toEqual(["a1", 1]);
});

test("a thrown error releases the service and is logged, and the retry plays", async () => {
  await setUp();
  phone.sabotage.createAudioPlaylist = () => {
    throw new Error("No decoder");
  };
  await family.until("07:00:01");
  expect([phone.serviceIsRunning(), phone.promptShown]).toEqual([false, true]);
  expect(storedValue(phone, "CrashLog")).toMatchObject([{ message: "No decoder" }]);
  phone.sabotage = {};
  expect([await family.soundAt("07:00:21"), phone.promptShown]).toEqual([["a1", 1], false]);
});

test.each(["setPlan", "showSessionNotice", "getVolume", "acknowledgeWake", "hidePrompt"])(
  "an error in %s does not stop the sound",
  async (name) => {
    await setUp();
    phone.sabotage[name] = () => {
      throw new Error("Refused");
    };
    expect(await family.soundAt("07:10")).toEqual(["a1", 600]);
  },
);

test("with no enabled schedule nothing wakes, not even after a reboot", async () => {
  await setUp({ plan: { enabled: false } });
  await family.at("01:00", "powerOff");
  await family.at("02:00", "powerOn");
  await family.until([3, "00:00"]);
  expect(phone.serviceStarts).toBe(0);
});
