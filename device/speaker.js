// expo-audio's playlist: the one kind of player with next and previous on the lock screen.
// On iOS, adding or removing an item before the current one restarts the track. So there a long
// queue is built anew at the top of a track, and elsewhere its oldest items are let go.
import { createAudioPlaylist, setAudioModeAsync } from "expo-audio";
import { Platform } from "react-native";
import { SECOND_MS } from "../constants/time";
import { withTimeLimit } from "../utils/timeLimit";
import { readPlaylist } from "./playlistStatus";

const SEEK_LIMIT_MS = 2 * SECOND_MS;
const MOST_PLAYED_ITEMS = 80;
const CAN_TRIM = Platform.OS !== "ios";
const LOCK_SCREEN_BUTTONS = {
  showNextTrack: true,
  showPreviousTrack: true,
  showSeekForward: false,
  showSeekBackward: false,
};

let loaded = null;
let interruptionMode = null;
let onChange = () => {};

function toSource({ uri }) {
  return { uri };
}

function unload() {
  if (!loaded) return;
  const { playlist, subscription } = loaded;
  loaded = null;
  subscription.remove();
  // Destroying a playlist does not stop its sound.
  playlist.pause();
  playlist.destroy();
  playlist.release();
}

function seek(positionMs) {
  return withTimeLimit(loaded.playlist.seekTo(positionMs / SECOND_MS), SEEK_LIMIT_MS);
}

function isStopped(status) {
  return !status.isLoaded && !status.isBuffering;
}

function isOverlong() {
  return loaded.index > MOST_PLAYED_ITEMS;
}

/** iOS can report a position or a duration that is no number. */
function toMs(seconds, otherwise) {
  return Number.isFinite(seconds) ? Math.max(0, Math.round(seconds * SECOND_MS)) : otherwise;
}

/** Android says whether it means to play. Elsewhere that is so until it falls silent for no reason. */
function meansToPlay(status, hasReason) {
  loaded.meansToPlay =
    status.playWhenReady ?? (status.playing || (loaded.meansToPlay && hasReason));
  return Boolean(loaded.meansToPlay);
}

/** A playlist that had an error, or was stopped from outside, never plays again. */
function canPlayOn() {
  if (!loaded || loaded.failed || loaded.finishedAt !== undefined) return false;
  const status = readPlaylist(loaded.playlist);
  return !status.error && !isStopped(status) && status.currentIndex === loaded.index;
}

function build(before, current) {
  unload();
  // The current track goes in first, so that an error while loading can only be its own.
  const playlist = createAudioPlaylist({ sources: [toSource(current)] });
  const own = { playlist, items: [...before, current], first: 0, index: before.length, volume: 1 };
  own.subscription = playlist.addListener("playlistStatusUpdate", (status) => {
    own.failed ||= Boolean(status.error);
    if (status.didJustFinish) own.finishedAt = status.currentIndex;
    onChange();
  });
  loaded = own;
  before.forEach((item, index) => playlist.insert(toSource(item), index));
}

function replaceUpcoming(upcoming) {
  const { playlist, items, index } = loaded;
  let kept = 0;
  while (kept < upcoming.length && items[index + 1 + kept]?.id === upcoming[kept].id) kept += 1;
  while (items.length > index + 1 + kept) {
    items.pop();
    playlist.remove(items.length);
  }
  for (const item of upcoming.slice(kept)) {
    items.push(item);
    playlist.add(toSource(item));
  }
}

function trim() {
  while (CAN_TRIM && isOverlong()) {
    loaded.items.shift();
    loaded.playlist.remove(0);
    [loaded.first, loaded.index] = [Math.max(0, loaded.first - 1), loaded.index - 1];
  }
}

function jumpTo(before, current) {
  replaceUpcoming([...before, current]);
  [loaded.first, loaded.index] = [loaded.index + 1, loaded.items.length - 1];
  loaded.playlist.skipTo(loaded.index);
  trim();
}

export const speaker = {
  unload,
  seek,
  canPlayOn,

  onChange(listener) {
    onChange = listener;
  },

  /**
   * Goes to the `current` item, an `{ id, uri }`, with the items `before` it. The playlist is kept
   * where it can be, and with it its audio focus, its lock-screen session and any resume it is owed.
   */
  async load({ before, current, positionMs }) {
    if (canPlayOn() && (CAN_TRIM || !isOverlong())) jumpTo(before, current);
    else build(before, current);
    loaded.positionMs = positionMs;
    if (positionMs > 0) await seek(positionMs);
  },

  hasQueued: (ids) =>
    loaded.items
      .slice(loaded.index + 1)
      .map(({ id }) => id)
      .join() === ids.join(),

  /** Sets what follows the current track, unless playback has moved on since the last `read`. */
  queueAfter(upcoming) {
    if (loaded.playlist.currentIndex !== loaded.index) return;
    replaceUpcoming(upcoming);
    trim();
  },

  /** What the speaker is doing. `moved` counts the tracks it has gone on or back since last asked. */
  read() {
    const status = readPlaylist(loaded.playlist);
    const moved = status.currentIndex - loaded.index;
    loaded.index = status.currentIndex;
    loaded.positionMs = toMs(status.currentTime, moved ? 0 : loaded.positionMs);
    const finished = loaded.finishedAt === loaded.index;
    const failed = Boolean(loaded.failed || status.error);
    return {
      moved,
      // Undefined where the player does not say.
      didRunOut: status.didAutoAdvance,
      trackId: loaded.items[loaded.index].id,
      // Previous needs something queued before the current track.
      needsReload: loaded.index <= loaded.first || (!CAN_TRIM && moved > 0 && isOverlong()),
      positionMs: loaded.positionMs,
      durationMs: toMs(status.duration, 0),
      playing: status.playing,
      playWhenReady: meansToPlay(status, status.isBuffering || finished || failed || moved !== 0),
      interrupted: Boolean(status.isInterrupted),
      buffering: status.isBuffering,
      stopped: isStopped(status),
      finished,
      failed,
      uptimeMs: performance.now(),
    };
  },

  /** May do nothing, with no error. Resolves to `{ playWhenReady, interrupted }` as it left them. */
  async play({ withFocus }) {
    const wanted = withFocus ? "doNotMixPersistent" : "mixWithOthers";
    if (wanted !== interruptionMode) {
      // Fields that are left out fall back to their defaults, so all are sent each time.
      await setAudioModeAsync({
        interruptionMode: wanted,
        playsInSilentMode: true,
        shouldPlayInBackground: true,
      });
      interruptionMode = wanted;
    }
    loaded.playlist.play();
    loaded.meansToPlay = true;
    const { playWhenReady = false, isInterrupted = false } = readPlaylist(loaded.playlist);
    return { playWhenReady, interrupted: isInterrupted };
  },

  pause() {
    if (!loaded) return;
    loaded.playlist.pause();
    loaded.meansToPlay = false;
  },

  /** False when nothing is queued on that side. */
  skip(direction) {
    if (!loaded.items[loaded.index + direction]) return false;
    loaded.playlist.skipTo(loaded.index + direction);
    return true;
  },

  setVolume(volume) {
    if (volume !== loaded.volume) loaded.playlist.volume = volume;
    loaded.volume = volume;
  },

  /** Activating twice would rebuild the media session, so later calls only update it. */
  describe(metadata) {
    const description = JSON.stringify(metadata);
    if (!loaded.description) {
      loaded.playlist.setActiveForLockScreen(true, metadata, LOCK_SCREEN_BUTTONS);
    } else if (description !== loaded.description) {
      loaded.playlist.updateLockScreenMetadata(metadata);
    }
    loaded.description = description;
  },
};
