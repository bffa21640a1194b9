// expo-audio's playlist: the one kind of player with next and previous on the lock screen.
// Once it plays, items are only added or removed after the current one. Any other change restarts
// the track on iOS, and on Android shifts the index that tells which track is playing.
import { createAudioPlaylist, setAudioModeAsync } from "expo-audio";
import { SECOND_MS } from "../constants/time";
import { withTimeLimit } from "../utils/timeLimit";
import { statusOf } from "./playlistStatus";

const SEEK_LIMIT_MS = 2 * SECOND_MS;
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

/** A playlist that had an error, or was stopped from outside, never plays again. */
function canPlayOn() {
  if (!loaded || loaded.failed || loaded.finishedAt !== undefined) return false;
  const status = statusOf(loaded.playlist);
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

function jumpTo(before, current) {
  replaceUpcoming([...before, current]);
  [loaded.first, loaded.index] = [loaded.index + 1, loaded.items.length - 1];
  loaded.playlist.skipTo(loaded.index);
}

export const speaker = {
  unload,
  seek,

  onChange(listener) {
    onChange = listener;
  },

  /**
   * Goes to the `current` item, an `{ id, uri }`, with the items `before` it. The playlist is kept
   * where it can be, and with it its audio focus, its lock-screen session and any resume it is owed.
   */
  async load({ before, current, positionMs }) {
    if (canPlayOn()) jumpTo(before, current);
    else build(before, current);
    if (positionMs > 0) await seek(positionMs);
  },

  /** Sets what follows the current track. False if playback has moved on since the last `read`. */
  queueAfter(upcoming) {
    if (loaded.playlist.currentIndex !== loaded.index) return false;
    replaceUpcoming(upcoming);
    return true;
  },

  /** What the speaker is doing. `moved` counts the tracks it has gone on or back since last asked. */
  read() {
    const status = statusOf(loaded.playlist);
    const moved = status.currentIndex - loaded.index;
    loaded.index = status.currentIndex;
    return {
      moved,
      trackId: loaded.items[loaded.index].id,
      atQueueStart: loaded.index <= loaded.first,
      positionMs: Math.max(0, Math.round(status.currentTime * SECOND_MS)),
      durationMs: Math.max(0, Math.round(status.duration * SECOND_MS)),
      playing: status.playing,
      buffering: status.isBuffering,
      stopped: isStopped(status),
      finished: loaded.finishedAt === loaded.index,
      failed: Boolean(loaded.failed || status.error),
      uptimeMs: performance.now(),
    };
  },

  /** May do nothing, with no error. Never call it during a call: a new mode turns speakerphone on. */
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
  },

  pause: () => loaded?.playlist.pause(),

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
