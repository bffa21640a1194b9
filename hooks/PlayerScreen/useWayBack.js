import { SECOND_MS } from "../../constants/time";
import { useApp } from "../../context/AppContext";
import { resumePoint } from "../../rules/place";
import { useEmitted } from "../shared/useEmitted";

const LEEWAY_MS = 2 * SECOND_MS;

/** Whether the sound is at `spot` again, or no further on than playing since could have taken it. */
function isBackAt(spot, { trackId, positionMs }, now) {
  const furthestMs = spot.positionMs + now - Date.parse(spot.at);
  return (
    trackId === spot.trackId &&
    positionMs >= resumePoint(spot.positionMs) - LEEWAY_MS &&
    positionMs <= furthestMs + LEEWAY_MS
  );
}

/** The spot that the latest jump left, for as long as the listener is away from it. Otherwise null. */
export function useWayBack() {
  const { engine, device } = useApp();
  return useEmitted(engine.events, () => {
    const { spotBeforeJump: spot, trackId } = engine.nowPlaying() ?? {};
    const sound = { trackId, positionMs: engine.position()?.positionMs };
    return spot && !isBackAt(spot, sound, device.clock.now()) ? spot : null;
  });
}
