import { LIMITS } from "../../constants/limits";
import { sessionsIn } from "../../storage/collections";
import { sizedPhone } from "../support/phone/sizedPhone.mjs";
import { seoul } from "../support/seoul.mjs";
import { LARGE, USUAL } from "../support/sizes.mjs";

function saveAnother(app, trackIds) {
  const [{ profileId }] = app.store.get().schedules;
  return app.saveSchedule(app, {
    ...app.draftOf(app.store.get()),
    profileId,
    trackIds,
    enabled: false,
  });
}

test("ten years at ten sessions a day stay readable, beside the large library", async () => {
  const phone = await sizedPhone(LARGE);
  const months = [...phone.keyValue.values.keys()].flatMap(
    (key) => key.match(/(?<=^PlaySession:).*/) ?? [],
  );
  const state = await phone.use(async ({ store }) => {
    for (const month of months) await store.load(sessionsIn(month));
    return store.get();
  });
  expect(state.faults).toEqual([]);
  expect(months.flatMap((month) => state[sessionsIn(month)])).toHaveLength(36_520);
});

test.each([
  ["the five-second save", "07:00:10", "07:00:30"],
  ["a change of track", "07:01:20", "07:01:30"],
])("%s writes under a kilobyte, whatever the size", async (name, from, until) => {
  const phone = await sizedPhone(LARGE);
  await phone.runUntil(seoul(0, from));
  const writes = [];
  phone.keyValue.failWrite = (pairs) => void writes.push(pairs.flat().join(""));
  await phone.runUntil(seoul(0, until));
  expect(writes.length).toBeGreaterThanOrEqual(2);
  expect(Math.max(...writes.map((text) => text.length))).toBeLessThanOrEqual(1024);
  expect(phone.heard).toHaveLength(name === "a change of track" ? 2 : 1);
});

test("the most list entries allowed are stored and read back, and one more is refused", async () => {
  const phone = await sizedPhone({ ...LARGE, entries: LIMITS.listEntries - 100, historyDays: 1 });
  const firstIds = (app, count) =>
    app.store
      .get()
      .tracks.slice(0, count)
      .map(({ id }) => id);
  await expect(phone.use((app) => saveAnother(app, firstIds(app, 101)))).rejects.toThrow(
    "has room for 100",
  );
  await phone.use((app) => saveAnother(app, firstIds(app, 100)));
  expect(await phone.use(({ store }) => store.get().scheduleTracks.length)).toBe(
    LIMITS.listEntries,
  );
});

test("a schedule past the limit is refused", async () => {
  const phone = await sizedPhone({
    ...USUAL,
    schedules: LIMITS.schedules,
    entries: 300,
    historyDays: 1,
  });
  const adding = phone.use((app) => saveAnother(app, [app.store.get().tracks[0].id]));
  await expect(adding).rejects.toThrow("at most 150 schedules");
});

test("a track past the limit is named and not added", async () => {
  const phone = await sizedPhone({ ...USUAL, tracks: LIMITS.tracks - 1, historyDays: 1 });
  const picked = ["x.mp3", "y.mp3"].map((name) => phone.files.add({ name, seconds: 5 }));
  expect(await phone.use((app) => app.importFiles(app, picked))).toMatchObject({
    addedIds: [expect.any(String)],
    failures: [
      { name: "y.mp3", problem: expect.stringContaining(`at most ${LIMITS.tracks} tracks`) },
    ],
  });
});

test("a change that would make a value too large to read back is refused, and leaves nothing behind", async () => {
  const phone = await sizedPhone({ ...LARGE, historyDays: 1 });
  const before = phone.keyValue.values.get("Track");
  const folder = "폴".repeat(2000);
  const picked = Array.from({ length: 90 }, (_, index) =>
    phone.files.add({ name: `${index}`, folder, seconds: 5 }),
  );
  await expect(phone.use((app) => app.importFiles(app, picked))).rejects.toThrow(
    "audio library would pass the limit",
  );
  expect([phone.keyValue.values.get("Track") === before, phone.files.grants.size]).toEqual([
    true,
    0,
  ]);
});
