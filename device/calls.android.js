import { PlaybackWake } from "./playbackWake";

// AudioManager's modes. The others are a telephone call: ringing, under way, screened or redirected.
const MODES = { 0: "normal", 3: "communication", 6: "communication" };

export const calls = {
  /** "normal", "call", or "communication", which an app can leave on after an internet call. */
  mode: () => MODES[Math.max(0, PlaybackWake.audioMode())] ?? "call",
};
