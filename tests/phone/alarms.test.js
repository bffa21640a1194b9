// Which alarms the app sets on Android, its prompts, and the life of its service.
import { familyWith } from "../support/family.mjs";
import { seoul } from "../support/seoul.mjs";

const MINUTE_MS = 60_000;

describe("alarm clocks", () => {
  test("while a window plays, the phone's next alarm is the next window's start", async () => {
    const family = await familyWith();
    for (const time of ["07:00:01", "07:10", "07:19:30", "08:00"]) {
      await family.until(time);
      expect(family.phone.nextAlarmShown()).toBe(seoul(1, "07:00"));
    }
    expect(family.phone.alarmClocksRung).toEqual([seoul(0, "07:00")]);
  });

  test("a clock correction and a reboot in the night ring none", async () => {
    const family = await familyWith();
    await family.at("03:00", "setClock", { bySeconds: 2 });
    await family.at("04:00", "powerOff");
    await family.at("04:01", "powerOn");
    await family.until("06:00");
    expect([family.phone.serviceStarts, family.phone.alarmClocksRung]).toEqual([2, []]);
    expect(family.phone.nextAlarmShown()).toBe(seoul(0, "07:00"));
  });

  test("the retry of a start is one, and the retry of a watchdog is not", async () => {
    const family = await familyWith();
    const { phone } = family;
    phone.refusesServiceUntil = seoul(0, "07:00:10");
    await family.at("07:05", "kill");
    phone.refusesServiceUntil = seoul(0, "07:07:10");
    expect(await family.soundAt("07:07:21")).not.toBeNull();
    expect(phone.alarmClocksRung).toEqual([seoul(0, "07:00"), seoul(0, "07:00:20")]);
  });

  test("a quiet wake that Doze holds back does not hold up a start", async () => {
    const family = await familyWith({ androidVersion: 30 });
    await family.at("06:56", "setZone", { zone: "Asia/Tokyo" });
    await family.at("06:58", "setZone", { zone: "Asia/Seoul" });
    await family.until("06:59:59");
    expect(family.phone.wakeSystem.armedAlarms().quietWake).toBe(seoul(0, "06:58:01"));
    expect(await family.soundAt("07:00:01")).toEqual(["a1", 1]);
  });
});

describe.each([30, 35])("on API level %i", (androidVersion) => {
  test("a process that is killed again and again is back within 3 minutes each time", async () => {
    const family = await familyWith({ androidVersion });
    for (let minute = 1; minute < 17; minute += 3) {
      const killedAt = seoul(0, "07:00") + minute * MINUTE_MS;
      await family.at(killedAt, "kill");
      expect(await family.soundAt(killedAt + 3 * MINUTE_MS - 1)).not.toBeNull();
    }
  });

  test("a reboot inside a window plays on", async () => {
    const family = await familyWith({ androidVersion, bootRefusalMs: 45_000 });
    await family.at("07:05", "powerOff");
    await family.at("07:06", "powerOn");
    expect(await family.soundAt("07:07:01")).not.toBeNull();
  });

  test("an alarm ends the session at its end time when JavaScript's timers have stalled", async () => {
    const family = await familyWith({ androidVersion });
    const { phone } = family;
    await family.until("07:19:30");
    expect(phone.wakeSystem.plannedWakes()).toContain(seoul(0, "07:20:02"));
    await family.at("07:19:31", "callStart");
    phone.process.timersStall = true;
    await family.until("07:20:01");
    expect(phone.serviceIsRunning()).toBe(true);
    await family.until("07:20:03");
    expect([phone.serviceIsRunning(), family.states()]).toEqual([false, ["ended"]]);
  });
});

describe("a service whose task never reached JavaScript", () => {
  test("is stopped after the window that it was started for", async () => {
    const family = await familyWith({ tasksToLose: 1 });
    expect(await family.soundAt("07:00:21")).not.toBeNull();
    await family.until("07:21");
    expect([family.phone.serviceIsRunning(), family.phone.misuses]).toEqual([false, []]);
  });

  test("is stopped when there is nothing to play", async () => {
    const family = await familyWith({ tasksToLose: Infinity });
    await family.at("03:00", "setClock", { bySeconds: 2 });
    await family.until("03:00:05");
    expect(family.phone.serviceIsRunning()).toBe(true);
    await family.until("03:03");
    expect(family.phone.serviceIsRunning()).toBe(false);
  });
});

describe("prompts", () => {
  const BLOCKED = { title: "Tap to play", body: "Another app has the speaker.", until: 0 };

  /** The device of an open app, with no engine run to come between the steps of a test. */
  async function openDevice() {
    const family = await familyWith({ plan: null });
    return { family, phone: family.phone, ...(await family.phone.openApp()).device };
  }

  test("one is posted once, replaced when its words change, and taken away", async () => {
    const { family, phone, alarms } = await openDevice();
    alarms.setPrompt(BLOCKED);
    alarms.setPrompt({ ...BLOCKED });
    alarms.setPrompt({ ...BLOCKED, body: "The track has stalled." });
    expect(family.notices()).toEqual([
      "Tap to play Another app has the speaker.",
      "Tap to play The track has stalled.",
    ]);
    alarms.setPrompt(null);
    expect(phone.prompt).toBeNull();
  });

  test("one that the phone refused to show is tried again", async () => {
    const { phone, alarms } = await openDevice();
    phone.sabotage.showPrompt = () => {
      throw new Error("Refused");
    };
    expect(() => alarms.setPrompt(BLOCKED)).toThrow("Refused");
    phone.sabotage = {};
    alarms.setPrompt(BLOCKED);
    expect(phone.promptShown).toBe(true);
  });

  test("a tap is reported once, and the same prompt can then be shown again", async () => {
    const { phone, alarms } = await openDevice();
    alarms.setPrompt(BLOCKED);
    expect(alarms.takePromptTap()).toBe(false);
    const tapping = phone.tapPrompt();
    expect([alarms.takePromptTap(), alarms.takePromptTap()]).toEqual([true, false]);
    alarms.setPrompt(BLOCKED);
    expect(phone.promptShown).toBe(true);
    await tapping;
  });

  test("the receiver's own goes away at the end of its window", async () => {
    const family = await familyWith();
    family.phone.refusesServiceUntil = Infinity;
    await family.until("07:19");
    expect(family.phone.promptShown).toBe(true);
    await family.until("07:20");
    expect(family.phone.promptShown).toBe(false);
  });
});

test("the service's notification has no buttons when there is nothing to stop", async () => {
  const family = await familyWith();
  await family.until("07:01");
  const { service } = family.phone.process.runtime.device;
  service.hold({ title: "Story", text: "Saving", stopLabel: null });
  expect(family.phone.sessionNotice).toEqual({ title: "Story", text: "Saving", buttons: [] });
});
