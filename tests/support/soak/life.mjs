// Lives random days on the fake phone, and keeps a log of what was done and what was true when.
import { seededRandom } from "../phone/random.mjs";
import { phoneFor } from "../phone/scenario.mjs";
import { act, canBeDone, glanceAt, USUAL_LOADING_MS, VISITS } from "./actions.mjs";
import { diceFrom, MISHAPS } from "./mishaps.mjs";
import { DAY, LOST_SONG, MINUTE, PLANS, SECOND, TRACKS, usualSchedule, ZONES } from "./plans.mjs";
import { windowsFrom } from "./windows.mjs";
import { FIRST_WORLD, phoneStateOf, worldAfter } from "./world.mjs";
import { watchWrites } from "./writes.mjs";

const FROM = "2027-01-04T12:00:00-05:00";
const MISHAPS_IN_A_WINDOW = [0, 1, 1, 2, 2, 3, 4];
// Mishaps are drawn this long before their window, and so know of earlier edits and journeys.
const DRAWN_AHEAD_MS = 3 * MINUTE;

function drawEvents({ schedule, date, start, end }, phone, dice) {
  const plan = PLANS.find(({ name }) => name === schedule.name);
  return Array.from({ length: dice.any(MISHAPS_IN_A_WINDOW) }).flatMap(() => {
    const at = start - 10 * SECOND + dice.below(0.8 * (end - start) + 10 * SECOND);
    const mishap = dice.any(Object.values(MISHAPS));
    const steps = mishap({ plan, date, opensInMs: start - at, phone, dice });
    return steps.map(([delayMs, action, fields]) => ({ at: at + delayMs, action, fields }));
  });
}

/**
 * Each entry of the `log` is an event that was not refused, with `at`, the `world` after it, and
 * what was `seen` just before it. A crash has `crashed`, and `unwrittenSince` if storage was behind.
 */
export async function liveRandomDays(days, seed) {
  const settings = { bootRefusalMs: 45 * SECOND, loadingMs: USUAL_LOADING_MS };
  const phone = await phoneFor({ from: FROM, zone: ZONES[0], seed, tracks: TRACKS }, settings);
  const { timeline } = phone;
  const dice = diceFrom(seededRandom(seed + 1));
  const writes = watchWrites(phone);
  const log = [];
  let world = FIRST_WORLD;
  phone.keyValue.readsWait = true;
  phone.files.setDeleted(LOST_SONG, true);

  function note(event) {
    world = { ...worldAfter(world, event), ...phoneStateOf(phone) };
    log.push({ ...event, at: timeline.now, world });
  }

  async function happen(event) {
    if (VISITS.includes(event.do)) {
      if (!phone.isOn) return;
      await phone.openApp();
      note({ do: "openApp" });
      if (event.do === "openApp" || !canBeDone(phone, event)) return phone.leaveApp();
    } else if (!canBeDone(phone, event)) return;
    const isCrash = ["kill", "powerOff"].includes(event.do) && Boolean(phone.process);
    const crash = isCrash && { crashed: true, unwrittenSince: writes.cutOff() };
    const [seen, askedAt] = [glanceAt(phone), timeline.now];
    if (!(await act(phone, event, worldAfter(world, event))))
      note({ ...event, seen, askedAt, ...crash });
  }

  for (const plan of PLANS) await happen({ do: "saveSchedule", schedule: usualSchedule(plan) });

  const lastInstant = timeline.now + days * DAY;
  let [pending, drawnUntil] = [[], timeline.now];
  while (timeline.now < lastInstant) {
    const window = windowsFrom(timeline.now, world).find(({ start }) => start > drawnUntil);
    const drawsAt = window ? window.start - DRAWN_AHEAD_MS : timeline.now + DAY / 2;
    const isEventNext = pending[0]?.at <= drawsAt;
    await phone.runUntil(Math.min(isEventNext ? pending[0].at : drawsAt, lastInstant));
    if (isEventNext) {
      const { action, fields } = pending.shift();
      await happen({ do: action, ...(typeof fields === "function" ? fields() : fields) });
    } else if (window) {
      pending = [...pending, ...drawEvents(window, phone, dice)].sort((a, b) => a.at - b.at);
      drawnUntil = window.start;
    }
    phone.keyValue.reads.length = 0;
  }
  return { phone, log, outcomes: writes.outcomes(), badges: writes.badges };
}
