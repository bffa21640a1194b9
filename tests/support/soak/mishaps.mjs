// What can befall one window. A mishap is a list of steps, each `[delayMs, action, fields]`, counted
// from a random moment in or just before the window. `fields` may be a function, asked at that time.
import { EVERY_DAY } from "../family.mjs";
import { minuteOf } from "../phone/household.mjs";
import {
  DAY,
  fickleTracksOf,
  LOST_SONG,
  MINUTE,
  ownerOf,
  SECOND,
  SONGS,
  steadyTracksOf,
  timesOf,
  TRACKS,
  usualSchedule,
  ZONES,
} from "./plans.mjs";

export function diceFrom(random) {
  const below = (count) => Math.floor(random() * count);
  return {
    below,
    any: (items) => items[below(items.length)],
    chance: (share) => random() < share,
    later: (mostMs) => SECOND + below(mostMs),
  };
}

const once = (action, fields) => [[0, action, fields]];

/** Steps, each a random while of up to `mostMs` after the one before. */
function inTurn({ later }, mostMs, ...steps) {
  let delayMs = 0;
  return steps.map((step, index) => [(delayMs += index > 0 ? later(mostMs) : 0), ...step]);
}

const lastHeardOf = (plan, phone) =>
  phone.heard.findLast(({ track }) => ownerOf(track) === plan.name);

/** Deletes what Next would lead to, or in random order what it may. It comes back after `steps`. */
function withNextMissing({ plan, phone, dice }, ...steps) {
  const titles = Object.keys(plan.tracks);
  let tracks = [];
  function findNext() {
    const next = titles[(titles.indexOf(lastHeardOf(plan, phone)?.track) + 1) % titles.length];
    tracks = plan.order === "random" ? fickleTracksOf(plan) : [next];
    return { tracks };
  }
  const restore = ["restoreFiles", () => ({ tracks })];
  return inTurn(dice, 15 * SECOND, ["deleteFiles", findNext], ...steps, restore);
}

/** Gives a file a flaw before the window opens: in a long track, just ahead of the place. */
function flawed({ plan, phone, dice, opensInMs }, flawAt) {
  let track;
  function flaw() {
    const last = plan.order === "sequential" && lastHeardOf(plan, phone);
    track = last ? last.track : dice.any(fickleTracksOf(plan));
    const place = last?.until ? last.offset + (last.until - last.from) / SECOND : 0;
    const second = Math.ceil(place + 2 + dice.below(30)) % (TRACKS[track] - 3);
    return { track, flaw: flawAt(second + 1.25) };
  }
  return [
    [opensInMs - MINUTE, "putFile", flaw],
    [opensInMs + 10 * MINUTE, "putFile", () => ({ track, flaw: {} })],
  ];
}

function edited({ plan, dice: { below, chance } }) {
  const minutes = Math.max(1, plan.minutes - 1 + below(3));
  const isKept = (title) => !fickleTracksOf(plan).includes(title) || chance(0.6);
  return {
    ...usualSchedule(plan),
    ...timesOf(minuteOf(plan.start) + below(3), minutes),
    tracks: Object.keys(plan.tracks).filter(isKept),
    days: chance(0.7) ? EVERY_DAY : EVERY_DAY.slice(0, 5),
  };
}

const save = (schedule) => ["saveSchedule", { schedule }];
const playNow = (tracks) => ["playNow", { nickname: "Joon", tracks, order: "random", end: null }];
const undoSkip = ({ plan, date }) => ["undoSkip", { name: plan.name, date }];
const BRIEF_LOSS = ["focusLost", { lasting: false }];
const LASTING_LOSS = ["focusLost", { lasting: true }];

const OF_THE_PHONE = {
  kill: () => once("kill"),
  reboot: ({ dice }) => inTurn(dice, 3 * MINUTE, ["powerOff"], ["powerOn"]),
  swipe: () => once("swipe"),
  lostTask: ({ opensInMs, dice }) => [[dice.any([0, opensInMs - SECOND]), "loseTask"]],
  failedRead: ({ dice, opensInMs }) =>
    dice.chance(0.5)
      ? [[opensInMs - SECOND, "failRead", { nth: 1 + dice.below(16) }]]
      : [...once("kill"), ...once("failRead", { nth: 1 + dice.below(16) })],
  slowStorage: ({ dice }) => [
    [-dice.below(MINUTE), "slowStorage", { seconds: dice.any([0.3, 2, 7, 20]) }],
    [dice.later(5 * MINUTE), "slowStorage", { seconds: 0 }],
  ],
  slowSpeaker: ({ dice }) => [
    [-dice.below(MINUTE), "slowSpeaker", { loadingMs: dice.any([400, 1500, 4000]) }],
    [dice.later(5 * MINUTE), "slowSpeaker", {}],
  ],
  silentRinger: ({ dice }) =>
    inTurn(dice, DAY / 2, ["ringer", { mode: "silent" }], ["ringer", { mode: "normal" }]),
  travel: ({ dice }) => (dice.chance(0.3) ? once("setZone", { zone: dice.any(ZONES) }) : []),
  clockChange: ({ dice }) =>
    once("setClock", { bySeconds: dice.any([-3600, -90, -40, 40, 90, 3600]) }),
};

