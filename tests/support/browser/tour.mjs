// Walks through every screen and dialog, empty and then full, calling `look(name)` at each.
import { seoul } from "../seoul.mjs";
import { wavTone, withTags } from "./audioFiles.mjs";

const FAMILY = {
  first: "Mina",
  second: "Joon",
  book: "Morning story",
  chapter: (number) => `Secret Garden, chapter ${number}`,
};

async function emptyScreens(user, look, { first }) {
  await user.see("Add your first nickname");
  await look("first-run");
  await user.tap("Add your first nickname");
  await user.type("Nickname", first);
  await look("nickname-dialog");
  await user.tap("Save");
  await user.tap("Done");
  await user.tap("Got it");
  await look("home-empty");
  await user.tap("Menu");
  await look("menu");
  await user.tap("Audio library", "menuitem");
  await look("library-empty");
  for (const screen of ["Day view", "Stats", "Play now"]) {
    await user.goTo(screen);
    await look(`${screen.toLowerCase().replace(" ", "-")}-empty`);
  }
  await user.goHome();
  await user.tap("Create schedule");
  await look("editor-empty");
  await user.tap("Save");
  await look("editor-refused");
}

async function addFamilyData(user, look, { first, second, book, chapter }) {
  await user.addNickname(second);
  const chapters = [1, 2, 3, 4, 5].map((number) =>
    withTags(wavTone(`${chapter(number)}.wav`, 2400 + number * 97), {
      album: "Secret Garden",
      number,
    }),
  );
  const lessons = [1, 2, 3, 4].map((number) =>
    withTags(wavTone(`Spanish lesson ${number}.wav`, 1700 + number * 41), {
      album: "Spanish",
      number,
    }),
  );
  const broken = { name: "notes.mp3", mimeType: "audio/mpeg", buffer: Buffer.from("not audio") };
  await user.goTo("Audio library");
  // One at a time, since Playwright hands over at most 50 MB. Their albums group them.
  for (const file of [...chapters, ...lessons]) {
    await user.pickFiles([file, broken]);
    await user.see("1 track added");
    if (file === lessons.at(-1)) await look("library-report");
    await user.tap("OK");
  }
  await user.tap(/^Secret Garden/);
  await look("library-group");
  await user.addSchedule({ nickname: first, name: book, tracks: ["Secret Garden"] });
  const lessonPlan = { nickname: second, tracks: ["Spanish"], order: "Random" };
  await user.addSchedule({
    ...lessonPlan,
    name: "Spanish at breakfast",
    start: "06:30",
    end: "06:50",
  });
  await user.addSchedule({ ...lessonPlan, name: "Bedtime", start: "20:00", end: "20:30" });
}

async function listenOnEarlierDays(user) {
  for (const [day, minutes] of [19.8, 19.8, 12, 19.8].entries()) {
    await user.setClock(seoul(day, "06:30"));
    await user.listenFor(19.8, seoul(day, "06:50"));
    await user.setClock(seoul(day, "07:00"));
    await user.listenFor(minutes, seoul(day, "07:20"));
    await user.setClock(seoul(day, "20:00"));
    await user.listenFor(29.8, seoul(day, "20:30"));
  }
}

async function fullScreens(user, look, { first, book, chapter }) {
  await user.setClock(seoul(4, "06:30"));
  await user.listenFor(19.8, seoul(4, "06:50"));
  await user.setClock(seoul(4, "07:00"));
  await user.hear();
  await user.skipAhead(6 * 60);
  await user.goHome();
  await look("home");
  await user.openPlayer();
  await look("player");
  for (const screen of [
    "Day view",
    "Stats",
    "Play now",
    "Nicknames",
    "Audio library",
    "Settings",
  ]) {
    await user.goTo(screen);
    await look(screen.toLowerCase().replace(" ", "-"));
  }
  await user.tap(/^Region/);
  await look("region-picker");
  await user.tap("Close");
  await user.tap("Battery help");
  await look("battery-help");
  await user.tap("Back");
  await user.tap("View crash log");
  await look("crash-log");

  await user.goTo("Nicknames");
  await user.tap(`Delete ${first}`);
  await look("delete-dialog");
  await user.tap("Cancel");
  await user.goTo("Play now");
  await user.tap("From schedule", "tab");
  await user.tap("Set an end time", "switch");
  await look("play-now-from-schedule");

  await user.goTo("Day view");
  await user.tap(new RegExp(`^${book}`));
  await look("editor");
  await user.role("button", "Start over").scrollIntoViewIfNeeded();
  await look("editor-place");
  await user.role("button", `Drag ${chapter(3)}`).scrollIntoViewIfNeeded();
  await look("editor-tracks");
  await user.tap(new RegExp(`^${chapter(2)}`));
  await look("track-actions");
  await user.tap("Done");
  await user.tap("Choose tracks");
  await user.tap("Tracks of Secret Garden");
  await user.tap(new RegExp(`^${chapter(2)}`), "checkbox");
  await look("track-picker");
}

export async function tour(user, onLook) {
  async function look(name) {
    // Lets fades finish, and lists measure their rows.
    await user.page.waitForTimeout(500);
    await onLook(name);
  }
  await emptyScreens(user, look, FAMILY);
  await addFamilyData(user, look, FAMILY);
  await listenOnEarlierDays(user);
  await fullScreens(user, look, FAMILY);
}
