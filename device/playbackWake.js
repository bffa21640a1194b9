import { requireNativeModule } from "expo";

// The Kotlin module in modules/playback-wake. Only .android.js files may import this.
export const PlaybackWake = requireNativeModule("PlaybackWake");
