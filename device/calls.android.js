import { PlaybackWake } from "./playbackWake";

export const calls = { isActive: () => PlaybackWake.isInCall() };
