import { MINUTE_MS, SECOND_MS } from "../../constants/time";
import { useApp } from "../../context/AppContext";
import { byId } from "../../utils/rows";
import { useEmitted } from "./useEmitted";

/** The running session, or null. Its position is not part of it. */
export function useSession() {
  const { engine } = useApp();
  return useEmitted(engine.events, engine.view);
}

/** Redraws the caller every second of playback, so use it only in what shows the position. */
export function usePosition() {
  const { engine, store } = useApp();
  const positionMs = useEmitted(
    engine.events,
    () => Math.floor((engine.reading()?.positionMs ?? 0) / SECOND_MS) * SECOND_MS,
  );
  const durationMs = useEmitted(engine.events, () => {
    const reading = engine.reading();
    return reading?.durationMs || byId(store.get().tracks).get(reading?.trackId)?.durationMs || 0;
  });
  return { positionMs, durationMs };
}

/** The start of the current minute. The engine runs at least that often. */
export function useMinute() {
  const { engine, device } = useApp();
  return useEmitted(engine.events, () => Math.floor(device.clock.now() / MINUTE_MS) * MINUTE_MS);
}
