import { PlaybackWake } from "./playbackWake";

/** Asked of the system, because Hermes keeps the old zone until the process restarts. */
export function offsetAt(instant) {
  return PlaybackWake.utcOffsetMinutes(instant);
}
