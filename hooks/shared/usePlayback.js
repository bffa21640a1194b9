import { MINUTE_MS, SECOND_MS } from "../../constants/time";
import { useApp } from "../../context/AppContext";
import { useEmitted } from "./useEmitted";

/** What is playing, or null. Its position is not part of it. */
export function useNowPlaying() {
  const { engine } = useApp();
  return useEmitted(engine.events, engine.nowPlaying);
}

/** Redraws the caller every second of playback, so use it only in what shows the position. */
export function usePosition() {
  const { engine } = useApp();
  const positionMs = useEmitted(
    engine.events,
    () => Math.floor((engine.position()?.positionMs ?? 0) / SECOND_MS) * SECOND_MS,
  );
  const durationMs = useEmitted(engine.events, () => engine.position()?.durationMs ?? 0);
  return { positionMs, durationMs };
}

/** The start of the current minute. The engine runs at least that often. */
export function useMinute() {
  const { engine, device } = useApp();
  return useEmitted(engine.events, () => Math.floor(device.clock.now() / MINUTE_MS) * MINUTE_MS);
}
