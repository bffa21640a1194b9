import { Platform } from "react-native";
import { PlaybackWake } from "./playbackWake";

// Past its cap, Android may drop the oldest grant to make room.
const CAP = Platform.Version >= 30 ? 512 : 128;

export const grants = {
  /** Keeps read access across reboots. False if the file has to be copied instead. */
  take: (uri) => PlaybackWake.countGrants() < CAP && PlaybackWake.takeGrant(uri),
  count: () => PlaybackWake.countGrants(),
  release: (uri) => PlaybackWake.releaseGrant(uri),
};
