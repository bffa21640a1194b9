// expo-audio's module on Android, after AudioModule.kt: the audio mode and audio focus.
import { FakePlaylist } from "./playlist.mjs";

function createTrialPlayer(phone, { uri }) {
  const { seconds, estimate = seconds } = phone.files.open(uri) ?? {};
  const status = seconds > 0 ? { isLoaded: true, duration: estimate } : { error: "Source error" };
  return {
    currentStatus: { isLoaded: false, duration: 0, error: null },
    addListener(event, listener) {
      if (event === "playbackStatusUpdate") Promise.resolve(status).then(listener);
      return { remove() {} };
    },
    remove() {},
    release() {},
  };
}

export function createAudio(phone, process) {
  const playlists = new Set();
  let mode = { interruptionMode: null, playsInSilentMode: true };
  let focusState = "none";

  function requestFocus() {
    if (focusState === "held" || mode.interruptionMode === "mixWithOthers") return "granted";
    if (phone.refusesFocus && !process.onScreen) return "refused";
    focusState = phone.inCall ? "awaited" : "held";
    return phone.inCall ? "delayed" : "granted";
  }

  const focus = {
    playWithFocus(playlist) {
      if (phone.blocksSound || (!mode.playsInSilentMode && phone.ringer !== "normal")) return;
      const result = requestFocus();
      if (result === "delayed") playlist.resumesWithFocus = true;
      if (result === "granted") playlist.setPlayWhenReady(true);
    },

    releaseIfUnused() {
      const needed = (one) => one.wantsToPlay || (focusState === "awaited" && one.resumesWithFocus);
      if (![...playlists].some(needed)) focusState = "none";
    },

    forget(playlist) {
      playlists.delete(playlist);
      focus.releaseIfUnused();
    },
  };

  return {
    playlists,

    loseFocus({ lasting }) {
      if (focusState === "none") return;
      focusState = lasting ? "none" : "awaited";
      for (const playlist of playlists) {
        if (!lasting && !playlist.isPlaying) continue;
        playlist.resumesWithFocus = !lasting;
        playlist.setPlayWhenReady(false);
      }
    },

    regainFocus() {
      if (focusState !== "awaited" || phone.inCall) return;
      focusState = "held";
      for (const playlist of [...playlists].filter((one) => one.resumesWithFocus)) {
        playlist.setPlayWhenReady(true);
      }
    },

    /** Unplugged headphones: a pause with no reason given. */
    pauseFromOutside() {
      for (const playlist of playlists) if (playlist.wantsToPlay) playlist.setPlayWhenReady(false);
    },

    module: {
      createAudioPlayer: (source) => createTrialPlayer(phone, source),

      createAudioPlaylist({ sources }) {
        process.checkAlive();
        phone.playlistsBuilt += 1;
        const playlist = new FakePlaylist(phone, process, focus, sources);
        playlists.add(playlist);
        return playlist;
      },

      async setAudioModeAsync(wanted) {
        if ("shouldRouteThroughEarpiece" in wanted) phone.misuses.push("the speakerphone was set");
        if (!wanted.shouldPlayInBackground) phone.misuses.push("background playback was left off");
        mode = { playsInSilentMode: true, interruptionMode: mode.interruptionMode, ...wanted };
      },
    },
  };
}
