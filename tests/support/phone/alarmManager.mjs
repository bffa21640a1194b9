// Android's AlarmManager, on a phone that is always in Doze.
const MINUTE_MS = 60_000;
const INEXACT_LATENESS_MS = 4 * MINUTE_MS;

/** How many while-idle alarms Doze lets through, and in how long. */
function allowanceOn(phone) {
  return phone.androidVersion >= 31 ? [72, 60 * MINUTE_MS] : [1, 9 * MINUTE_MS];
}

export function createAlarmManager(phone) {
  const { timeline } = phone;
  const armed = new Map();
  let whileIdleRings = [];

  function delayOf({ instant, isAlarmClock }) {
    const delay = instant - phone.clockTime();
    if (!phone.allowsExactAlarms) return delay + INEXACT_LATENESS_MS;
    if (isAlarmClock) return delay;
    const [count, periodMs] = allowanceOn(phone);
    return Math.max(delay, (whileIdleRings.at(-count) ?? -Infinity) + periodMs - timeline.now);
  }

  function cancel(name) {
    timeline.cancel(armed.get(name)?.entry);
    armed.delete(name);
  }

  /** `alarm` is `{ instant, isAlarmClock, ring }`. It replaces the one of that name. */
  function arm(name, alarm) {
    cancel(name);
    const entry = timeline.after(delayOf(alarm), () => {
      armed.delete(name);
      if (alarm.isAlarmClock) phone.alarmClocksRung.push(timeline.now);
      else whileIdleRings = [...whileIdleRings.slice(-allowanceOn(phone)[0]), timeline.now];
      alarm.ring();
    });
    armed.set(name, { ...alarm, entry });
  }

  return {
    arm,
    cancel,
    armedAlarms: () => Object.fromEntries([...armed].map(([name, { instant }]) => [name, instant])),

    /** The instant that the phone shows as its next alarm, or null. */
    nextAlarmShown() {
      const instants = [...armed.values()].flatMap((one) => (one.isAlarmClock ? one.instant : []));
      return instants.length > 0 ? Math.min(...instants) : null;
    },

    loseAlarms() {
      [...armed.keys()].forEach(cancel);
      whileIdleRings = [];
    },

    /** Alarms are set by the phone's clock, so they move with it. */
    followClock() {
      for (const [name, alarm] of [...armed]) arm(name, alarm);
    },
  };
}
