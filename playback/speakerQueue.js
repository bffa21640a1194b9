import { SECOND_MS } from "../constants/time";
import { soundedBetween } from "../rules/listening";
import { isInLastSecond } from "../rules/place";
import {
  endBetween,
  isLoaded,
  landingOf,
  ranOutBetween,
  wasSoughtBetween,
} from "../rules/readings";
import { damagedNotice, unresumableNotice } from "./notices";
import { createRecovery, deservesRecovery, PAST_DAMAGE_MS } from "./recovery";
import { createTrackFinder } from "./trackFinder";

const QUEUED_EITHER_SIDE = 3;

/**
 * Keeps the speaker's queue in step with the place, and the place with what the speaker did.
 * The phases:
 * - unloaded: the speaker does not hold what should sound
 * - waiting: for news of a file; then it is unloaded
 * - loading: it holds the track, and has not got to its position yet
 * - astray: it got to another position, and is to be asked again
 * - reloading: as loading, at that second try
 * - cued: it stands at the position
 * - heard: the track has sounded
 * - over: a list that plays once has ended
 */
export function createSpeakerQueue(app, keeper, health) {
  const { speaker, files, clock } = app.device;
  const finder = createTrackFinder(app, keeper, health);
  const recovery = createRecovery(app.device);
  const namedInNotices = new Set();
  let phase = "unloaded";
  let reading = null;
  let awaited = null;
  let hasSounded = false;
  let mayLookAgain = false;

  const isOnSpeaker = () => !["unloaded", "waiting", "over"].includes(phase);

  /** Goes on with `then` later, so that Pause and the window's end need not wait for a file. */
  async function waitFor(promise, then = () => {}) {
    const own = {};
    [phase, awaited] = ["waiting", own];
    await Promise.allSettled([promise]);
    own.resume = () => promise.then(then);
    app.requestRun();
  }

  function leaveTrack(change) {
    recovery.forget();
    phase = keeper.leaveBy(change) ? "unloaded" : "over";
  }

  function skipInList(direction) {
    recovery.forget();
    phase = keeper.skip(direction) ? "unloaded" : "over";
  }

  function finishTrack() {
    keeper.arrive();
    leaveTrack({ type: "finish" });
  }

  function abandonTrack(trackId, notice) {
    keeper.arrive();
    leaveTrack({ type: "abandonTrack" });
    if (!namedInNotices.has(trackId)) app.notify(notice(app.store.get(), trackId));
    namedInNotices.add(trackId);
  }

  function moveWithinTrack(positionMs, isRestart) {
    const toEnd =
      positionMs > 0 && reading?.durationMs > 0 && positionMs >= reading.durationMs - SECOND_MS;
    if (toEnd) leaveTrack({ type: "seek", positionMs, toEnd });
    else keeper.move({ type: "seek", positionMs, isRestart });
    return !toEnd;
  }

  async function markFailed(track) {
    health.markFailed(track.id, { isGone: !(await files.exists(track.uri)) });
  }

  function fail(target) {
    const track = health.trackOf(target.trackId);
    if (!deservesRecovery(target)) return waitFor(Promise.resolve(), () => markFailed(track));
    waitFor(recovery.judge(track, target), (verdict) => {
      if (verdict === "skip") return markFailed(track);
      if (verdict === "abandon") abandonTrack(track.id, damagedNotice);
      if (verdict !== "skipDamage") return;
      keeper.arrive();
      moveWithinTrack(target.startMs + PAST_DAMAGE_MS);
    });
  }

  /** The speaker has gone to other tracks, by itself or by the lock screen's buttons. */
  function followMove(before, after) {
    const ranOut = ranOutBetween(before, after);
    const endMs = ranOut && phase === "heard" && endBetween(before, after);
    if (endMs) health.noteEnd(before.trackId, endMs, before.durationMs);
    for (let done = 0; done < Math.abs(after.moved) && phase !== "over"; done += 1) {
      if (ranOut) finishTrack();
      else skipInList(Math.sign(after.moved));
    }
    if (phase !== "over" && keeper.target()?.startMs === 0) phase = "cued";
  }

  function checkLanding(after, { trackId, startMs }) {
    const landing = landingOf(after, startMs);
    if (landing === "pastEnd") finishTrack();
    else if (landing === "there") phase = "cued";
    else if (phase === "loading") phase = "astray";
    else abandonTrack(trackId, unresumableNotice);
  }

  function hear(before, after, soundedMs) {
    const { trackId, positionMs, durationMs } = after;
    if (phase === "cued" || keeper.isSessionUnbegun()) {
      keeper.arrive();
      health.markHeard(trackId);
      if (!hasSounded) finder.refitSoon();
    } else if (wasSoughtBetween(before, after)) keeper.move({ type: "seek", positionMs });
    const inLastSecond = isInLastSecond(positionMs, durationMs);
    keeper.move({ type: "hear", positionMs, soundedMs, inLastSecond });
    health.noteDuration(trackId, after);
    [phase, hasSounded, mayLookAgain] = ["heard", true, true];
  }

  function takeIn(before, after, soundedMs) {
    if (after.moved !== 0) followMove(before, after);
    const target = keeper.target();
    if (isOnSpeaker() && target?.trackId !== after.trackId) phase = "unloaded";
    if (["loading", "reloading"].includes(phase) && isLoaded(after)) checkLanding(after, target);
    if (!isOnSpeaker()) return;

    const beginsToSound = phase === "cued" && after.playing && isLoaded(after);
    const goesOn = phase === "heard" && (after.playing || after.positionMs !== before.positionMs);
    if ((beginsToSound || goesOn) && !after.finished) hear(before, after, soundedMs);
    // An error in a track's last second belongs to the next one, which was being opened.
    const isAtEnd = phase === "heard" && isInLastSecond(after.positionMs, after.durationMs);
    if (after.finished && phase === "heard") {
      health.noteEnd(after.trackId, after.positionMs, after.durationMs);
    }
    if (after.finished || (after.failed && isAtEnd)) finishTrack();
    else if (after.failed) fail(keeper.target());
    else if (after.needsReload) phase = "unloaded";
  }

  async function itemOf(id) {
    return { id, uri: await files.addressOf(health.trackOf(id).uri) };
  }

  async function load({ trackId, startMs }) {
    const preceding = keeper.preceding(QUEUED_EITHER_SIDE);
    // With nothing before it, a copy of the track stands there, so that Previous restarts it.
    const before = await Promise.all((preceding.length > 0 ? preceding : [trackId]).map(itemOf));
    await speaker.load({ before, current: await itemOf(trackId), positionMs: startMs });
    [reading, phase] = [speaker.read(), startMs > 0 ? "loading" : "cued"];
  }

  async function findAndLoad() {
    const { found, target } = await finder.find();
    if (found === "present") return load(target).then(() => "loaded");
    // What the speaker holds is no longer wanted.
    speaker.unload();
    reading = null;
    if (found === "notYet") return "searching";
    if (found === "absent") fail(target);
    else if (found === "someBack" || (mayLookAgain && !keeper.list().once)) {
      mayLookAgain = false;
      waitFor(finder.findGoneAgain());
    } else return hasSounded && keeper.list().once ? "ended" : "failed";
    return "waiting";
  }

  /** After the listener has moved the place. */
  function reload() {
    if (phase !== "over") phase = "unloaded";
    recovery.forget();
  }

  return {
    reading: () => reading,
    hasBeenHeard: () => phase === "heard",
    failCurrent: () => fail(keeper.target()),

    /** A Stop from a headset or a car leaves a playlist that no `play()` can start. */
    reloadIfStopped() {
      if (phase === "heard" && reading.stopped) reload();
    },

    /** Reads the speaker. Returns how long it has sounded since the last reading. */
    observe() {
      if (keeper.followEdits()) reload();
      if (!reading) return 0;
      const before = reading;
      reading = speaker.read();
      const soundedMs = Math.round(soundedBetween(before, reading));
      if (isOnSpeaker()) takeIn(before, reading, soundedMs);
      return soundedMs;
    },

    /**
     * Loads what should sound. Resolves to "loaded", "unchanged", "searching" (call again at once),
     * "waiting" (a run will be asked for), "ended" or "failed".
     */
    async cue() {
      if (phase === "waiting" && awaited.resume) {
        phase = "unloaded";
        await awaited.resume();
      }
      if (phase === "astray") {
        await speaker.seek(keeper.target().startMs);
        [reading, phase] = [speaker.read(), "reloading"];
      }
      if (phase === "over") return "ended";
      if (phase === "waiting") return "waiting";
      const isCurrent = isOnSpeaker() && keeper.target()?.trackId === reading.trackId;
      return isCurrent ? "unchanged" : findAndLoad();
    },

    async queueUpcoming() {
      finder.refit();
      const upcoming = keeper.upcoming(QUEUED_EITHER_SIDE);
      if (!speaker.hasQueued(upcoming)) speaker.queueAfter(await Promise.all(upcoming.map(itemOf)));
    },

    skip(direction) {
      // The speaker's own skip keeps the next track that it has preloaded.
      if (!isOnSpeaker() || !speaker.skip(direction)) skipInList(direction);
    },

    skipTo(trackId) {
      keeper.skipTo(trackId);
      reload();
    },

    goBack(spot) {
      keeper.arrive();
      keeper.move({ type: "goBack", spot });
      keeper.move({ type: "resume" });
      reload();
    },

    /** With `isRestart`, it is a jump however near it is. */
    async seek(positionMs, { isRestart } = {}) {
      keeper.arrive();
      if (!moveWithinTrack(positionMs, isRestart)) return;
      if (phase !== "heard" || reading.stopped) return reload();
      await speaker.seek(positionMs);
      reading = { ...reading, positionMs, uptimeMs: clock.uptime() };
    },
  };
}
