import { splitTitle } from "../../rules/titleEnds";
import { labelsOf } from "../../storage/trackLabels";
import { formatPosition } from "../../utils/format";

/** "Chapter 3 at 47:58". Of a long title it keeps the end, which tells the track from its fellows. */
export function describeSpot(state, { trackId, positionMs }) {
  const { text, partsAt } = labelsOf(state, trackId).title;
  const { start, end } = splitTitle(text, partsAt);
  return `${start ? "…" : ""}${end} at ${formatPosition(positionMs)}`;
}
