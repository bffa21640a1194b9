// Lives random days on the fake phone, and keeps a log of what was true when, for verdict.mjs.
import { minuteOf, perform } from "../phone/household.mjs";
import { seededRandom } from "../phone/random.mjs";
import { phoneFor } from "../phone/scenario.mjs";
import { EVERY_DAY, tracksOf } from "../family.mjs";

const [SECOND, MINUTE, DAY] = [1000, 60_000, 86_400_000];
const FROM = "2027-01-04T00:00:00-05:00";
const ZONES = ["America/New_York", "Asia/Seoul", "Europe/London", "Australia/Lord_Howe"];

// Each schedule has tracks of its own, so that a sound tells whose it is.
const PLANS = [
  {
    name: "a",
    nickname: "Mina",
    start: "07:00",
    end: "07:06",
    order: "sequential",
    count: 3,
    seconds: 800,
  },
  {
    name: "b",
    nickname: "Joon",
    start: "07:06",
    end: "07:10",
    order: "random",
    count: 14,
    seconds: 47,
  },
  {
    name: "c",
    nickname: "Ara",
    start: "01:58",
    end: "02:03",
    order: "random",
    count: 6,
    seconds: 130,
  },
  {
    name: "d",
    nickname: "Mina",
    start: "23:57",
    end: "00:02",
    order: "sequential",
    count: 5,
    seconds: 25,
  },
  {
    name: "e",
    nickname: "Ara",
    start: "17:00",
    end: "17:04",
    order: "random",
    count: 30,
    seconds: 11,
  },
];
const SONGS = tracksOf(2, 50, "z");

const timeOf = (minute) => new Date(minute * MINUTE).toISOString().slice(11, 16);
const titlesOf = ({ name, count }) => Object.keys(tracksOf(count, 0, name));

/** The tracks of a random schedule that are never edited out or deleted, whose rounds must be whole. */
export const STEADY_TRACKS = PLANS.filter(({ order }) => order === "random").map((plan) =>
  titlesOf(plan).slice(2),
);

function eventsFrom(random, world, phone) {
  const below = (count) => Math.floor(random() * count);
  const any = (items) => items[below(items.length)];
  const later = (most) => SECOND + below(most);
  const pair = (first, second, most, fields) => [
    [0, first, fields],
    [later(most), second, fields],
  ];
  const sounding = () =>
    phone.heard.at(-1)?.until === null && phone.heard.at(-1).from < phone.timeline.now;

  function edit(plan) {
    const start = (minuteOf(plan.start) + below(3)) % 1440;
    const schedule = {
      ...world.schedules[plan.name],
      start: timeOf(start),
      end: timeOf((start + 2 + below(4)) % 1440),
      tracks: titlesOf(plan).filter((title, index) => index > 1 || random() < 0.6),
      days: random() < 0.7 ? EVERY_DAY : EVERY_DAY.slice(0, 5),
    };
    return [[0, "saveSchedule", { schedule }]];
  }

  const makers = [
    () => [[0, "kill"]],
    () => pair("powerOff", "powerOn", 8 * MINUTE),
    () => pair("callStart", "callEnd", 4 * MINUTE),
    () => pair("pause", "play", 2 * MINUTE),
    () => [
      [0, "focusLost", { lasting: random() < 0.3 }],
      [later(MINUTE), "focusBack"],
    ],
    () => [[0, any(["unplug", "stopToday", "restart"])]],
    () => [[0, "next", { onlyIf: sounding }]],
    () => [[0, "previous", { onlyIf: () => sounding() && /^[ad]/.test(phone.heard.at(-1).track) }]],
    (plan) => edit(plan),
    (plan) =>
      pair("deleteFile", "restoreFile", 2 * DAY, { track: any(titlesOf(plan).slice(0, 2)) }),
    ({ name }) => [
      [0, "setEnabled", { name, enabled: false }],
      [later(5 * MINUTE), "setEnabled", { name, enabled: true }],
    ],
    () => [
      [0, "ringer", { mode: "silent" }],
      [later(DAY), "ringer", { mode: "normal" }],
    ],
    () => [
      [0, "playNow", { nickname: "Joon", tracks: Object.keys(SONGS), order: "random", end: null }],
    ],
    () => (random() < 0.3 ? [[0, "setZone", { zone: any(ZONES) }]] : []),
    () => (random() < 0.5 ? [[0, "setClock", { bySeconds: any([-3600, -90, 90, 3600]) }]] : []),
  ];
  return { below, next: (plan) => any(makers)(plan) };
}

