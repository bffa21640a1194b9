import { useStored } from "../../hooks/shared/useStored";
import { labelsOf } from "../../storage/trackLabels";
import RowCard from "../../ui/RowCard";
import { formatPosition } from "../../utils/format";
import { byId } from "../../utils/rows";

/** A track's row. It names the track's group, unless it is listed `underGroup`. */
export default function TrackCard({ trackId, underGroup, ...props }) {
  const state = useStored();
  // Undefined when the library could not be read.
  const track = byId(state.tracks).get(trackId);
  const { title, group, part } = labelsOf(state, trackId);
  const missing = track?.missing ?? true;
  const length = track?.durationMs ? formatPosition(track.durationMs) : "Length unknown";
  return (
    <RowCard
      tone={missing ? "trouble" : "plain"}
      title={title.text}
      titlePartsAt={title.partsAt}
      source={underGroup ? null : group}
      subtitle={underGroup && part ? `${part} · ${length}` : length}
      pill={missing ? "missing" : undefined}
      {...props}
    />
  );
}
