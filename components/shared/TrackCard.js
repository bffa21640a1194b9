import RowCard from "../../ui/RowCard";
import { formatPosition } from "../../utils/format";

/** A track's row. `track` is undefined when the library could not be read. */
export default function TrackCard({ track, ...props }) {
  const missing = track?.missing ?? true;
  return (
    <RowCard
      tone={missing ? "trouble" : "plain"}
      title={track?.displayTitle ?? "Unknown track"}
      subtitle={track?.durationMs ? formatPosition(track.durationMs) : "Length unknown"}
      pill={missing ? "missing" : undefined}
      {...props}
    />
  );
}