function worldAfter(world, event, refused) {
  const withSchedule = (name, fields) => ({
    schedules: { ...world.schedules, [name]: { ...world.schedules[name], ...fields } },
  });
  const changes = {
    setZone: () => ({ zone: event.zone }),
    setClock: () => ({ clockErrorMs: world.clockErrorMs + event.bySeconds * SECOND }),
    ringer: () => ({ silent: event.mode !== "normal" }),
    saveSchedule: () => !refused && withSchedule(event.schedule.name, event.schedule),
    setEnabled: () => !refused && withSchedule(event.name, { enabled: event.enabled }),
  };
  return { ...world, ...changes[event.do]?.() };
}

export async function liveRandomDays(days, seed) {
  const tracks = Object.assign(
    {},
    SONGS,
    ...PLANS.map((plan) => tracksOf(plan.count, plan.seconds, plan.name)),
  );
  const settings = { bootRefusalMs: 45 * SECOND, loadingMs: 30 };
  const phone = await phoneFor({ from: FROM, zone: ZONES[0], seed, tracks }, settings);
  const random = seededRandom(seed + 1);
  const outcomes = new Map();
  const log = [];
  let world = { zone: ZONES[0], clockErrorMs: 0, silent: false, schedules: {} };

  // The store keeps only recent outcomes, so they are noted as they are written.
  phone.keyValue.failWrite = (pairs) => {
    for (const row of JSON.parse(new Map(pairs).get("Outcome") ?? "[]")) {
      const noted = outcomes.get(row.id);
      outcomes.set(row.id, { ...row, firstAt: noted?.firstAt ?? phone.timeline.now });
    }
  };

  async function happen(event) {
    const wasOn = phone.isOn;
    if (event.onlyIf?.() === false || (event.do === "powerOn" && wasOn)) return;
    const crashed = (event.do === "kill" || event.do === "powerOff") && phone.serviceIsRunning();
    const refused = (await perform(phone, event)) || !wasOn;
    world = { ...worldAfter(world, event, refused), isOn: phone.isOn, inCall: phone.inCall };
    log.push({ at: phone.timeline.now, did: event.do, crashed, world });
  }

  for (const { count, seconds, ...plan } of PLANS) {
    const fields = { days: EVERY_DAY, enabled: true, playInSilent: plan.name !== "e" };
    await happen({
      do: "saveSchedule",
      schedule: { ...plan, ...fields, tracks: titlesOf({ ...plan, count }) },
    });
  }

  let pending = [];
  for (let day = 1; day <= days; day += 1) {
    const { below, next } = eventsFrom(random, world, phone);
    const wallTime = phone.clockTime() + phone.offsetAt(phone.clockTime()) * MINUTE;
    for (const plan of PLANS) {
      const startsAt =
        phone.timeline.now + ((minuteOf(plan.start) * MINUTE - (wallTime % DAY) + DAY) % DAY);
      for (let count = below(4) - 1; count > 0; count -= 1) {
        const at = Math.max(phone.timeline.now, startsAt - MINUTE + below(7 * MINUTE));
        pending.push(
          ...next(plan).map(([delay, action, fields]) => ({
            at: at + delay,
            do: action,
            ...fields,
          })),
        );
      }
    }
    const dayEnd = Date.parse(FROM) + day * DAY;
    pending.sort((a, b) => a.at - b.at);
    for (const event of pending.filter(({ at }) => at < dayEnd)) {
      await phone.runUntil(event.at);
      await happen(event);
    }
    pending = pending.filter(({ at }) => at >= dayEnd);
    await phone.runUntil(dayEnd);
    phone.keyValue.reads.length = 0;
  }
  return { phone, log, outcomes };
}
