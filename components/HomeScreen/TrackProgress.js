import { usePosition } from "../../hooks/shared/usePlayback";
import Meter from "../../ui/Meter";

export default function TrackProgress() {
  const { positionMs, durationMs } = usePosition();
  return <Meter fraction={durationMs > 0 ? positionMs / durationMs : 0} />;
}