const OF_OTHER_APPS = {
  call: ({ dice }) => inTurn(dice, 3 * MINUTE, ["callStart"], ["callEnd"]),
  briefLoss: ({ dice }) => inTurn(dice, dice.any([MINUTE, 8 * MINUTE]), BRIEF_LOSS, ["focusBack"]),
  lastingLoss: ({ dice }) => inTurn(dice, MINUTE, LASTING_LOSS, ["focusBack"], ["play"]),
  playInBriefLoss: ({ dice }) =>
    inTurn(dice, MINUTE, BRIEF_LOSS, [dice.any(["play", "tapPrompt"])], ["focusBack"]),
  killInBriefLoss: ({ dice }) => inTurn(dice, 15 * SECOND, BRIEF_LOSS, ["kill"], ["focusBack"]),
  lastingLossInCall: ({ dice }) =>
    inTurn(dice, 20 * SECOND, ["callStart"], LASTING_LOSS, ["callEnd"]),
  communicationLeftOn: ({ dice }) => [
    [-dice.below(2 * MINUTE), "communicationMode", { on: true }],
    [dice.later(3 * MINUTE), dice.any(["play", "tapPrompt", "openApp"])],
    [dice.later(10 * MINUTE), "communicationMode", { on: false }],
  ],
};

const OF_FILES = {
  lateCard: ({ dice, opensInMs }) => [
    [dice.any([0, opensInMs - SECOND]), "cardOut"],
    [Math.max(0, opensInMs) + dice.later(dice.any([20 * SECOND, 4 * MINUTE])), "cardIn"],
    ...(dice.chance(0.3) ? [[dice.later(2 * MINUTE), "play"]] : []),
  ],
  deletedFile({ plan, dice }) {
    const fields = { tracks: [dice.any(fickleTracksOf(plan))] };
    return inTurn(dice, DAY, ["deleteFiles", fields], ["restoreFiles", fields]);
  },
  mostFilesGone({ plan, dice, opensInMs }) {
    if (plan.order !== "random" || dice.chance(0.5)) return [];
    const fields = { tracks: steadyTracksOf(plan).slice(2) };
    return [
      [opensInMs - MINUTE, "deleteFiles", fields],
      [opensInMs + DAY / 2, "restoreFiles", fields],
    ];
  },
  stall: (scene) => flawed(scene, (stallsAt) => ({ stallsAt })),
  damage: (scene) =>
    flawed(scene, (breaksAt) => ({ breaksAt, mendsAt: breaksAt + scene.dice.any([5, Infinity]) })),
  unseekable: (scene) => flawed(scene, () => ({ seeksToTop: true })),
  pauseThenNextOntoMissing: (scene) => withNextMissing(scene, ["pause"], ["next"], ["play"]),
  nextOntoMissingInBriefLoss: (scene) =>
    withNextMissing(scene, BRIEF_LOSS, [scene.dice.any(["next", "lockScreenNext"])], ["focusBack"]),
  playNowWithMissingFile: () => once(...playNow([LOST_SONG])),
};

const OF_THE_FAMILY = {
  pause: ({ dice }) =>
    inTurn(dice, 2 * MINUTE, [dice.any(["pause", "lockScreenPause", "unplug"])], ["play"]),
  pauseInFirstLoad: ({ dice, opensInMs }) => [
    [opensInMs - SECOND, "slowSpeaker", { loadingMs: 1500 }],
    [opensInMs + 1 + dice.below(1400), "lockScreenPause"],
    [opensInMs + 10 * SECOND, "slowSpeaker", {}],
    [opensInMs + dice.later(2 * MINUTE), "play"],
  ],
  button: ({ dice }) =>
    once(dice.any(["next", "lockScreenNext", "previous", "restart", "openApp"])),
  // Enough tracks in one session to overfill the speaker's queue.
  drummingOnNext: ({ dice }) =>
    dice.chance(0.15) ? Array.from({ length: 120 }, (_, tap) => [tap * 100, "lockScreenNext"]) : [],
  stop: (scene) => inTurn(scene.dice, 3 * MINUTE, ["stopToday"], undoSkip(scene)),
  skipDay: (scene) => [
    [-scene.dice.below(MINUTE), "skipDay", { name: scene.plan.name, date: scene.date }],
    [scene.dice.later(3 * MINUTE), ...undoSkip(scene)],
  ],
  playNow: (scene) => inTurn(scene.dice, 3 * MINUTE, playNow(Object.keys(SONGS)), undoSkip(scene)),
  continueNow: ({ plan, dice }) =>
    inTurn(
      dice,
      2 * MINUTE,
      ["continueNow", { name: dice.any([plan.name, plan.name, "b"]) }],
      [dice.any(["stopToday", "pause", "openApp"])],
    ),
  edit: (scene) =>
    inTurn(
      scene.dice,
      scene.dice.any([2 * MINUTE, 2 * DAY]),
      save(edited(scene)),
      save(usualSchedule(scene.plan)),
    ),
  switchOff: ({ plan: { name }, dice }) =>
    inTurn(
      dice,
      2 * MINUTE,
      ["setEnabled", { name, enabled: false }],
      ["setEnabled", { name, enabled: true }],
    ),
  startAcrossMidnight({ plan, dice, opensInMs }) {
    const beforeMidnight = 1440 - minuteOf(plan.start);
    if (beforeMidnight >= plan.minutes) return [];
    const moved = { ...usualSchedule(plan), start: "00:00" };
    const steps = [
      [dice.any(["pause", "stopToday", "openApp"])],
      save(moved),
      save(usualSchedule(plan)),
    ];
    return inTurn(dice, 50 * SECOND, ...steps).map(([delayMs, ...step]) => [
      opensInMs + beforeMidnight * MINUTE + SECOND + delayMs,
      ...step,
    ]);
  },
};

/** Each takes a scene: `{ plan, date, opensInMs, phone, dice }`. */
export const MISHAPS = { ...OF_THE_PHONE, ...OF_OTHER_APPS, ...OF_FILES, ...OF_THE_FAMILY };
